import type { Database } from '@/types/database.types';

/** False when this press has been claimed before. */
export function claimPress(db: Database, id: string): boolean {
  return db.runSync('INSERT OR IGNORE INTO handledPresses VALUES (?)', id).changes > 0;
}
