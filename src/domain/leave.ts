import {
  addDays,
  countDays,
  expandRange,
  getDaysBetween,
  getYearRange,
  intersectRanges,
  isInRange,
  listDates,
  type DateRange,
  type IsoDate,
} from './dates';
import type { Holiday } from './holiday';
import { isWorkingDay, resolveDays } from './resolve-days';
import type { CalendarInputs, ResolvedDay } from './resolved-day';

export type LeaveCost = {
  /** The working days that the range takes from the entitlement. */
  leaveDayCount: number;
  /** The longest run of consecutive days off that includes a day of the range. Null when there is none. */
  daysOffRange: DateRange | null;
  daysOffCount: number;
  /** The days of the range that stay working days, because an override takes precedence over a holiday. */
  overriddenDates: IsoDate[];
};

export type LeaveBalance = { confirmedDayCount: number; plannedDayCount: number; remainingDayCount: number };

/** `range` starts and ends on a working day. */
export type LeaveOption = { range: DateRange; leaveDayCount: number; daysOffRange: DateRange; daysOffCount: number };

/** A run of days off is followed this far beyond a range. */
const MARGIN_DAYS = 60;

/** A saved holiday's `id` keeps it from counting as another holiday that already covers the same days. */
export function calculateLeaveCost(inputs: CalendarInputs, range: DateRange & { id?: string }): LeaveCost {
  const holidays = inputs.holidays.filter(({ id }) => id !== range.id);
  const days = resolveDays({ ...inputs, holidays }, expandRange(range, MARGIN_DAYS));
  const rangeDays = days.filter(({ date }) => isInRange(date, range));
  const leaveDays = rangeDays.filter(isAvailableForLeave);
  const offDates = collectDates([...days.filter(isDayOff), ...leaveDays]);
  const daysOffRange = findLongestRun(range, offDates);
  return {
    leaveDayCount: leaveDays.length,
    daysOffRange,
    daysOffCount: daysOffRange === null ? 0 : countDays(daysOffRange),
    overriddenDates: rangeDays.filter((day) => isWorkingDay(day) && day.override !== null).map(({ date }) => date),
  };
}

/** Counts each working day once, in its own year. `remainingDayCount` is negative past the entitlement. */
export function calculateLeaveBalance(inputs: CalendarInputs, year: number, entitlementDays: number): LeaveBalance {
  const days = resolveDays(inputs, getYearRange(year));
  const confirmedDayCount = days.filter(({ actual }) => actual.kind === 'holiday').length;
  const plannedDayCount = days.filter(isPlannedLeave).length;
  return {
    confirmedDayCount,
    plannedDayCount,
    remainingDayCount: entitlementDays - confirmedDayCount - plannedDayCount,
  };
}

export function findOverlappingHoliday(
  holidays: readonly Holiday[],
  range: DateRange & { id?: string },
): Holiday | null {
  return holidays.find((holiday) => holiday.id !== range.id && intersectRanges(holiday, range) !== null) ?? null;
}

/**
 * The leave ranges within `searchRange` that cost at most `maxLeaveDayCount`: most days off first, then fewest leave
 * days, then earliest. An option whose days off overlap those of a better one is left out.
 */
export function findLeaveOptions(
  inputs: CalendarInputs,
  searchRange: DateRange,
  maxLeaveDayCount: number,
): LeaveOption[] {
  const days = resolveDays(inputs, expandRange(searchRange, MARGIN_DAYS));
  const offDates = collectDates(days.filter(isDayOff));
  const candidates = days
    .filter(({ date }) => isInRange(date, searchRange))
    .flatMap((_, index, searchDays) => listOptionsFrom(searchDays.slice(index), offDates, maxLeaveDayCount))
    .sort(compareOptions);

  const options: LeaveOption[] = [];
  for (const candidate of candidates) {
    if (options.every(({ daysOffRange }) => intersectRanges(daysOffRange, candidate.daysOffRange) === null)) {
      options.push(candidate);
    }
  }
  return options;
}

/** The options that start on the first of `days`. A range may contain rest days, but no other holiday. */
function listOptionsFrom(
  days: readonly ResolvedDay[],
  offDates: ReadonlySet<IsoDate>,
  maxLeaveDayCount: number,
): LeaveOption[] {
  const [firstDay] = days;
  if (firstDay === undefined || !isAvailableForLeave(firstDay)) return [];

  const options: LeaveOption[] = [];
  for (const day of days) {
    if (day.actual.kind === 'rest' && day.holiday === null) continue;
    if (!isAvailableForLeave(day) || options.length >= maxLeaveDayCount) break;
    const range = { startDate: firstDay.date, endDate: day.date };
    const daysOffRange = extendOverDates(range, offDates);
    options.push({ range, leaveDayCount: options.length + 1, daysOffRange, daysOffCount: countDays(daysOffRange) });
  }
  return options;
}

function compareOptions(first: LeaveOption, second: LeaveOption): number {
  return (
    second.daysOffCount - first.daysOffCount ||
    first.leaveDayCount - second.leaveDayCount ||
    getDaysBetween(second.range.startDate, first.range.startDate)
  );
}

function findLongestRun(range: DateRange, dates: ReadonlySet<IsoDate>): DateRange | null {
  let longestRun: DateRange | null = null;
  for (const date of listDates(range)) {
    if (!dates.has(date) || (longestRun !== null && isInRange(date, longestRun))) continue;
    const run = extendOverDates({ startDate: date, endDate: date }, dates);
    if (longestRun === null || countDays(run) > countDays(longestRun)) longestRun = run;
  }
  return longestRun;
}

function extendOverDates(range: DateRange, dates: ReadonlySet<IsoDate>): DateRange {
  let { startDate, endDate } = range;
  while (dates.has(addDays(startDate, -1))) startDate = addDays(startDate, -1);
  while (dates.has(addDays(endDate, 1))) endDate = addDays(endDate, 1);
  return { startDate, endDate };
}

function isAvailableForLeave(day: ResolvedDay): boolean {
  return isWorkingDay(day) && day.override === null && day.holiday === null;
}

function isPlannedLeave(day: ResolvedDay): boolean {
  return isWorkingDay(day) && day.override === null && day.holiday !== null;
}

function isDayOff(day: ResolvedDay): boolean {
  return day.actual.kind === 'rest' || day.actual.kind === 'holiday' || isPlannedLeave(day);
}

function collectDates(days: readonly ResolvedDay[]): Set<IsoDate> {
  return new Set(days.map(({ date }) => date));
}
