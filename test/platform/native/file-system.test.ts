import { fileSystem } from '../../../src/platform/native/file-system';
import { DATA_DIRECTORY } from './support/platform';
import RNFS from './support/react-native-fs-mock';

jest.mock('react-native-fs', () => jest.requireActual('./support/react-native-fs-mock'));

beforeEach(() => jest.resetAllMocks());

test('writeText creates the parent directory inside the private data directory', async () => {
  await fileSystem.writeText('staging/manifest.json', '{}');

  expect(RNFS.mkdir).toHaveBeenCalledWith(`${DATA_DIRECTORY}/staging`);
});

test('writeText stores UTF-8', async () => {
  const text = '\uFEFFRotação 100% 🚆';

  await fileSystem.writeText('export.csv', text);

  const expectedBase64 = Buffer.from(text, 'utf8').toString('base64');
  expect(RNFS.writeFile).toHaveBeenCalledWith(`${DATA_DIRECTORY}/export.csv`, expectedBase64, 'base64');
});

test('a missing directory lists as empty', async () => {
  RNFS.exists.mockResolvedValue(false);

  expect(await fileSystem.listDirectory('photos')).toEqual([]);
});

test('a directory lists names, kinds and sizes', async () => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.readDir.mockResolvedValue([{ name: 'a.jpg', size: 12, isDirectory: () => false }]);

  expect(await fileSystem.listDirectory('photos')).toEqual([{ name: 'a.jpg', isDirectory: false, byteCount: 12 }]);
});

test('removing a missing path does nothing', async () => {
  RNFS.exists.mockResolvedValue(false);

  await fileSystem.remove('photos/a.jpg');

  expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('moving a file replaces the destination without removing it first', async () => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.stat.mockResolvedValue({ isDirectory: () => false });

  await fileSystem.moveFile('new.db', 'current.db');

  expect(RNFS.moveFile).toHaveBeenCalledWith(`${DATA_DIRECTORY}/new.db`, `${DATA_DIRECTORY}/current.db`);
  expect(RNFS.unlink).not.toHaveBeenCalled();
});

test('moving a directory removes the destination first', async () => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.stat.mockResolvedValue({ isDirectory: () => true });

  await fileSystem.moveFile('staging', 'photos');

  expect(RNFS.unlink).toHaveBeenCalledWith(`${DATA_DIRECTORY}/photos`);
});

test('a failed copy leaves the destination intact', async () => {
  RNFS.exists.mockResolvedValue(true);
  RNFS.copyFile.mockRejectedValue(new Error('ENOSPC'));

  await expect(fileSystem.copyFile('a.db', 'b.db')).rejects.toThrow('ENOSPC');

  expect(RNFS.unlink).not.toHaveBeenCalledWith(`${DATA_DIRECTORY}/b.db`);
  expect(RNFS.moveFile).not.toHaveBeenCalled();
});

test("importFile decodes the picker's file URI", async () => {
  await fileSystem.importFile('file:///tmp/C%C3%B3pia%201.zip', 'picked.zip');

  expect(RNFS.copyFile).toHaveBeenCalledWith('/tmp/Cópia 1.zip', `${DATA_DIRECTORY}/picked.zip.partial`);
  expect(RNFS.moveFile).toHaveBeenCalledWith(`${DATA_DIRECTORY}/picked.zip.partial`, `${DATA_DIRECTORY}/picked.zip`);
});

test('getUri escapes the path', () => {
  expect(fileSystem.getUri('photos/a #1.jpg')).toBe(`file://${DATA_DIRECTORY}/photos/a%20%231.jpg`);
});

test('computeSha256 hashes natively', async () => {
  await fileSystem.computeSha256('a.zip');

  expect(RNFS.hash).toHaveBeenCalledWith(`${DATA_DIRECTORY}/a.zip`, 'sha256');
});
