import { addDays, addMinutes, getRangeFrom, type IsoDate } from './dates';
import { isDayUnconfirmed, resolveDays } from './resolve-days';
import type { CalendarInputs, ResolvedDay } from './resolved-day';
import type { Rotation } from './rotation';
import { getDateAt } from './time-zone';

/** A day's departure from the default alarm. A null `leadMinutes` uses the default lead time. */
export type AlarmSetting = { date: IsoDate; isEnabled: boolean; leadMinutes: number | null };

export type AlarmPreferences = { defaultLeadMinutes: number; settingsByDate: ReadonlyMap<IsoDate, AlarmSetting> };

/** `startAt` and `fireAt` are epoch milliseconds. `date` is the shift's, so `fireAt` can be on the day before it. */
export type PlannedAlarm = {
  id: string;
  date: IsoDate;
  rotation: Rotation;
  startAt: number;
  fireAt: number;
  leadMinutes: number;
  hasCustomLead: boolean;
  /** An enabled alarm is `passed` once its fire time is not in the future. */
  status: 'upcoming' | 'passed' | 'disabled';
  isUnconfirmed: boolean;
};

export type NotificationIdKind =
  'alarm' | 'snooze' | 'missed-alarm' | 'warning' | 'evening-reminder' | 'renewal-reminder';

export const ALARM_HORIZON_DAYS = 60;
export const MAX_LEAD_MINUTES = 240;

/** Two years. */
const MAX_SEARCH_DAYS = 730;

/** "alarm-2026-03-10". The same kind and date give the same identifier, so scheduling again replaces in place. */
export function getNotificationId(kind: NotificationIdKind, date: IsoDate): string {
  return `${kind}-${date}`;
}

/** One alarm for each shift of the 60 days from today that has not started at `now`, in order of date. */
export function planAlarms(inputs: CalendarInputs, preferences: AlarmPreferences, now: number): PlannedAlarm[] {
  return listAlarmsFrom(inputs, preferences, now, 0).filter((alarm) => alarm.startAt > now);
}

/** The first enabled alarm after the days that `planAlarms` covers. Null when the next two years have none. */
export function findAlarmAfterHorizon(
  inputs: CalendarInputs,
  preferences: AlarmPreferences,
  now: number,
): PlannedAlarm | null {
  for (let dayOffset = ALARM_HORIZON_DAYS; dayOffset < MAX_SEARCH_DAYS; dayOffset += ALARM_HORIZON_DAYS) {
    const [alarm] = listUpcomingAlarms(listAlarmsFrom(inputs, preferences, now, dayOffset));
    if (alarm !== undefined) return alarm;
  }
  return null;
}

/** Null when the day has no timed shift. */
export function getDayAlarm(day: ResolvedDay, preferences: AlarmPreferences, now: number): PlannedAlarm | null {
  if (day.actual.kind !== 'shift') return null;

  const setting = preferences.settingsByDate.get(day.date);
  const customLeadMinutes = setting?.leadMinutes ?? null;
  const leadMinutes = customLeadMinutes ?? preferences.defaultLeadMinutes;
  const fireAt = addMinutes(day.actual.startAt, -leadMinutes);
  return {
    id: getNotificationId('alarm', day.date),
    date: day.date,
    rotation: day.actual.rotation,
    startAt: day.actual.startAt,
    fireAt,
    leadMinutes,
    hasCustomLead: customLeadMinutes !== null,
    status: getAlarmStatus(setting?.isEnabled ?? true, fireAt, now),
    isUnconfirmed: isDayUnconfirmed(day),
  };
}

/** The alarms that will ring, earliest first. */
export function listUpcomingAlarms<Alarm extends PlannedAlarm>(alarms: readonly Alarm[]): Alarm[] {
  return alarms.filter(({ status }) => status === 'upcoming').sort((first, second) => first.fireAt - second.fireAt);
}

/** The alarms that a change put in the past. One that was already enabled at the same fire time has rung normally. */
export function findAlarmsMovedIntoPast(
  previousAlarms: readonly PlannedAlarm[],
  alarms: readonly PlannedAlarm[],
): PlannedAlarm[] {
  const enabledAlarms = previousAlarms.filter(({ status }) => status !== 'disabled');
  const previousFireAtById = new Map(enabledAlarms.map(({ id, fireAt }) => [id, fireAt]));
  return alarms.filter(({ id, status, fireAt }) => status === 'passed' && previousFireAtById.get(id) !== fireAt);
}

/** The alarms of the 60 days that start `dayOffset` days from today. */
function listAlarmsFrom(
  inputs: CalendarInputs,
  preferences: AlarmPreferences,
  now: number,
  dayOffset: number,
): PlannedAlarm[] {
  const range = getRangeFrom(addDays(getDateAt(now, inputs.timeZone), dayOffset), ALARM_HORIZON_DAYS);
  return resolveDays(inputs, range).flatMap((day) => getDayAlarm(day, preferences, now) ?? []);
}

function getAlarmStatus(isEnabled: boolean, fireAt: number, now: number): PlannedAlarm['status'] {
  if (!isEnabled) return 'disabled';
  return fireAt > now ? 'upcoming' : 'passed';
}
