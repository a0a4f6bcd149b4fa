import type { Database } from '@/types/database.types';

/**
 * Hands an item's logs, routine steps and ticks in group reminders to another. A routine that has
 * both keeps the target's step. The logs follow the target's cooldown, and lose their old limit.
 */
export function repointItem(db: Database, sourceId: string, targetId: string): void {
  db.runSync(
    `UPDATE logs SET (itemId, cooldownMin, countsFrom) = (SELECT id, cooldownMin, countsFrom FROM items WHERE id = ?),
       maxLogs = NULL, maxAmount = NULL
     WHERE itemId = ?`,
    targetId,
    sourceId,
  );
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
  // A mix that has both members gets one part, with their sum.
  db.runSync(
    `INSERT INTO mixParts (logId, memberId, amount, at)
     SELECT logId, ?, amount, at FROM mixParts WHERE memberId = ?
     ON CONFLICT DO UPDATE SET amount = amount + excluded.amount`,
    targetId,
    sourceId,
  );
  db.runSync('DELETE FROM mixParts WHERE memberId = ?', sourceId);
  for (const table of ['logs', 'routineMembers', 'formerSteps']) {
    db.runSync(`UPDATE ${table} SET memberId = ? WHERE memberId = ?`, targetId, sourceId);
  }
}
