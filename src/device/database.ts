import { openDatabaseSync } from 'expo-sqlite';
import type { TemporaryDatabase } from '@/types/database.types';

// Android closes a shared connection as soon as any one of its users is garbage collected.
const connect = (name: string): TemporaryDatabase =>
  openDatabaseSync(name, { useNewConnection: true });

export const openDatabase = () => connect('awhile.db');

export const openScratchDatabase = () => connect(':memory:');

/** In WAL mode, a transaction goes on seeing the data of its first read, and blocks no writer. */
export function openSnapshot(): TemporaryDatabase {
  const db = openDatabase();
  db.execSync('BEGIN; SELECT count(*) FROM sqlite_schema');
  return db;
}
