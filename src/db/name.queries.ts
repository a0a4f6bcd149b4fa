import type { Database } from '@/types/database.types';

/** Every short text that the user has given to something. */
export function selectOwnNames(db: Database): string[] {
  const rows = db.getAllSync<{ name: string }>(
    `SELECT name FROM items UNION SELECT name FROM listMembers UNION SELECT name FROM groups
     UNION SELECT name FROM places UNION SELECT title FROM journeys
     UNION SELECT text FROM reminders WHERE text IS NOT NULL`,
  );
  return rows.map(({ name }) => name);
}
