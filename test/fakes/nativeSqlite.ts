import { backup, DatabaseSync, type DatabaseSyncInstance } from '@photostructure/sqlite';
import { join } from 'node:path';
import { type Connection, createDatabases } from '@/device/database';
import type { Databases } from '@/types/database.types';

/**
 * expo-sqlite's connection over native SQLite, for what sql.js cannot show: files, WAL and speed.
 */
function connectNatively(
  path: string,
): Connection & { path: string; sqlite: DatabaseSyncInstance } {
  const sqlite = new DatabaseSync(path, { enableForeignKeyConstraints: false });
  return {
    path,
    sqlite,
    getFirstAsync: async (sql) => sqlite.prepare(sql).all()[0] ?? null,
    execSync: (sql) => sqlite.exec(sql),
    // expo-sqlite finalises its statements on closing. Here they live on, and would keep a lock.
    closeSync() {
      if (sqlite.isTransaction) sqlite.exec('ROLLBACK');
      sqlite.close();
    },
    isInTransactionSync: () => sqlite.isTransaction,

    prepareSync(sql) {
      const statement = sqlite.prepare(sql);
      const columns = statement.columns().map((column) => column.name);
      // Like expo-sqlite, it fetches arrays and builds the objects in JavaScript.
      statement.setReturnArrays(true);
      function toRow(values: unknown[]) {
        const row: Record<string, unknown> = {};
        for (let index = 0; index < columns.length; index++) {
          row[columns[index] as string] = values[index];
        }
        return row;
      }

      return {
        executeSync: (params) => ({
          getAllSync: () =>
            statement
              .all(...params.map((value) => (typeof value === 'boolean' ? Number(value) : value)))
              .map(toRow),
        }),
      };
    },
  };
}

export function createNativeDatabases(folder: string): Databases {
  return createDatabases({
    connect: (path) => connectNatively(path === ':memory:' ? path : join(folder, path)),
    copy: (from, to) => backup(from.sqlite, to.path, { rate: -1 }),
  });
}
