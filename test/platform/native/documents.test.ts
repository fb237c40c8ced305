import { keepLocalCopy, pick } from '@react-native-documents/picker';
import Share from 'react-native-share';

import { documents } from '../../../src/platform/native/documents';
import { DATA_DIRECTORY } from './support/platform';
import RNFS from './support/react-native-fs-mock';

jest.mock('react-native-fs', () => jest.requireActual('./support/react-native-fs-mock'));
jest.mock('react-native-share', () => ({ open: jest.fn(async () => ({ success: true })) }));
jest.mock('@react-native-documents/picker', () => ({
  errorCodes: { OPERATION_CANCELED: 'OPERATION_CANCELED' },
  isErrorWithCode: (error: object) => 'code' in error,
  keepLocalCopy: jest.fn(async () => [{ status: 'success', localUri: 'file:///cache/picked.zip' }]),
  pick: jest.fn(async () => [{ uri: 'content://backup' }]),
  types: { zip: 'application/zip' },
}));

test('a file is shared from the cache directory', async () => {
  await documents.shareFile('backups/a b.zip', 'application/zip');

  expect(RNFS.copyFile).toHaveBeenCalledWith(`${DATA_DIRECTORY}/backups/a b.zip`, '/cache/share/a b.zip');
  expect(Share.open).toHaveBeenCalledWith({
    url: 'file:///cache/share/a%20b.zip',
    type: 'application/zip',
    failOnCancel: false,
  });
});

test('a dismissed share sheet resolves to false', async () => {
  jest.mocked(Share.open).mockResolvedValueOnce({ success: false, message: '' });

  expect(await documents.shareText('https://example.com/feed')).toBe(false);
});

test('a picked zip file is copied to the cache directory', async () => {
  const uri = await documents.pickZipFile();

  expect(keepLocalCopy).toHaveBeenCalledWith({
    files: [{ uri: 'content://backup', fileName: 'picked.zip' }],
    destination: 'cachesDirectory',
  });
  expect(uri).toBe('file:///cache/picked.zip');
});

test('a cancelled picker resolves to null', async () => {
  jest.mocked(pick).mockRejectedValueOnce({ code: 'OPERATION_CANCELED' });

  expect(await documents.pickZipFile()).toBeNull();
});

test('a failed copy rejects', async () => {
  jest.mocked(keepLocalCopy).mockResolvedValueOnce([{ status: 'error', sourceUri: '', copyError: 'No space' }]);

  await expect(documents.pickZipFile()).rejects.toThrow('No space');
});
