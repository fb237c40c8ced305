import type { KeyValueStore } from '../platform/key-value-store';

/**
 * An account's files:
 *
 *     accounts/<userId>/device.db
 *     accounts/<userId>/backups/
 *     accounts/<userId>/<data directory>/personal.db
 *     accounts/<userId>/<data directory>/photos/
 *
 * A key names the data directory, so a restore switches to another one with a single write.
 */
export function getAccountDirectory(userId: string): string {
  return `accounts/${userId}`;
}

export function getDeviceDatabasePath(userId: string): string {
  return `${getAccountDirectory(userId)}/device.db`;
}

export function getPersonalDatabasePath(dataDirectory: string): string {
  return `${dataDirectory}/personal.db`;
}

export function getPhotoDirectory(dataDirectory: string): string {
  return `${dataDirectory}/photos`;
}

export function getAccountKeyPrefix(userId: string): string {
  return `account:${userId}:`;
}

export function getSettingsKey(userId: string): string {
  return `${getAccountKeyPrefix(userId)}settings`;
}

export function getDataDirectoryKey(userId: string): string {
  return `${getAccountKeyPrefix(userId)}data-directory`;
}

export async function readDataDirectory(keyValueStore: KeyValueStore, userId: string): Promise<string> {
  return (await keyValueStore.getItem(getDataDirectoryKey(userId))) ?? `${getAccountDirectory(userId)}/data`;
}
