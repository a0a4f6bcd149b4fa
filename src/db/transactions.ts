import type { Database } from '@/types/database.types';

/** One transaction for a long job that gives way to drawing. Nothing else may write meanwhile. */
export async function inLongTransaction(db: Database, job: () => Promise<void>): Promise<void> {
  db.execSync('BEGIN');
  try {
    await job();
    db.execSync('COMMIT');
  } finally {
    if (db.isInTransactionSync()) db.execSync('ROLLBACK');
  }
}

/** A part of a transaction that leaves nothing behind if it throws. */
export function inSavepoint(db: Database, write: () => void): void {
  db.runSync('SAVEPOINT part');
  try {
    write();
  } catch (error) {
    // On a full disk, SQLite has ended the whole transaction already.
    if (db.isInTransactionSync()) db.execSync('ROLLBACK TO part; RELEASE part');
    throw error;
  }
  db.runSync('RELEASE part');
}
