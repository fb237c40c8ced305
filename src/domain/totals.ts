import type { Absence } from './absence';
import {
  countDays,
  getDaysBetween,
  getMonthRange,
  getYearRange,
  listMonths,
  type IsoDate,
  type IsoMonth,
} from './dates';
import { measureDays, sumFigures, type Figures, type MeasuredDay, type TotalsInputs } from './day-figures';
import { getDateAt } from './time-zone';

/** `figures` is the sum over `days`. */
export type Totals = { days: MeasuredDay[]; figures: Figures };

/** `soFar` has the shifts that have ended and the other days up to today. `planned` has every day of the period. */
export type PeriodTotals = { soFar: Totals; planned: Totals };

export type MonthTotals = PeriodTotals & { month: IsoMonth };

export type YearTotals = PeriodTotals & { year: number; months: MonthTotals[] };

/** `dayCount` counts full working days. `dates` has those days and the days of the partial absences. */
export type AbsenceTally = { code: string; label: string; dayCount: number; partialMinutes: number; dates: IsoDate[] };

export function calculateMonthTotals(inputs: TotalsInputs, month: IsoMonth, now: number): MonthTotals {
  return { month, ...totalPeriod(measureDays(inputs, getMonthRange(month)), inputs.calendar.timeZone, now) };
}

export function calculateYearTotals(inputs: TotalsInputs, year: number, now: number): YearTotals {
  const { timeZone } = inputs.calendar;
  const yearRange = getYearRange(year);
  const days = measureDays(inputs, yearRange);
  const months = listMonths(year).map((month) => {
    const range = getMonthRange(month);
    const startIndex = getDaysBetween(yearRange.startDate, range.startDate);
    return { month, ...totalPeriod(days.slice(startIndex, startIndex + countDays(range)), timeZone, now) };
  });
  return { year, months, ...totalPeriod(days, timeZone, now) };
}

/** One tally for each absence code, in order of first occurrence. */
export function tallyAbsences(days: readonly MeasuredDay[]): AbsenceTally[] {
  const talliesByCode = new Map<string, AbsenceTally>();
  for (const day of days) {
    for (const { code, label, minutes } of listCountedAbsences(day)) {
      const tally = talliesByCode.get(code) ?? { code, label, dayCount: 0, partialMinutes: 0, dates: [] };
      if (minutes === null) tally.dayCount += 1;
      else tally.partialMinutes += minutes;
      if (!tally.dates.includes(day.date)) tally.dates.push(day.date);
      talliesByCode.set(code, tally);
    }
  }
  return [...talliesByCode.values()];
}

function listCountedAbsences({ day, figures }: MeasuredDay): readonly Absence[] {
  if (day.actual.kind === 'absence' && figures.absenceDays > 0) return [day.actual.absence];
  return figures.partialAbsenceMinutes > 0 ? day.partialAbsences : [];
}

function totalPeriod(days: MeasuredDay[], timeZone: string, now: number): PeriodTotals {
  const today = getDateAt(now, timeZone);
  const elapsedDays = days.filter(({ date, day }) =>
    day.actual.kind === 'shift' ? day.actual.endAt <= now : date <= today,
  );
  return { soFar: totalDays(elapsedDays), planned: totalDays(days) };
}

function totalDays(days: MeasuredDay[]): Totals {
  return { days, figures: sumFigures(days.map(({ figures }) => figures)) };
}
