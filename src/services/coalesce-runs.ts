import type { Account } from '../state/account';
import { createSerialQueue, type SerialQueue } from '../storage/serial-queue';

type AccountTask = (account: Account) => Promise<void>;
type RunState = { enqueue: SerialQueue; waitingRun: Promise<void> | null };

/** Runs of the returned task never overlap for one account, and all calls made during a run share the next one. */
export function coalesceRuns(task: AccountTask): AccountTask {
  const states = new WeakMap<Account, RunState>();
  return (account) => {
    const state = states.get(account) ?? { enqueue: createSerialQueue(), waitingRun: null };
    states.set(account, state);
    state.waitingRun ??= state.enqueue(async () => {
      state.waitingRun = null;
      if (!account.signal.aborted) await task(account);
    });
    return state.waitingRun;
  };
}
