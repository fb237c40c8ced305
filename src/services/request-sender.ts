import { ApiError } from '../api/errors';
import { sendWriteRequest } from '../api/write-requests';
import type { Account } from '../state/account';
import { countUnsentRequests, listRequests, settleRequest } from '../state/request-queue';
import type { QueuedRequest, RequestOutcome } from '../storage/tables/queued-requests';
import { getRetryDelayMs } from './backoff';
import { coalesceRuns } from './coalesce-runs';
import { getErrorMessage } from './error-message';
import { reportError } from './report-error';
import { uploadSharedDays } from './shared-days';

const RETRYABLE_CLIENT_STATUSES = [401, 408, 429];

/** Sends the pending requests in order. Rejects at the first one that has to be retried, which stays pending. */
export const sendQueuedRequests = coalesceRuns(async (account) => {
  for (const request of listRequests(account, 'pending')) {
    // The server refuses a day that the latest upload shows as unavailable.
    if (request.kind === 'offer-swap' || request.kind === 'accept-swap')
      await uploadSharedDays(account).catch(reportError);
    await settleRequest(account, request.id, await sendRequest(account, request));
  }
});

/** Sends each request as it is queued, and retries with backoff. Returns the function that stops it. */
export function startRequestSender(account: Account): () => void {
  let retryTimeout: ReturnType<typeof setTimeout> | undefined;
  let failureCount = 0;
  let isStopped = false;

  function scheduleRetry(error: unknown): void {
    if (isStopped || account.signal.aborted) return;
    reportError(error);
    clearTimeout(retryTimeout);
    retryTimeout = setTimeout(sendPending, getRetryDelayMs(failureCount++));
  }

  function sendPending(): void {
    clearTimeout(retryTimeout);
    if (countUnsentRequests(account) === 0) failureCount = 0;
    else sendQueuedRequests(account).catch(scheduleRetry);
  }

  const unsubscribe = account.requestQueue.subscribe(sendPending);
  sendPending();
  return () => {
    isStopped = true;
    clearTimeout(retryTimeout);
    unsubscribe();
  };
}

/** The translated reason for which the server refused `request`, or null when it has not failed. */
export function getFailureMessage({ outcome }: QueuedRequest): string | null {
  if (outcome.status !== 'failed') return null;
  return getErrorMessage(new ApiError(outcome.httpStatus, outcome.code, outcome.detail));
}

async function sendRequest({ api, platform }: Account, request: QueuedRequest): Promise<RequestOutcome> {
  try {
    await sendWriteRequest(api, request, request.id);
    return { status: 'sent' };
  } catch (error) {
    if (!isRefusal(error)) throw error;
    const { status: httpStatus, code, detail } = error;
    return { status: 'failed', failedAt: platform.clock.now(), httpStatus, code, detail };
  }
}

function isRefusal(error: unknown): error is ApiError {
  return error instanceof ApiError && error.status < 500 && !RETRYABLE_CLIENT_STATUSES.includes(error.status);
}
