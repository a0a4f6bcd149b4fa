import type { Database } from '@/types/database.types';
import type { RoutineMember, StepLog, StepRecord } from '@/types/routine.types';
import type { LocalRange } from '@/types/time.types';
import { insertRow, JSON_LIST } from './sql';

const STEP_COLUMNS = 'routineId, itemId, memberId, sortOrder, addedAt, amount, sharing';

/** The present and former steps of all routines, in order. */
export function selectStepRecords(db: Database): StepRecord[] {
  return db.getAllSync(
    `SELECT *, (SELECT name FROM listMembers WHERE id = memberId AND NOT removed) AS memberName
     FROM (SELECT ${STEP_COLUMNS}, NULL AS leftAt FROM routineMembers
           UNION ALL SELECT ${STEP_COLUMNS}, leftAt FROM formerSteps)
     ORDER BY sortOrder`,
  );
}

export function selectRoutineMembers(db: Database, routineId: string): RoutineMember[] {
  return db.getAllSync(
    'SELECT * FROM routineMembers WHERE routineId = ? ORDER BY sortOrder',
    routineId,
  );
}

export function replaceRoutineMembers(
  db: Database,
  routineId: string,
  members: RoutineMember[],
): void {
  db.runSync('DELETE FROM routineMembers WHERE routineId = ?', routineId);
  members.forEach((member) => insertRow(db, 'routineMembers', member));
}

/** Keeps an item's steps, in one routine or in all, as they were until `leftAt`. A hidden item's have been kept already. */
export function keepAsFormerSteps(
  db: Database,
  itemId: string,
  leftAt: number,
  routineId: string | null = null,
): void {
  db.runSync(
    `INSERT INTO formerSteps SELECT ${STEP_COLUMNS}, ?2 FROM routineMembers
     WHERE itemId = ?1 AND routineId = coalesce(?3, routineId)
       AND NOT (SELECT hidden FROM items WHERE id = ?1)`,
    itemId,
    leftAt,
    routineId,
  );
}

export function restartSteps(db: Database, itemId: string, addedAt: number): void {
  db.runSync('UPDATE routineMembers SET addedAt = ? WHERE itemId = ?', addedAt, itemId);
}

/** Oldest first. */
export function selectStepLogs(
  db: Database,
  itemIds: string[],
  { from, to }: LocalRange,
  upTo: number,
): StepLog[] {
  return db.getAllSync(
    `SELECT itemId, coalesce(mixParts.memberId, logs.memberId) AS memberId, routineId, logs.at,
       offsetMin, localAt, createdAt
     FROM logs INDEXED BY logsByItemAndLocalTime LEFT JOIN mixParts ON logId = logs.id
     WHERE itemId IN ${JSON_LIST} AND localAt >= ? AND localAt < ? AND logs.at <= ?
     ORDER BY localAt`,
    JSON.stringify(itemIds),
    from,
    to,
    upTo,
  );
}
