import { addMinutes, getMinutesBetween, type IsoDate } from './dates';
import type { RestType } from './rotation';
import { isShift, type Shift, type WorkDay } from './work-days';
import type { WorkingTimeLimits } from './working-time-limits';

export type RestLimits = Pick<WorkingTimeLimits, 'minHeadquartersRestMinutes' | 'minAwayRestMinutes'>;

export type RestPeriod = {
  status: 'sufficient' | 'short' | 'overlap';
  previous: Shift;
  next: Shift;
  /** From the end of `previous` to the start of `next`. Negative for an overlap. */
  minutes: number;
  minimumMinutes: number;
};

export type DayRest = {
  /** Null when the day has no timed shift, or the rest's length is unknown. */
  restBefore: RestPeriod | null;
  restAfter: RestPeriod | null;
  /** The short rests and overlaps that involve the day's shift. */
  conflicts: RestPeriod[];
};

function getMinimumRestMinutes(restType: RestType, limits: RestLimits): number {
  return restType === 'away' ? limits.minAwayRestMinutes : limits.minHeadquartersRestMinutes;
}

/** The first instant at which a shift can start with the minimum rest after `shift`. */
export function getEarliestNextStart(shift: Shift, limits: RestLimits): number {
  return addMinutes(shift.endAt, getMinimumRestMinutes(shift.rotation.restType, limits));
}

/** The rests between shifts. One that contains a spare day has no known length, so only a conflict is listed. */
export function listRestPeriods(workDays: readonly WorkDay[], limits: RestLimits): RestPeriod[] {
  const periods: RestPeriod[] = [];
  let previous: Shift | null = null;
  let hasSpareDay = false;
  for (const workDay of workDays) {
    if (!isShift(workDay)) {
      hasSpareDay = true;
      continue;
    }
    if (previous !== null) {
      const period = measureRest(previous, workDay, limits);
      if (!hasSpareDay || isRestConflict(period)) periods.push(period);
    }
    // A shift that lies inside a longer one does not start the next rest.
    if (previous === null || workDay.endAt >= previous.endAt) previous = workDay;
    hasSpareDay = false;
  }
  return periods;
}

export function getDayRest(periods: readonly RestPeriod[], date: IsoDate): DayRest {
  const dayPeriods = periods.filter(({ previous, next }) => previous.date === date || next.date === date);
  return {
    restBefore: dayPeriods.find(({ next }) => next.date === date) ?? null,
    restAfter: dayPeriods.find(({ previous }) => previous.date === date) ?? null,
    conflicts: dayPeriods.filter(isRestConflict),
  };
}

export function isRestConflict(period: RestPeriod): boolean {
  return period.status !== 'sufficient';
}

function measureRest(previous: Shift, next: Shift, limits: RestLimits): RestPeriod {
  const minutes = getMinutesBetween(previous.endAt, next.startAt);
  const minimumMinutes = getMinimumRestMinutes(previous.rotation.restType, limits);
  return { status: getRestStatus(minutes, minimumMinutes), previous, next, minutes, minimumMinutes };
}

function getRestStatus(minutes: number, minimumMinutes: number): RestPeriod['status'] {
  if (minutes < 0) return 'overlap';
  return minutes < minimumMinutes ? 'short' : 'sufficient';
}
