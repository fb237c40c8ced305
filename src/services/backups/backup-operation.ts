import type { ProgressListener } from '../../platform/file-system';
import type { Account } from '../../state/account';
import type { BackupProgress, BackupStep } from '../../state/backup-state';
import { createSerialQueue, type SerialQueue } from '../../storage/serial-queue';
import { reportError } from '../report-error';
import { assertFreeSpace, BackupError } from './backup-errors';
import { removeUnusedFiles } from './backup-files';

/** Announces a step and returns the listener for its progress. Throws once the account is closed. */
export type StartStep = (step: BackupStep) => ProgressListener;

const queues = new WeakMap<Account, SerialQueue>();

/** Runs `task` after the account's earlier backup tasks, then removes what it or an interrupted one left behind. */
export function runExclusively<Result>(account: Account, task: () => Promise<Result>): Promise<Result> {
  const enqueue = queues.get(account) ?? createSerialQueue();
  queues.set(account, enqueue);
  return enqueue(async () => {
    assertAccountOpen(account);
    try {
      return await task();
    } finally {
      await removeUnusedFiles(account).catch(reportError);
    }
  });
}

/** Publishes the steps of `task` in the backup store while it runs. */
export async function runWithProgress<Result>(
  account: Account,
  operation: BackupProgress['operation'],
  task: (startStep: StartStep) => Promise<Result>,
): Promise<Result> {
  const { backupStore } = account;

  function startStep(step: BackupStep): ProgressListener {
    assertAccountOpen(account);
    backupStore.setState({ progress: { operation, step, fraction: 0 } });
    return (exactFraction) => {
      // Whole percentages limit a step to 100 renders.
      const fraction = Math.round(exactFraction * 100) / 100;
      const { progress } = backupStore.getState();
      if (progress?.step !== step || progress.fraction === fraction) return;
      backupStore.setState({ progress: { operation, step, fraction } });
    };
  }

  try {
    startStep('preparing');
    return await task(startStep);
  } catch (error) {
    // Each native library reports a full disk in its own way, so the free space decides.
    await assertFreeSpace(account.platform.fileSystem, 0);
    throw error;
  } finally {
    backupStore.setState({ progress: null });
  }
}

export function assertAccountOpen({ signal, userId }: Account): void {
  if (signal.aborted) throw new BackupError({ reason: 'interrupted' }, `Account ${userId} is closed`);
}
