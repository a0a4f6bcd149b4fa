import type { Database } from '@/types/database.types';
import type { RoutineMember } from '@/types/routine.types';
import { insertRow } from './sql';

/** The steps of all routines, in order. A member that has left its list counts as none chosen. */
export function selectRoutineMembers(db: Database) {
  return db.getAllSync<RoutineMember & { memberName: string | null }>(
    `SELECT routineId, itemId, step.sortOrder, addedAt, member.id AS memberId, member.name AS memberName
     FROM routineMembers AS step
     LEFT JOIN listMembers AS member ON member.id = step.memberId AND NOT member.removed
     ORDER BY step.sortOrder`,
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
