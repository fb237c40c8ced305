import type { Platform } from '../../platform/platform';
import type { ScheduledNotification } from '../../platform/scheduler';
import { configureScheduler } from './scheduler-setup';

export type ImmediateNotification = Omit<ScheduledNotification, 'fireAt'>;

/** Shows `notification` at once. Does nothing without the notification permission. */
export async function showNotification(
  { clock, scheduler }: Platform,
  { id, title, kind, date, body }: ImmediateNotification,
): Promise<void> {
  if ((await scheduler.getPermissionStatus()).notifications !== 'granted') return;
  await configureScheduler(scheduler);
  await scheduler.schedule(id, clock.now(), title, { kind, date, body });
}
