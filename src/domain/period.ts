import { getYear, type IsoDate, type IsoMonth, listMonths } from './dates';
import type { FigureName, TotalsInputs } from './day-figures';
import { calculateMonthTotals, calculateYearTotals, type PeriodTotals } from './totals';

export type Period = { kind: 'year'; year: number } | { kind: 'month'; month: IsoMonth };

export type PeriodStatus = 'past' | 'current' | 'future';

/** A figure that the user can open. `absences` joins the full-day and the partial ones. */
export type SummaryFigureName =
  Exclude<FigureName, 'workedDays' | 'absenceDays' | 'partialAbsenceMinutes'> | 'absences';

/** The month itself, or the year that contains it. */
export function createPeriod(kind: Period['kind'], month: IsoMonth): Period {
  return kind === 'year' ? { kind, year: getYear(month) } : { kind, month };
}

export function listPeriodMonths(period: Period): IsoMonth[] {
  return period.kind === 'year' ? listMonths(period.year) : [period.month];
}

export function calculatePeriodTotals(inputs: TotalsInputs, period: Period, now: number): PeriodTotals {
  return period.kind === 'year'
    ? calculateYearTotals(inputs, period.year, now)
    : calculateMonthTotals(inputs, period.month, now);
}

/** A period stays current until its last shift has ended, which can be after its last day. */
export function getPeriodStatus({ soFar, planned }: PeriodTotals, today: IsoDate): PeriodStatus {
  if (soFar.days.length === planned.days.length) return 'past';
  return planned.days.some(({ date }) => date <= today) ? 'current' : 'future';
}
