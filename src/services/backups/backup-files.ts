import { v4 as createUuid } from 'uuid';

import type { Account } from '../../state/account';
import { getAccountDirectory, readDataDirectory } from '../../storage/account-locations';

type BackupIdentity = { id: string; createdAt: number };

const DATA_DIRECTORY_PATTERN = /^data(-|$)/;

/** Users see this name in the share sheet, e.g. "turnout-backup-2026-03-04-9b1deb4d.zip". */
export function getArchiveName({ id, createdAt }: BackupIdentity): string {
  return `turnout-backup-${new Date(createdAt).toISOString().slice(0, 10)}-${id.slice(0, 8)}.zip`;
}

export function getArchivePath(account: Account, backup: BackupIdentity): string {
  return `${getArchiveDirectory(account)}/${getArchiveName(backup)}`;
}

export function getArchiveDirectory({ userId }: Account): string {
  return `${getAccountDirectory(userId)}/backups`;
}

export function createDataDirectoryPath({ userId }: Account): string {
  return `${getAccountDirectory(userId)}/data-${createUuid()}`;
}

/** The directory lasts until `removeUnusedFiles` runs. */
export async function createStagingDirectory(account: Account): Promise<string> {
  const directory = `${getStagingRoot(account)}/${createUuid()}`;
  await account.platform.fileSystem.createDirectory(directory);
  return directory;
}

/** Removes staging files, pruned or unrecorded archives, and replaced or unfinished data directories. */
export async function removeUnusedFiles(account: Account): Promise<void> {
  const [archivePaths, dataDirectories] = await Promise.all([
    listUnusedArchives(account),
    listUnusedDataDirectories(account),
  ]);
  for (const path of [getStagingRoot(account), ...archivePaths, ...dataDirectories]) {
    // The account's next instance owns the files once this one is closed.
    if (account.signal.aborted) return;
    await account.platform.fileSystem.remove(path);
  }
}

function getStagingRoot({ userId }: Account): string {
  return `${getAccountDirectory(userId)}/backup-staging`;
}

async function listUnusedArchives(account: Account): Promise<string[]> {
  const directory = getArchiveDirectory(account);
  const usedNames = account.backupStore.getState().deviceBackups.map(getArchiveName);
  const entries = await account.platform.fileSystem.listDirectory(directory);
  return entries.filter(({ name }) => !usedNames.includes(name)).map(({ name }) => `${directory}/${name}`);
}

async function listUnusedDataDirectories({ platform, userId }: Account): Promise<string[]> {
  const accountDirectory = getAccountDirectory(userId);
  const currentDirectory = await readDataDirectory(platform.keyValueStore, userId);
  const entries = await platform.fileSystem.listDirectory(accountDirectory);
  return entries
    .filter(({ name }) => DATA_DIRECTORY_PATTERN.test(name))
    .map(({ name }) => `${accountDirectory}/${name}`)
    .filter((directory) => directory !== currentDirectory);
}
