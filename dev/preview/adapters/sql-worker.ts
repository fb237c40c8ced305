import { expose, proxy } from 'comlink';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm?url';

import { type OpenEngineDatabase, openSqlJsDatabase } from '../../adapters/sql-engine';

const sqlJsPromise = initSqlJs({ locateFile: () => wasmUrl });

const openDatabase: OpenEngineDatabase = async (content) => proxy(await openSqlJsDatabase(await sqlJsPromise, content));

expose(openDatabase);
