import { z } from 'zod';

import { MAX_LEAD_MINUTES } from '../domain/alarms';
import { DEFAULT_WORKING_TIME_LIMITS } from '../domain/working-time-limits';
import type { KeyValueStore } from '../platform/key-value-store';
import { getSettingsKey } from './account-locations';

const workingTimeLimitsSchema = z.object({
  minHeadquartersRestMinutes: z.number(),
  minAwayRestMinutes: z.number(),
  maxShiftMinutes: z.number().nullable(),
  maxMinutesInSevenDays: z.number().nullable(),
  maxConsecutiveWorkDays: z.number().nullable(),
  maxConsecutiveNights: z.number().nullable(),
  minWeeklyRestMinutes: z.number().nullable(),
});

/** Every field has a default, so settings stored by an earlier release still parse. */
export const settingsSchema = z.object({
  theme: z.enum(['light', 'dark', 'system']).default('system'),
  language: z.enum(['en', 'pt', 'system']).default('system'),
  textScale: z.number().min(0.8).max(1.6).default(1),
  calendarView: z.enum(['month', 'agenda']).default('month'),
  defaultLeadMinutes: z.number().min(0).max(MAX_LEAD_MINUTES).default(60),
  /** "HH:mm", or null when the evening reminder is off. */
  eveningReminderTime: z.string().nullable().default(null),
  workingTimeLimits: workingTimeLimitsSchema.default(DEFAULT_WORKING_TIME_LIMITS),
  /** Leave days by year. */
  leaveEntitlements: z.record(z.string(), z.number()).default({}),
  /** Ids of reference entries, e.g. "train:4412". */
  pinnedReferenceIds: z.array(z.string()).default([]),
  backupTarget: z.enum(['device', 'account']).default('account'),
});

export type Settings = z.infer<typeof settingsSchema>;

export const DEFAULT_SETTINGS: Settings = settingsSchema.parse({});

export async function readSettings(keyValueStore: KeyValueStore, userId: string): Promise<Settings> {
  const stored = await keyValueStore.getItem(getSettingsKey(userId));
  return stored === null ? DEFAULT_SETTINGS : settingsSchema.parse(JSON.parse(stored));
}

export function writeSettings(keyValueStore: KeyValueStore, userId: string, settings: Settings): Promise<void> {
  return keyValueStore.setItem(getSettingsKey(userId), JSON.stringify(settingsSchema.parse(settings)));
}
