import { ALL_TIME } from '@/lib/time/day';
import type { Database, Row } from '@/types/database.types';
import type { ListMember, MemberActivity } from '@/types/item.types';
import type { Log, MixPart } from '@/types/log.types';
import { insertRow, updateRow } from './sql';

/** A member's latest log can be a pick or a mix. */
export function selectMembers(db: Database, listId: string, upTo = ALL_TIME.to): MemberActivity[] {
  const rows = db.getAllSync<Row<MemberActivity>>(
    `SELECT *, (SELECT max(at) FROM (
       SELECT max(at) AS at FROM logs WHERE memberId = listMembers.id AND at <= ?2
       UNION ALL
       SELECT max(at) FROM mixParts WHERE memberId = listMembers.id AND at <= ?2)) AS lastAt
     FROM listMembers WHERE listId = ?1 ORDER BY sortOrder`,
    listId,
    upTo,
  );
  return rows.map((row) => ({ ...row, removed: row.removed === 1 }));
}

export function insertMember(db: Database, member: ListMember): void {
  insertRow(db, 'listMembers', member);
}

export function updateMember(db: Database, id: string, changes: Partial<ListMember>): void {
  updateRow(db, 'listMembers', id, changes);
}

export function replaceMixParts(db: Database, log: Log, parts: MixPart[]): void {
  db.runSync('DELETE FROM mixParts WHERE logId = ?', log.id);
  for (const { memberId, amount } of parts) {
    insertRow(db, 'mixParts', { logId: log.id, memberId, amount, at: log.at });
  }
}
