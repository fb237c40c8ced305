import { addDays, expandRange, type DateRange, type IsoDate } from './dates';
import { resolveDay, resolveDays, toActualDay } from './resolve-days';
import type { ActualDay, CalendarInputs, ResolvedDay } from './resolved-day';
import type { Rotation } from './rotation';
import { getDateAt } from './time-zone';

export type DatedRotation = { date: IsoDate; rotation: Rotation };

export type Shift = Extract<ActualDay, { kind: 'shift' }> & { date: IsoDate };

/** A timed shift or a spare day. Lists of work days are in ascending order of `date`. */
export type WorkDay = Shift | (DatedRotation & { kind: 'spare' });

const NEXT_SHIFT_SEARCH_DAYS = 90;

function listWorkDays(days: readonly Pick<ResolvedDay, 'date' | 'actual'>[]): WorkDay[] {
  return days.flatMap(({ date, actual }) =>
    actual.kind === 'shift' || actual.kind === 'spare' ? [{ ...actual, date }] : [],
  );
}

/** For rotations that do not come from the user's calendar, such as a colleague's. They may be in any order. */
export function toWorkDays(rotations: readonly DatedRotation[], timeZone: string): WorkDay[] {
  const days = rotations.map(({ date, rotation }) => ({ date, actual: toActualDay(date, rotation, timeZone) }));
  return listWorkDays(days.sort((first, second) => (first.date < second.date ? -1 : 1)));
}

/** The work days of `range` and of `marginDays` on each side of it. */
export function resolveWorkDays(inputs: CalendarInputs, range: DateRange, marginDays = 0): WorkDay[] {
  return listWorkDays(resolveDays(inputs, expandRange(range, marginDays)));
}

export function isShift(workDay: WorkDay): workDay is Shift {
  return workDay.kind === 'shift';
}

/** Yesterday while its shift is still running at `now`, otherwise today. */
export function resolveCurrentDay(inputs: CalendarInputs, now: number): ResolvedDay {
  const today = getDateAt(now, inputs.timeZone);
  const yesterday = resolveDay(inputs, addDays(today, -1));
  return yesterday.actual.kind === 'shift' && now < yesterday.actual.endAt ? yesterday : resolveDay(inputs, today);
}

/** The first shift that has not ended at `now`. Null when the next 90 days have none. */
export function findCurrentOrNextShift(inputs: CalendarInputs, now: number): Shift | null {
  const today = getDateAt(now, inputs.timeZone);
  const range = { startDate: addDays(today, -1), endDate: addDays(today, NEXT_SHIFT_SEARCH_DAYS) };
  const shifts = resolveWorkDays(inputs, range).filter(isShift);
  return shifts.find((shift) => now < shift.endAt) ?? null;
}
