import type { IsoDate } from '../domain/dates';

/** An alarm, a snooze and a test alarm ring until stopped. The other kinds are ordinary notifications. */
export type NotificationKind = 'alarm' | 'snooze' | 'test-alarm' | 'reminder' | 'warning' | 'swap';

export type NotificationDetails = {
  kind: NotificationKind;
  /** The day that a tap opens. */
  date: IsoDate | null;
  body: string;
};

export type ScheduledNotification = NotificationDetails & { id: string; fireAt: number; title: string };

export type NotificationEvent = {
  type: 'delivered' | 'pressed' | 'snoozed' | 'stopped';
  notification: Omit<ScheduledNotification, 'fireAt'>;
};

export type AlarmPermissionStatus = {
  notifications: 'granted' | 'denied' | 'undetermined';
  isExactAlarmAllowed: boolean;
  isAlarmChannelBlocked: boolean;
  isBatteryOptimized: boolean;
  /** True on iOS, where the silent switch mutes an alarm and its position cannot be read. */
  isSubjectToSilentSwitch: boolean;
};

export type SystemSettingsPage = 'notifications' | 'exact-alarms' | 'alarm-channel' | 'battery-optimization' | 'sound';

/** Translated names of the notification actions and channels. */
export type SchedulerLabels = { stop: string; snooze: string; alarmChannel: string; noticeChannel: string };

export type Scheduler = {
  /** The number of notifications that the platform keeps pending. */
  pendingLimit: number;
  /** Must resolve before the first `schedule` call. */
  configure(labels: SchedulerLabels): Promise<void>;
  /** Replaces the notification with the same `id`. A `fireAt` (epoch ms) that is not in the future shows at once. */
  schedule(id: string, fireAt: number, title: string, details: NotificationDetails): Promise<void>;
  /** Cancels a pending notification. One that is already showing or ringing stays. */
  cancel(id: string): Promise<void>;
  listPending(): Promise<ScheduledNotification[]>;
  getPermissionStatus(): Promise<AlarmPermissionStatus>;
  /** Shows the system prompt if the system still allows one. */
  requestPermission(): Promise<void>;
  openSystemSettings(page: SystemSettingsPage): Promise<void>;
  /** Foreground events. Returns the unsubscribe function. */
  subscribe(listener: (event: NotificationEvent) => void): () => void;
  /** The tap that launched the app, reported once. */
  getLaunchEvent(): Promise<NotificationEvent | null>;
};
