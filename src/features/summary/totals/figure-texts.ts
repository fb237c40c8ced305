import i18next from 'i18next';

import type { Figures, MeasuredDay } from '../../../domain/day-figures';
import type { Period, SummaryFigureName } from '../../../domain/period';
import { formatMonth } from '../../../shared/i18n/format-date';
import { formatDuration, formatNumber, NO_BREAK_SPACE } from '../../../shared/i18n/format-number';

type DurationFigureName = Extract<SummaryFigureName, `${string}Minutes`>;

export function isDurationFigure(name: SummaryFigureName): name is DurationFigureName {
  return name.endsWith('Minutes');
}

/** "Year 2026" or "March 2026". */
export function formatPeriod(period: Period): string {
  return period.kind === 'year'
    ? i18next.t('summary:period.year', { year: period.year })
    : formatMonth(period.month, 'withYear');
}

/** Like `formatDuration`, with "0 h" for none. */
export function formatHours(minutes: number): string {
  return minutes === 0 ? `0${NO_BREAK_SPACE}h` : formatDuration(minutes);
}

/** "18 h 40" for a duration and "19" for a count. */
export function formatFigure(name: SummaryFigureName, figures: Figures): string {
  if (isDurationFigure(name)) return formatHours(figures[name]);
  if (name !== 'absences') return formatNumber(figures[name]);

  const { absenceDays, partialAbsenceMinutes } = figures;
  if (partialAbsenceMinutes === 0) return formatNumber(absenceDays);
  const duration = formatDuration(partialAbsenceMinutes);
  return absenceDays === 0 ? duration : `${i18next.t('summary:tile.dayCount', { count: absenceDays })} + ${duration}`;
}

/** "2 days", "3 h 30" or "2 days + 3 h 30". */
export function formatDaysAndMinutes(dayCount: number, minutes: number): string {
  const daysText = i18next.t('dates.dayCount', { count: dayCount });
  if (minutes === 0) return daysText;
  return dayCount === 0 ? formatDuration(minutes) : `${daysText} + ${formatDuration(minutes)}`;
}

/** "9 h 20 less 7 h daily". */
export function explainOvertime({ figures, payRules }: MeasuredDay): string {
  return i18next.t('summary:days.overtime', {
    worked: formatDuration(figures.workedMinutes),
    daily: formatDuration(payRules.dailyMinutes),
  });
}

/** "Night 22:00 – 06:00". */
export function explainNight({ payRules }: MeasuredDay): string {
  return i18next.t('summary:days.night', { start: payRules.nightStart, end: payRules.nightEnd });
}

/** "2 h absent". Null for a day without a partial absence. */
export function explainPartialAbsence({ figures }: MeasuredDay): string | null {
  if (figures.partialAbsenceMinutes === 0) return null;
  return i18next.t('summary:days.partialAbsence', { duration: formatDuration(figures.partialAbsenceMinutes) });
}
