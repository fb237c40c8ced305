import { useSyncExternalStore } from 'react';

import { type IsoDate, MILLISECONDS_PER_MINUTE } from '../domain/dates';
import { usePlatform } from '../platform/platform-context';
import { useAccount } from './context';
import { getToday } from './selectors';

const POLL_INTERVAL_MS = 1_000;

/** Polling also notices a clock that jumped while the app was suspended. */
function subscribeToClock(listener: () => void): () => void {
  const interval = setInterval(listener, POLL_INTERVAL_MS);
  return () => clearInterval(interval);
}

/** Epoch milliseconds at the start of the current minute. */
export function useNow(): number {
  const { clock } = usePlatform();
  return useSyncExternalStore(
    subscribeToClock,
    () => Math.floor(clock.now() / MILLISECONDS_PER_MINUTE) * MILLISECONDS_PER_MINUTE,
  );
}

/** The current date in the depot's time zone. */
export function useToday(): IsoDate {
  const account = useAccount();
  return useSyncExternalStore(subscribeToClock, () => getToday(account));
}
