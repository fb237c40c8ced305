import type * as Api from '../../../src/api/generated/types.gen';
import type { ServerContext } from '../context';

export type FakeOffer = Omit<Api.SwapOffer, 'scope' | 'sender' | 'recipient'> & {
  sender: Api.UserResponse;
  recipient: Api.UserResponse | null;
  /** The users who declined a depot-wide offer. */
  hiddenUserIds: string[];
};

export function toColleague({ id, initials }: Api.UserResponse): Api.Colleague {
  return { id, initials };
}

export function isOfferVisible(offer: FakeOffer, user: Api.UserResponse): boolean {
  if (offer.sender.id === user.id || offer.recipient?.id === user.id) return true;
  return offer.isDepotWide && offer.sender.depot.id === user.depot.id && !offer.hiddenUserIds.includes(user.id);
}

export function serializeOffer({ hiddenUserIds, ...offer }: FakeOffer, user: Api.UserResponse): Api.SwapOffer {
  const { sender, recipient } = offer;
  const serialized = { ...offer, sender: toColleague(sender), recipient: recipient && toColleague(recipient) };
  if (sender.id === user.id) return { ...serialized, scope: 'sent' };
  if (recipient?.id === user.id) return { ...serialized, scope: 'received' };
  return { ...serialized, scope: 'depot', recipient: null, recipientRotation: null };
}

export function listAcceptedSwaps(
  { acceptedOffers }: ServerContext,
  user: Api.UserResponse,
  afterSequence: number,
): Api.AcceptedSwap[] {
  return acceptedOffers
    .flatMap((offer, index) => toAcceptedSwap(offer, index + 1, user) ?? [])
    .filter(({ sequence }) => sequence > afterSequence);
}

/** The change that an accepted `offer` makes for `user`, or null when the user is on neither side. */
function toAcceptedSwap(offer: FakeOffer, sequence: number, user: Api.UserResponse): Api.AcceptedSwap | null {
  const { id: offerId, date, kind, sender, recipient, senderRotation, recipientRotation, createdAt, closedAt } = offer;
  if (recipient === null || recipientRotation === null || closedAt === null) return null;
  const swap = { offerId, sequence, date, kind, offeredAt: createdAt, acceptedAt: closedAt };
  if (user.id === sender.id) {
    const newRotation = kind === 'swap' ? recipientRotation : null;
    return {
      ...swap,
      role: 'sender',
      colleague: toColleague(recipient),
      previousRotation: senderRotation,
      newRotation,
    };
  }
  if (user.id !== recipient.id) return null;
  const rotations = { previousRotation: recipientRotation, newRotation: senderRotation };
  return { ...swap, ...rotations, role: 'recipient', colleague: toColleague(sender) };
}
