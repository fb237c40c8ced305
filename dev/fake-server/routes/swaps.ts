import type * as Api from '../../../src/api/generated/types.gen';
import { getDateAt } from '../../../src/domain/time-zone';
import type { ServerContext } from '../context';
import { defineRoute, HttpError, requireFound, type Route } from '../route';
import { publishEvent } from '../sockets';
import { type FakeOffer, isOfferVisible, serializeOffer, toAcceptedSwap, toColleague } from './swap-records';

type OfferFields = Pick<FakeOffer, 'sender' | 'date' | 'senderRotation'> &
  Partial<Pick<FakeOffer, 'id' | 'kind' | 'recipient'>>;

export type SwapsResource = {
  routes: Route[];
  /** Oldest first. */
  offers: FakeOffer[];
  /** The answer of `GET /swap-candidates` for any date. */
  candidates: Api.SwapCandidate[];
  /** By default a swap offered to the whole depot. */
  addOffer(fields: OfferFields): FakeOffer;
  acceptOffer(offer: FakeOffer, recipient: Api.UserResponse, rotation: Api.Rotation): void;
  closeOffer(offer: FakeOffer, status: Api.SwapStatus): void;
};

export function createSwapsResource(context: ServerContext): SwapsResource {
  const offers: FakeOffer[] = [];
  const acceptedOffers: FakeOffer[] = [];
  const candidates: Api.SwapCandidate[] = [];
  const usedKeys = new Set<string | null>();

  function publishChange(offer: FakeOffer): void {
    const userIds = [...context.users.values()].filter((user) => isOfferVisible(offer, user)).map(({ id }) => id);
    publishEvent(context, { type: 'swapChanged', offerId: offer.id }, userIds);
  }

  function addOffer({ id = crypto.randomUUID(), kind = 'swap', recipient = null, ...fields }: OfferFields): FakeOffer {
    const offer: FakeOffer = {
      ...fields,
      id,
      kind,
      recipient,
      status: 'open',
      isDepotWide: recipient === null,
      recipientRotation: null,
      createdAt: new Date(context.clock.now()).toISOString(),
      closedAt: null,
      hiddenUserIds: [],
    };
    offers.push(offer);
    publishChange(offer);
    return offer;
  }

  function closeOffer(offer: FakeOffer, status: Api.SwapStatus): void {
    Object.assign(offer, { status, closedAt: new Date(context.clock.now()).toISOString() });
    publishChange(offer);
  }

  function acceptOffer(offer: FakeOffer, recipient: Api.UserResponse, recipientRotation: Api.Rotation): void {
    acceptedOffers.push(Object.assign(offer, { recipient, recipientRotation }));
    closeOffer(offer, 'accepted');
  }

  function getVisibleOffer(offerId: string, user: Api.UserResponse): FakeOffer {
    return requireFound(offers.find((offer) => offer.id === offerId && isOfferVisible(offer, user)));
  }

  function checkDate(date: string, user: Api.UserResponse): void {
    if (date < getDateAt(context.clock.now(), user.depot.timeZone)) {
      throw new HttpError(422, 'offer_expired', "The offer's date has passed");
    }
  }

  function checkOpen({ status, date }: FakeOffer, user: Api.UserResponse): void {
    checkDate(date, user);
    if (status !== 'open') throw new HttpError(409, `offer_${status}`, `The offer's status is ${status}`);
  }

  /** Skips `write` when an earlier request with the same idempotency key succeeded. */
  function writeOnce(headers: Headers, write: () => void): void {
    const key = headers.get('Idempotency-Key');
    if (!usedKeys.has(key)) write();
    usedKeys.add(key);
  }

  const readRoutes = [
    defineRoute<Api.ListColleaguesData, Api.ColleagueList>('GET', '/colleagues', ({ authenticate }) => {
      const { user } = authenticate();
      const others = [...context.users.values()].filter(
        ({ id, depot }) => id !== user.id && depot.id === user.depot.id,
      );
      return { ownInitials: user.initials, colleagues: others.map(toColleague) };
    }),
    defineRoute<Api.ListSwapCandidatesData, Api.SwapCandidate[]>('GET', '/swap-candidates', ({ authenticate }) => {
      authenticate();
      return candidates;
    }),
    defineRoute<Api.ListSwapOffersData, Api.SwapOfferPage>('GET', '/swaps', ({ authenticate, query }) => {
      const { user } = authenticate();
      const { startDate = '', cursor = 0, limit = 100 } = query;
      const matches = offers.filter((offer) => isOfferVisible(offer, user) && offer.date >= startDate).reverse();
      const endIndex = Number(cursor) + Number(limit);
      const items = matches.slice(Number(cursor), endIndex).map((offer) => serializeOffer(offer, user));
      return { items, nextCursor: endIndex < matches.length ? endIndex : null };
    }),
    defineRoute<Api.ListAcceptedSwapsData, Api.AcceptedSwapPage>(
      'GET',
      '/swaps/accepted',
      ({ authenticate, query }) => {
        const { user } = authenticate();
        const { afterSequence = 0, limit = 100 } = query;
        const swaps = acceptedOffers
          .flatMap((offer, index) => toAcceptedSwap(offer, index + 1, user) ?? [])
          .filter(({ sequence }) => sequence > Number(afterSequence));
        return { items: swaps.slice(0, Number(limit)), hasMore: swaps.length > Number(limit) };
      },
    ),
  ];

  const writeRoutes = [
    defineRoute<Api.CreateSwapOfferData, Api.SwapOffer>('POST', '/swaps', ({ authenticate, headers, body }) => {
      const { user } = authenticate();
      const { id, date, kind, recipientId, rotation } = body;
      writeOnce(headers, () => {
        checkDate(date, user);
        if (offers.some((offer) => offer.sender.id === user.id && offer.date === date && offer.status === 'open')) {
          throw new HttpError(409, 'open_offer_exists', 'The user already has an open offer for this date');
        }
        const recipient = recipientId === null ? null : requireFound(context.users.get(recipientId));
        addOffer({ id, date, kind, recipient, sender: user, senderRotation: rotation });
      });
      return serializeOffer(getVisibleOffer(id, user), user);
    }),
    defineRoute<Api.AcceptSwapOfferData, Api.SwapOffer>('POST', '/swaps/{offerId}/accept', (request) => {
      const { user } = request.authenticate();
      const offer = getVisibleOffer(request.path.offerId, user);
      writeOnce(request.headers, () => {
        checkOpen(offer, user);
        acceptOffer(offer, user, request.body.rotation);
      });
      return serializeOffer(offer, user);
    }),
    defineRoute<Api.DeclineSwapOfferData>('POST', '/swaps/{offerId}/decline', ({ authenticate, headers, path }) => {
      const { user } = authenticate();
      writeOnce(headers, () => {
        const offer = getVisibleOffer(path.offerId, user);
        if (offer.isDepotWide) {
          offer.hiddenUserIds.push(user.id);
          return;
        }
        checkOpen(offer, user);
        closeOffer(offer, 'declined');
      });
    }),
    defineRoute<Api.CancelSwapOfferData, Api.SwapOffer>('POST', '/swaps/{offerId}/cancel', ({ authenticate, path }) => {
      const { user } = authenticate();
      const offer = getVisibleOffer(path.offerId, user);
      if (offer.status === 'accepted') throw new HttpError(409, 'offer_accepted', 'The offer has been accepted');
      if (offer.status === 'open') closeOffer(offer, 'cancelled');
      return serializeOffer(offer, user);
    }),
  ];

  return { routes: [...readRoutes, ...writeRoutes], offers, candidates, addOffer, acceptOffer, closeOffer };
}
