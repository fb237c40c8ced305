import { listDates, type DateRange, type IsoDate } from './dates';
import { findLimitViolations, getDayViolations, type LimitViolation } from './limit-violations';
import type { CalendarInputs } from './resolved-day';
import { getDayRest, getEarliestNextStart, listRestPeriods, type DayRest } from './rest';
import { isShift, resolveWorkDays, toWorkDays, type DatedRotation, type WorkDay } from './work-days';
import type { WorkingTimeLimits } from './working-time-limits';

/** The rest check and the working-time limits for one day. */
export type DayCheck = DayRest & {
  violations: LimitViolation[];
  /** Epoch milliseconds at which the minimum rest after the day's shift ends. Null without a timed shift. */
  earliestNextStartAt: number | null;
};

const MIN_MARGIN_DAYS = 31;

/** Has an entry for every date of `range`. The shifts just outside the range are taken into account. */
export function checkDays(inputs: CalendarInputs, range: DateRange, limits: WorkingTimeLimits): Map<IsoDate, DayCheck> {
  const checkDate = createDayChecker(resolveWorkDays(inputs, range, getMarginDays(limits)), limits);
  return new Map(listDates(range).map((date) => [date, checkDate(date)]));
}

export function checkDay(inputs: CalendarInputs, date: IsoDate, limits: WorkingTimeLimits): DayCheck {
  const workDays = resolveWorkDays(inputs, { startDate: date, endDate: date }, getMarginDays(limits));
  return createDayChecker(workDays, limits)(date);
}

/** The check that `change.date` would have with `change.rotation` as its override. */
export function checkRotationChange(
  inputs: CalendarInputs,
  change: DatedRotation,
  limits: WorkingTimeLimits,
): DayCheck {
  const override = { ...change, reason: '', swapId: null, createdAt: 0 };
  const overridesByDate = new Map(inputs.overridesByDate).set(change.date, override);
  return checkDay({ ...inputs, overridesByDate }, change.date, limits);
}

/** `checkRotationChange` on a plain list, such as a colleague's rotations. A missing date counts as not worked. */
export function checkChangeInRotations(
  rotations: readonly DatedRotation[],
  change: DatedRotation,
  limits: WorkingTimeLimits,
  timeZone: string,
): DayCheck {
  const changedRotations = [...rotations.filter(({ date }) => date !== change.date), change];
  return createDayChecker(toWorkDays(changedRotations, timeZone), limits)(change.date);
}

export function hasWarning(check: DayCheck): boolean {
  return check.conflicts.length > 0 || check.violations.length > 0;
}

function createDayChecker(workDays: readonly WorkDay[], limits: WorkingTimeLimits): (date: IsoDate) => DayCheck {
  const shifts = workDays.filter(isShift);
  const periods = listRestPeriods(workDays, limits);
  const violations = findLimitViolations(workDays, limits);
  return (date) => {
    const shift = shifts.find((candidate) => candidate.date === date);
    return {
      ...getDayRest(periods, date),
      violations: getDayViolations(violations, date),
      earliestNextStartAt: shift === undefined ? null : getEarliestNextStart(shift, limits),
    };
  };
}

/** Wide enough to contain a run of work days that exceeds its limit. */
function getMarginDays(limits: WorkingTimeLimits): number {
  return MIN_MARGIN_DAYS + Math.max(limits.maxConsecutiveWorkDays ?? 0, limits.maxConsecutiveNights ?? 0);
}
