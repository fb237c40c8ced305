import notifee, { AlarmType, AndroidImportance, type TimestampTrigger, TriggerType } from '@notifee/react-native';
import { Platform } from 'react-native';

import type { NotificationKind, ScheduledNotification, Scheduler, SchedulerLabels } from '../../scheduler';
import { getPermissionStatus, openSystemSettings, requestPermission } from './alarm-permissions';
import {
  ALARM_CATEGORY_ID,
  ALARM_CHANNEL_ID,
  NOTICE_CHANNEL_ID,
  SNOOZE_ACTION_ID,
  STOP_ACTION_ID,
} from './identifiers';
import { createNotificationEvents, type NotificationEvents } from './notification-events';
import { isRinging, parseNotification, toAndroidNotification, toIosNotification } from './notification-mapping';

export type NativeScheduler = Scheduler & NotificationEvents;

// iOS truncates a trigger to whole seconds, and never fires one that has already passed.
const MINIMUM_TRIGGER_DELAY_MS = 1000;

/** The alarm channel already exists with its sound, so creating it again only renames it. */
async function createChannels(labels: SchedulerLabels): Promise<void> {
  await notifee.createChannels([
    { id: ALARM_CHANNEL_ID, name: labels.alarmChannel, importance: AndroidImportance.HIGH, sound: 'alarm' },
    { id: NOTICE_CHANNEL_ID, name: labels.noticeChannel, importance: AndroidImportance.HIGH, sound: 'default' },
  ]);
}

async function createCategories(labels: SchedulerLabels): Promise<void> {
  const actions = [
    { id: SNOOZE_ACTION_ID, title: labels.snooze },
    { id: STOP_ACTION_ID, title: labels.stop },
  ];
  await notifee.setNotificationCategories([{ id: ALARM_CATEGORY_ID, actions }]);
}

/** Only a ringing kind becomes the phone's "next alarm" in the status bar and on the lock screen. */
function createTrigger(fireAt: number, kind: NotificationKind): TimestampTrigger {
  const type = isRinging(kind) ? AlarmType.SET_ALARM_CLOCK : AlarmType.SET_EXACT_AND_ALLOW_WHILE_IDLE;
  return { type: TriggerType.TIMESTAMP, timestamp: fireAt, alarmManager: { type } };
}

async function listPending(): Promise<ScheduledNotification[]> {
  const triggerNotifications = await notifee.getTriggerNotifications();
  return triggerNotifications.flatMap(({ notification, trigger }) => {
    const content = parseNotification(notification);
    return content && trigger.type === TriggerType.TIMESTAMP ? { ...content, fireAt: trigger.timestamp } : [];
  });
}

export function createScheduler(): NativeScheduler {
  const isAndroid = Platform.OS === 'android';
  let labels: SchedulerLabels | null = null;

  return {
    ...createNotificationEvents(),
    pendingLimit: isAndroid ? 50 : 64,
    async configure(newLabels) {
      await (isAndroid ? createChannels(newLabels) : createCategories(newLabels));
      labels = newLabels;
    },
    async schedule(id, fireAt, title, details) {
      if (labels === null) throw new Error(`Scheduler.configure must resolve before id "${id}" is scheduled`);
      const content = { id, title, ...details };
      const notification = isAndroid ? toAndroidNotification(content, labels) : toIosNotification(content);

      if (fireAt > Date.now() + MINIMUM_TRIGGER_DELAY_MS) {
        await notifee.createTriggerNotification(notification, createTrigger(fireAt, details.kind));
      } else {
        await notifee.cancelTriggerNotification(id);
        await notifee.displayNotification(notification);
      }
    },
    cancel: (id) => notifee.cancelTriggerNotification(id),
    listPending,
    getPermissionStatus,
    requestPermission,
    openSystemSettings,
  };
}
