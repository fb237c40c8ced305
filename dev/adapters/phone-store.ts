import type { StoreApi } from 'zustand/vanilla';

import type { CalendarEvent } from '../../src/platform/device-calendar';
import type { AlarmPermissionStatus, ScheduledNotification } from '../../src/platform/scheduler';
import type { WidgetTimelineEntry } from '../../src/platform/widget-updater';

export type PermissionStatus = 'granted' | 'denied' | 'undetermined';

export type ClockState = { mode: 'running'; offsetMs: number } | { mode: 'frozen'; time: number };

/** Everything that the operating system would own. It is JSON, so the preview can persist it. */
export type PhoneState = {
  clock: ClockState;
  timeZone: string;
  languageTags: string[];
  deviceId: string;
  isOnline: boolean;
  isDiskFull: boolean;
  isKeystoreLocked: boolean;
  token: string | null;
  alarmPermissions: AlarmPermissionStatus;
  calendarPermission: PermissionStatus;
  photoPermission: PermissionStatus;
  /** The user's answer to a system prompt for an undetermined permission. */
  promptAnswer: 'granted' | 'denied';
  pendingNotifications: ScheduledNotification[];
  shownNotifications: ScheduledNotification[];
  calendarEvents: (CalendarEvent & { calendarId: string })[];
  widgetTimeline: WidgetTimelineEntry[];
  openedUrls: string[];
  openedSettingsPages: string[];
  sharedTexts: string[];
};

export type PhoneStore = StoreApi<PhoneState>;

export function createPhoneState(overrides: Partial<PhoneState> = {}): PhoneState {
  return {
    clock: { mode: 'running', offsetMs: 0 },
    timeZone: 'Europe/Lisbon',
    languageTags: ['en-GB'],
    deviceId: crypto.randomUUID(),
    isOnline: true,
    isDiskFull: false,
    isKeystoreLocked: false,
    token: null,
    alarmPermissions: {
      notifications: 'granted',
      isExactAlarmAllowed: true,
      isAlarmChannelBlocked: false,
      isBatteryOptimized: false,
      isSubjectToSilentSwitch: false,
    },
    calendarPermission: 'undetermined',
    photoPermission: 'granted',
    promptAnswer: 'granted',
    pendingNotifications: [],
    shownNotifications: [],
    calendarEvents: [],
    widgetTimeline: [],
    openedUrls: [],
    openedSettingsPages: [],
    sharedTexts: [],
    ...overrides,
  };
}

export function resolvePermissionPrompt(store: PhoneStore, status: PermissionStatus): PermissionStatus {
  return status === 'undetermined' ? store.getState().promptAnswer : status;
}
