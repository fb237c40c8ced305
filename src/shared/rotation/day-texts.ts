import i18next from 'i18next';

import type { IsoDate } from '../../domain/dates';
import { isEndOnNextDay, isTimedRotation, type Rotation } from '../../domain/rotation';
import { formatDate } from '../i18n/format-date';
import { type DayIndicators, listIndicatorNames } from './day-indicators';
import type { DisplayDay } from './display-day';

/** The code that the roster import gives to a spare day without one of its own. */
const DEFAULT_SPARE_CODE = 'Spare';

/** The short text of a block or badge: "210", "Spare", "Rest", "Leave" or an absence code. */
export function getDayCode(day: DisplayDay): string {
  switch (day.kind) {
    case 'shift':
      return day.rotation.code || '–';
    case 'spare':
      return hasOwnSpareCode(day.rotation) ? day.rotation.code : i18next.t('rotation.spare');
    case 'rest':
      return i18next.t('rotation.rest');
    case 'absence':
      return day.absence.code;
    case 'holiday':
      return i18next.t('rotation.leave');
    case 'unscheduled':
      return '–';
  }
}

export function hasOwnSpareCode(rotation: Rotation): boolean {
  return rotation.code !== '' && rotation.code !== DEFAULT_SPARE_CODE;
}

/** "13:40 – 21:10", "Spare day", "Rest day", "Leave" or an absence's label. */
export function getDayTitle(day: DisplayDay): string {
  switch (day.kind) {
    case 'shift':
    case 'spare':
      return formatShiftTimes(day.rotation) || i18next.t('rotation.spareDay');
    case 'rest':
      return i18next.t('rotation.restDay');
    case 'absence':
      return day.absence.label || i18next.t('rotation.absence');
    case 'holiday':
      return i18next.t('rotation.leave');
    case 'unscheduled':
      return i18next.t('rotation.unscheduled');
  }
}

/** "22:00 – 06:00 +1". Empty for a rotation without times. */
export function formatShiftTimes(rotation: Rotation): string {
  if (!isTimedRotation(rotation)) return '';
  return `${rotation.startTime} – ${rotation.endTime}${isEndOnNextDay(rotation) ? ' +1' : ''}`;
}

/** "Central → Harbour". Empty for a rotation without places. */
export function formatPlaces({ startPlace, endPlace }: Rotation): string {
  return [startPlace, endPlace].filter(Boolean).join(' → ');
}

/** For screen readers: "301, 22:00 to 06:00 next day" or "Rest day". */
export function describeService(day: DisplayDay): string {
  if (day.kind !== 'shift' || !isTimedRotation(day.rotation)) return getDayTitle(day);
  const { code, startTime, endTime } = day.rotation;
  const span = i18next.t('rotation.timeSpan', { startTime, endTime });
  return joinClauses([code, isEndOnNextDay(day.rotation) ? `${span} ${i18next.t('rotation.nextDay')}` : span]);
}

type DayDetails = {
  indicators?: DayIndicators;
  hasConflict?: boolean;
  /** Further translated clauses, such as "Today" or the name of a public holiday. */
  remarks?: readonly string[];
};

/** For screen readers: "Wednesday 4 March 2026, 210, 13:40 to 23:00, changed, not enough rest". */
export function describeDay(
  date: IsoDate,
  day: DisplayDay,
  { indicators = {}, hasConflict = false, remarks = [] }: DayDetails = {},
): string {
  return joinClauses([
    formatDate(date, 'full'),
    describeService(day),
    ...listIndicatorNames(indicators).map((name) => i18next.t(`rotation.indicators.${name}`)),
    hasConflict ? i18next.t('rotation.conflict') : '',
    ...remarks,
  ]);
}

function joinClauses(clauses: string[]): string {
  return clauses.filter(Boolean).join(', ');
}
