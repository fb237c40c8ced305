import { getNotificationId, listUpcomingAlarms, type PlannedAlarm } from './alarms';
import { addDays, type ClockTime } from './dates';
import { toInstant } from './time-zone';

/** `alarm` is tomorrow's for an evening reminder, and the last scheduled one for the renewal reminder. */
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
  const renewalReminder = planRenewalReminder(upcomingAlarms.slice(0, Math.max(0, slotCount - 1)), options);
  const remainingSlotCount = slotCount - (renewalReminder === null ? 0 : 1);
  const scheduledAlarms = upcomingAlarms.slice(0, remainingSlotCount);
  return {
    alarms: scheduledAlarms,
    renewalReminder,
    eveningReminders: planEveningReminders(alarms, options).slice(0, remainingSlotCount - scheduledAlarms.length),
  };
}

function planRenewalReminder(
  alarms: readonly PlannedAlarm[],
  { timeZone, now }: NotificationPlanOptions,
): PlannedReminder | null {
  const lastAlarm = alarms.at(-1);
  if (lastAlarm === undefined) return null;

  const fireAt = RENEWAL_REMINDER_LEAD_DAYS.map((dayCount) =>
    toInstant(addDays(lastAlarm.date, -dayCount), RENEWAL_REMINDER_TIME, timeZone),
  ).find((instant) => instant > now);
  if (fireAt === undefined) return null;
  return { id: getNotificationId('renewal-reminder', lastAlarm.date), fireAt, alarm: lastAlarm };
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
