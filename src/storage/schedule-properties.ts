import { z } from 'zod';

import type { Property } from './properties';

/** By schedule id, the number of the first version whose changes the user has not reviewed. */
export type UnreviewedVersions = Readonly<Record<string, number>>;

/** In the personal database, so that it is restored with the versions that it describes. */
export const unreviewedVersionsProperty: Property<UnreviewedVersions> = {
  name: 'unreviewed-schedule-versions',
  schema: z.record(z.string(), z.number()),
};
