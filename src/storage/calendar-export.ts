import { z } from 'zod';

import type { ExportPeriod } from '../domain/calendar-export';
import type { Property } from './properties';

const periodSchema: z.ZodType<ExportPeriod> = z.discriminatedUnion('kind', [
  z.object({ kind: z.literal('rolling'), dayCount: z.number() }),
  z.object({ kind: z.literal('fixed'), startDate: z.string(), endDate: z.string() }),
]);

const recordSchema = z.object({
  calendarId: z.string(),
  calendarTitle: z.string(),
  period: periodSchema,
  isKeptUpdated: z.boolean(),
  /** Epoch milliseconds. */
  exportedAt: z.number(),
  eventCount: z.number(),
});

/** The latest export. It holds no event ids: the marker in each event identifies it. */
export type CalendarExportRecord = z.infer<typeof recordSchema>;

/** In the device database, because a calendar id means nothing on another phone. */
export const calendarExportProperty: Property<CalendarExportRecord | null> = {
  name: 'calendar-export',
  schema: recordSchema.nullable(),
};
