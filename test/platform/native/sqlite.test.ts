import { NativeModules } from 'react-native';

import { sqlite } from '../../../src/platform/native/sqlite';
import { DATA_DIRECTORY, selectByPlatform } from './support/platform';
import RNFS from './support/react-native-fs-mock';

jest.mock('react-native-fs', () => jest.requireActual('./support/react-native-fs-mock'));

type Statement = { sql: string; params: unknown[] };

let executedStatements: Statement[] = [];

function executeStatement(statement: Statement) {
  executedStatements.push(statement);
  if (statement.sql === 'INVALID') return { type: 'error', result: { message: 'syntax error' } };
  const rows = statement.sql.startsWith('PRAGMA journal_mode') ? [{ journal_mode: 'delete' }] : [{ id: 1 }];
  return { type: 'success', result: { rows } };
}

// Only the native module is replaced, so the library's own queue and transaction handling run.
const nativeModule = {
  open: jest.fn((_options, onSuccess, _onError) => onSuccess()),
  close: jest.fn((_options, onSuccess) => onSuccess()),
  backgroundExecuteSqlBatch: ({ executes }: { executes: Statement[] }, onSuccess: (results: unknown) => void) =>
    setImmediate(() => onSuccess(executes.map(executeStatement))),
};
NativeModules.SQLite = nativeModule;

function listExecutedSql() {
  return executedStatements.map(({ sql }) => sql);
}

beforeEach(() => {
  jest.clearAllMocks();
  executedStatements = [];
});

test('a database opens at the path that FileSystem uses', async () => {
  await sqlite.open('accounts/1/open.db');

  expect(nativeModule.open.mock.calls[0][0]).toEqual({
    name: selectByPlatform({ ios: 'turnout/accounts/1/open.db', android: '/files/turnout/accounts/1/open.db' }),
    location: 'Library',
    dblocation: 'libs',
  });
});

test('a failure to open rejects', async () => {
  nativeModule.open.mockImplementationOnce((_options, _onSuccess, onError) => onError());

  await expect(sqlite.open('corrupt.db')).rejects.toThrow('Could not open database');
});

test('a query binds its parameters and returns plain rows', async () => {
  const connection = await sqlite.open('query.db');

  const rows = await connection.query('SELECT id FROM notes WHERE date = ?', ['2026-03-04']);

  expect(rows).toEqual([{ id: 1 }]);
  expect(executedStatements.at(-1)?.params).toEqual(['2026-03-04']);
});

test('a failed query rejects with the message of SQLite', async () => {
  const connection = await sqlite.open('failed-query.db');

  await expect(connection.query('INVALID')).rejects.toThrow('syntax error');
});

test('a batch runs in one transaction', async () => {
  const connection = await sqlite.open('batch.db');

  await connection.executeBatch([
    { sql: 'FIRST', parameters: [null] },
    { sql: 'SECOND', parameters: [] },
  ]);

  expect(listExecutedSql()).toEqual(['BEGIN', 'FIRST', 'SECOND', 'COMMIT']);
});

test('a batch with a failing statement rolls back', async () => {
  const connection = await sqlite.open('rollback.db');

  const batch = connection.executeBatch([
    { sql: 'FIRST', parameters: [] },
    { sql: 'INVALID', parameters: [] },
  ]);

  await expect(batch).rejects.toThrow('syntax error');
  expect(listExecutedSql()).toEqual(['BEGIN', 'FIRST', 'INVALID', 'ROLLBACK']);
});

test('close waits for a running batch and leaves only the main file', async () => {
  RNFS.exists.mockResolvedValue(true);
  const connection = await sqlite.open('close.db');

  await Promise.all([connection.executeBatch([{ sql: 'FIRST', parameters: [] }]), connection.close()]);

  expect(listExecutedSql()).toEqual(['BEGIN', 'FIRST', 'COMMIT', 'SELECT 1', 'PRAGMA journal_mode = DELETE']);
  expect(nativeModule.close).toHaveBeenCalled();
  expect(RNFS.unlink).toHaveBeenCalledWith(`${DATA_DIRECTORY}/close.db-shm`);
});

test('a query after close rejects', async () => {
  const connection = await sqlite.open('closed.db');
  await connection.close();

  await expect(connection.query('SELECT 1')).rejects.toThrow('is closed');
});
