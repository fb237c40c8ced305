import type { Sqlite, SqliteConnection, SqlStatement } from '../../src/platform/sqlite';
import type { Disk, DiskEntry } from './disk';
import type { MapChange } from './persistent-map';
import type { OpenEngineDatabase } from './sql-engine';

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

/**
 * Exporting the database costs time in proportion to its size. A write therefore appends its statements to a log
 * under `<path>-wal/`, and opening or closing the database merges that log into the main file.
 */
async function openConnection(openDatabase: OpenEngineDatabase, disk: Disk, path: string): Promise<SqliteConnection> {
  disk.assertParentExists(path);
  const database = await openDatabase(disk.entries.has(path) ? disk.getContent(path) : null);
  const logDirectory = `${path}-wal`;
  let logEntryCount = 0;

  function appendToLog(statements: SqlStatement[], isTransaction: boolean): Promise<void> {
    const logPath = `${logDirectory}/${String(logEntryCount++).padStart(9, '0')}`;
    return disk.write([[logPath, new TextEncoder().encode(JSON.stringify({ statements, isTransaction }))]]);
  }

  async function replayLogEntry(logPath: string): Promise<void> {
    const json = new TextDecoder().decode(await disk.loadBytes(logPath));
    const { statements, isTransaction } = JSON.parse(json) as { statements: SqlStatement[]; isTransaction: boolean };
    if (isTransaction) await database.runTransaction(statements);
    else for (const statement of statements) await database.runStatement(statement);
  }

  async function mergeLog(): Promise<void> {
    const removals = disk.listDescendants(logDirectory).map((logPath): MapChange<DiskEntry> => [logPath, null]);
    if (removals.length === 0 && disk.entries.has(path)) return;
    await disk.write([[path, await database.exportBytes()], ...removals]);
  }

  for (const logPath of disk.listDescendants(logDirectory)) await replayLogEntry(logPath);
  await mergeLog();

  return {
    async query(sql, parameters = []) {
      const statement = { sql, parameters: parameters.map(String) };
      assertSupportedStatement(statement);
      const rows = await database.runStatement(statement);
      if (PRAGMA_ASSIGNMENT.test(sql)) await appendToLog([statement], false);
      return rows;
    },
    async executeBatch(statements) {
      disk.assertFreeSpace();
      statements.forEach(assertSupportedStatement);
      await database.runTransaction(statements);
      await appendToLog(statements, true);
    },
    async close() {
      await mergeLog();
      await database.close();
    },
  };
}

export function createFakeSqlite(disk: Disk, openDatabase: OpenEngineDatabase): Sqlite {
  return { open: (path) => openConnection(openDatabase, disk, path) };
}
