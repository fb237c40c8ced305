import type { NotificationEvent } from '../platform/scheduler';
import { createSnooze } from '../services/alarms/alarm-notifications';
import { scheduleSingleAlarm, synchronizeAlarms } from '../services/alarms/alarm-sync';
import { getLocale } from '../shared/i18n/i18n';
import { type AppRuntime, waitForSession } from '../state/runtime';
import { synchronizeAll } from './synchronize';

export function runBackgroundFetch(runtime: AppRuntime): Promise<void> {
  return synchronizeAll(runtime);
}

/** Handles an event in the foreground or the background. Navigation after a tap is in `useDeepLinks`. */
export async function handleNotificationEvent(runtime: AppRuntime, event: NotificationEvent): Promise<void> {
  const { type, notification } = event;
  if (type === 'snoozed') await snoozeAlarm(runtime, notification);
  if (type === 'delivered' && (notification.kind === 'alarm' || notification.kind === 'snooze')) {
    await synchronizeAll(runtime);
  }
}

/** The snooze is scheduled before waiting for the session, so a slow or failed account cannot delay it. */
async function snoozeAlarm(runtime: AppRuntime, notification: NotificationEvent['notification']): Promise<void> {
  const { platform } = runtime;
  const snooze = createSnooze(notification, platform.clock.now());
  const initialLocale = getLocale();
  await scheduleSingleAlarm(platform, snooze);

  const { account } = await waitForSession(runtime);
  if (account === null) return;
  // A new process labels Stop and Snooze in the phone's language until the account's setting has loaded.
  if (getLocale() !== initialLocale) await scheduleSingleAlarm(platform, snooze);
  await synchronizeAlarms(account);
}
