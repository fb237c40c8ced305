import { createColleaguesQuery } from '../api/colleagues';
import type { Colleague, ColleagueList, SwapOffer } from '../api/generated/types.gen';
import { zSwapOfferCreate } from '../api/generated/zod.gen';
import type { ResourceQuery } from '../api/query-client';
import { createSwapOffersQuery, SWAP_OFFERS_QUERY_KEY } from '../api/swaps';
import { addDays, type IsoDate } from '../domain/dates';
import { SWAP_REQUEST_KINDS } from '../domain/request-kind';
import { REST_ROTATION, type Rotation } from '../domain/rotation';
import type { QueuedRequest } from '../storage/tables/queued-requests';
import type { Account } from './account';
import { listRequests } from './request-queue';
import { getToday } from './selectors';

const HISTORY_DAYS = 30;

export type SwapScope = SwapOffer['scope'];
export type SwapRequest = QueuedRequest & { kind: (typeof SWAP_REQUEST_KINDS)[number] };

/** An offer of the server, or one that is only in the queue, with the user's queued requests for it. */
export type Offer = SwapOffer & {
  /** The latest request that the server's copy of the offer does not reflect yet. */
  activeRequest: SwapRequest | null;
  failedRequest: SwapRequest | null;
};

type OfferSources = {
  serverOffers: readonly SwapOffer[];
  requests: readonly QueuedRequest[];
  colleagues: readonly Colleague[];
  today: IsoDate;
};

export function getOffersQuery(account: Account): ResourceQuery<SwapOffer[]> {
  return createSwapOffersQuery(account.api, addDays(getToday(account), -HISTORY_DAYS));
}

export function getColleaguesQuery({ api, store }: Account): ResourceQuery<ColleagueList> {
  return createColleaguesQuery(api, store.getState().user.depot.id);
}

export function isSwapRequest(request: QueuedRequest): request is SwapRequest {
  return SWAP_REQUEST_KINDS.some((kind) => kind === request.kind);
}

/** Newest first. An open offer whose date has passed is expired, whether or not the server has marked it yet. */
export function mergeOffers({ serverOffers, requests, colleagues, today }: OfferSources): Offer[] {
  const swapRequests = requests.filter(isSwapRequest);
  const queuedOffers = swapRequests
    .filter(({ kind, subjectId }) => kind === 'offer-swap' && !serverOffers.some(({ id }) => id === subjectId))
    .map((request) => toQueuedOffer(request, colleagues))
    .reverse();

  return [...queuedOffers, ...serverOffers].map((offer) => {
    const offerRequests = swapRequests.filter(({ subjectId }) => subjectId === offer.id);
    return {
      ...offer,
      status: offer.status === 'open' && offer.date < today ? 'expired' : offer.status,
      activeRequest: offerRequests.filter(({ outcome }) => outcome.status !== 'failed').at(-1) ?? null,
      failedRequest: offerRequests.find(({ outcome }) => outcome.status === 'failed') ?? null,
    };
  });
}

/** From the cache and the queue, without a request. */
export function listOffers(account: Account): Offer[] {
  const { queryClient } = account;
  return mergeOffers({
    serverOffers: queryClient.getQueryData<SwapOffer[]>(SWAP_OFFERS_QUERY_KEY) ?? [],
    requests: listRequests(account),
    colleagues: queryClient.getQueryData<ColleagueList>(getColleaguesQuery(account).queryKey)?.colleagues ?? [],
    today: getToday(account),
  });
}

/** True for the user's own offer while it is open or queued, and not being cancelled. */
export function isOwnOpenOffer({ scope, status, activeRequest, failedRequest }: Offer): boolean {
  const isWithdrawn = activeRequest?.kind === 'cancel-swap' || failedRequest?.kind === 'offer-swap';
  return scope === 'sent' && status === 'open' && !isWithdrawn;
}

export function isAwaitingAnswer({ scope, status, activeRequest }: Offer): boolean {
  return scope !== 'sent' && status === 'open' && activeRequest === null;
}

/** What the user works if the offer is accepted. Null for a sent swap that nobody has accepted. */
export function getNewRotation({ scope, kind, senderRotation, recipientRotation }: SwapOffer): Rotation | null {
  if (scope !== 'sent') return senderRotation;
  return kind === 'replacement' ? REST_ROTATION : recipientRotation;
}

function toQueuedOffer(request: SwapRequest, colleagues: readonly Colleague[]): SwapOffer {
  const { id, date, kind, recipientId, rotation } = zSwapOfferCreate.parse(JSON.parse(request.body ?? 'null'));
  return {
    id,
    date,
    kind,
    status: 'open',
    scope: 'sent',
    isDepotWide: recipientId === null,
    sender: null,
    recipient: colleagues.find((colleague) => colleague.id === recipientId) ?? null,
    senderRotation: rotation,
    recipientRotation: null,
    createdAt: new Date(request.createdAt).toISOString(),
    closedAt: null,
  };
}
