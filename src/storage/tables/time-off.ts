import { z } from 'zod';

import type { Absence } from '../../domain/absence';
import type { Holiday } from '../../domain/holiday';
import { booleanColumn, type Table } from '../table';

export const absenceTable: Table<Absence> = {
  name: 'absences',
  schema: z.object({
    id: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    code: z.string(),
    label: z.string(),
    minutes: z.number().nullable(),
  }),
};

export const holidayTable: Table<Holiday> = {
  name: 'holidays',
  schema: z.object({
    id: z.string(),
    startDate: z.string(),
    endDate: z.string(),
    status: z.enum(['planned', 'confirmed']),
    sharedWithDepot: booleanColumn,
    revision: z.string(),
  }),
};
