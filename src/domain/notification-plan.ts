import { ALARM_HORIZON_DAYS, getNotificationId, listUpcomingAlarms, type PlannedAlarm } from './alarms';
import { addDays, type ClockTime, getDaysBetween } from './dates';
import { getDateAt, toInstant } from './time-zone';

/**
 * `alarm` is tomorrow's for an evening reminder. For the renewal reminder it is the last scheduled one, or the first one
 * after a long leave.
 */
export type PlannedReminder = { id: string; fireAt: number; alarm: PlannedAlarm };

export type NotificationPlan = {
  /** Earliest first. The last one's date is the date until which alarms are set. */
  alarms: PlannedAlarm[];
  /** Asks the user to open the app before the scheduled alarms run out. */
  renewalReminder: PlannedReminder | null;
  eveningReminders: PlannedReminder[];
};

export type NotificationPlanOptions = {
  pendingLimit: number;
  /** Pending notifications that synchronisation leaves in place, such as a snooze or a test alarm. */
  keptCount: number;
  /** The result of `findAlarmAfterHorizon`. */
  alarmAfterHorizon: PlannedAlarm | null;
  /** Null turns the evening reminder off. */
  eveningReminderTime: ClockTime | null;
  timeZone: string;
  now: number;
};

const RENEWAL_REMINDER_TIME = '18:00';
const RENEWAL_REMINDER_LEAD_DAYS = [3, 2, 1];

/**
 * Chooses what to schedule within the pending limit: the earliest alarms, the renewal reminder, then the earliest
 * evening reminders. When alarms would fill every slot, the latest one yields to the renewal reminder, because alarms
 * would otherwise stop without notice.
 */
export function planNotifications(alarms: readonly PlannedAlarm[], options: NotificationPlanOptions): NotificationPlan {
  const slotCount = Math.max(0, options.pendingLimit - options.keptCount);
  const upcomingAlarms = listUpcomingAlarms(alarms);
  const renewalReminder = slotCount === 0 ? null : planRenewalReminder(upcomingAlarms, slotCount - 1, options);
  const remainingSlotCount = slotCount - (renewalReminder === null ? 0 : 1);
  const scheduledAlarms = upcomingAlarms.slice(0, remainingSlotCount);
  return {
    alarms: scheduledAlarms,
    renewalReminder,
    eveningReminders: planEveningReminders(alarms, options).slice(0, remainingSlotCount - scheduledAlarms.length),
  };
}

/** Before a leave so long that opening the app at the last alarm would set no other, it comes at the leave's end. */
function planRenewalReminder(
  alarms: readonly PlannedAlarm[],
  alarmSlotCount: number,
  options: NotificationPlanOptions,
): PlannedReminder | null {
  const lastAlarm = alarms.slice(0, alarmSlotCount).at(-1);
  const reminder = lastAlarm === undefined ? null : planReminderBefore(lastAlarm, options);
  const { alarmAfterHorizon, timeZone } = options;
  if (alarmAfterHorizon === null || alarms.length > alarmSlotCount) return reminder;

  const isEffective =
    reminder !== null &&
    getDaysBetween(getDateAt(reminder.fireAt, timeZone), alarmAfterHorizon.date) < ALARM_HORIZON_DAYS;
  return isEffective ? reminder : planReminderBefore(alarmAfterHorizon, options);
}

function planReminderBefore(alarm: PlannedAlarm, { timeZone, now }: NotificationPlanOptions): PlannedReminder | null {
  const fireAt = RENEWAL_REMINDER_LEAD_DAYS.map((dayCount) =>
    toInstant(addDays(alarm.date, -dayCount), RENEWAL_REMINDER_TIME, timeZone),
  ).find((instant) => instant > now);
  return fireAt === undefined ? null : { id: getNotificationId('renewal-reminder', alarm.date), fireAt, alarm };
}

/** A shift whose alarm is disabled has a reminder too. */
function planEveningReminders(
  alarms: readonly PlannedAlarm[],
  { eveningReminderTime, timeZone, now }: NotificationPlanOptions,
): PlannedReminder[] {
  if (eveningReminderTime === null) return [];
  return alarms
    .map((alarm) => ({
      id: getNotificationId('evening-reminder', alarm.date),
      fireAt: toInstant(addDays(alarm.date, -1), eveningReminderTime, timeZone),
      alarm,
    }))
    .filter(({ fireAt }) => fireAt > now);
}
