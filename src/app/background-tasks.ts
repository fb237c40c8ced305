import type { NotificationEvent } from '../platform/scheduler';
import type { AppRuntime } from '../state/runtime';
import { synchronizeAll } from './synchronize';

export function runBackgroundFetch(runtime: AppRuntime): Promise<void> {
  return synchronizeAll(runtime);
}

/** Handles an event in the foreground or the background. Navigation after a tap is in `useDeepLinks`. */
export async function handleNotificationEvent(runtime: AppRuntime, event: NotificationEvent): Promise<void> {
  if (event.type === 'delivered' && event.notification.kind === 'alarm') await synchronizeAll(runtime);
}
