import type { SqlValue, TemporaryDatabase } from '@/types/database.types';

interface Statement {
  executeSync(params: SqlValue[]): { getAllSync(): unknown[] };
}

/** What is needed of expo-sqlite's connection. */
export interface Connection extends Omit<
  TemporaryDatabase,
  'runSync' | 'getFirstSync' | 'getAllSync'
> {
  prepareSync(sql: string): Statement;
}

/** The device's databases, given a way to make a new connection to a file. */
export function createDatabases(connect: (name: string) => Connection, fileName: string) {
  const open = (name: string) => reusingStatements(connect(name));
  return {
    openDatabase: () => open(fileName),
    openScratchDatabase: () => open(':memory:'),

    /**
     * In WAL mode, a transaction goes on seeing the data of its first read, and blocks no writer.
     */
    openSnapshot() {
      const db = open(fileName);
      db.execSync('BEGIN; SELECT count(*) FROM sqlite_schema');
      return db;
    },
  };
}

/**
 * expo-sqlite's own shortcuts compile their SQL on every call, which would nearly double the cost
 * of a tap.
 */
function reusingStatements(connection: Connection): TemporaryDatabase {
  const statements = new Map<string, Statement>();

  // Every statement is read to its end. One left halfway would hold its lock.
  function getAllSync<T>(sql: string, ...params: SqlValue[]): T[] {
    const statement = statements.get(sql) ?? connection.prepareSync(sql);
    statements.set(sql, statement);
    return statement.executeSync(params).getAllSync() as T[];
  }

  return {
    getAllSync,
    getFirstSync: <T>(sql: string, ...params: SqlValue[]) =>
      getAllSync<T>(sql, ...params)[0] ?? null,
    runSync: getAllSync,
    execSync: (sql) => connection.execSync(sql),
    withTransactionSync: (task) => connection.withTransactionSync(task),
    isInTransactionSync: () => connection.isInTransactionSync(),
    closeSync: () => connection.closeSync(),
  };
}
