import i18next from 'i18next';

import { groupConsecutiveDates } from '../../domain/date-runs';
import type { IsoDate, IsoMonth } from '../../domain/dates';
import { isWorkingDay } from '../../domain/resolve-days';
import type { ResolvedDay } from '../../domain/resolved-day';
import { getTimeOfDayBand, isTimedRotation } from '../../domain/rotation';
import { formatDate, formatDateRange, formatMonth } from '../../shared/i18n/format-date';
import { describeService } from '../../shared/rotation/day-texts';

/** In the order of the legend. "planned" is a working day inside a planned holiday. */
export const DAY_CATEGORIES = [
  'early',
  'day',
  'late',
  'night',
  'spare',
  'rest',
  'holiday',
  'planned',
  'absence',
] as const;

export type DayCategory = (typeof DAY_CATEGORIES)[number];

const DAY_OFF_CATEGORIES: readonly DayCategory[] = ['rest', 'holiday', 'planned', 'absence'];

export function getDayCategory(day: ResolvedDay): DayCategory {
  const { actual } = day;
  if (isWorkingDay(day) && day.holiday !== null && day.override === null) return 'planned';
  if (actual.kind === 'unscheduled') return 'rest';
  if (actual.kind !== 'shift') return actual.kind;
  return isTimedRotation(actual.rotation) ? getTimeOfDayBand(actual.rotation.startTime) : 'spare';
}

/** For screen readers: "December 2026. 21 working days. Rest: 5–6 Dec, 12–13 Dec. Christmas Day, 25 Dec: Rest day". */
export function describeMonth(
  month: IsoMonth,
  days: readonly ResolvedDay[],
  publicHolidayNames: ReadonlyMap<IsoDate, string>,
): string {
  const publicHolidayTexts = days.flatMap(({ date, actual }) => {
    const name = publicHolidayNames.get(date);
    return name === undefined ? [] : [`${name}, ${formatDate(date, 'dayMonth')}: ${describeService(actual)}`];
  });
  return [
    formatMonth(month, 'withYear'),
    i18next.t('holidays:year.workingDays', { count: days.filter(isWorkingDay).length }),
    ...DAY_OFF_CATEGORIES.flatMap((category) => describeCategory(category, days) ?? []),
    ...publicHolidayTexts,
  ].join('. ');
}

function describeCategory(category: DayCategory, days: readonly ResolvedDay[]): string | null {
  const dates = days.filter((day) => getDayCategory(day) === category).map(({ date }) => date);
  if (dates.length === 0) return null;
  const rangeTexts = groupConsecutiveDates(dates).map((range) => formatDateRange(range));
  return `${i18next.t(`holidays:year.legend.${category}`)}: ${rangeTexts.join(', ')}`;
}
