/** Created by AlarmChannel.kt on the alarm audio stream. A channel is immutable, so a new sound needs a new version. */
export const ALARM_CHANNEL_ID = 'alarms-v1';
export const NOTICE_CHANNEL_ID = 'notices-v1';
export const ALARM_CATEGORY_ID = 'alarm';

export const STOP_ACTION_ID = 'stop';
export const SNOOZE_ACTION_ID = 'snooze';
