import { z } from 'zod';

import type { DayOverride } from '../../domain/rotation';
import type { Property } from '../properties';
import type { Table } from '../table';
import { overrideTable } from './schedules';

/** Overrides of accepted swaps that wait for the user's choice, because their day was edited in the meantime. */
export const swapConflictTable: Table<DayOverride> = { name: 'swap_conflicts', schema: overrideTable.schema };

/** The highest `AcceptedSwap.sequence` processed. It is in the personal database, so a restore rewinds it. */
export const lastSwapSequenceProperty: Property<number> = { name: 'last-swap-sequence', schema: z.number() };
