import { Platform } from 'react-native';
import SQLite, { type SQLError } from 'react-native-sqlite-storage';

import type { Sqlite, SqliteConnection, SqlRow, SqlValue } from '../sqlite';
import { createParentDirectory, DATA_DIRECTORY_NAME, removeIfPresent, toAbsolutePath } from './data-directory';

type ErrorCallback = (error: SQLError | string | undefined) => void;

/**
 * The callback API of lib/sqlite.core.js. The community typings omit `sqlBatch` and misstate the `executeSql`
 * callback, and the library's promise API resolves `openDatabase` even when opening fails.
 */
type NativeDatabase = {
  executeSql(
    sql: string,
    parameters: SqlValue[],
    onSuccess: (result: { rows: { raw(): SqlRow[] } }) => void,
    onError: ErrorCallback,
  ): void;
  sqlBatch(statements: [string, SqlValue[]][], onSuccess: () => void, onError: ErrorCallback): void;
  close(onSuccess: () => void, onError: ErrorCallback): void;
};

function callNative<Result = void>(
  call: (onSuccess: (result: Result) => void, onError: ErrorCallback) => void,
): Promise<Result> {
  return new Promise((resolve, reject) => {
    call(resolve, (error) => reject(new Error(`SQLite: ${typeof error === 'object' ? error.message : error}`)));
  });
}

/** iOS appends the name to `location`. Android ignores `location`, and takes subdirectories only in an absolute path. */
function openDatabase(path: string): Promise<NativeDatabase> {
  const name = Platform.OS === 'ios' ? `${DATA_DIRECTORY_NAME}/${path}` : toAbsolutePath(path);
  return callNative<NativeDatabase>((onSuccess, onError) => {
    SQLite.openDatabase(
      { name, location: 'Library' },
      (opened) => onSuccess(opened as unknown as NativeDatabase),
      onError,
    );
  });
}

function queryRows(database: NativeDatabase, sql: string, parameters: SqlValue[] = []): Promise<SqlRow[]> {
  return callNative<SqlRow[]>((onSuccess, onError) => {
    database.executeSql(sql, parameters, (result) => onSuccess(result.rows.raw()), onError);
  });
}

async function closeDatabase(database: NativeDatabase, path: string): Promise<void> {
  try {
    // Leaving WAL mode checkpoints every page into the main file and deletes the -wal file.
    const [row] = await queryRows(database, 'PRAGMA journal_mode = DELETE');
    if (row?.journal_mode !== 'delete')
      throw new Error(`Database "${path}" stayed in journal_mode ${row?.journal_mode}`);
  } finally {
    await callNative((onSuccess, onError) => database.close(onSuccess, onError));
  }
  await removeIfPresent(toAbsolutePath(`${path}-shm`));
}

function createConnection(database: NativeDatabase, path: string): SqliteConnection {
  let isClosed = false;

  // The library never settles a statement that is queued on a closed database.
  function assertOpen(): void {
    if (isClosed) throw new Error(`Database "${path}" is closed`);
  }

  return {
    async query(sql, parameters) {
      assertOpen();
      return queryRows(database, sql, parameters);
    },
    async executeBatch(statements) {
      assertOpen();
      const batch = statements.map(({ sql, parameters }): [string, SqlValue[]] => [sql, parameters]);
      await callNative((onSuccess, onError) => database.sqlBatch(batch, onSuccess, onError));
    },
    async close() {
      if (isClosed) return;
      isClosed = true;
      await closeDatabase(database, path);
    },
  };
}

export const sqlite: Sqlite = {
  async open(path) {
    await createParentDirectory(path);
    return createConnection(await openDatabase(path), path);
  },
};
