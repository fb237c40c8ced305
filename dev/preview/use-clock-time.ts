import { useSyncExternalStore } from 'react';

import type { Preview } from './preview';

const TICK_INTERVAL_MS = 1_000;
const MINUTE_MS = 60_000;

function subscribeToTicks(listener: () => void): () => void {
  const timer = setInterval(listener, TICK_INTERVAL_MS);
  return () => clearInterval(timer);
}

/** The phone's time in epoch milliseconds, rounded down to the minute. */
export function useClockTime({ clock }: Preview): number {
  return useSyncExternalStore(subscribeToTicks, () => Math.floor(clock.now() / MINUTE_MS) * MINUTE_MS);
}
