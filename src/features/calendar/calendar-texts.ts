import i18next from 'i18next';

import type { PlannedDay } from '../../domain/resolved-day';
import { describeDay } from '../../shared/rotation/day-texts';
import type { CalendarDay } from './calendar-day';

/** The accessible name of a cell. */
export function describeCalendarDay(day: CalendarDay): string {
  const remarks = [day.isToday ? i18next.t('dates.today') : '', ...listDayRemarks(day)];
  return describeDay(day.date, day.actual, { indicators: day.indicators, hasConflict: day.hasConflict, remarks });
}

/** For example ["public holiday: Labour Day", "leave planned"]. */
export function listDayRemarks({ publicHolidayName, hints }: CalendarDay): string[] {
  const hintTexts = hints.map((hint) => i18next.t(`calendar:hints.${hint}`));
  if (publicHolidayName === null) return hintTexts;
  return [i18next.t('calendar:hints.publicHoliday', { name: publicHolidayName }), ...hintTexts];
}

/** "Week 3 of 6" */
export function formatRotationWeek({ weekIndex, weekCount }: PlannedDay): string {
  return i18next.t('calendar:rotationWeek', { week: weekIndex + 1, weekCount });
}
