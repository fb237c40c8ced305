import { getYear, type IsoMonth, MONTHS_PER_YEAR } from '../../domain/dates';

/** The time for which a released page is assumed to keep its velocity. */
const MOMENTUM_SECONDS = 0.2;
/** The fraction of a page that a swipe must reach, momentum included, to change the month. */
const PAGE_CHANGE_FRACTION = 0.35;
/** Points. A page that is flicked back to its start overshoots by the distance that activated the gesture. */
const MIN_SWIPE_DISTANCE = 30;

/** Consecutive months have consecutive indexes. */
export function getMonthIndex(month: IsoMonth): number {
  return getYear(month) * MONTHS_PER_YEAR + Number(month.slice(-2));
}

/** 1 for the next month, -1 for the previous one and 0 to stay. Distances are points, and velocity points a second. */
export function getSwipeStep(release: { translationX: number; velocityX: number }, width: number): number {
  const { translationX, velocityX } = release;
  if (Math.abs(translationX) < MIN_SWIPE_DISTANCE) return 0;
  const projectedDistance = translationX + velocityX * MOMENTUM_SECONDS;
  const isReversed = Math.sign(projectedDistance) !== Math.sign(translationX);
  if (isReversed || Math.abs(projectedDistance) < width * PAGE_CHANGE_FRACTION) return 0;
  return -Math.sign(translationX);
}
