import type { SqlValue, TemporaryDatabase } from '@/types/database.types';

interface Statement {
  executeSync(params: SqlValue[]): { getAllSync(): unknown[] };
}

/** What is needed of expo-sqlite's connection. */
export interface Connection extends Pick<
  TemporaryDatabase,
  'execSync' | 'isInTransactionSync' | 'closeSync'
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
    withTransactionSync: (task) => runTransaction(connection, task),
    isInTransactionSync: () => connection.isInTransactionSync(),
    closeSync: () => connection.closeSync(),
  };
}

/**
 * On a full disk SQLite rolls back by itself. expo-sqlite's own method then rolls back again, and
 * throws that error in place of the true one.
 */
function runTransaction(connection: Connection, task: () => void): void {
  connection.execSync('BEGIN');
  try {
    task();
    connection.execSync('COMMIT');
  } finally {
    if (connection.isInTransactionSync()) connection.execSync('ROLLBACK');
  }
}
