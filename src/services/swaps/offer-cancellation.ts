import { resolveDay } from '../../domain/resolve-days';
import type { CalendarInputs } from '../../domain/resolved-day';
import { hasRotation } from '../../domain/swaps';
import type { Account } from '../../state/account';
import { selectCalendarInputs } from '../../state/selectors';
import { cancelOffer } from '../../state/swap-actions';
import { isOwnOpenOffer, listOffers, type Offer } from '../../state/swap-offers';
import { coalesceRuns } from '../coalesce-runs';

const previousInputsByAccount = new WeakMap<Account, CalendarInputs>();

/**
 * Cancels the user's open offers whose day has changed since the previous run. A day that merely differs from its offer
 * is left alone, because the offer can come from another phone with other overrides.
 */
export const cancelOffersOfChangedDays = coalesceRuns(async (account) => {
  const inputs = selectCalendarInputs(account.store.getState());
  const previousInputs = previousInputsByAccount.get(account) ?? inputs;

  for (const offer of listOffers(account).filter(isOwnOpenOffer)) {
    if (isOfferedDayEdited(offer, previousInputs, inputs)) await cancelOffer(account, offer.id);
  }
  previousInputsByAccount.set(account, inputs);
});

function isOfferedDayEdited(offer: Offer, previousInputs: CalendarInputs, inputs: CalendarInputs): boolean {
  const previousDay = resolveDay(previousInputs, offer.date);
  const day = resolveDay(inputs, offer.date);
  // The server has already closed the offer of a day that a swap changed.
  const swapId = day.override?.swapId ?? null;
  if (swapId !== null && swapId !== previousDay.override?.swapId) return false;
  return hasRotation(previousDay, offer.senderRotation) && !hasRotation(day, offer.senderRotation);
}
