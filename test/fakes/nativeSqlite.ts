import { DatabaseSync } from '@photostructure/sqlite';
import type { Connection } from '@/device/database';

/**
 * expo-sqlite's connection over native SQLite, for what sql.js cannot show: files, WAL and speed.
 */
export function connectNatively(name: string): Connection {
  const sqlite = new DatabaseSync(name);
  return {
    execSync: (sql) => sqlite.exec(sql),
    closeSync: () => sqlite.close(),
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
