import type { Database as SqlJsDatabase, SqlJsStatic, SqlValue as SqlJsValue } from 'sql.js';
import type { SqlValue, TemporaryDatabase } from '@/types/database.types';

/** A device's three ways to open a database, and the main one's bytes. */
export function createSqlJsDatabases(sqlJs: SqlJsStatic, saved?: Uint8Array) {
  const main = new sqlJs.Database(saved);
  const db = wrapSqlJs(main);

  function exportBytes(): Uint8Array {
    const bytes = main.export();
    // Exporting reopens the connection, which forgets its pragmas.
    main.exec('PRAGMA foreign_keys = ON');
    return bytes;
  }

  return {
    exportBytes,
    openDatabase: () => db,
    openSnapshot: () => wrapSqlJs(new sqlJs.Database(exportBytes())),
    openScratchDatabase: () => wrapSqlJs(new sqlJs.Database()),
  };
}

/** Real SQLite, compiled to WebAssembly, behind the methods of expo-sqlite that the app uses. */
function wrapSqlJs(sqlite: SqlJsDatabase): TemporaryDatabase {
  let isInTransaction = false;
  const bindable = (params: SqlValue[]): SqlJsValue[] =>
    params.map((value) => (typeof value === 'boolean' ? Number(value) : value));

  function getAllSync<T>(sql: string, ...params: SqlValue[]): T[] {
    const statement = sqlite.prepare(sql, bindable(params));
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

  return {
    getAllSync,
    getFirstSync: <T>(sql: string, ...params: SqlValue[]) =>
      getAllSync<T>(sql, ...params)[0] ?? null,
    execSync: (sql) => void sqlite.exec(sql),
    runSync: (sql, ...params) => void sqlite.run(sql, bindable(params)),
    closeSync: () => sqlite.close(),
    isInTransactionSync: () => isInTransaction,
    withTransactionSync(task) {
      sqlite.exec('BEGIN');
      isInTransaction = true;
      try {
        task();
        sqlite.exec('COMMIT');
      } catch (error) {
        sqlite.exec('ROLLBACK');
        throw error;
      } finally {
        isInTransaction = false;
      }
    },
  };
}
