import { z } from 'zod';

import type { SqliteConnection, SqlRow, SqlStatement } from '../platform/sqlite';

/** `schema` decodes a row into a value and encodes it back. Its keys are the column names. */
export type Table<Value> = { name: string; schema: z.ZodType<Value, SqlRow> };

export const booleanColumn = z.codec(z.number(), z.boolean(), {
  decode: (stored) => stored !== 0,
  encode: (value) => (value ? 1 : 0),
});

export function createJsonColumn<Value>(schema: z.ZodType<Value, Value>): z.ZodType<Value, string> {
  return z.codec(z.string(), schema, {
    decode: (stored) => JSON.parse(stored) as Value,
    encode: (value) => JSON.stringify(value),
  });
}

/** `clause` follows the table name, e.g. "WHERE date = ? ORDER BY updatedAt". */
export async function selectRows<Value>(
  database: SqliteConnection,
  table: Table<Value>,
  clause = '',
  parameters: (string | number)[] = [],
): Promise<Value[]> {
  const rows = await database.query(`SELECT * FROM ${table.name} ${clause}`, parameters);
  return rows.map((row) => table.schema.decode(row));
}

/** Inserts `value`, or replaces the row that has the same primary key. */
export function buildPutStatement<Value>(table: Table<Value>, value: Value): SqlStatement {
  const row = table.schema.encode(value);
  const columns = Object.keys(row);
  const placeholders = columns.map(() => '?');
  return {
    sql: `INSERT OR REPLACE INTO ${table.name} (${columns.join(', ')}) VALUES (${placeholders.join(', ')})`,
    parameters: Object.values(row),
  };
}

/** Deletes the rows whose columns equal every value of `filter`. */
export function buildDeleteStatement<Value>(
  table: Table<Value>,
  filter: { [Column in keyof Value]?: string | number },
): SqlStatement {
  const conditions = Object.keys(filter).map((column) => `${column} = ?`);
  return {
    sql: `DELETE FROM ${table.name} WHERE ${conditions.join(' AND ')}`,
    parameters: Object.values<string | number | undefined>(filter).map((value) => value ?? null),
  };
}
