import { v4 as createUuid } from 'uuid';

import type { IsoDate } from '../domain/dates';
import type { Photo } from '../domain/day-records';
import { getPhotoDirectory } from '../storage/account-locations';
import { createSerialQueue } from '../storage/serial-queue';
import { buildDeleteStatement, buildPutStatement, selectRows } from '../storage/table';
import { photoTable } from '../storage/tables/day-records';
import type { Account } from './account';
import { commitDayRecordChange } from './day-record-queries';

// A file is created before its row and removed after it, so an interruption can only leave a file without a row.

const IMAGE_EXTENSION = /\.(jpe?g|png|gif|webp|heic)$/i;

/** Keeps `removeOrphanedPhotoFiles` from seeing a file whose row is about to be written. */
const enqueueFileOperation = createSerialQueue();

export function getPhotoUri(account: Account, photo: Photo): string {
  return account.platform.fileSystem.getUri(getPhotoPath(account, photo.fileName));
}

/** Adds one photo for each of a picker's `sourceUris`, or none of them when a write fails. */
export function addPhotos(account: Account, date: IsoDate, sourceUris: readonly string[]): Promise<void> {
  return enqueueFileOperation(async () => {
    try {
      const photos: Photo[] = [];
      for (const sourceUri of sourceUris) photos.push(await importPhoto(account, date, sourceUri));
      const statements = photos.map((photo) => buildPutStatement(photoTable, photo));
      await commitDayRecordChange(account, statements, 'photoDates');
    } catch (error) {
      await removeUnreferencedFiles(account);
      throw error;
    }
  });
}

export function savePhotoCaption(account: Account, id: string, caption: string): Promise<void> {
  // UPDATE keeps the rowid, which orders the photos that have the same createdAt.
  const statement = { sql: `UPDATE ${photoTable.name} SET caption = ? WHERE id = ?`, parameters: [caption, id] };
  return commitDayRecordChange(account, [statement], 'photoDates');
}

export async function deletePhoto(account: Account, { id, fileName }: Photo): Promise<void> {
  await commitDayRecordChange(account, [buildDeleteStatement(photoTable, { id })], 'photoDates');
  await account.platform.fileSystem.remove(getPhotoPath(account, fileName));
}

/** Removes the files that an interrupted addition or deletion left. */
export function removeOrphanedPhotoFiles(account: Account): Promise<void> {
  return enqueueFileOperation(() => removeUnreferencedFiles(account));
}

async function importPhoto(account: Account, date: IsoDate, sourceUri: string): Promise<Photo> {
  const { clock, fileSystem } = account.platform;
  const id = createUuid();
  const fileName = id + (IMAGE_EXTENSION.exec(sourceUri)?.[0].toLowerCase() ?? '.jpg');
  await fileSystem.importFile(sourceUri, getPhotoPath(account, fileName));
  return { id, date, fileName, caption: '', createdAt: clock.now() };
}

async function removeUnreferencedFiles(account: Account): Promise<void> {
  const { fileSystem } = account.platform;
  const files = await fileSystem.listDirectory(getPhotoDirectory(account.dataDirectory));
  const photos = await selectRows(account.personalDatabase, photoTable);
  const referencedNames = new Set(photos.map(({ fileName }) => fileName));
  const orphanedFiles = files.filter(({ name }) => !referencedNames.has(name));
  await Promise.all(orphanedFiles.map(({ name }) => fileSystem.remove(getPhotoPath(account, name))));
}

function getPhotoPath({ dataDirectory }: Account, fileName: string): string {
  return `${getPhotoDirectory(dataDirectory)}/${fileName}`;
}
