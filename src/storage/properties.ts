import type { z } from 'zod';

import type { SqliteConnection, SqlStatement } from '../platform/sqlite';

/** A single JSON value in a database's `properties` table. */
export type Property<Value> = { name: string; schema: z.ZodType<Value> };

/** Resolves to null when the property was never written. */
export async function readProperty<Value>(
  database: SqliteConnection,
  property: Property<Value>,
): Promise<Value | null> {
  const [row] = await database.query('SELECT value FROM properties WHERE name = ?', [property.name]);
  return row === undefined ? null : property.schema.parse(JSON.parse(String(row.value)));
}

export function buildPropertyStatement<Value>(property: Property<Value>, value: Value): SqlStatement {
  return {
    sql: 'INSERT OR REPLACE INTO properties (name, value) VALUES (?, ?)',
    parameters: [property.name, JSON.stringify(value)],
  };
}

export function writeProperty<Value>(
  database: SqliteConnection,
  property: Property<Value>,
  value: Value,
): Promise<void> {
  return database.executeBatch([buildPropertyStatement(property, value)]);
}
