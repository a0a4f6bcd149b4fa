import type { Database } from '@/types/database.types';

/**
 * Hands an item's logs, routine steps and ticks in group reminders to another. A routine that has
 * both keeps the target's step.
 */
export function repointItem(db: Database, sourceId: string, targetId: string): void {
  db.runSync('UPDATE logs SET itemId = ? WHERE itemId = ?', targetId, sourceId);
  db.runSync('UPDATE formerSteps SET itemId = ? WHERE itemId = ?', targetId, sourceId);
  db.runSync('UPDATE OR IGNORE routineMembers SET itemId = ? WHERE itemId = ?', targetId, sourceId);
  db.runSync(
    'UPDATE reminders SET resetBy = replace(resetBy, json_quote(?), json_quote(?))',
    sourceId,
    targetId,
  );
}

/** Hands a member's picks, mix parts and routine steps to another. */
export function repointMember(db: Database, sourceId: string, targetId: string): void {
  for (const table of ['logs', 'mixParts', 'routineMembers', 'formerSteps']) {
    db.runSync(`UPDATE ${table} SET memberId = ? WHERE memberId = ?`, targetId, sourceId);
  }
}
