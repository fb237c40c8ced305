import { memoize } from './memoize';
import { modulo } from './numbers';

/** "YYYY-MM-DD". */
export type IsoDate = string;

/** "YYYY-MM". */
export type IsoMonth = string;

/** "HH:mm", from 00:00 to 23:59. */
export type ClockTime = string;

/** Both ends are included. */
export type DateRange = { startDate: IsoDate; endDate: IsoDate };

export type WeekStart = 'monday' | 'sunday';

export const MINUTES_PER_HOUR = 60;
export const MINUTES_PER_DAY = 1440;
export const MILLISECONDS_PER_MINUTE = 60_000;
export const MILLISECONDS_PER_DAY = 86_400_000;
export const DAYS_PER_WEEK = 7;
export const MONTHS_PER_YEAR = 12;

/** Days since 1970-01-01. */
export const toDayNumber = memoize((date: IsoDate): number => Date.parse(date) / MILLISECONDS_PER_DAY);

export const toIsoDate = memoize((dayNumber: number): IsoDate =>
  new Date(dayNumber * MILLISECONDS_PER_DAY).toISOString().slice(0, 10),
);

/** False for a malformed text and for a day that does not exist, such as "2026-02-30". */
export function isIsoDate(text: string): boolean {
  return /^\d{4}-\d{2}-\d{2}$/.test(text) && !Number.isNaN(toDayNumber(text)) && toIsoDate(toDayNumber(text)) === text;
}

export function addDays(date: IsoDate, dayCount: number): IsoDate {
  return toIsoDate(toDayNumber(date) + dayCount);
}

/** Negative when `endDate` is before `startDate`. */
export function getDaysBetween(startDate: IsoDate, endDate: IsoDate): number {
  return toDayNumber(endDate) - toDayNumber(startDate);
}

export function getLaterDate(first: IsoDate, second: IsoDate): IsoDate {
  return first > second ? first : second;
}

/** 1 is Monday and 7 is Sunday. */
export function getWeekday(date: IsoDate): number {
  // Day number 0 is a Thursday.
  return modulo(toDayNumber(date) + 3, DAYS_PER_WEEK) + 1;
}

/** The ISO weekdays in the order of a week: [7, 1, ..., 6] for a Sunday-first week. */
export function listWeekdays(weekStartsOn: WeekStart): number[] {
  return weekStartsOn === 'monday' ? [1, 2, 3, 4, 5, 6, 7] : [7, 1, 2, 3, 4, 5, 6];
}

export function getWeekStart(date: IsoDate, weekStartsOn: WeekStart = 'monday'): IsoDate {
  return addDays(date, -listWeekdays(weekStartsOn).indexOf(getWeekday(date)));
}

export function getYear(dateOrMonth: string): number {
  return Number(dateOrMonth.slice(0, 4));
}

export function getMonth(date: IsoDate): IsoMonth {
  return date.slice(0, 7);
}

export function addMonths(month: IsoMonth, monthCount: number): IsoMonth {
  const monthIndex = Number(month.slice(5, 7)) - 1 + monthCount;
  return new Date(Date.UTC(getYear(month), monthIndex)).toISOString().slice(0, 7);
}

export function listMonths(year: number): IsoMonth[] {
  return Array.from({ length: MONTHS_PER_YEAR }, (_, index) => `${year}-${padTwoDigits(index + 1)}`);
}

export const getMonthRange = memoize((month: IsoMonth): Readonly<DateRange> => ({
  startDate: `${month}-01`,
  endDate: addDays(`${addMonths(month, 1)}-01`, -1),
}));

export function getYearRange(year: number): DateRange {
  return { startDate: `${year}-01-01`, endDate: `${year}-12-31` };
}

/** The range of `dayCount` days whose first day is `startDate`. */
export function getRangeFrom(startDate: IsoDate, dayCount: number): DateRange {
  return { startDate, endDate: addDays(startDate, dayCount - 1) };
}

/** Adds `dayCount` days at each end. */
export function expandRange(range: DateRange, dayCount: number): DateRange {
  return { startDate: addDays(range.startDate, -dayCount), endDate: addDays(range.endDate, dayCount) };
}

/** Null when the ranges share no day. */
export function intersectRanges(first: DateRange, second: DateRange): DateRange | null {
  const startDate = getLaterDate(first.startDate, second.startDate);
  const endDate = first.endDate < second.endDate ? first.endDate : second.endDate;
  return startDate <= endDate ? { startDate, endDate } : null;
}

export function isInRange(date: IsoDate, range: DateRange): boolean {
  return range.startDate <= date && date <= range.endDate;
}

export function countDays(range: DateRange): number {
  return getDaysBetween(range.startDate, range.endDate) + 1;
}

export function listDates(range: DateRange): IsoDate[] {
  const dates: IsoDate[] = [];
  const lastDayNumber = toDayNumber(range.endDate);
  for (let dayNumber = toDayNumber(range.startDate); dayNumber <= lastDayNumber; dayNumber += 1) {
    dates.push(toIsoDate(dayNumber));
  }
  return dates;
}

/** The last of `items` whose `validFrom` is on or before `date`, or null. */
export function findEffective<Item extends { validFrom: IsoDate }>(items: readonly Item[], date: IsoDate): Item | null {
  return items.reduce<Item | null>((effective, item) => (item.validFrom <= date ? item : effective), null);
}

/** "06:20" gives 380. */
export const toMinuteOfDay = memoize(
  (time: ClockTime): number => Number(time.slice(0, 2)) * MINUTES_PER_HOUR + Number(time.slice(3, 5)),
);

/** Wraps at midnight: 1,500 gives "01:00" and -40 gives "23:20". */
export function toClockTime(minutes: number): ClockTime {
  const minuteOfDay = modulo(minutes, MINUTES_PER_DAY);
  return `${padTwoDigits(Math.floor(minuteOfDay / MINUTES_PER_HOUR))}:${padTwoDigits(minuteOfDay % MINUTES_PER_HOUR)}`;
}

/** Elapsed minutes between two instants in epoch milliseconds. */
export function getMinutesBetween(startAt: number, endAt: number): number {
  return (endAt - startAt) / MILLISECONDS_PER_MINUTE;
}

export function addMinutes(instant: number, minutes: number): number {
  return instant + minutes * MILLISECONDS_PER_MINUTE;
}

function padTwoDigits(value: number): string {
  return String(value).padStart(2, '0');
}
