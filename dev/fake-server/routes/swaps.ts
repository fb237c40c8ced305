import type * as Api from '../../../src/api/generated/types.gen';
import { listColleagues, type ServerContext } from '../context';
import { writeOnce } from '../idempotency';
import { defineRoute, HttpError, requireFound, type Route } from '../route';
import { acceptOffer, addOffer, closeOffer, type OfferFields } from './swap-lifecycle';
import { type FakeOffer, isOfferVisible, listAcceptedSwaps, serializeOffer, toColleague } from './swap-records';
import { checkAcceptance, checkNewOffer, checkOpen, checkRecipient } from './swap-rules';

export type SwapsResource = {
  routes: Route[];
  /** Oldest first. */
  offers: FakeOffer[];
  /** By default a swap offered to the whole depot. These three skip the checks of the routes. */
  addOffer(fields: OfferFields): FakeOffer;
  acceptOffer(offer: FakeOffer, recipient: Api.UserResponse, rotation: Api.Rotation): void;
  closeOffer(offer: FakeOffer, status: Api.SwapStatus): void;
};

export function createSwapsResource(context: ServerContext): SwapsResource {
  return {
    routes: [...createReadRoutes(context), ...createWriteRoutes(context)],
    offers: context.offers,
    addOffer: (fields) => addOffer(context, fields),
    acceptOffer: (offer, recipient, rotation) => acceptOffer(context, offer, recipient, rotation),
    closeOffer: (offer, status) => closeOffer(context, offer, status),
  };
}

function createReadRoutes(context: ServerContext): Route[] {
  return [
    defineRoute<Api.ListColleaguesData, Api.ColleagueList>('GET', '/colleagues', ({ authenticate }) => {
      const { user } = authenticate();
      return { ownInitials: user.initials, colleagues: listColleagues(context, user).map(toColleague) };
    }),
    defineRoute<Api.ListSwapOffersData, Api.SwapOfferPage>('GET', '/swaps', ({ authenticate, query }) => {
      const { user } = authenticate();
      const { startDate = '', cursor = 0, limit = 100 } = query;
      const offers = context.offers.filter((offer) => isOfferVisible(offer, user) && offer.date >= startDate).reverse();
      const endIndex = Number(cursor) + Number(limit);
      const items = offers.slice(Number(cursor), endIndex).map((offer) => serializeOffer(offer, user));
      return { items, nextCursor: endIndex < offers.length ? endIndex : null };
    }),
    defineRoute<Api.ListAcceptedSwapsData, Api.AcceptedSwapPage>('GET', '/swaps/accepted', (request) => {
      const { afterSequence = 0, limit = 100 } = request.query;
      const swaps = listAcceptedSwaps(context, request.authenticate().user, Number(afterSequence));
      return { items: swaps.slice(0, Number(limit)), hasMore: swaps.length > Number(limit) };
    }),
  ];
}

function createWriteRoutes(context: ServerContext): Route[] {
  function getOffer(offerId: string): FakeOffer {
    return requireFound(context.offers.find(({ id }) => id === offerId));
  }

  return [
    defineRoute<Api.CreateSwapOfferData, Api.SwapOffer>('POST', '/swaps', (request) => {
      const { user } = request.authenticate();
      const { id, date, kind, recipientId, rotation } = request.body;
      writeOnce(context, request, () => {
        checkNewOffer(context, user, request.body);
        const recipient = recipientId === null ? null : context.users.get(recipientId);
        addOffer(context, { id, date, kind, recipient, sender: user, senderRotation: rotation });
      });
      return serializeOffer(getOffer(id), user);
    }),
    defineRoute<Api.AcceptSwapOfferData, Api.SwapOffer>('POST', '/swaps/{offerId}/accept', (request) => {
      const { user } = request.authenticate();
      const offer = getOffer(request.path.offerId);
      writeOnce(context, request, () => {
        checkAcceptance(context, user, offer, request.body);
        acceptOffer(context, offer, user, request.body.rotation);
      });
      return serializeOffer(offer, user);
    }),
    defineRoute<Api.DeclineSwapOfferData>('POST', '/swaps/{offerId}/decline', (request) => {
      const { user } = request.authenticate();
      const offer = getOffer(request.path.offerId);
      writeOnce(context, request, () => {
        checkRecipient(user, offer);
        if (offer.recipient?.id !== user.id) {
          offer.hiddenUserIds.push(user.id);
        } else if (offer.status !== 'declined') {
          checkOpen(context, user, offer);
          closeOffer(context, offer, 'declined');
        }
      });
    }),
    defineRoute<Api.CancelSwapOfferData, Api.SwapOffer>('POST', '/swaps/{offerId}/cancel', (request) => {
      const { user } = request.authenticate();
      const offer = getOffer(request.path.offerId);
      writeOnce(context, request, () => {
        if (offer.sender.id !== user.id) throw new HttpError(404, 'not_found', 'Not found');
        if (offer.status === 'accepted') throw new HttpError(409, 'offer_accepted', 'The offer has been accepted');
        if (offer.status === 'open') closeOffer(context, offer, 'cancelled');
      });
      return serializeOffer(offer, user);
    }),
  ];
}
