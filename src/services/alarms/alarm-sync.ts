import { findAlarmAfterHorizon, findAlarmsMovedIntoPast, planAlarms, type PlannedAlarm } from '../../domain/alarms';
import type { IsoDate } from '../../domain/dates';
import { planNotifications } from '../../domain/notification-plan';
import type { Platform } from '../../platform/platform';
import type { AlarmPermissionStatus, ScheduledNotification } from '../../platform/scheduler';
import { getLocale } from '../../shared/i18n/i18n';
import type { Account } from '../../state/account';
import { selectAlarmPreferences, selectCalendarInputs, selectTimeZone } from '../../state/selectors';
import { createSerialQueue } from '../../storage/serial-queue';
import { createMissedAlarmWarning, createPlannedNotifications } from './alarm-notifications';
import {
  applyNotificationChanges,
  findChangedNotifications,
  isKept,
  scheduleWithinLimit,
} from './pending-notifications';
import { configureScheduler } from '../notifications/scheduler-setup';
import { showNotification } from '../notifications/show-notification';

/** Every change to the pending notifications goes through this queue, so two never overlap. */
const enqueueChange = createSerialQueue();

const previousAlarms = new WeakMap<Account, PlannedAlarm[]>();

/**
 * The phone's zone and the locale with which this process last created every notification. `listPending` still reports
 * alarms that an Android force-stop cleared or an iOS zone change moved, so it is trusted only while this key matches.
 */
const creationKeys = new WeakMap<Account, string>();

/** Brings the pending alarms and reminders in line with the store, and reports the outcome in `alarmStatusStore`. */
export function synchronizeAlarms(account: Account): Promise<void> {
  return enqueueChange(async () => {
    if (account.signal.aborted) return;
    try {
      await runSynchronization(account);
    } catch (error) {
      account.alarmStatusStore.setState({ hasFailed: true, lastScheduledDate: null });
      throw error;
    }
  });
}

/** Schedules a snooze or a test alarm, which synchronisation then keeps. It needs no open account. */
export function scheduleSingleAlarm({ scheduler }: Platform, alarm: ScheduledNotification): Promise<void> {
  return enqueueChange(async () => {
    await configureScheduler(scheduler);
    await scheduleWithinLimit(scheduler, alarm);
  });
}

export async function cancelSnooze(account: Account, snoozeId: string): Promise<void> {
  await enqueueChange(() => account.platform.scheduler.cancel(snoozeId));
  await synchronizeAlarms(account);
}

/** For sign-out. Runs after any synchronisation in progress. */
export function cancelAllNotifications({ scheduler }: Platform): Promise<void> {
  return enqueueChange(async () => {
    const pending = await scheduler.listPending();
    await applyNotificationChanges(scheduler, pending, { cancelledIds: pending.map(({ id }) => id), scheduled: [] });
  });
}

/** Without exact-alarm access, Android drops a notification and reports no error. */
function canSchedule({ notifications, isExactAlarmAllowed }: AlarmPermissionStatus): boolean {
  return notifications === 'granted' && isExactAlarmAllowed;
}

async function runSynchronization(account: Account): Promise<void> {
  const { clock, scheduler } = account.platform;
  await configureScheduler(scheduler);
  const [permissions, pending] = await Promise.all([scheduler.getPermissionStatus(), scheduler.listPending()]);
  account.alarmStatusStore.setState({ permissions });

  const now = clock.now();
  const state = account.store.getState();
  const inputs = selectCalendarInputs(state);
  const preferences = selectAlarmPreferences(state);
  const alarms = planAlarms(inputs, preferences, now);
  const kept = pending.filter((notification) => isKept(notification, now));
  const plan = planNotifications(alarms, {
    pendingLimit: scheduler.pendingLimit,
    keptCount: kept.length,
    alarmAfterHorizon: findAlarmAfterHorizon(inputs, preferences, now),
    eveningReminderTime: state.settings.eveningReminderTime,
    timeZone: inputs.timeZone,
    now,
  });

  const planned = createPlannedNotifications(plan, inputs.timeZone);
  const failedIds = await updatePendingNotifications(account, { planned, pending, kept }, canSchedule(permissions));
  account.alarmStatusStore.setState({
    hasFailed: failedIds.size > 0,
    failedAlarmIds: failedIds,
    lastScheduledDate: canSchedule(permissions) ? findLastScheduledDate(plan.alarms, failedIds) : null,
    snooze: kept.find(({ kind, fireAt }) => kind === 'snooze' && fireAt > now) ?? null,
  });
  await reportMissedAlarms(account, alarms, pending);
}

/** Resolves to the ids that failed. */
async function updatePendingNotifications(
  account: Account,
  { planned, pending, kept }: Record<'planned' | 'pending' | 'kept', ScheduledNotification[]>,
  isSchedulingAllowed: boolean,
): Promise<Set<string>> {
  const { device, scheduler } = account.platform;
  const creationKey = `${device.getTimeZone()} ${getLocale()}`;
  const changed = findChangedNotifications(planned, pending);
  const outdated = creationKeys.get(account) === creationKey ? changed : planned;

  // Without permission a changed alarm is cancelled, or it would ring at its old time once permission returns.
  const retained = isSchedulingAllowed ? planned : planned.filter((notification) => !changed.includes(notification));
  const retainedIds = new Set([...retained, ...kept].map(({ id }) => id));

  creationKeys.delete(account);
  const failedIds = await applyNotificationChanges(scheduler, pending, {
    cancelledIds: pending.map(({ id }) => id).filter((id) => !retainedIds.has(id)),
    scheduled: isSchedulingAllowed ? outdated : [],
  });
  if (isSchedulingAllowed && failedIds.size === 0) creationKeys.set(account, creationKey);
  return failedIds;
}

function findLastScheduledDate(alarms: PlannedAlarm[], failedIds: ReadonlySet<string>): IsoDate | null {
  const failedIndex = alarms.findIndex(({ id }) => failedIds.has(id));
  return (failedIndex === -1 ? alarms : alarms.slice(0, failedIndex)).at(-1)?.date ?? null;
}

/** A notification also reaches a user whose day changed in the background, as it does when a swap is accepted. */
async function reportMissedAlarms(
  account: Account,
  alarms: PlannedAlarm[],
  pending: ScheduledNotification[],
): Promise<void> {
  const { alarmStatusStore, platform, store } = account;
  const newlyMissedAlarms = findAlarmsMovedIntoPast(
    previousAlarms.get(account) ?? applyPendingTimes(alarms, pending),
    alarms,
  );
  previousAlarms.set(account, alarms);

  const { missedAlarmIds } = alarmStatusStore.getState();
  const stillMissedAlarms = alarms.filter(({ id, status }) => status === 'passed' && missedAlarmIds.has(id));
  alarmStatusStore.setState({
    missedAlarmIds: new Set([...stillMissedAlarms, ...newlyMissedAlarms].map(({ id }) => id)),
  });

  for (const alarm of newlyMissedAlarms) {
    await showNotification(platform, createMissedAlarmWarning(alarm, selectTimeZone(store.getState())));
  }
}

/** After a restart or a restore, the pending notifications are the only record of the previous fire times. */
function applyPendingTimes(alarms: PlannedAlarm[], pending: ScheduledNotification[]): PlannedAlarm[] {
  return alarms.map((alarm) => ({
    ...alarm,
    fireAt: pending.find(({ id }) => id === alarm.id)?.fireAt ?? alarm.fireAt,
  }));
}
