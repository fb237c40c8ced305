import type { IsoDate } from '../../domain/dates';
import { checkDay, hasWarning } from '../../domain/day-checks';
import type { CalendarInputs } from '../../domain/resolved-day';
import type { WorkingTimeLimits } from '../../domain/working-time-limits';
import { isAwaitingAnswer, type Offer, type SwapScope } from '../../state/swap-offers';

export type OfferListItem =
  | { variant: 'card'; offer: Offer }
  /** `index` and `count` place the row among the closed offers. */
  | { variant: 'row'; offer: Offer; index: number; count: number };

type CalendarContext = { inputs: CalendarInputs; limits: WorkingTimeLimits; today: IsoDate };

/** Cards for the offers that still matter, soonest first, then rows for the closed ones in the given order. */
export function buildOfferList(offers: readonly Offer[], context: CalendarContext): OfferListItem[] {
  const cardOffers = offers.filter((offer) => isInProgress(offer) || hasUpcomingWarning(offer, context));
  const rowOffers = offers.filter((offer) => !cardOffers.includes(offer));
  return [
    ...cardOffers
      .sort((first, second) => first.date.localeCompare(second.date))
      .map((offer) => ({ variant: 'card' as const, offer })),
    ...rowOffers.map((offer, index) => ({ variant: 'row' as const, offer, index, count: rowOffers.length })),
  ];
}

export function needsAttention(offer: Offer): boolean {
  return isAwaitingAnswer(offer) || offer.failedRequest !== null;
}

/** The list that a tapped notification or the badge most likely refers to. */
export function chooseInitialScope(offers: readonly Offer[]): SwapScope {
  const urgentOffer = offers.find((offer) => offer.scope === 'received' && needsAttention(offer));
  const failedOffer = offers.find(({ failedRequest }) => failedRequest !== null);
  const [latestOffer] = offers
    .filter((offer) => offer.scope !== 'depot' || isAwaitingAnswer(offer))
    .sort((first, second) => getChangedAt(second) - getChangedAt(first));
  return (urgentOffer ?? failedOffer ?? latestOffer)?.scope ?? 'received';
}

function getChangedAt({ closedAt, createdAt }: Offer): number {
  return Date.parse(closedAt ?? createdAt);
}

function isInProgress({ status, activeRequest, failedRequest }: Offer): boolean {
  return status === 'open' || activeRequest !== null || failedRequest !== null;
}

function hasUpcomingWarning({ id, date }: Offer, { inputs, limits, today }: CalendarContext): boolean {
  const isApplied = inputs.overridesByDate.get(date)?.swapId === id;
  return isApplied && date >= today && hasWarning(checkDay(inputs, date, limits));
}
