import type { Absence } from './absence';
import { countDays, type DateRange, getMinutesBetween, intersectRanges, type IsoDate, MINUTES_PER_DAY } from './dates';
import { sumBy } from './numbers';
import { getScheduledRotation, resolveDay, resolveDays } from './resolve-days';
import type { CalendarInputs } from './resolved-day';

/** Two years. A longer range is most likely a wrong year in the date picker. */
export const MAX_ABSENCE_DAY_COUNT = 731;

export type AbsencePeriod = Pick<Absence, 'id' | 'startDate' | 'endDate' | 'minutes'>;

export type AbsenceViolation =
  | { kind: 'end-before-start' }
  | { kind: 'range-too-long' }
  | { kind: 'overlap'; absence: Absence }
  | { kind: 'not-working-day' }
  | { kind: 'exceeds-shift'; availableMinutes: number };

/** Null when `period` can be saved. A stored absence with the same id is the one being edited, and is ignored. */
export function findAbsenceViolation(inputs: CalendarInputs, period: AbsencePeriod): AbsenceViolation | null {
  if (period.endDate < period.startDate) return { kind: 'end-before-start' };
  if (countDays(period) > MAX_ABSENCE_DAY_COUNT) return { kind: 'range-too-long' };

  const otherAbsences = inputs.absences.filter(({ id }) => id !== period.id);
  const absence = otherAbsences.find((other) => areOverlapping(other, period));
  if (absence !== undefined) return { kind: 'overlap', absence };
  if (period.minutes === null) return null;

  const availableMinutes = getAvailableMinutes({ ...inputs, absences: otherAbsences }, period.startDate);
  if (availableMinutes === null) return { kind: 'not-working-day' };
  return period.minutes > availableMinutes ? { kind: 'exceeds-shift', availableMinutes } : null;
}

/** The days of `range` that a full-day absence adds to the absence tally: all but the rest days. */
export function countAbsenceDays(inputs: CalendarInputs, range: DateRange): number {
  return resolveDays(inputs, range).filter((day) => !getScheduledRotation(day)?.isRestDay).length;
}

/** Partial absences can share a day with each other. */
function areOverlapping(first: AbsencePeriod, second: AbsencePeriod): boolean {
  return (first.minutes === null || second.minutes === null) && intersectRanges(first, second) !== null;
}

/** The working time that no partial absence covers yet. Null on a day off, and a whole day when the times are unknown. */
function getAvailableMinutes(inputs: CalendarInputs, date: IsoDate): number | null {
  const { actual, partialAbsences } = resolveDay(inputs, date);
  if (actual.kind === 'rest' || actual.kind === 'holiday') return null;
  const shiftMinutes = actual.kind === 'shift' ? getMinutesBetween(actual.startAt, actual.endAt) : MINUTES_PER_DAY;
  return Math.max(0, shiftMinutes - sumBy(partialAbsences, ({ minutes }) => minutes ?? 0));
}
