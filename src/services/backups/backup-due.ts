import type { Account } from '../../state/account';
import { saveBackupDueSince, selectIsInstallationEmpty } from '../../state/backup-state';
import type { DeviceBackup } from '../../storage/backup-records';
import type { Settings } from '../../storage/settings';
import { coalesceRuns } from '../coalesce-runs';
import { getCurrentFingerprint } from './fingerprint';

/** Derives the mark from the data, so the next launch sets one that a crash prevented. */
export const markBackupDue = coalesceRuns(async (account) => {
  if (account.backupStore.getState().dueSince !== null) return;
  const isDue = await hasChangesNotAtTarget(account, account.store.getState().settings.backupTarget);
  if (isDue && !account.signal.aborted) await saveBackupDueSince(account, account.platform.clock.now());
});

/** True when losing this phone would lose data. Needs no network. */
export function hasChangesNotInAccountBackup(account: Account): Promise<boolean> {
  return hasChangesNotAtTarget(account, 'account');
}

/** Data that cannot be compared, as on a full disk, counts as changed. */
export async function hasChangesSince(account: Account, backup: DeviceBackup | null): Promise<boolean> {
  if (backup === null) return !selectIsInstallationEmpty(account.store.getState());
  const fingerprint = await getCurrentFingerprint(account).catch(() => null);
  return fingerprint !== backup.fingerprint;
}

function hasChangesNotAtTarget(account: Account, target: Settings['backupTarget']): Promise<boolean> {
  const { deviceBackups } = account.backupStore.getState();
  return hasChangesSince(account, deviceBackups.find(({ isUploaded }) => isUploaded || target === 'device') ?? null);
}
