import type { Locale } from 'date-fns';
import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { pt } from 'date-fns/locale/pt';
import { parseISO } from 'date-fns/parseISO';
import i18next from 'i18next';

import {
  addDays,
  type DateRange,
  getDaysBetween,
  getMonth,
  getYear,
  type IsoDate,
  type IsoMonth,
} from '../../domain/dates';
import { getClockTimeAt, getDateAt } from '../../domain/time-zone';
import { capitalizeText } from './capitalize-text';
import { getLanguage } from './i18n';
import type { Language } from './language';

const DATE_LOCALES: Record<Language, Locale> = { en: enGB, pt };

const DATE_PATTERNS = {
  /** "Wednesday 4 March 2026" */
  full: { en: 'EEEE d MMMM yyyy', pt: "EEEE, d 'de' MMMM 'de' yyyy" },
  /** "Wed 4 March" */
  long: { en: 'EEE d MMMM', pt: "EEE, d 'de' MMMM" },
  /** "Wed 4 Mar" */
  short: { en: 'EEE d MMM', pt: 'EEE, d MMM' },
  /** "Wed 4 Mar 2026" */
  shortWithYear: { en: 'EEE d MMM yyyy', pt: 'EEE, d MMM yyyy' },
  /** "4 Mar" */
  dayMonth: { en: 'd MMM', pt: 'd MMM' },
  /** "4 Mar 2026" */
  dayMonthYear: { en: 'd MMM yyyy', pt: 'd MMM yyyy' },
  /** "Wed" */
  weekday: { en: 'EEE', pt: 'EEE' },
  /** "4" */
  day: { en: 'd', pt: 'd' },
};

const MONTH_PATTERNS = { long: 'MMMM', short: 'MMM', narrow: 'MMMMM', withYear: 'MMMM yyyy' };
const WEEKDAY_PATTERNS = { long: 'EEEE', short: 'EEE', narrow: 'EEEEE' };

/** Any Sunday serves: adding an ISO weekday number to it gives a date on that weekday. */
const REFERENCE_SUNDAY = '2026-03-01';

export type DateStyle = keyof typeof DATE_PATTERNS;

function formatPattern(dateOrMonth: string, pattern: string): string {
  const text = format(parseISO(dateOrMonth), pattern, { locale: DATE_LOCALES[getLanguage()] });
  return capitalizeText(text);
}

export function formatDate(date: IsoDate, style: DateStyle = 'short'): string {
  return formatPattern(date, DATE_PATTERNS[style][getLanguage()]);
}

/** "March", "Mar", "M" or "March 2026". */
export function formatMonth(month: IsoMonth, style: keyof typeof MONTH_PATTERNS = 'long'): string {
  return formatPattern(month, MONTH_PATTERNS[style]);
}

/** `weekday` 1 gives "Monday", "Mon" or "M". */
export function formatWeekday(weekday: number, style: keyof typeof WEEKDAY_PATTERNS = 'short'): string {
  return formatPattern(addDays(REFERENCE_SUNDAY, weekday), WEEKDAY_PATTERNS[style]);
}

/** "6–19 Jul" or "28 Jul – 3 Aug". A range across two years always shows both. */
export function formatDateRange(
  { startDate, endDate }: DateRange,
  style: 'dayMonth' | 'dayMonthYear' = 'dayMonth',
): string {
  if (getYear(startDate) !== getYear(endDate)) {
    return `${formatDate(startDate, 'dayMonthYear')} – ${formatDate(endDate, 'dayMonthYear')}`;
  }
  const endText = formatDate(endDate, style);
  if (startDate === endDate) return endText;
  if (getMonth(startDate) === getMonth(endDate)) return `${formatDate(startDate, 'day')}–${endText}`;
  return `${formatDate(startDate, 'dayMonth')} – ${endText}`;
}

/** "Yesterday", "Today" or "Tomorrow", and any other date in `style`. */
export function formatRelativeDate(date: IsoDate, today: IsoDate, style: DateStyle = 'short'): string {
  switch (getDaysBetween(today, date)) {
    case -1:
      return i18next.t('dates.yesterday');
    case 0:
      return i18next.t('dates.today');
    case 1:
      return i18next.t('dates.tomorrow');
    default:
      return formatDate(date, style);
  }
}

/** "today at 08:12", "yesterday at 18:42" or "2 Mar at 06:10". `instant` and `now` are epoch milliseconds. */
export function formatTimestamp(instant: number, now: number, timeZone: string): string {
  const date = getDateAt(instant, timeZone);
  const today = getDateAt(now, timeZone);
  const time = getClockTimeAt(instant, timeZone);
  if (date === today) return i18next.t('dates.todayAt', { time });
  if (date === addDays(today, -1)) return i18next.t('dates.yesterdayAt', { time });
  const style = getYear(date) === getYear(today) ? 'dayMonth' : 'dayMonthYear';
  return i18next.t('dates.dateAt', { date: formatDate(date, style), time });
}
