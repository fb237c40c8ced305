import { fileTransfer } from '../../../src/platform/native/file-transfer';
import { DATA_DIRECTORY } from './support/platform';
import RNFS from './support/react-native-fs-mock';
import { mockXmlHttpRequest } from './support/xml-http-request-mock';

jest.mock('react-native-fs', () => jest.requireActual('./support/react-native-fs-mock'));

const REQUEST = {
  url: 'https://example.com/backups/1',
  headers: { Authorization: 'Bearer token' },
  path: 'backups/1.zip',
  inactivityTimeoutMs: 30_000,
};
const UPLOAD_REQUEST = { ...REQUEST, fileFieldName: 'file', fields: { metadata: '{}' } };

function mockUpload() {
  const formData = { append: jest.fn() };
  Object.assign(globalThis, { FormData: jest.fn(() => formData) });
  return { xhr: mockXmlHttpRequest({ status: 409, responseText: 'quota' }), formData };
}

beforeEach(() => jest.useFakeTimers());
afterEach(() => jest.useRealTimers());

test('an upload is a multipart PUT that names the file by URI', () => {
  const { xhr, formData } = mockUpload();

  void fileTransfer.upload(UPLOAD_REQUEST);

  expect(xhr.open).toHaveBeenCalledWith('PUT', REQUEST.url);
  expect(xhr.setRequestHeader).toHaveBeenCalledWith('Authorization', 'Bearer token');
  expect(formData.append.mock.calls).toEqual([
    ['metadata', '{}'],
    ['file', { uri: `file://${DATA_DIRECTORY}/backups/1.zip`, name: '1.zip', type: 'application/octet-stream' }],
  ]);
});

test('an upload resolves for an error status', async () => {
  const { xhr } = mockUpload();

  const response = fileTransfer.upload(UPLOAD_REQUEST);
  xhr.onload();

  expect(await response).toEqual({ status: 409, body: 'quota' });
});

test('an upload without activity is aborted', async () => {
  mockUpload();

  const response = fileTransfer.upload(UPLOAD_REQUEST);
  jest.advanceTimersByTime(30_000);

  await expect(response).rejects.toThrow('no activity for 30000 ms');
});

test('upload progress restarts the inactivity timeout', () => {
  const { xhr } = mockUpload();
  void fileTransfer.upload(UPLOAD_REQUEST);

  jest.advanceTimersByTime(20_000);
  xhr.upload.onprogress({ loaded: 1, total: 4 });
  jest.advanceTimersByTime(20_000);

  expect(xhr.abort).not.toHaveBeenCalled();
});

test('a download writes to the data directory and resolves for an error status', async () => {
  RNFS.downloadFile.mockReturnValue({ promise: Promise.resolve({ statusCode: 404 }) });

  const response = await fileTransfer.download(REQUEST);

  expect(RNFS.downloadFile.mock.lastCall[0]).toMatchObject({
    fromUrl: REQUEST.url,
    toFile: `${DATA_DIRECTORY}/backups/1.zip`,
    headers: REQUEST.headers,
    connectionTimeout: 30_000,
    readTimeout: 30_000,
  });
  expect(response).toEqual({ status: 404, body: '' });
});

test('an interrupted download that the library would leave pending rejects', async () => {
  RNFS.downloadFile.mockImplementation(({ resumable }) => {
    resumable();
    return { promise: new Promise(() => {}) };
  });

  await expect(fileTransfer.download(REQUEST)).rejects.toThrow('interrupted');
});
