import { listRequests, removeRequests } from '../../state/request-queue';
import { getColleaguesQuery, getOffersQuery, isSwapRequest } from '../../state/swap-offers';
import { applyAcceptedSwaps } from './accepted-swaps';
import { coalesceRuns } from '../coalesce-runs';
import { reportError } from '../report-error';
import { sendQueuedRequests } from '../request-sender';
import { showSwapNotifications } from './swap-notifications';

/** Sends the queue, fetches the offers, applies accepted swaps and notifies the user of what is new. */
export const synchronizeSwaps = coalesceRuns(async (account) => {
  const { queryClient } = account;
  await sendQueuedRequests(account).catch(reportError);
  // Only a fetch that starts after a request was sent is sure to include its result.
  const sentRequests = listRequests(account, 'sent').filter(isSwapRequest);

  await Promise.all([
    // In this order, every offer that is listed as accepted is also applied.
    queryClient.fetchQuery(getOffersQuery(account)).finally(() => applyAcceptedSwaps(account)),
    // Cached so that a recipient can be chosen offline.
    queryClient.prefetchQuery(getColleaguesQuery(account)),
  ]);
  if (account.signal.aborted) return;
  await removeRequests(account, sentRequests);
  await showSwapNotifications(account);
});
