import { createStore, type StoreApi } from 'zustand/vanilla';

import type { IsoDate } from '../domain/dates';
import type { AlarmPermissionStatus, ScheduledNotification } from '../platform/scheduler';

/** The outcome of the latest alarm synchronisation. */
export type AlarmStatus = {
  /** Null until the first synchronisation has read them. */
  permissions: AlarmPermissionStatus | null;
  hasFailed: boolean;
  /** Alarms that the scheduler rejected. */
  failedAlarmIds: ReadonlySet<string>;
  /** The date of the last scheduled alarm that no failed alarm precedes. */
  lastScheduledDate: IsoDate | null;
  /** Alarms whose fire time a change put in the past. */
  missedAlarmIds: ReadonlySet<string>;
  snooze: ScheduledNotification | null;
};

export function createAlarmStatusStore(): StoreApi<AlarmStatus> {
  return createStore<AlarmStatus>(() => ({
    permissions: null,
    hasFailed: false,
    failedAlarmIds: new Set(),
    lastScheduledDate: null,
    missedAlarmIds: new Set(),
    snooze: null,
  }));
}
