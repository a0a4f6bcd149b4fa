import { get, set } from 'idb-keyval';
import initSqlJs from 'sql.js';
import wasmUrl from 'sql.js/dist/sql-wasm-browser.wasm';
import type { Database } from '@/types/database.types';
import { wrapSqlJs } from '../../test/fakes/database';

const KEY = 'database';

/** SQLite in memory, saved to the browser's storage after each write. */
export async function openBrowserDatabase(): Promise<Database> {
  const sqlJs = await initSqlJs({ locateFile: () => wasmUrl });
  const sqlite = new sqlJs.Database(await get<Uint8Array>(KEY));
  const db = wrapSqlJs(sqlite);
  let isSavePlanned = false;

  function save() {
    isSavePlanned = false;
    void set(KEY, sqlite.export());
    // Exporting reopens the connection, which forgets its pragmas.
    db.execSync('PRAGMA foreign_keys = ON');
  }

  return {
    ...db,
    runSync(sql, ...params) {
      if (!isSavePlanned) setTimeout(save, 50);
      isSavePlanned = true;
      return db.runSync(sql, ...params);
    },
  };
}
