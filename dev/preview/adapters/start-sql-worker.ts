import { wrap } from 'comlink';

import type { OpenEngineDatabase } from '../../adapters/sql-engine';

/** On a phone SQLite runs on a native thread, so a query leaves the JavaScript thread free and resolves later. */
export function startSqlWorker(): OpenEngineDatabase {
  const openDatabase = wrap<OpenEngineDatabase>(
    new Worker(new URL('./sql-worker.ts', import.meta.url), { type: 'module' }),
  );
  return (content) => openDatabase(content);
}
