import { addMinutes, DAYS_PER_WEEK, getMinutesBetween, MINUTES_PER_DAY, toDayNumber, type IsoDate } from './dates';
import { sumBy } from './numbers';
import { getTimeOfDayBand, isEndOnNextDay, isTimedRotation, NIGHT_BAND_END } from './rotation';
import { isShift, type Shift, type WorkDay } from './work-days';
import type { WorkingTimeLimits } from './working-time-limits';

/** `dates` are the work days that make up `figure`. `figure` and `limit` are both in `unit`. */
export type LimitViolation = { dates: IsoDate[]; figure: number; limit: number } & (
  | { kind: 'shift-length' | 'seven-day-total' | 'weekly-rest'; unit: 'minutes' }
  | { kind: 'consecutive-days' | 'consecutive-nights'; unit: 'days' }
);

type Measurement = Pick<LimitViolation, 'dates' | 'figure'>;

/** The 168 hours from the start of a shift, and the shifts that start in them. */
type SevenDayWindow = { startAt: number; endAt: number; shifts: Shift[] };

export function findLimitViolations(workDays: readonly WorkDay[], limits: WorkingTimeLimits): LimitViolation[] {
  const shifts = workDays.filter(isShift);
  const measureTotals = (): Measurement[] => listSevenDayWindows(shifts).map(measureTotal);
  const measureRests = (): Measurement[] => listSevenDayWindows(shifts).map(measureLongestRest);
  return [
    ...applyLimit({ kind: 'shift-length', unit: 'minutes' }, limits.maxShiftMinutes, () => shifts.map(measureShift)),
    ...applyLimit({ kind: 'seven-day-total', unit: 'minutes' }, limits.maxMinutesInSevenDays, measureTotals),
    ...applyLimit({ kind: 'weekly-rest', unit: 'minutes' }, limits.minWeeklyRestMinutes, measureRests),
    ...applyLimit({ kind: 'consecutive-days', unit: 'days' }, limits.maxConsecutiveWorkDays, () =>
      measureRuns(workDays, ({ date }) => toDayNumber(date)),
    ),
    ...applyLimit({ kind: 'consecutive-nights', unit: 'days' }, limits.maxConsecutiveNights, () =>
      measureRuns(shifts.filter(isNightShift), getNightNumber),
    ),
  ];
}

/** Seven-day windows overlap, so a day keeps only its largest violation of each kind. */
export function getDayViolations(violations: readonly LimitViolation[], date: IsoDate): LimitViolation[] {
  const largestByKind = new Map<LimitViolation['kind'], LimitViolation>();
  for (const violation of violations.filter(({ dates }) => dates.includes(date))) {
    const largest = largestByKind.get(violation.kind);
    if (largest === undefined || getExcess(violation) > getExcess(largest))
      largestByKind.set(violation.kind, violation);
  }
  return [...largestByKind.values()];
}

function applyLimit<const Category extends Pick<LimitViolation, 'kind' | 'unit'>>(
  category: Category,
  limit: number | null,
  measure: () => Measurement[],
): (Category & Measurement & { limit: number })[] {
  if (limit === null) return [];
  return measure()
    .map((measurement) => ({ ...category, ...measurement, limit }))
    .filter((candidate) => getExcess(candidate) > 0);
}

/** Weekly rest is a minimum, and the other limits are maximums. */
function getExcess({ kind, figure, limit }: Pick<LimitViolation, 'kind' | 'figure' | 'limit'>): number {
  return kind === 'weekly-rest' ? limit - figure : figure - limit;
}

function measureShift(shift: Shift): Measurement {
  return { dates: [shift.date], figure: getMinutesBetween(shift.startAt, shift.endAt) };
}

function listSevenDayWindows(shifts: readonly Shift[]): SevenDayWindow[] {
  return shifts.map(({ startAt }, index) => {
    const endAt = addMinutes(startAt, DAYS_PER_WEEK * MINUTES_PER_DAY);
    return { startAt, endAt, shifts: shifts.slice(index).filter((shift) => shift.startAt < endAt) };
  });
}

function measureTotal({ endAt, shifts }: SevenDayWindow): Measurement {
  return {
    dates: shifts.map(({ date }) => date),
    figure: sumBy(shifts, (shift) => getMinutesBetween(shift.startAt, Math.min(shift.endAt, endAt))),
  };
}

function measureLongestRest({ startAt, endAt, shifts }: SevenDayWindow): Measurement {
  let restStartAt = startAt;
  let longestMinutes = 0;
  for (const shift of shifts) {
    longestMinutes = Math.max(longestMinutes, getMinutesBetween(restStartAt, shift.startAt));
    restStartAt = Math.max(restStartAt, shift.endAt);
  }
  return {
    dates: shifts.map(({ date }) => date),
    figure: Math.max(longestMinutes, getMinutesBetween(restStartAt, endAt)),
  };
}

/** Groups work days whose day numbers are consecutive. */
function measureRuns(workDays: readonly WorkDay[], getDayNumber: (workDay: WorkDay) => number): Measurement[] {
  const runs: { dates: IsoDate[]; first: number; last: number }[] = [];
  for (const workDay of workDays) {
    const dayNumber = getDayNumber(workDay);
    const run = runs.at(-1);
    if (run === undefined || dayNumber > run.last + 1) {
      runs.push({ dates: [workDay.date], first: dayNumber, last: dayNumber });
    } else {
      run.dates.push(workDay.date);
      run.last = dayNumber;
    }
  }
  return runs.map(({ dates, first, last }) => ({ dates, figure: last - first + 1 }));
}

/** A shift that starts from 20:00 to 02:59, or that runs until 03:00 or later on the next day. */
function isNightShift({ rotation }: Shift): boolean {
  if (!isTimedRotation(rotation)) return false;
  const runsThroughNight = isEndOnNextDay(rotation) && rotation.endTime >= NIGHT_BAND_END;
  return runsThroughNight || getTimeOfDayBand(rotation.startTime) === 'night';
}

/** The day number of the evening: a start at 00:30 belongs to the night that began on the previous day. */
function getNightNumber({ date, rotation }: WorkDay): number {
  const startsAfterMidnight = rotation.startTime !== null && rotation.startTime < NIGHT_BAND_END;
  return toDayNumber(date) - (startsAfterMidnight ? 1 : 0);
}
