import {
  AndroidCategory,
  AndroidImportance,
  AndroidStyle,
  AndroidVisibility,
  type Notification,
  type NotificationAndroid,
  type NotificationIOS,
} from '@notifee/react-native';
import { z } from 'zod';

import type { NotificationKind, ScheduledNotification, SchedulerLabels } from '../../scheduler';
import {
  ALARM_CATEGORY_ID,
  ALARM_CHANNEL_ID,
  NOTICE_CHANNEL_ID,
  SNOOZE_ACTION_ID,
  STOP_ACTION_ID,
} from './identifiers';

export type NotificationContent = Omit<ScheduledNotification, 'fireAt'>;

const RINGING_TIMEOUT_MS = 15 * 60_000;

const IS_RINGING_BY_KIND: Record<NotificationKind, boolean> = {
  alarm: true,
  snooze: true,
  'test-alarm': true,
  reminder: false,
  warning: false,
  swap: false,
};

// Android renders the title and body as HTML, so `data` keeps the original text for `parseNotification`.
const notificationSchema = z.object({
  id: z.string(),
  data: z.object({
    kind: z.custom<NotificationKind>((kind) => typeof kind === 'string' && kind in IS_RINGING_BY_KIND),
    date: z.string(),
    title: z.string(),
    body: z.string(),
  }),
});

const COMMON_ANDROID_OPTIONS: NotificationAndroid = {
  smallIcon: 'ic_notification',
  color: '#007A74',
  importance: AndroidImportance.HIGH,
  pressAction: { id: 'default' },
  // Also dismisses the notification natively on an action press, before JavaScript has started.
  autoCancel: true,
};

export function isRinging(kind: NotificationKind): boolean {
  return IS_RINGING_BY_KIND[kind];
}

function escapeHtml(text: string): string {
  return text.replace(/&/g, '&amp;').replace(/</g, '&lt;').replace(/\n/g, '<br>');
}

function createAlarmOptions(labels: SchedulerLabels): NotificationAndroid {
  return {
    ...COMMON_ANDROID_OPTIONS,
    channelId: ALARM_CHANNEL_ID,
    category: AndroidCategory.ALARM,
    visibility: AndroidVisibility.PUBLIC,
    // Android 7 has no channels and reads the sound from the notification.
    sound: 'alarm',
    loopSound: true,
    ongoing: true,
    lightUpScreen: true,
    timeoutAfter: RINGING_TIMEOUT_MS,
    actions: [
      { title: labels.snooze, pressAction: { id: SNOOZE_ACTION_ID } },
      { title: labels.stop, pressAction: { id: STOP_ACTION_ID } },
    ],
  };
}

function createNoticeOptions(bodyHtml: string): NotificationAndroid {
  return {
    ...COMMON_ANDROID_OPTIONS,
    channelId: NOTICE_CHANNEL_ID,
    sound: 'default',
    // Notifee rejects an empty big text.
    ...(bodyHtml ? { style: { type: AndroidStyle.BIGTEXT, text: bodyHtml } } : {}),
  };
}

function createData({ kind, date, title, body }: NotificationContent): Notification['data'] {
  // Notifee accepts neither null nor undefined as a value.
  return { kind, date: date ?? '', title, body };
}

export function toAndroidNotification(content: NotificationContent, labels: SchedulerLabels): Notification {
  const body = escapeHtml(content.body);
  const android = isRinging(content.kind) ? createAlarmOptions(labels) : createNoticeOptions(body);
  return { id: content.id, title: escapeHtml(content.title), body, data: createData(content), android };
}

export function toIosNotification(content: NotificationContent): Notification {
  const ios: NotificationIOS = isRinging(content.kind)
    ? { sound: 'alarm.wav', interruptionLevel: 'timeSensitive', categoryId: ALARM_CATEGORY_ID }
    : { sound: 'default' };
  return { id: content.id, title: content.title, body: content.body, data: createData(content), ios };
}

/** Null for a notification that this adapter did not create. */
export function parseNotification(notification: Notification | undefined): NotificationContent | null {
  const result = notificationSchema.safeParse(notification);
  if (!result.success) return null;
  const { id, data } = result.data;
  return { id, ...data, date: data.date || null };
}
