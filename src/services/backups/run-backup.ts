import { getDateAt } from '../../domain/time-zone';
import type { Account } from '../../state/account';
import { getNewestDeviceBackup, saveBackupDueSince, saveBackupFailure } from '../../state/backup-state';
import { getToday, selectTimeZone } from '../../state/selectors';
import { updateSettings } from '../../state/settings-actions';
import type { BackupProblem, DeviceBackup } from '../../storage/backup-records';
import type { Settings } from '../../storage/settings';
import { reportError } from '../report-error';
import { refreshUploadStatus, uploadDeviceBackup } from './account-backup';
import { hasChangesSince, markBackupDue } from './backup-due';
import { BackupError, getBackupProblem } from './backup-errors';
import { runExclusively, runWithProgress, type StartStep } from './backup-operation';
import { createDeviceBackup } from './device-backup';

/** These are retried at every synchronisation. Another problem waits a day, since an attempt can cost a whole upload. */
const TRANSIENT_REASONS: BackupProblem['reason'][] = ['offline', 'disk-full', 'interrupted'];

/** Never rejects for a failed backup. Resolves to its problem, or to null after a success. */
export function backUpNow(account: Account): Promise<BackupProblem | null> {
  return runExclusively(account, () => runBackup(account, { shouldCreateArchive: true }));
}

/** Writes one archive a day and one after a restore, and only of changed data. Also retries a failed upload. */
export async function backUpIfDue(account: Account): Promise<void> {
  await markBackupDue(account).catch(reportError);
  await runExclusively(account, async () => {
    await refreshUploadStatus(account).catch(reportError);
    if (account.signal.aborted || !isAttemptAllowed(account)) return;
    const newestBackup = getNewestDeviceBackup(account);
    const hasBackupToday =
      newestBackup !== null && !newestBackup.isBeforeRestore && isToday(account, newestBackup.createdAt);
    if (hasBackupToday && findPendingUpload(account) === null) return;
    await runBackup(account, {
      shouldCreateArchive: !hasBackupToday && (await hasChangesSince(account, newestBackup)),
    });
  });
}

/** An earlier failure concerned the previous target, so the new one gets its attempt at once. */
export async function changeBackupTarget(account: Account, backupTarget: Settings['backupTarget']): Promise<void> {
  await updateSettings(account, { backupTarget });
  await runExclusively(account, () => saveBackupFailure(account, null));
  await backUpIfDue(account);
}

function isAttemptAllowed(account: Account): boolean {
  const { dueSince, failure } = account.backupStore.getState();
  if (dueSince === null && findPendingUpload(account) === null) return false;
  return (
    failure === null || TRANSIENT_REASONS.includes(failure.problem.reason) || !isToday(account, failure.occurredAt)
  );
}

function isToday(account: Account, instant: number): boolean {
  return getDateAt(instant, selectTimeZone(account.store.getState())) === getToday(account);
}

/** A newer backup supersedes an older one whose upload failed. */
function findPendingUpload(account: Account): DeviceBackup | null {
  const backup = getNewestDeviceBackup(account);
  return account.store.getState().settings.backupTarget === 'account' && backup?.isUploaded === false ? backup : null;
}

async function runBackup(
  account: Account,
  { shouldCreateArchive }: { shouldCreateArchive: boolean },
): Promise<BackupProblem | null> {
  const problem = await runWithProgress(account, 'backup', async (startStep) => {
    // This record stays if the system ends the process.
    if (account.backupStore.getState().failure === null) await recordFailure(account, { reason: 'interrupted' });
    if (shouldCreateArchive) await createDeviceBackup(account, startStep, { isBeforeRestore: false });
    const pendingUpload = findPendingUpload(account);
    if (pendingUpload !== null) {
      await uploadBackupBeforeRestore(account, startStep);
      await uploadDeviceBackup(account, pendingUpload, startStep('uploading'));
    }
    await saveBackupFailure(account, null);
    await saveBackupDueSince(account, null);
    return null;
  }).catch((error: unknown) => handleBackupError(account, error));

  // The data can have changed since the snapshot.
  await markBackupDue(account).catch(reportError);
  return problem;
}

/** Precedes the upload of the newest backup, so that the account's newest one holds the restored data. */
async function uploadBackupBeforeRestore(account: Account, startStep: StartStep): Promise<void> {
  const [, previousBackup] = account.backupStore.getState().deviceBackups;
  if (!previousBackup?.isBeforeRestore || previousBackup.isUploaded) return;
  await uploadDeviceBackup(account, previousBackup, startStep('uploading')).catch((error: unknown) => {
    // A refused archive stays on the phone, and must not keep the restored data out of the account.
    if (TRANSIENT_REASONS.includes(getBackupProblem(error).reason)) throw error;
  });
}

async function handleBackupError(account: Account, error: unknown): Promise<BackupProblem> {
  if (account.signal.aborted) return { reason: 'interrupted' };
  if (!(error instanceof BackupError)) reportError(error);
  const problem = getBackupProblem(error);
  await recordFailure(account, problem).catch(reportError);
  return problem;
}

function recordFailure(account: Account, problem: BackupProblem): Promise<void> {
  return saveBackupFailure(account, { occurredAt: account.platform.clock.now(), problem });
}
