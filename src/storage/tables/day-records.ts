import { z } from 'zod';

import type { DayNote, DayTag, Photo, Tag } from '../../domain/day-records';
import type { Table } from '../table';

export const noteTable: Table<DayNote> = {
  name: 'day_notes',
  schema: z.object({
    id: z.string(),
    date: z.string(),
    kind: z.enum(['note', 'observation']),
    text: z.string(),
    updatedAt: z.number(),
  }),
};

export const photoTable: Table<Photo> = {
  name: 'photos',
  schema: z.object({
    id: z.string(),
    date: z.string(),
    fileName: z.string(),
    caption: z.string(),
    createdAt: z.number(),
  }),
};

export const tagTable: Table<Tag> = {
  name: 'tags',
  schema: z.object({ id: z.string(), name: z.string(), color: z.string() }),
};

export const dayTagTable: Table<DayTag> = {
  name: 'day_tags',
  schema: z.object({ date: z.string(), tagId: z.string() }),
};
