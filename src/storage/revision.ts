import { v4 as createUuid } from 'uuid';
import { z } from 'zod';

import type { Database } from './database';
import { buildPropertyStatement, type Property } from './properties';

/** A random id that changes with every write, so an equal revision means equal rows. */
export const revisionProperty: Property<string> = { name: 'revision', schema: z.string() };

/** Makes each batch write a new revision in its own transaction. */
export function trackRevision(database: Database): Database {
  return {
    ...database,
    executeBatch: (statements) =>
      database.executeBatch([...statements, buildPropertyStatement(revisionProperty, createUuid())]),
  };
}
