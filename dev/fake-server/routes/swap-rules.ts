import type * as Api from '../../../src/api/generated/types.gen';
import { getDaysBetween, isInRange } from '../../../src/domain/dates';
import { canAcceptWithRotation, MAX_OFFER_DAYS_AHEAD } from '../../../src/domain/swaps';
import { getDateAt } from '../../../src/domain/time-zone';
import type { ServerContext } from '../context';
import { HttpError } from '../route';
import { type FakeOffer, listAcceptedSwaps } from './swap-records';

/** True for a day with a confirmed holiday, and for one that the user has shared as unavailable. */
export function isDayUnavailable(context: ServerContext, userId: string, date: string): boolean {
  const holidays = context.holidaysByUserId.get(userId) ?? [];
  const sharedDays = context.sharingByUserId.get(userId)?.days ?? [];
  return (
    holidays.some((holiday) => holiday.status === 'confirmed' && isInRange(date, holiday)) ||
    sharedDays.some((day) => day.date === date && day.rotation === null)
  );
}

export function checkNewOffer(context: ServerContext, sender: Api.UserResponse, offer: Api.SwapOfferCreate): void {
  const { date, kind, recipientId, rotation } = offer;
  if (checkDateNotPassed(context, sender, date) > MAX_OFFER_DAYS_AHEAD) {
    throw new HttpError(422, 'date_too_far', `date must be at most ${MAX_OFFER_DAYS_AHEAD} days from today`);
  }
  if (kind === 'replacement' && rotation.isRestDay) {
    throw new HttpError(422, 'no_shift_to_replace', 'A replacement cannot be offered for a rest day');
  }
  if (recipientId !== null) {
    if (recipientId === sender.id || context.users.get(recipientId)?.depot.id !== sender.depot.id) {
      throw new HttpError(422, 'invalid_recipient', 'recipientId must identify another user of the same depot');
    }
  }
  checkOwnDay(context, sender, date, offer);
  if (context.offers.some((other) => other.sender.id === sender.id && other.date === date && other.status === 'open')) {
    throw new HttpError(409, 'open_offer_exists', 'The user already has an open offer for this date');
  }
}

export function checkAcceptance(
  context: ServerContext,
  recipient: Api.UserResponse,
  offer: FakeOffer,
  side: Api.SwapSide,
): void {
  if (offer.sender.depot.id !== recipient.depot.id) {
    throw new HttpError(422, 'cross_depot', 'The sender and the recipient must be in the same depot');
  }
  checkRecipient(recipient, offer);
  checkOpen(context, recipient, offer);
  checkOwnDay(context, recipient, offer.date, side);
  if (!canAcceptWithRotation(side.rotation, offer.kind)) {
    throw new HttpError(422, 'recipient_has_shift', 'A user with a timed shift cannot accept a replacement');
  }
}

export function checkRecipient(user: Api.UserResponse, { sender, recipient, isDepotWide }: FakeOffer): void {
  if (sender.id === user.id) throw new HttpError(422, 'own_offer', 'The sender cannot accept or decline the offer');
  const isAddressed = recipient?.id === user.id || (isDepotWide && sender.depot.id === user.depot.id);
  if (!isAddressed) throw new HttpError(404, 'not_found', 'Not found');
}

export function checkOpen(context: ServerContext, user: Api.UserResponse, { status, date }: FakeOffer): void {
  if (status !== 'open') {
    throw new HttpError(status === 'expired' ? 422 : 409, `offer_${status}`, `The offer's status is ${status}`);
  }
  checkDateNotPassed(context, user, date);
}

/** Returns the number of days from today to `date`. */
function checkDateNotPassed({ clock }: ServerContext, user: Api.UserResponse, date: string): number {
  const dayCount = getDaysBetween(getDateAt(clock.now(), user.depot.timeZone), date);
  if (dayCount < 0) throw new HttpError(422, 'offer_expired', "The offer's date has passed");
  return dayCount;
}

function checkOwnDay(context: ServerContext, user: Api.UserResponse, date: string, side: Api.SwapSide): void {
  if (isDayUnavailable(context, user.id, date)) {
    throw new HttpError(422, 'day_unavailable', "The user has an absence or a confirmed holiday on the offer's date");
  }
  if (listAcceptedSwaps(context, user, side.lastSwapSequence).some((swap) => swap.date === date)) {
    throw new HttpError(409, 'day_already_swapped', 'A swap after lastSwapSequence changed the day');
  }
}
