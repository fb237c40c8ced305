import { sumBy } from '../../domain/numbers';
import type { FileSystem, ProgressListener } from '../../platform/file-system';
import type { SqliteConnection } from '../../platform/sqlite';
import type { Account } from '../../state/account';
import { getPhotoDirectory } from '../../storage/account-locations';
import { buildDeleteStatement, selectRows } from '../../storage/table';
import { noteTable, photoTable, tagTable } from '../../storage/tables/day-records';
import { entryTable } from '../../storage/tables/pay';
import { assignmentTable, overrideTable } from '../../storage/tables/schedules';
import { absenceTable, holidayTable } from '../../storage/tables/time-off';
import { assertFreeSpace } from './backup-errors';
import {
  DATABASE_ENTRY,
  FORMAT_NAME,
  FORMAT_VERSION,
  getPhotoEntry,
  type Manifest,
  MANIFEST_ENTRY,
  PHOTOS_ENTRY,
  SETTINGS_ENTRY,
} from './backup-format';
import { assertAccountOpen } from './backup-operation';
import { computeFingerprint } from './fingerprint';

const COUNTED_TABLES = {
  schedules: assignmentTable,
  overrides: overrideTable,
  notes: noteTable,
  photos: photoTable,
  tags: tagTable,
  absences: absenceTable,
  entries: entryTable,
  holidays: holidayTable,
};

export type ContentName = keyof typeof COUNTED_TABLES;

export type Snapshot = { manifest: Manifest; fingerprint: string };

/** Writes the files of an archive to `directory`. They hold every write that was started before the call. */
export async function writeSnapshot(
  account: Account,
  directory: string,
  onProgress: ProgressListener,
): Promise<Snapshot> {
  const { clock, device, fileSystem } = account.platform;
  // The snapshot and its archive exist at the same time.
  await assertFreeSpace(fileSystem, 2 * (await measureData(account)));

  const createdAt = new Date(clock.now()).toISOString();
  const { fingerprint, contentCounts, photoEntries } = await copyData(account, directory, onProgress);
  const manifest: Manifest = {
    format: FORMAT_NAME,
    formatVersion: FORMAT_VERSION,
    createdAt,
    userId: account.userId,
    deviceName: device.getName(),
    appVersion: device.getAppVersion(),
    contentCounts,
    checksums: await computeChecksums(fileSystem, directory, [DATABASE_ENTRY, SETTINGS_ENTRY, ...photoEntries]),
  };
  await fileSystem.writeText(`${directory}/${MANIFEST_ENTRY}`, JSON.stringify(manifest, null, 2));
  return { manifest, fingerprint };
}

async function measureData({ platform: { fileSystem }, dataDirectory }: Account): Promise<number> {
  const directories = [dataDirectory, getPhotoDirectory(dataDirectory)];
  const entries = await Promise.all(directories.map((directory) => fileSystem.listDirectory(directory)));
  return sumBy(entries.flat(), (entry) => entry.byteCount);
}

async function copyData(
  account: Account,
  directory: string,
  onProgress: ProgressListener,
): Promise<{ fingerprint: string; contentCounts: Manifest['contentCounts']; photoEntries: string[] }> {
  const { personalDatabase, platform, store } = account;
  const databasePath = `${directory}/${DATABASE_ENTRY}`;
  assertAccountOpen(account);
  await account.enqueueWrite(() =>
    personalDatabase.runWhileClosed(() => platform.fileSystem.copyFile(personalDatabase.path, databasePath)),
  );
  const { settings } = store.getState();
  await platform.fileSystem.writeText(`${directory}/${SETTINGS_ENTRY}`, JSON.stringify(settings, null, 2));

  const database = await platform.sqlite.open(databasePath);
  try {
    const fingerprint = await computeFingerprint(account, database, settings);
    const photoEntries = await copyPhotos(account, database, directory, onProgress);
    return { fingerprint, photoEntries, contentCounts: await countContents(database) };
  } finally {
    await database.close();
  }
}

/** A photo whose file was deleted after `database` was copied loses its row there too. */
async function copyPhotos(
  account: Account,
  database: SqliteConnection,
  directory: string,
  onProgress: ProgressListener,
): Promise<string[]> {
  const { fileSystem } = account.platform;
  const photos = await selectRows(database, photoTable);
  const copiedEntries: string[] = [];
  await fileSystem.createDirectory(`${directory}/${PHOTOS_ENTRY}`);
  for (const [index, { id, fileName }] of photos.entries()) {
    assertAccountOpen(account);
    const sourcePath = `${getPhotoDirectory(account.dataDirectory)}/${fileName}`;
    try {
      await fileSystem.copyFile(sourcePath, `${directory}/${getPhotoEntry(fileName)}`);
      copiedEntries.push(getPhotoEntry(fileName));
    } catch (error) {
      if (await fileSystem.exists(sourcePath)) throw error;
      await database.executeBatch([buildDeleteStatement(photoTable, { id })]);
    }
    onProgress((index + 1) / photos.length);
  }
  return copiedEntries;
}

async function countContents(database: SqliteConnection): Promise<Manifest['contentCounts']> {
  const columns = Object.entries(COUNTED_TABLES).map(([name, table]) => `(SELECT count(*) FROM ${table.name}) ${name}`);
  const [row = {}] = await database.query(`SELECT ${columns.join(', ')}`);
  return Object.fromEntries(Object.entries(row).map(([name, count]) => [name, Number(count)]));
}

async function computeChecksums(
  fileSystem: FileSystem,
  directory: string,
  entries: string[],
): Promise<Manifest['checksums']> {
  const checksums: Manifest['checksums'] = {};
  for (const entry of entries) checksums[entry] = await fileSystem.computeSha256(`${directory}/${entry}`);
  return checksums;
}
