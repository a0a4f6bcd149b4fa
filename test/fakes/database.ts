import type { Database as SqlJsDatabase, SqlJsStatic, SqlValue as SqlJsValue } from 'sql.js';
import type { SqlValue, Database } from '@/types/database.types';

/** A device's databases, and the main one's bytes. Closing the main one leaves an empty one. */
export function createSqlJsDatabases(sqlJs: SqlJsStatic, saved?: Uint8Array) {
  let main = new sqlJs.Database(saved);
  const db = { ...wrapSqlJs(() => main), closeSync: () => replaceMain() };

  function replaceMain(bytes?: Uint8Array) {
    main.close();
    main = new sqlJs.Database(bytes);
  }

  function open(bytes?: Uint8Array) {
    const sqlite = new sqlJs.Database(bytes);
    return {
      ...wrapSqlJs(() => sqlite),
      async copyToMain() {
        replaceMain(sqlite.export());
        main.exec('PRAGMA foreign_keys = ON');
      },
    };
  }

  function exportBytes(): Uint8Array {
    const bytes = main.export();
    // Exporting reopens the connection, which forgets its pragmas.
    main.exec('PRAGMA foreign_keys = ON');
    return bytes;
  }

  return {
    exportBytes,
    openDatabase: (): Database => db,
    openSnapshot: () => open(exportBytes()),
    openScratchDatabase: () => open(),
    openStaging: () => open(),
  };
}

/** Real SQLite, compiled to WebAssembly, behind the methods of expo-sqlite that the app uses. */
function wrapSqlJs(sqlite: () => SqlJsDatabase): Database {
  let isInTransaction = false;
  const bindable = (params: SqlValue[]): SqlJsValue[] =>
    params.map((value) => (typeof value === 'boolean' ? Number(value) : value));

  function getAllSync<T>(sql: string, ...params: SqlValue[]): T[] {
    const statement = sqlite().prepare(sql, bindable(params));
    try {
      const columns = statement.getColumnNames();
      const rows: T[] = [];
      while (statement.step()) {
        const values = statement.get();
        const row: Record<string, unknown> = {};
        columns.forEach((column, index) => (row[column] = values[index]));
        rows.push(row as T);
      }
      return rows;
    } finally {
      statement.free();
    }
  }

  // sql.js cannot be asked whether a transaction is open.
  function execSync(sql: string): void {
    sqlite().exec(sql);
    if (['BEGIN', 'COMMIT', 'ROLLBACK'].includes(sql)) isInTransaction = sql === 'BEGIN';
  }

  return {
    getAllSync,
    getFirstSync: <T>(sql: string, ...params: SqlValue[]) =>
      getAllSync<T>(sql, ...params)[0] ?? null,
    getFirstAsync: async <T>(sql: string) => getAllSync<T>(sql)[0] ?? null,
    execSync,
    runSync: (sql, ...params) => void sqlite().run(sql, bindable(params)),
    closeSync: () => sqlite().close(),
    isInTransactionSync: () => isInTransaction,
    withTransactionSync(task) {
      execSync('BEGIN');
      try {
        task();
        execSync('COMMIT');
      } finally {
        if (isInTransaction) execSync('ROLLBACK');
      }
    },
  };
}
