import type { BackupResponse } from '../../api/generated/types.gen';
import type { DeviceBackup } from '../../storage/backup-records';

/** A backup on this phone, in the account, or in both. */
export type Backup = Pick<
  DeviceBackup,
  'id' | 'createdAt' | 'byteCount' | 'sha256' | 'contentCounts' | 'isBeforeRestore'
> & {
  deviceName: string | null;
  isOnDevice: boolean;
  isInAccount: boolean;
};

/** Newest first. `accountBackups` is null until the server's list has been fetched once. */
export function mergeBackups(deviceBackups: DeviceBackup[], accountBackups: BackupResponse[] | null): Backup[] {
  const accountIds = accountBackups === null ? null : new Set(accountBackups.map(({ id }) => id));
  const deviceIds = new Set(deviceBackups.map(({ id }) => id));
  return [
    ...deviceBackups.map((backup) => ({
      ...backup,
      deviceName: null,
      isOnDevice: true,
      isInAccount: accountIds?.has(backup.id) ?? backup.isUploaded,
    })),
    ...(accountBackups ?? []).filter(({ id }) => !deviceIds.has(id)).map(toAccountOnlyBackup),
  ].sort((first, second) => second.createdAt - first.createdAt);
}

function toAccountOnlyBackup({ id, sizeBytes, metadata }: BackupResponse): Backup {
  return {
    id,
    createdAt: Date.parse(metadata.createdAt),
    byteCount: sizeBytes,
    sha256: metadata.sha256,
    contentCounts: metadata.contentCounts,
    isBeforeRestore: false,
    deviceName: metadata.deviceName ?? null,
    isOnDevice: false,
    isInAccount: true,
  };
}
