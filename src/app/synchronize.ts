import { reportError } from '../services/report-error';
import type { Account } from '../state/account';
import { type AppRuntime, waitForSession } from '../state/runtime';
import { restoreSession } from '../state/session-actions';
import { applyLanguage } from './apply-language';
import { DATA_CHANGE_TASKS, REFRESH_TASKS, type SyncTask } from './sync-tasks';

/** Lets the screen show a change first, and joins a burst of changes into one run. */
const DATA_CHANGE_DELAY_MS = 100;

/** Runs the data-change tasks after each store change, until the account closes. */
export function subscribeToDataChanges(runtime: AppRuntime, account: Account): void {
  let timeout: ReturnType<typeof setTimeout> | undefined;
  const unsubscribe = account.store.subscribe(() => {
    clearTimeout(timeout);
    timeout = setTimeout(() => void runTasks(runtime, account, DATA_CHANGE_TASKS), DATA_CHANGE_DELAY_MS);
  });
  account.signal.addEventListener('abort', () => {
    clearTimeout(timeout);
    unsubscribe();
  });
}

/** Never rejects. Alarms and widgets do not wait for the network, and run again if the refresh changed their inputs. */
export async function synchronizeAll(runtime: AppRuntime): Promise<void> {
  // The process can live for days, during which a failure at launch must not keep the alarms from being extended.
  if ((await waitForSession(runtime)).status === 'failed') await restoreSession(runtime).catch(reportError);
  const { status, account } = await waitForSession(runtime);
  applyLanguage(runtime);
  if (account === null) return;

  const initialState = account.store.getState();
  await Promise.all([
    runTasks(runtime, account, DATA_CHANGE_TASKS),
    runTasks(runtime, account, status === 'signed-in' ? REFRESH_TASKS : []),
  ]);
  // A background process can end before the subscription's timeout fires.
  if (account.store.getState() !== initialState) await runTasks(runtime, account, DATA_CHANGE_TASKS);
}

/** Runs the data-change tasks without their delay, because Android suspends timers in the background. Never rejects. */
export async function flushDataChanges(runtime: AppRuntime): Promise<void> {
  const { account } = await waitForSession(runtime);
  if (account !== null) await runTasks(runtime, account, DATA_CHANGE_TASKS);
}

async function runTasks(runtime: AppRuntime, account: Account, tasks: SyncTask[]): Promise<void> {
  if (account.signal.aborted) return;
  await Promise.all(
    tasks.map((task) =>
      task(account, runtime).catch((error: unknown) => {
        if (!account.signal.aborted) reportError(error);
      }),
    ),
  );
}
