import type { Database, SqlJsStatic } from 'sql.js';

import type { Sqlite, SqliteConnection, SqlRow, SqlStatement } from '../../src/platform/sqlite';
import type { Disk, DiskEntry } from './disk';
import type { MapChange } from './persistent-map';

const MAX_PARAMETER_COUNT = 999;
const UNSUPPORTED_SYNTAX = /\bDO (UPDATE|NOTHING)\b|\bRETURNING\b|\bVACUUM INTO\b|\bUSING fts5\b/i;
const PRAGMA_ASSIGNMENT = /^\s*PRAGMA\b.*=/i;

/** sql.js is newer than the SQLite of the oldest supported Android version, and would accept these. */
function assertSupportedStatement({ sql, parameters }: SqlStatement): void {
  if (UNSUPPORTED_SYNTAX.test(sql)) throw new Error(`SQLite 3.9 does not support this statement: ${sql}`);
  if (parameters.length > MAX_PARAMETER_COUNT) {
    throw new Error(`${parameters.length} parameters exceed the limit of ${MAX_PARAMETER_COUNT}`);
  }
}

function runStatement(database: Database, statement: SqlStatement): SqlRow[] {
  assertSupportedStatement(statement);
  const preparedStatement = database.prepare(statement.sql, statement.parameters);
  try {
    const rows: SqlRow[] = [];
    while (preparedStatement.step()) rows.push(preparedStatement.getAsObject() as SqlRow);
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

/**
 * Exporting the database costs time in proportion to its size. A write therefore appends its statements to a log
 * under `<path>-wal/`, and opening or closing the database merges that log into the main file.
 */
async function openConnection(sqlJs: SqlJsStatic, disk: Disk, path: string): Promise<SqliteConnection> {
  disk.assertParentExists(path);
  const database = new sqlJs.Database(disk.entries.has(path) ? (await disk.loadBytes(path)).slice() : null);
  const logDirectory = `${path}-wal`;
  let logEntryCount = 0;

  function appendToLog(statements: SqlStatement[], isTransaction: boolean): Promise<void> {
    const logPath = `${logDirectory}/${String(logEntryCount++).padStart(9, '0')}`;
    return disk.write([[logPath, new TextEncoder().encode(JSON.stringify({ statements, isTransaction }))]]);
  }

  async function replayLogEntry(logPath: string): Promise<void> {
    const json = new TextDecoder().decode(await disk.loadBytes(logPath));
    const { statements, isTransaction } = JSON.parse(json) as { statements: SqlStatement[]; isTransaction: boolean };
    if (isTransaction) runTransaction(database, statements);
    else statements.forEach((statement) => runStatement(database, statement));
  }

  async function mergeLog(): Promise<void> {
    const removals = disk.listDescendants(logDirectory).map((logPath): MapChange<DiskEntry> => [logPath, null]);
    if (removals.length === 0 && disk.entries.has(path)) return;
    await disk.write([[path, new Uint8Array(database.export())], ...removals]);
  }

  for (const logPath of disk.listDescendants(logDirectory)) await replayLogEntry(logPath);
  await mergeLog();

  return {
    async query(sql, parameters = []) {
      const statement = { sql, parameters: parameters.map(String) };
      const rows = runStatement(database, statement);
      if (PRAGMA_ASSIGNMENT.test(sql)) await appendToLog([statement], false);
      return rows;
    },
    async executeBatch(statements) {
      disk.assertFreeSpace();
      runTransaction(database, statements);
      await appendToLog(statements, true);
    },
    async close() {
      await mergeLog();
      database.close();
    },
  };
}

export function createFakeSqlite(disk: Disk, loadSqlJs: () => Promise<SqlJsStatic>): Sqlite {
  return { open: async (path) => openConnection(await loadSqlJs(), disk, path) };
}
