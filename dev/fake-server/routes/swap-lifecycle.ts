import type * as Api from '../../../src/api/generated/types.gen';
import type { ServerContext } from '../context';
import { publishEvent } from '../sockets';
import { type FakeOffer, isOfferVisible } from './swap-records';
import { isDayUnavailable } from './swap-rules';

export type OfferFields = Pick<FakeOffer, 'sender' | 'date' | 'senderRotation'> &
  Partial<Pick<FakeOffer, 'id' | 'kind' | 'recipient'>>;

export function addOffer(
  context: ServerContext,
  { id = crypto.randomUUID(), kind = 'swap', recipient = null, ...fields }: OfferFields,
): FakeOffer {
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
  context.offers.push(offer);
  publishChange(context, offer);
  return offer;
}

export function closeOffer(context: ServerContext, offer: FakeOffer, status: Api.SwapStatus): void {
  Object.assign(offer, { status, closedAt: new Date(context.clock.now()).toISOString() });
  publishChange(context, offer);
}

/** Also cancels the recipient's own open offer for that date. */
export function acceptOffer(
  context: ServerContext,
  offer: FakeOffer,
  recipient: Api.UserResponse,
  recipientRotation: Api.Rotation,
): void {
  context.acceptedOffers.push(Object.assign(offer, { recipient, recipientRotation }));
  closeOffer(context, offer, 'accepted');
  cancelOpenOffers(context, recipient.id, (date) => date === offer.date);
}

export function cancelOffersOfUnavailableDays(context: ServerContext, senderId: string): void {
  cancelOpenOffers(context, senderId, (date) => isDayUnavailable(context, senderId, date));
}

function cancelOpenOffers(context: ServerContext, senderId: string, isAffected: (date: string) => boolean): void {
  for (const offer of context.offers) {
    if (offer.sender.id === senderId && offer.status === 'open' && isAffected(offer.date)) {
      closeOffer(context, offer, 'cancelled');
    }
  }
}

function publishChange(context: ServerContext, offer: FakeOffer): void {
  const userIds = [...context.users.values()].filter((user) => isOfferVisible(offer, user)).map(({ id }) => id);
  publishEvent(context, { type: 'swapChanged', offerId: offer.id }, userIds);
}
