import { z } from 'zod';

import type { Property } from './properties';

// These describe the stored schedule versions, so they live in the personal database and are restored with them.

/** By schedule id, the number of the first version whose changes the user has not reviewed. */
export type UnreviewedVersions = Readonly<Record<string, number>>;

export const unreviewedVersionsProperty: Property<UnreviewedVersions> = {
  name: 'unreviewed-schedule-versions',
  schema: z.record(z.string(), z.number()),
};

export function getScheduleEtagProperty(scheduleId: string): Property<string | null> {
  return { name: `schedule-etag:${scheduleId}`, schema: z.string().nullable() };
}
