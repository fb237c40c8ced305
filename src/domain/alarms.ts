import type { IsoDate } from './dates';

/** A day's departure from the default alarm. A null `leadMinutes` uses the default lead time. */
export type AlarmSetting = { date: IsoDate; isEnabled: boolean; leadMinutes: number | null };
