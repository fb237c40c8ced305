const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter of up to 50% spreads a depot's retries after a server restart. */
export function getRetryDelayMs(previousFailureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS) * (1 + Math.random() / 2);
}
