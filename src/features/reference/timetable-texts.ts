import { t } from 'i18next';

import { DAYS_PER_WEEK, type IsoDate, MINUTES_PER_DAY, toClockTime } from '../../domain/dates';
import { hasWeeklyPattern, type ServiceDates } from '../../domain/timetable';
import { formatDate, formatWeekday } from '../../shared/i18n/format-date';

const MAX_LISTED_DATES = 4;

/** 1543 gives "01:43 +1". */
export function formatStopTime(minutes: number): string {
  const dayOffset = Math.floor(minutes / MINUTES_PER_DAY);
  return dayOffset > 0 ? `${toClockTime(minutes)} +${dayOffset}` : toClockTime(minutes);
}

/** "Daily", "Mon–Fri", "Sat, Sun" or "Certain dates". */
export function describeWeekdays(service: ServiceDates): string {
  if (!hasWeeklyPattern(service)) return t('reference:service.certainDates');
  const { weekdays } = service;
  if (weekdays.length === DAYS_PER_WEEK) return t('reference:service.daily');
  const [first, last] = [Math.min(...weekdays), Math.max(...weekdays)];
  const isSpan = weekdays.length > 2 && last - first + 1 === weekdays.length;
  const names = (isSpan ? [first, last] : weekdays).map((weekday) => formatWeekday(weekday, 'short'));
  return names.join(isSpan ? '–' : ', ');
}

/** The range and the exceptions, e.g. "From 20 Sep 2026. Until 12 Dec 2026. Not on 5 Oct 2026." */
export function describeServiceDates(service: ServiceDates, date: IsoDate): string {
  const { weekdays, startDate, endDate, addedDates, removedDates } = service;
  const isRegular = weekdays.length > 0;
  if (!isRegular && addedDates.length === 0) return t('reference:service.noDates');
  const sentences = [
    isRegular && describeRange(startDate, endDate),
    addedDates.length > 0 &&
      t(isRegular ? 'reference:service.alsoOn' : 'reference:service.runsOn', { dates: formatDates(addedDates, date) }),
    removedDates.length > 0 && t('reference:service.notOn', { dates: formatDates(removedDates, date) }),
  ];
  return sentences.filter(Boolean).join(' ');
}

function describeRange(startDate: IsoDate | null, endDate: IsoDate | null): string {
  const start = startDate && formatDate(startDate, 'dayMonthYear');
  const end = endDate && formatDate(endDate, 'dayMonthYear');
  if (start && end) return t('reference:service.range', { start, end });
  if (start) return t('reference:service.from', { start });
  return end ? t('reference:service.until', { end }) : '';
}

/** Lists the next few of `dates` from `date` on, or the last few when too few remain. */
function formatDates(dates: readonly IsoDate[], date: IsoDate): string {
  const earlierCount = dates.filter((candidate) => candidate < date).length;
  const startIndex = Math.max(0, Math.min(earlierCount, dates.length - MAX_LISTED_DATES));
  const listedDates = dates.slice(startIndex, startIndex + MAX_LISTED_DATES);
  const text = listedDates.map((listedDate) => formatDate(listedDate, 'dayMonthYear')).join(', ');
  const otherCount = dates.length - listedDates.length;
  return otherCount === 0 ? text : t('reference:service.andOthers', { dates: text, count: otherCount });
}
