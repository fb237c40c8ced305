import type { Sqlite, SqliteConnection } from '../platform/sqlite';
import { createSerialQueue } from './serial-queue';

/** A connection whose calls run one at a time, in the order they were made. */
export type Database = SqliteConnection & {
  path: string;
  /** Holds other calls while the file is closed and `operation` runs, so that it can copy a consistent snapshot. */
  runWhileClosed(operation: () => Promise<void>): Promise<void>;
};

/** One list of SQL statements for each schema version, starting with version 1. A released migration never changes. */
export type Migrations = readonly (readonly string[])[];

export class NewerSchemaError extends Error {
  constructor(schemaVersion: number, supportedVersion: number) {
    super(`Database schema version ${schemaVersion} is newer than the supported version ${supportedVersion}`);
  }
}

export async function openDatabase(sqlite: Sqlite, path: string, migrations: Migrations): Promise<Database> {
  const enqueue = createSerialQueue();
  let connection = await sqlite.open(path);
  try {
    await applyMigrations(connection, migrations);
  } catch (error) {
    await connection.close();
    throw error;
  }

  return {
    path,
    query: (sql, parameters) => enqueue(() => connection.query(sql, parameters)),
    executeBatch: (statements) => enqueue(() => connection.executeBatch(statements)),
    close: () => enqueue(() => connection.close()),
    runWhileClosed: (operation) =>
      enqueue(async () => {
        await connection.close();
        try {
          await operation();
        } finally {
          connection = await sqlite.open(path);
        }
      }),
  };
}

async function applyMigrations(connection: SqliteConnection, migrations: Migrations): Promise<void> {
  const schemaVersion = await readSchemaVersion(connection);
  if (schemaVersion > migrations.length) throw new NewerSchemaError(schemaVersion, migrations.length);
  if (schemaVersion === migrations.length) return;

  const pendingSql = [...migrations.slice(schemaVersion).flat(), `PRAGMA user_version = ${migrations.length}`];
  await connection.executeBatch(pendingSql.map((sql) => ({ sql, parameters: [] })));
}

async function readSchemaVersion(connection: SqliteConnection): Promise<number> {
  const [row] = await connection.query('PRAGMA user_version');
  return Number(row?.user_version);
}
