import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Database } from '@/types/database.types';
import { createSqlJsDatabases } from '../../test/fakes/database';

const KEY = 'database';

/** SQLite in memory, saved to the browser's storage after each write. */
export async function openBrowserDatabases() {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const databases = createSqlJsDatabases(sqlJs, await get<Uint8Array>(KEY));
  const db = databases.openDatabase();
  let isSavePlanned = false;

  function save() {
    if (db.isInTransactionSync()) return void setTimeout(save, 20);
    isSavePlanned = false;
    void set(KEY, databases.exportBytes());
  }

  const runSync: Database['runSync'] = (sql, ...params) => {
    if (!isSavePlanned) setTimeout(save, 20);
    isSavePlanned = true;
    db.runSync(sql, ...params);
  };

  return { ...databases, openDatabase: () => ({ ...db, runSync }) };
}
