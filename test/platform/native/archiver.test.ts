import { getUncompressedSize, subscribe, unzip, zip } from 'react-native-zip-archive';

import { archiver } from '../../../src/platform/native/archiver';
import { DATA_DIRECTORY } from './support/platform';
import RNFS from './support/react-native-fs-mock';

jest.mock('react-native-fs', () => jest.requireActual('./support/react-native-fs-mock'));
jest.mock('react-native-zip-archive', () => ({
  BEST_SPEED: 1,
  getUncompressedSize: jest.fn(),
  subscribe: jest.fn(),
  unzip: jest.fn(),
  zip: jest.fn(),
}));

const subscription = { remove: jest.fn() };

beforeEach(() => {
  jest.resetAllMocks();
  jest.mocked(subscribe).mockReturnValue(subscription);
});

test('createZip replaces an existing archive', async () => {
  RNFS.exists.mockResolvedValue(true);

  await archiver.createZip('staging', 'a.zip');

  expect(RNFS.unlink).toHaveBeenCalledWith(`${DATA_DIRECTORY}/a.zip`);
  expect(zip).toHaveBeenCalledWith(`${DATA_DIRECTORY}/staging`, `${DATA_DIRECTORY}/a.zip`, 1);
});

test('extractZip reports progress', async () => {
  const onProgress = jest.fn();

  const extraction = archiver.extractZip('a.zip', 'staging', onProgress);
  jest.mocked(subscribe).mock.calls[0][0]({ progress: 0.5, filePath: '' });
  await extraction;

  expect(unzip).toHaveBeenCalledWith(`${DATA_DIRECTORY}/a.zip`, `${DATA_DIRECTORY}/staging`);
  expect(onProgress).toHaveBeenCalledWith(0.5);
});

test('a failed extraction stops listening for progress', async () => {
  jest.mocked(unzip).mockRejectedValue(new Error('ERR_UNSAFE_PATH'));

  await expect(archiver.extractZip('a.zip', 'staging')).rejects.toThrow('ERR_UNSAFE_PATH');

  expect(subscription.remove).toHaveBeenCalled();
});

test('an unreadable archive has no size', async () => {
  jest.mocked(getUncompressedSize).mockResolvedValue(-1);

  await expect(archiver.getUncompressedByteCount('a.zip')).rejects.toThrow('a.zip');
});
