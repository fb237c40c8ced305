import notifee, { type Event, EventType } from '@notifee/react-native';

import type { NotificationEvent, Scheduler } from '../../scheduler';
import { SNOOZE_ACTION_ID, STOP_ACTION_ID } from './identifiers';
import { parseNotification } from './notification-mapping';

type BackgroundHandler = (event: NotificationEvent) => Promise<void>;

export type NotificationEvents = Pick<Scheduler, 'subscribe' | 'getLaunchEvent'> & {
  /** Starts listening. `handler` gets every event, other than a tap, that no subscriber can take. Call it once. */
  registerBackgroundHandler(handler: BackgroundHandler): void;
};

function getEventType({ type, detail }: Event): NotificationEvent['type'] | null {
  if (type === EventType.DELIVERED) return 'delivered';
  if (type === EventType.PRESS) return 'pressed';
  if (type !== EventType.ACTION_PRESS) return null;
  if (detail.pressAction?.id === SNOOZE_ACTION_ID) return 'snoozed';
  return detail.pressAction?.id === STOP_ACTION_ID ? 'stopped' : null;
}

function parseEvent(event: Event): NotificationEvent | null {
  const type = getEventType(event);
  const notification = parseNotification(event.detail.notification);
  return type && notification ? { type, notification } : null;
}

async function getInitialPress(): Promise<NotificationEvent | null> {
  const initialNotification = await notifee.getInitialNotification();
  const notification = parseNotification(initialNotification?.notification);
  return notification ? { type: 'pressed', notification } : null;
}

export function createNotificationEvents(): NotificationEvents {
  const listeners = new Set<(event: NotificationEvent) => void>();
  let unreportedPress: NotificationEvent | null = null;
  // True until the mounted app has asked for the launch event. Its first subscribers cannot navigate yet.
  let isLaunching = true;
  // Android repeats the initial notification for as long as the activity keeps its intent.
  let hasReadInitialNotification = false;

  async function dispatchEvent(nativeEvent: Event, isInForeground: boolean, handler: BackgroundHandler): Promise<void> {
    const event = parseEvent(nativeEvent);
    if (event === null) return;
    if (event.type !== 'delivered') await notifee.cancelDisplayedNotification(event.notification.id);

    // Android reports a tap as a background event, just before the app comes to the foreground.
    const isPress = event.type === 'pressed';
    if (isPress && (isLaunching || listeners.size === 0)) unreportedPress = event;
    else if (listeners.size > 0 && (isInForeground || isPress)) listeners.forEach((listener) => listener(event));
    else await handler(event);
  }

  return {
    registerBackgroundHandler(handler) {
      notifee.onBackgroundEvent((event) => dispatchEvent(event, false, handler));
      notifee.onForegroundEvent((event) => void dispatchEvent(event, true, handler));
    },
    subscribe(listener) {
      listeners.add(listener);
      return () => {
        listeners.delete(listener);
        // Android can destroy the activity and later mount the app again in the same process.
        if (listeners.size === 0) isLaunching = true;
      };
    },
    async getLaunchEvent() {
      const initialPress = hasReadInitialNotification ? null : await getInitialPress();
      hasReadInitialNotification = true;
      const press = unreportedPress ?? initialPress;
      unreportedPress = null;
      isLaunching = false;
      return press;
    },
  };
}
