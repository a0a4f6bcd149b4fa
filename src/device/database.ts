import { DATABASE_FILE } from '@/lib/backups/databaseFile';
import type { Database, Databases, SqlValue } from '@/types/database.types';
import type { FilePath } from '@/types/files.types';

interface Statement {
  executeSync(params: SqlValue[]): { getAllSync(): unknown[] };
}

/** What is needed of expo-sqlite's connection. */
export interface Connection extends Pick<
  Database,
  'execSync' | 'isInTransactionSync' | 'getFirstAsync' | 'closeSync'
> {
  prepareSync(sql: string): Statement;
}

export interface Sqlite<Open extends Connection> {
  /** Makes a new connection. */
  connect(path: FilePath | ':memory:'): Open;
  /** SQLite's backup API. */
  copy(from: Open, to: Open): Promise<unknown>;
}

export function createDatabases<Open extends Connection>({
  connect,
  copy,
}: Sqlite<Open>): Databases {
  return {
    openDatabase: () => reusingStatements(connect(DATABASE_FILE)),
    openScratchDatabase: () => reusingStatements(connect(':memory:')),

    // In WAL mode, a transaction goes on seeing the data of its first read, and blocks no writer.
    openSnapshot() {
      const db = reusingStatements(connect(DATABASE_FILE));
      db.execSync('BEGIN');
      return db;
    },

    openStaging() {
      const staging = connect('scratch/staging.db');

      // A connection of its own lets the app go on reading during the copy.
      async function copyToMain() {
        const main = connect(DATABASE_FILE);
        try {
          main.execSync('PRAGMA busy_timeout = 5000');
          await copy(staging, main);
        } finally {
          main.closeSync();
        }
      }
      return { ...reusingStatements(staging), copyToMain };
    },
  };
}

/**
 * expo-sqlite's own shortcuts compile their SQL on every call, which would nearly double the cost
 * of a tap.
 */
function reusingStatements(connection: Connection): Database {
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
    getFirstAsync: (sql) => connection.getFirstAsync(sql),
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
