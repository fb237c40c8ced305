import type { Account } from '../../state/account';
import { getNewestDeviceBackup, saveBackupDueSince, selectIsInstallationEmpty } from '../../state/backup-state';
import type { Settings } from '../../storage/settings';
import { coalesceRuns } from '../coalesce-runs';
import { computeFingerprint } from './fingerprint';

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
export async function hasChangesSinceNewestBackup(account: Account): Promise<boolean> {
  const backup = getNewestDeviceBackup(account);
  if (backup === null) return true;
  const { settings } = account.store.getState();
  const fingerprint = await computeFingerprint(account, account.personalDatabase, settings).catch(() => null);
  return fingerprint !== backup.fingerprint;
}

async function hasChangesNotAtTarget(account: Account, target: Settings['backupTarget']): Promise<boolean> {
  const backup = getNewestDeviceBackup(account);
  if (backup === null) return !selectIsInstallationEmpty(account.store.getState());
  return (target === 'account' && !backup.isUploaded) || hasChangesSinceNewestBackup(account);
}
