import { z } from 'zod';

import type { Property } from './properties';

const feedSchema = z.object({ path: z.string(), createdAt: z.string() });

export type StoredCalendarFeed = z.infer<typeof feedSchema>;

/** In the device database, so that the secret in `path` stays out of backups. */
export const calendarFeedProperty: Property<StoredCalendarFeed | null> = {
  name: 'calendar-feed',
  schema: feedSchema.nullable(),
};

/** Identifies the content of this installation's latest upload. In the device database. */
export const sharedDaysKeyProperty: Property<string> = { name: 'shared-days-key', schema: z.string() };
