import type { Photo } from '../../src/domain/day-records';
import { addPhotos, deletePhoto, removeOrphanedPhotoFiles, savePhotoCaption } from '../../src/state/photo-actions';
import { getPhotoDirectory } from '../../src/storage/account-locations';
import { selectRows } from '../../src/storage/table';
import { photoTable } from '../../src/storage/tables/day-records';
import { openTestAccount, restartTestAccount, type TestAccount } from '../support/open-test-account';

const DATE = '2026-03-04';
const IMAGE_BYTES = new Uint8Array([1, 2, 3]);

function addImages({ account, platform }: TestAccount, imageCount: number) {
  const uris = Array.from({ length: imageCount }, () => platform.fileSystem.createTemporaryFile(IMAGE_BYTES));
  return addPhotos(account, DATE, uris);
}

function listPhotos({ account }: TestAccount) {
  return selectRows(account.personalDatabase, photoTable);
}

async function addPhoto(testAccount: TestAccount) {
  await addImages(testAccount, 1);
  return (await listPhotos(testAccount)).at(-1) as Photo;
}

async function listFileNames({ account, platform }: TestAccount) {
  const files = await platform.fileSystem.listDirectory(getPhotoDirectory(account.dataDirectory));
  return files.map(({ name }) => name);
}

test('an added photo has its own copy of the picked file', async () => {
  const testAccount = await openTestAccount();

  const { fileName } = await addPhoto(testAccount);

  const path = `${getPhotoDirectory(testAccount.account.dataDirectory)}/${fileName}`;
  expect(testAccount.platform.fileSystem.readBytes(path)).toEqual(IMAGE_BYTES);
});

test('a failed copy adds no photo of the selection and leaves no file', async () => {
  const testAccount = await openTestAccount();
  const validUri = testAccount.platform.fileSystem.createTemporaryFile(IMAGE_BYTES);

  await expect(addPhotos(testAccount.account, DATE, [validUri, 'missing.jpg'])).rejects.toThrow('ENOENT');

  expect(await listPhotos(testAccount)).toEqual([]);
  expect(await listFileNames(testAccount)).toEqual([]);
});

test('a failed row write leaves no file', async () => {
  const testAccount = await openTestAccount();
  jest.spyOn(testAccount.account.personalDatabase, 'executeBatch').mockRejectedValueOnce(new Error('SQLITE_FULL'));

  await expect(addImages(testAccount, 2)).rejects.toThrow('SQLITE_FULL');

  expect(await listFileNames(testAccount)).toEqual([]);
});

test('deleting a photo removes its file and no other', async () => {
  const testAccount = await openTestAccount();
  const keptPhoto = await addPhoto(testAccount);
  const deletedPhoto = await addPhoto(testAccount);

  await deletePhoto(testAccount.account, deletedPhoto);

  expect(await listFileNames(testAccount)).toEqual([keptPhoto.fileName]);
});

test('deleting the last photo of a day clears its indicator', async () => {
  const testAccount = await openTestAccount();
  const photo = await addPhoto(testAccount);

  await deletePhoto(testAccount.account, photo);

  expect(testAccount.account.store.getState().photoDates).toEqual(new Set());
});

test('the cleanup after a restart removes the file that an interrupted deletion left', async () => {
  const testAccount = await openTestAccount();
  const keptPhoto = await addPhoto(testAccount);
  const deletedPhoto = await addPhoto(testAccount);
  jest.spyOn(testAccount.platform.fileSystem, 'remove').mockRejectedValueOnce(new Error('Process ended'));
  await expect(deletePhoto(testAccount.account, deletedPhoto)).rejects.toThrow('Process ended');
  const restarted = await restartTestAccount(testAccount);

  await removeOrphanedPhotoFiles(restarted.account);

  expect(await listFileNames(restarted)).toEqual([keptPhoto.fileName]);
});

test('a cleanup that starts between a copy and its row keeps the file', async () => {
  const testAccount = await openTestAccount();
  const { fileSystem } = testAccount.platform;
  const { importFile } = fileSystem;
  let cleanup = Promise.resolve();
  jest.spyOn(fileSystem, 'importFile').mockImplementation(async (sourceUri, path) => {
    await importFile(sourceUri, path);
    cleanup = removeOrphanedPhotoFiles(testAccount.account);
    await new Promise(setImmediate);
  });

  const photo = await addPhoto(testAccount);
  await cleanup;

  expect(await listFileNames(testAccount)).toEqual([photo.fileName]);
});

test('saving a caption notifies the store subscribers, which mark the backup as due', async () => {
  const testAccount = await openTestAccount();
  const photo = await addPhoto(testAccount);
  const listener = jest.fn();
  testAccount.account.store.subscribe(listener);

  await savePhotoCaption(testAccount.account, photo.id, 'Damaged step');

  expect(listener).toHaveBeenCalledTimes(1);
});
