import { createHash } from 'node:crypto';

import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';

import type { Bytes } from '../../dev/adapters/disk';
import { MILLISECONDS_PER_DAY } from '../../src/domain/dates';
import { fetchAccountBackups } from '../../src/services/backups/account-backup';
import { getArchivePath } from '../../src/services/backups/backup-files';
import type { Manifest } from '../../src/services/backups/backup-format';
import { mergeBackups } from '../../src/services/backups/backup-list';
import { restoreBackup, restoreFile } from '../../src/services/backups/restore';
import { backUpIfDue, backUpNow } from '../../src/services/backups/run-backup';
import type { Account } from '../../src/state/account';
import { saveNote } from '../../src/state/note-actions';
import { addPhotos } from '../../src/state/photo-actions';
import { getAccountDirectory, getPhotoDirectory } from '../../src/storage/account-locations';
import { selectRows } from '../../src/storage/table';
import { noteTable, photoTable } from '../../src/storage/tables/day-records';
import { createNote } from '../factories/day-records';
import { getOpenAccount, openTestAccount, type TestAccount, type TestAccountOptions } from './open-test-account';

export type ArchiveFiles = Record<string, Uint8Array>;

export function addNote({ account }: TestAccount, text: string) {
  return saveNote(account, createNote({ id: text, text }));
}

export function addPhoto({ account, platform }: TestAccount, bytes: number[]) {
  return addPhotos(account, '2026-03-04', [platform.fileSystem.createTemporaryFile(new Uint8Array(bytes))]);
}

/** Adds a note and synchronises on each of the following `dayCount` days. */
export async function backUpDaily(phone: TestAccount, dayCount: number) {
  for (let day = 1; day <= dayCount; day++) {
    phone.platform.clock.advanceTime(MILLISECONDS_PER_DAY);
    await addNote(phone, `Day ${day}`);
    await backUpIfDue(phone.account);
  }
}

/** Signs the user of `phone` in on a new installation. */
export function openNewPhone({ account, platform }: TestAccount, options: TestAccountOptions = {}) {
  const { user } = account.store.getState();
  return openTestAccount({ server: platform.server, user, scheduleVersion: null, ...options });
}

export function listDeviceBackups({ account }: TestAccount) {
  return account.backupStore.getState().deviceBackups;
}

export function listAccountBackupIds({ account, platform }: TestAccount) {
  return platform.server.backups.listBackups(account.userId).map(({ response }) => response.id);
}

export async function getNewestBackup(phone: TestAccount) {
  const [backup] = mergeBackups(listDeviceBackups(phone), (await fetchAccountBackups(phone.account)).backups);
  return backup!;
}

export async function createArchive(phone: TestAccount) {
  await backUpNow(phone.account);
  return phone.platform.fileSystem.readBytes(getArchivePath(phone.account, listDeviceBackups(phone)[0]!));
}

/** Resolves to the phone with its reopened account. */
export async function restoreNewestBackup(phone: TestAccount): Promise<TestAccount> {
  await restoreBackup(phone.runtime, phone.account, await getNewestBackup(phone));
  return { ...phone, account: getOpenAccount(phone.runtime) };
}

/** Resolves to the phone with its reopened account. */
export async function restoreArchive(phone: TestAccount, archive: Bytes): Promise<TestAccount> {
  const fileUri = phone.platform.fileSystem.createTemporaryFile(archive);
  await restoreFile(phone.runtime, phone.account, fileUri, async () => true);
  return { ...phone, account: getOpenAccount(phone.runtime) };
}

/** `editFiles` changes the entries in place. The manifest's checksums stay as they were. */
export function editArchive(archive: Bytes, editFiles: (files: ArchiveFiles) => void): Bytes {
  const files = unzipSync(archive);
  editFiles(files);
  return new Uint8Array(zipSync(files));
}

export function editManifest(archive: Bytes, edit: (manifest: Manifest) => object): Bytes {
  return editArchive(archive, (files) => {
    files['manifest.json'] = strToU8(JSON.stringify(edit(JSON.parse(strFromU8(files['manifest.json']!)))));
  });
}

/** Replaces one entry and its checksum. */
export function replaceEntry(archive: Bytes, entry: string, bytes: Uint8Array): Bytes {
  const sha256 = createHash('sha256').update(bytes).digest('hex');
  return editManifest(
    editArchive(archive, (files) => (files[entry] = bytes)),
    (manifest) => ({ ...manifest, checksums: { ...manifest.checksums, [entry]: sha256 } }),
  );
}

export async function readNoteTexts(account: Account) {
  return (await selectRows(account.personalDatabase, noteTable, 'ORDER BY text')).map(({ text }) => text);
}

/** Everything that a backup holds, with the bytes of each photo. */
export async function readUserData({ account, platform }: TestAccount) {
  const { user, ...state } = account.store.getState();
  const photos = await selectRows(account.personalDatabase, photoTable);
  const photoDirectory = getPhotoDirectory(account.dataDirectory);
  return {
    ...state,
    notes: await readNoteTexts(account),
    photos: photos.map(({ fileName }) => [...platform.fileSystem.readBytes(`${photoDirectory}/${fileName}`)]),
  };
}

export async function listAccountDirectories({ account, platform }: TestAccount) {
  const accountDirectory = getAccountDirectory(account.userId);
  const entries = await platform.fileSystem.listDirectory(accountDirectory);
  return entries.filter(({ isDirectory }) => isDirectory).map(({ name }) => name);
}
