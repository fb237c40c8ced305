import { z } from 'zod';

import type { DayOverride } from '../../domain/rotation';
import type { ScheduleAssignment, ScheduleVersion } from '../../domain/schedule';
import { createJsonColumn, type Table } from '../table';

const rotationSchema = z.object({
  code: z.string(),
  startTime: z.string().nullable(),
  startPlace: z.string(),
  endTime: z.string().nullable(),
  endPlace: z.string(),
  endsNextDay: z.boolean(),
  description: z.string(),
  restType: z.enum(['headquarters', 'away', 'none']),
  isRestDay: z.boolean(),
});

export const scheduleVersionTable: Table<ScheduleVersion> = {
  name: 'schedule_versions',
  schema: z.object({
    scheduleId: z.string(),
    version: z.number(),
    validFrom: z.string(),
    weekCount: z.number(),
    weekStartsOn: z.enum(['monday', 'sunday']),
    templates: createJsonColumn(z.array(rotationSchema.extend({ weekIndex: z.number(), weekday: z.number() }))),
  }),
};

export const assignmentTable: Table<ScheduleAssignment> = {
  name: 'schedule_assignments',
  schema: z.object({
    id: z.string(),
    scheduleId: z.string(),
    scheduleName: z.string(),
    validFrom: z.string(),
    anchorDate: z.string(),
    anchorWeekIndex: z.number(),
    anchorVersion: z.number(),
  }),
};

export const overrideTable: Table<DayOverride> = {
  name: 'day_overrides',
  schema: z.object({
    date: z.string(),
    rotation: createJsonColumn(rotationSchema),
    reason: z.string(),
    swapId: z.string().nullable(),
    createdAt: z.number(),
  }),
};
