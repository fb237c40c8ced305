import { useQuery } from '@tanstack/react-query';
import { useMemo } from 'react';

import { useToday } from '../../state/clock-hooks';
import { useAccount, useAccountState } from '../../state/context';
import { useQueuedRequests } from '../../state/request-queue';
import {
  getColleaguesQuery,
  getOffersQuery,
  isAwaitingAnswer,
  isSwapRequest,
  mergeOffers,
  type Offer,
  type SwapRequest,
} from '../../state/swap-offers';

/** Reads the cache only. `synchronizeSwaps` does all the fetching, in step with the request queue. */
export function useOffers(): Offer[] {
  const account = useAccount();
  const { data: serverOffers } = useQuery({ ...getOffersQuery(account), enabled: false });
  const { data: colleagueList } = useQuery({ ...getColleaguesQuery(account), enabled: false });
  const requests = useQueuedRequests();
  const today = useToday();
  return useMemo(
    () =>
      mergeOffers({ serverOffers: serverOffers ?? [], requests, colleagues: colleagueList?.colleagues ?? [], today }),
    [serverOffers, requests, colleagueList, today],
  );
}

export function useFailedRequests(): SwapRequest[] {
  return useQueuedRequests()
    .filter(isSwapRequest)
    .filter(({ outcome }) => outcome.status === 'failed');
}

/** Offers addressed to the user, refused requests and conflicts: all that waits for the user. */
export function useSwapAttentionCount(): number {
  const addressedOffers = useOffers().filter((offer) => offer.scope === 'received' && isAwaitingAnswer(offer));
  const failedRequests = useFailedRequests();
  const conflictCount = useAccountState((state) => state.swapConflictsByDate.size);
  const offerIds = [...addressedOffers.map(({ id }) => id), ...failedRequests.map(({ subjectId }) => subjectId)];
  return new Set(offerIds).size + conflictCount;
}
