import { getMonth, type IsoDate, type IsoMonth } from '../../../domain/dates';
import { listFigureDays, type MeasuredDay } from '../../../domain/day-figures';
import { sumBy } from '../../../domain/numbers';
import type { SummaryFigureName } from '../../../domain/period';
import { type AbsenceTally, tallyAbsences } from '../../../domain/totals';
import { formatDuration } from '../../../shared/i18n/format-number';
import {
  explainNight,
  explainOvertime,
  explainPartialAbsence,
  formatDaysAndMinutes,
  formatHours,
  isDurationFigure,
} from './figure-texts';

/** `absenceCode` narrows the figure `absences` to one code. */
export type FigureQuery = { figure: SummaryFigureName; absenceCode?: string };

export type MonthSection = { month: IsoMonth; total: string; data: MeasuredDay[] };

export type DayExplanation = { subtitle?: string; value?: string };

/** The days that make up a figure, in one section for each month that has any. */
export function listMonthSections(days: readonly MeasuredDay[], query: FigureQuery): MonthSection[] {
  const countedDays = listCountedDays(days, query);
  return [...new Set(countedDays.map(({ date }) => getMonth(date)))].map((month) => {
    const data = countedDays.filter(({ date }) => getMonth(date) === month);
    return { month, total: formatTotal(data, query), data };
  });
}

/** "18 h 40", "19 days" or "2 days + 3 h". */
export function formatTotal(days: readonly MeasuredDay[], query: FigureQuery): string {
  const { figure } = query;
  if (figure === 'absences') {
    const tallies = listAbsenceTallies(days, query);
    return formatDaysAndMinutes(
      sumBy(tallies, ({ dayCount }) => dayCount),
      sumBy(tallies, ({ partialMinutes }) => partialMinutes),
    );
  }
  const total = sumBy(days, ({ figures }) => figures[figure]);
  return isDurationFigure(figure) ? formatHours(total) : formatDaysAndMinutes(total, 0);
}

/** What `day` adds to the figure, and why. */
export function explainDay(
  day: MeasuredDay,
  query: FigureQuery,
  publicHolidayNames: ReadonlyMap<IsoDate, string>,
): DayExplanation {
  const { figures } = day;
  switch (query.figure) {
    case 'workedMinutes':
      return { subtitle: explainPartialAbsence(day) ?? undefined, value: formatDuration(figures.workedMinutes) };
    case 'overtimeMinutes':
      return { subtitle: explainOvertime(day), value: formatDuration(figures.overtimeMinutes) };
    case 'nightMinutes':
      return { subtitle: explainNight(day), value: formatDuration(figures.nightMinutes) };
    case 'publicHolidaysWorked':
      return { subtitle: publicHolidayNames.get(day.date) };
    case 'absences':
      if (figures.absenceDays > 0) return {};
      return {
        subtitle: listAbsenceTallies([day], query)
          .map(({ label }) => label)
          .join(', '),
        value: formatTotal([day], query),
      };
    default:
      return {};
  }
}

function listCountedDays(days: readonly MeasuredDay[], query: FigureQuery): MeasuredDay[] {
  if (query.figure !== 'absences') return listFigureDays(days, query.figure);
  const dates = new Set(listAbsenceTallies(days, query).flatMap((tally) => tally.dates));
  return days.filter(({ date }) => dates.has(date));
}

function listAbsenceTallies(days: readonly MeasuredDay[], { absenceCode }: FigureQuery): AbsenceTally[] {
  return tallyAbsences(days).filter(({ code }) => absenceCode === undefined || code === absenceCode);
}
