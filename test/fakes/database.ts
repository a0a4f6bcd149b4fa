import type { Database as SqlJsDatabase, SqlValue as SqlJsValue } from 'sql.js';
import type { Database, SqlValue } from '@/types/database.types';

/** Real SQLite, compiled to WebAssembly, behind the methods of expo-sqlite that the app uses. */
export function wrapSqlJs(sqlite: SqlJsDatabase): Database {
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
    runSync: (sql, ...params) => ({ changes: sqlite.run(sql, bindable(params)).getRowsModified() }),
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
