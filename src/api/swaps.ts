import type { IsoDate } from '../domain/dates';
import type { ApiClient } from './client';
import type { AcceptedSwap, SwapCandidate, SwapOffer, SwapOfferPage } from './generated/types.gen';
import { zAcceptedSwapPage, zSwapCandidate, zSwapOfferPage } from './generated/zod.gen';
import type { ResourceQuery } from './query-client';

const PAGE_SIZE = 200;
/** Bounds the cached list, which is one AsyncStorage value, in a depot of any size. */
const MAX_CLOSED_DEPOT_OFFERS = 50;

export const SWAP_OFFERS_QUERY_KEY = ['swap-offers'];

/** The offers for `startDate` and later, newest first. */
export function createSwapOffersQuery(api: ApiClient, startDate: IsoDate): ResourceQuery<SwapOffer[]> {
  return {
    queryKey: SWAP_OFFERS_QUERY_KEY,
    queryFn: async () => omitOldDepotOffers(await fetchSwapOffers(api, startDate)),
    staleTime: 0,
  };
}

export function createSwapCandidatesQuery(api: ApiClient, date: IsoDate): ResourceQuery<SwapCandidate[]> {
  return {
    queryKey: ['swap-candidates', date],
    queryFn: () => api.request({ path: '/swap-candidates', query: { date }, schema: zSwapCandidate.array() }),
    staleTime: 0,
  };
}

/** Every accepted swap of the user after `afterSequence`, in the order in which to apply them. */
export async function fetchAcceptedSwaps(api: ApiClient, afterSequence: number): Promise<AcceptedSwap[]> {
  const swaps: AcceptedSwap[] = [];
  let hasMore = true;
  while (hasMore) {
    const query = { afterSequence: swaps.at(-1)?.sequence ?? afterSequence, limit: PAGE_SIZE };
    const page = await api.request({ path: '/swaps/accepted', query, schema: zAcceptedSwapPage });
    swaps.push(...page.items);
    hasMore = page.hasMore;
  }
  return swaps;
}

async function fetchSwapOffers(api: ApiClient, startDate: IsoDate): Promise<SwapOffer[]> {
  const offers: SwapOffer[] = [];
  let cursor: number | null = null;
  do {
    const query = { startDate, cursor, limit: PAGE_SIZE };
    const page: SwapOfferPage = await api.request({ path: '/swaps', query, schema: zSwapOfferPage });
    offers.push(...page.items);
    cursor = page.nextCursor;
  } while (cursor !== null);
  return offers;
}

function omitOldDepotOffers(offers: SwapOffer[]): SwapOffer[] {
  const closedDepotOffers = offers.filter(({ scope, status }) => scope === 'depot' && status !== 'open');
  const omittedOffers = new Set(closedDepotOffers.slice(MAX_CLOSED_DEPOT_OFFERS));
  return offers.filter((offer) => !omittedOffers.has(offer));
}
