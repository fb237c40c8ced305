import type { FakeScheduler } from '../../dev/adapters/scheduler';

type SchedulerCall = { method: 'schedule' | 'cancel'; id: string };

/** Records the successful `schedule` and `cancel` calls, and fails them on request. */
export function createRecordingScheduler(scheduler: FakeScheduler) {
  const calls: SchedulerCall[] = [];
  let shouldFail = (_call: SchedulerCall) => false;

  async function recordCall(call: SchedulerCall, execute: () => Promise<void>) {
    if (shouldFail(call)) throw new Error(`Injected failure in ${call.method}("${call.id}")`);
    await execute();
    calls.push(call);
  }

  return {
    ...scheduler,
    calls,
    schedule: (...parameters: Parameters<FakeScheduler['schedule']>) =>
      recordCall({ method: 'schedule', id: parameters[0] }, () => scheduler.schedule(...parameters)),
    cancel: (id: string) => recordCall({ method: 'cancel', id }, () => scheduler.cancel(id)),
    failWhen(predicate: (call: SchedulerCall) => boolean) {
      shouldFail = predicate;
    },
    /** Lets `callCount` more calls succeed, and fails every later one. */
    failAfter(callCount: number) {
      let remainingCount = callCount;
      shouldFail = () => remainingCount-- <= 0;
    },
    stopFailing() {
      shouldFail = () => false;
    },
  };
}
