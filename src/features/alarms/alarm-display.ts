import { t } from 'i18next';

import type { PlannedAlarm } from '../../domain/alarms';
import {
  addDays,
  DAYS_PER_WEEK,
  getWeekStart,
  type IsoDate,
  MINUTES_PER_DAY,
  MINUTES_PER_HOUR,
} from '../../domain/dates';
import { getClockTimeAt, getDateAt } from '../../domain/time-zone';
import { formatDateRange } from '../../shared/i18n/format-date';
import { formatDuration } from '../../shared/i18n/format-number';
import type { AlarmStatus } from '../../state/alarm-status';
import { findBlockingCheck } from './readiness';

/** A planned alarm with what the phone made of it. */
export type DisplayedAlarm = PlannedAlarm & {
  /** "HH:mm" in the depot's zone. */
  fireTime: string;
  isOnDayBefore: boolean;
  /** Why an upcoming alarm will not ring. */
  problem: 'blocked' | 'failed' | null;
};

export type AlarmSection = { key: IsoDate; data: DisplayedAlarm[] };

export function toDisplayedAlarm(alarm: PlannedAlarm, status: AlarmStatus, timeZone: string): DisplayedAlarm {
  return {
    ...alarm,
    fireTime: getClockTimeAt(alarm.fireAt, timeZone),
    isOnDayBefore: getDateAt(alarm.fireAt, timeZone) < alarm.date,
    problem: alarm.status === 'upcoming' ? findProblem(alarm, status) : null,
  };
}

export function willRing({ status, problem }: DisplayedAlarm): boolean {
  return status === 'upcoming' && problem === null;
}

/** What sets this alarm apart, most important first, e.g. ["Will not ring", "Unconfirmed"]. */
export function listAlarmRemarks(alarm: DisplayedAlarm): string[] {
  return [
    alarm.problem !== null && t(`alarms:state.${alarm.problem}`),
    alarm.status === 'passed' && t('alarms:state.passed'),
    alarm.status === 'upcoming' && alarm.isOnDayBefore && t('alarms:state.dayBefore'),
    alarm.isUnconfirmed && t('alarms:state.unconfirmed'),
  ].filter((remark) => remark !== false);
}

/** "45 min before start" or "At the start". */
export function describeLeadTime(leadMinutes: number): string {
  return leadMinutes === 0 ? t('alarms:day.atStart') : t('alarms:day.lead', { duration: formatDuration(leadMinutes) });
}

/** "3 h 14" within a day, then "2 days 5 h". */
export function formatCountdown(minutes: number): string {
  if (minutes < MINUTES_PER_DAY) return formatDuration(minutes);
  const days = t('dates.dayCount', { count: Math.floor(minutes / MINUTES_PER_DAY) });
  const wholeHourMinutes = (minutes % MINUTES_PER_DAY) - (minutes % MINUTES_PER_HOUR);
  if (wholeHourMinutes === 0) return days;
  return t('alarms:next.daysAndHours', { days, hours: formatDuration(wholeHourMinutes) });
}

/** Each section's key is the Monday of its week. */
export function groupAlarmsByWeek(alarms: DisplayedAlarm[]): AlarmSection[] {
  const weekStarts = new Set(alarms.map(({ date }) => getWeekStart(date)));
  return [...weekStarts].map((key) => ({ key, data: alarms.filter(({ date }) => getWeekStart(date) === key) }));
}

export function getWeekTitle(weekStart: IsoDate, today: IsoDate): string {
  const currentWeekStart = getWeekStart(today);
  if (weekStart === currentWeekStart) return t('alarms:weeks.current');
  if (weekStart === addDays(currentWeekStart, DAYS_PER_WEEK)) return t('alarms:weeks.next');
  return formatDateRange({ startDate: weekStart, endDate: addDays(weekStart, DAYS_PER_WEEK - 1) });
}

function findProblem({ id }: PlannedAlarm, { permissions, failedAlarmIds }: AlarmStatus): DisplayedAlarm['problem'] {
  if (findBlockingCheck(permissions) !== null) return 'blocked';
  return failedAlarmIds.has(id) ? 'failed' : null;
}
