import type { Database } from '@/types/database.types';
import { getNumber } from './sql';

export function isPressClaimed(db: Database, id: string): boolean {
  return getNumber(db, 'SELECT 1 FROM handledPresses WHERE id = ?', id) !== null;
}

export function claimPress(db: Database, id: string): void {
  db.runSync('INSERT INTO handledPresses VALUES (?)', id);
}

export function countPresses(db: Database): number {
  return getNumber(db, 'SELECT count(*) FROM handledPresses') ?? 0;
}
