import { getDaysBetween, type IsoDate } from './dates';
import { getActualRotation } from './resolve-days';
import type { ResolvedDay } from './resolved-day';
import { areRotationsEqual, isTimedRotation, type Rotation } from './rotation';

export type SwapKind = 'swap' | 'replacement';

/** Why the user cannot offer a day, or cannot accept an offer for it. */
export type SwapRestriction = 'past' | 'too-far' | 'unscheduled' | 'unavailable' | 'rest-day' | 'has-shift';

export const MAX_OFFER_DAYS_AHEAD = 730;

/** Null without a schedule and on a day of absence or confirmed holiday, even when that day is a rest day. */
export function getSwappableRotation(day: ResolvedDay): Rotation | null {
  return day.holiday?.status === 'confirmed' ? null : getActualRotation(day);
}

/** Whether the user is available on `day` and has exactly `rotation`. */
export function hasRotation(day: ResolvedDay, rotation: Rotation): boolean {
  const currentRotation = getSwappableRotation(day);
  return currentRotation !== null && areRotationsEqual(currentRotation, rotation);
}

export function findOfferRestriction(day: ResolvedDay, kind: SwapKind, today: IsoDate): SwapRestriction | null {
  const daysAhead = getDaysBetween(today, day.date);
  if (daysAhead < 0) return 'past';
  if (daysAhead > MAX_OFFER_DAYS_AHEAD) return 'too-far';
  const rotation = getSwappableRotation(day);
  if (rotation === null) return getAvailabilityRestriction(day);
  return kind === 'replacement' && rotation.isRestDay ? 'rest-day' : null;
}

export function findAcceptanceRestriction(day: ResolvedDay, kind: SwapKind): SwapRestriction | null {
  const rotation = getSwappableRotation(day);
  if (rotation === null) return getAvailabilityRestriction(day);
  return canAcceptWithRotation(rotation, kind) ? null : 'has-shift';
}

/** A replacement needs a recipient without a timed shift. */
export function canAcceptWithRotation(recipientRotation: Rotation, kind: SwapKind): boolean {
  return kind === 'swap' || !isTimedRotation(recipientRotation);
}

function getAvailabilityRestriction(day: ResolvedDay): SwapRestriction {
  return day.actual.kind === 'unscheduled' ? 'unscheduled' : 'unavailable';
}
