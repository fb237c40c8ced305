import { reportError } from './report-error';

const MAX_ATTEMPT_COUNT = 5;
const INITIAL_DELAY_MS = 1_000;
const MAX_DELAY_MS = 60_000;

/** Doubles with each failure. The jitter of up to 50% spreads a depot's retries after a server restart. */
export function getRetryDelayMs(previousFailureCount: number): number {
  return Math.min(INITIAL_DELAY_MS * 2 ** previousFailureCount, MAX_DELAY_MS) * (1 + Math.random() / 2);
}

/** Runs `operation` until it succeeds, `signal` is aborted or the attempts are used up. Never rejects. */
export async function retryWithBackoff(operation: () => Promise<void>, signal: AbortSignal): Promise<void> {
  for (let failureCount = 0; failureCount < MAX_ATTEMPT_COUNT; failureCount++) {
    if (failureCount > 0) await waitUnlessAborted(getRetryDelayMs(failureCount - 1), signal);
    if (signal.aborted) return;
    try {
      return await operation();
    } catch (error) {
      if (signal.aborted) return;
      reportError(error);
    }
  }
}

function waitUnlessAborted(delayMs: number, signal: AbortSignal): Promise<void> {
  return new Promise((resolve) => {
    const timeout = setTimeout(stopWaiting, delayMs);
    signal.addEventListener('abort', stopWaiting);

    function stopWaiting(): void {
      clearTimeout(timeout);
      signal.removeEventListener('abort', stopWaiting);
      resolve();
    }
  });
}
