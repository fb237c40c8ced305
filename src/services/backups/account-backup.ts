import { v4 as createUuid } from 'uuid';

import { createBackupsQuery, uploadBackup } from '../../api/backups';
import { hasErrorCode } from '../../api/errors';
import type { BackupListResponse, BackupMetadata } from '../../api/generated/types.gen';
import type { ProgressListener } from '../../platform/file-system';
import type { Account } from '../../state/account';
import { saveDeviceBackups } from '../../state/backup-state';
import { type DeviceBackup, INSTALLATION_ID_PROPERTY } from '../../storage/backup-records';
import { readProperty, writeProperty } from '../../storage/properties';
import { reportError } from '../report-error';
import { BackupError } from './backup-errors';
import { getArchivePath } from './backup-files';

export async function uploadDeviceBackup(
  account: Account,
  backup: DeviceBackup,
  onProgress: ProgressListener,
): Promise<void> {
  // The list saves a transfer that the server would refuse, or that it stored before its response was lost.
  const list = await fetchAccountBackups(account);
  if (!list.backups.some(({ id }) => id === backup.id)) {
    await sendArchive(account, backup, list, onProgress);
    await fetchAccountBackups(account).catch(reportError);
  }
  const { deviceBackups } = account.backupStore.getState();
  await saveDeviceBackups(
    account,
    deviceBackups.map((item) => (item.id === backup.id ? { ...item, isUploaded: true } : item)),
  );
}

/** Clears `isUploaded` for the backups that the account no longer has, as when another phone has deleted them. */
export async function refreshUploadStatus(account: Account): Promise<void> {
  const { deviceBackups } = account.backupStore.getState();
  const uploadedIds = deviceBackups.filter(({ isUploaded }) => isUploaded).map(({ id }) => id);
  if (uploadedIds.length === 0) return;

  const accountIds = new Set((await fetchAccountBackups(account)).backups.map(({ id }) => id));
  if (uploadedIds.every((id) => accountIds.has(id)) || account.signal.aborted) return;
  await saveDeviceBackups(
    account,
    deviceBackups.map((backup) => ({ ...backup, isUploaded: accountIds.has(backup.id) })),
  );
}

export function fetchAccountBackups({ api, queryClient }: Account): Promise<BackupListResponse> {
  return queryClient.fetchQuery(createBackupsQuery(api));
}

async function sendArchive(
  account: Account,
  backup: DeviceBackup,
  { maxBackupBytes, quotaBytes }: BackupListResponse,
  onProgress: ProgressListener,
): Promise<void> {
  const detail = `Backup ${backup.id} has ${backup.byteCount} bytes`;
  if (backup.byteCount > maxBackupBytes) {
    throw new BackupError({ reason: 'upload-limit', limitBytes: maxBackupBytes }, detail);
  }
  try {
    await uploadBackup(account.api, {
      backupId: backup.id,
      filePath: getArchivePath(account, backup),
      metadata: await buildMetadata(account, backup),
      shouldPrune: !backup.isBeforeRestore,
      onProgress,
    });
  } catch (error) {
    throw hasErrorCode(error, 'quota_exceeded')
      ? new BackupError({ reason: 'quota', limitBytes: quotaBytes }, detail)
      : error;
  }
}

async function buildMetadata(account: Account, backup: DeviceBackup): Promise<BackupMetadata> {
  const { createdAt, formatVersion, sha256, contentCounts } = backup;
  return {
    createdAt: new Date(createdAt).toISOString(),
    installationId: await getInstallationId(account),
    deviceName: account.platform.device.getName(),
    formatVersion,
    sha256,
    contentCounts,
  };
}

async function getInstallationId({ deviceDatabase }: Account): Promise<string> {
  const storedId = await readProperty(deviceDatabase, INSTALLATION_ID_PROPERTY);
  if (storedId !== null) return storedId;
  const id = createUuid();
  await writeProperty(deviceDatabase, INSTALLATION_ID_PROPERTY, id);
  return id;
}
