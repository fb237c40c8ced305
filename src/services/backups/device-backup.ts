import { v4 as createUuid } from 'uuid';

import type { Account } from '../../state/account';
import { saveDeviceBackups } from '../../state/backup-state';
import type { DeviceBackup } from '../../storage/backup-records';
import { createStagingDirectory, getArchiveDirectory, getArchivePath } from './backup-files';
import type { StartStep } from './backup-operation';
import { extractVerifiedArchive } from './extract-archive';
import { writeSnapshot } from './snapshot';

export const RETAINED_BACKUP_COUNT = 7;

/** Records the archive only after reading it back. The backup before a restore prunes nothing. */
export async function createDeviceBackup(
  account: Account,
  startStep: StartStep,
  { isBeforeRestore }: Pick<DeviceBackup, 'isBeforeRestore'>,
): Promise<void> {
  const { archiver, fileSystem } = account.platform;
  const snapshotDirectory = await createStagingDirectory(account);
  const { manifest, fingerprint } = await writeSnapshot(account, snapshotDirectory, startStep('preparing'));

  const identity = { id: createUuid(), createdAt: Date.parse(manifest.createdAt) };
  const archivePath = getArchivePath(account, identity);
  await fileSystem.createDirectory(getArchiveDirectory(account));
  await archiver.createZip(snapshotDirectory, archivePath, startStep('compressing'));
  await fileSystem.remove(snapshotDirectory);
  await extractVerifiedArchive(account, archivePath, startStep('verifying'));

  const backup: DeviceBackup = {
    ...identity,
    formatVersion: manifest.formatVersion,
    contentCounts: manifest.contentCounts,
    byteCount: await fileSystem.getByteCount(archivePath),
    sha256: await fileSystem.computeSha256(archivePath),
    fingerprint,
    isBeforeRestore,
    isUploaded: false,
  };
  const backups = [backup, ...account.backupStore.getState().deviceBackups];
  await saveDeviceBackups(account, isBeforeRestore ? backups : backups.slice(0, RETAINED_BACKUP_COUNT));
}
