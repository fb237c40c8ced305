import type { Clock } from '../../src/platform/clock';
import type { PhoneStore } from './phone-store';

export type FakeClock = Clock & {
  /** `time` is epoch milliseconds or an ISO 8601 instant. A frozen clock stays frozen. */
  setTime(time: number | string): void;
  advanceTime(durationMs: number): void;
};

export function createFakeClock(store: PhoneStore): FakeClock {
  function now(): number {
    const { clock } = store.getState();
    return clock.mode === 'frozen' ? clock.time : Date.now() + clock.offsetMs;
  }

  function setTime(instant: number | string): void {
    const time = new Date(instant).getTime();
    store.setState(({ clock: { mode } }) => ({
      clock: mode === 'frozen' ? { mode, time } : { mode, offsetMs: time - Date.now() },
    }));
  }

  return { now, setTime, advanceTime: (durationMs) => setTime(now() + durationMs) };
}
