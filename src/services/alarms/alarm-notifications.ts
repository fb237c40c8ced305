import { t } from 'i18next';

import { getNotificationId, type PlannedAlarm } from '../../domain/alarms';
import { addMinutes } from '../../domain/dates';
import type { NotificationPlan, PlannedReminder } from '../../domain/notification-plan';
import { getClockTimeAt } from '../../domain/time-zone';
import type { NotificationEvent, ScheduledNotification } from '../../platform/scheduler';
import { formatDate } from '../../shared/i18n/format-date';
import { joinDetails } from '../../shared/i18n/join-details';
import { formatPlaces, formatShiftTimes } from '../../shared/rotation/day-texts';
import type { ImmediateNotification } from '../notifications/show-notification';

const SNOOZE_MINUTES = 5;
/** Long enough to lock the phone, which is how a real alarm finds it. */
export const TEST_ALARM_DELAY_SECONDS = 10;

const TEST_ALARM_ID = 'test-alarm';

/** In order of priority: alarms, earliest first, then reminders. */
export function createPlannedNotifications(plan: NotificationPlan, timeZone: string): ScheduledNotification[] {
  return [
    ...plan.alarms.map(createAlarmNotification),
    ...(plan.renewalReminder === null ? [] : [createRenewalReminder(plan.renewalReminder, plan.alarms)]),
    ...plan.eveningReminders.map((reminder) => createEveningReminder(reminder, timeZone)),
  ];
}

export function createMissedAlarmWarning(alarm: PlannedAlarm, timeZone: string): ImmediateNotification {
  return {
    id: getNotificationId('missed-alarm', alarm.date),
    kind: 'warning',
    date: alarm.date,
    title: t('alarms:notification.missedTitle'),
    body: describeMissedAlarm(alarm, timeZone),
  };
}

export function createSnooze(notification: NotificationEvent['notification'], now: number): ScheduledNotification {
  const id = notification.date === null ? TEST_ALARM_ID : getNotificationId('snooze', notification.date);
  return { ...notification, id, kind: 'snooze', fireAt: addMinutes(now, SNOOZE_MINUTES) };
}

export function createTestAlarm(now: number): ScheduledNotification {
  return {
    id: TEST_ALARM_ID,
    kind: 'test-alarm',
    date: null,
    fireAt: now + TEST_ALARM_DELAY_SECONDS * 1000,
    title: t('alarms:test.action'),
    body: t('alarms:notification.testBody'),
  };
}

/** "210 starts 13:40 at Central". */
export function describeShiftStart({ rotation }: PlannedAlarm): string {
  const values = { code: rotation.code || t('alarms:shift.unnamed'), time: rotation.startTime };
  return rotation.startPlace
    ? t('alarms:shift.startsAtPlace', { ...values, place: rotation.startPlace })
    : t('alarms:shift.starts', values);
}

export function describeMissedAlarm(alarm: PlannedAlarm, timeZone: string): string {
  return t('alarms:missed.message', { shift: describeShiftStart(alarm), time: getClockTimeAt(alarm.fireAt, timeZone) });
}

function createAlarmNotification(alarm: PlannedAlarm): ScheduledNotification {
  const { id, date, fireAt, rotation } = alarm;
  const body = formatAlarmBody(alarm, [formatShiftTimes(rotation), formatPlaces(rotation)]);
  return { id, kind: 'alarm', date, fireAt, title: describeShiftStart(alarm), body };
}

function createRenewalReminder(
  { id, fireAt, alarm }: PlannedReminder,
  scheduledAlarms: PlannedAlarm[],
): ScheduledNotification {
  const bodyKey = scheduledAlarms.includes(alarm) ? 'renewalBody' : 'renewalAfterLeaveBody';
  const body = t(`alarms:notification.${bodyKey}`, { date: formatDate(alarm.date) });
  return { id, kind: 'reminder', date: null, fireAt, title: t('alarms:notification.renewalTitle'), body };
}

function createEveningReminder({ id, fireAt, alarm }: PlannedReminder, timeZone: string): ScheduledNotification {
  const title = t('alarms:notification.eveningTitle', { shift: describeShiftStart(alarm) });
  const alarmText =
    alarm.status === 'disabled'
      ? t('alarms:day.off')
      : t('alarms:day.at', { time: getClockTimeAt(alarm.fireAt, timeZone) });
  return { id, kind: 'reminder', date: alarm.date, fireAt, title, body: formatAlarmBody(alarm, [alarmText]) };
}

function formatAlarmBody({ isUnconfirmed }: PlannedAlarm, details: string[]): string {
  return joinDetails([...details, isUnconfirmed ? t('alarms:state.unconfirmed') : '']);
}
