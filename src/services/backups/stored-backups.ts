import { deleteAccountBackup, downloadBackup } from '../../api/backups';
import type { Account } from '../../state/account';
import { saveDeviceBackups } from '../../state/backup-state';
import { reportError } from '../report-error';
import { fetchAccountBackups } from './account-backup';
import { markBackupDue } from './backup-due';
import { assertFreeSpace, isNotFoundError } from './backup-errors';
import { createStagingDirectory, getArchiveName, getArchivePath } from './backup-files';
import type { Backup } from './backup-list';
import { runExclusively, runWithProgress, type StartStep } from './backup-operation';
import { hasChecksum, throwDamagedError } from './extract-archive';

export function shareBackup(account: Account, backup: Backup): Promise<void> {
  return runExclusively(account, async () => {
    const path = await runWithProgress(account, 'share', (startStep) => obtainArchive(account, backup, startStep));
    await account.platform.documents.shareFile(path, 'application/zip');
  });
}

/** Deletes the account's copy first, so a failed request leaves both. */
export function deleteBackup(account: Account, backup: Backup): Promise<void> {
  return runExclusively(account, async () => {
    if (backup.isInAccount) {
      await deleteAccountBackup(account.api, backup.id).catch((error: unknown) => {
        if (!isNotFoundError(error)) throw error;
      });
      await fetchAccountBackups(account).catch(reportError);
    }
    const remainingBackups = account.backupStore.getState().deviceBackups.filter(({ id }) => id !== backup.id);
    await saveDeviceBackups(account, remainingBackups);
    await markBackupDue(account);
  });
}

/** Resolves to the path of an intact archive: the phone's copy, or else a download in a staging directory. */
export async function obtainArchive(account: Account, backup: Backup, startStep: StartStep): Promise<string> {
  const { fileSystem } = account.platform;
  const devicePath = getArchivePath(account, backup);
  if (await hasChecksum(fileSystem, devicePath, backup.sha256)) return devicePath;
  if (!backup.isInAccount) throwDamagedError(`${devicePath} is missing or differs from its checksum`);

  await assertFreeSpace(fileSystem, backup.byteCount);
  const filePath = `${await createStagingDirectory(account)}/${getArchiveName(backup)}`;
  await downloadBackup(account.api, { backupId: backup.id, filePath, onProgress: startStep('downloading') });
  if (!(await hasChecksum(fileSystem, filePath, backup.sha256))) {
    throwDamagedError(`The download of backup ${backup.id} differs from its checksum`);
  }
  return filePath;
}
