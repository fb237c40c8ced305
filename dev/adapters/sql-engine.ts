import type { Database, SqlJsStatic } from 'sql.js';

import type { SqlRow, SqlStatement } from '../../src/platform/sqlite';
import { type Bytes, type FileContent, loadContentBytes } from './disk';

/** A database in memory. Its calls are asynchronous, so that it can live in a worker. */
export type EngineDatabase = {
  runStatement(statement: SqlStatement): Promise<SqlRow[]>;
  runTransaction(statements: SqlStatement[]): Promise<void>;
  exportBytes(): Promise<Bytes>;
  close(): Promise<void>;
};

/** `content` is the database file, or null for a new database. */
export type OpenEngineDatabase = (content: FileContent | null) => Promise<EngineDatabase>;

export async function openSqlJsDatabase(sqlJs: SqlJsStatic, content: FileContent | null): Promise<EngineDatabase> {
  // sql.js writes to the array that it is given.
  const database = new sqlJs.Database(content && (await loadContentBytes(content)).slice());
  return {
    runStatement: async (statement) => runStatement(database, statement),
    runTransaction: async (statements) => runTransaction(database, statements),
    exportBytes: async () => new Uint8Array(database.export()),
    close: async () => database.close(),
  };
}

function runStatement(database: Database, { sql, parameters }: SqlStatement): SqlRow[] {
  const preparedStatement = database.prepare(sql, parameters);
  try {
    // getAsObject would read the names again for each row.
    const columnNames = preparedStatement.getColumnNames();
    const rows: SqlRow[] = [];
    while (preparedStatement.step()) {
      const values = preparedStatement.get();
      rows.push(Object.fromEntries(columnNames.map((name, index) => [name, values[index]])) as SqlRow);
    }
    return rows;
  } finally {
    preparedStatement.free();
  }
}

function runTransaction(database: Database, statements: SqlStatement[]): void {
  database.run('BEGIN');
  try {
    for (const statement of statements) runStatement(database, statement);
    database.run('COMMIT');
  } catch (error) {
    database.run('ROLLBACK');
    throw error;
  }
}
