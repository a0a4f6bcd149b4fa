import type { Reading } from './book.types';
import type { ItemActivity } from './item.types';
import type { Log } from './log.types';

export interface RoutineMember {
  routineId: string;
  itemId: string;
  /** For a list, the member that the routine logs. */
  memberId: string | null;
  sortOrder: number;
  /** Null for the steps that the routine began with. */
  addedAt: number | null;
}

export interface RoutineStep extends ItemActivity, Pick<RoutineMember, 'memberId' | 'addedAt'> {
  memberName: string | null;
  /** Set for a paper book. */
  reading: Reading | null;
  /** Logged today, or running. */
  isDone: boolean;
}

export interface RoutineRun {
  logs: Log[];
  early: RoutineStep[];
  needPage: RoutineStep[];
  skipped: RoutineStep[];
}

export type Completion = 'complete' | 'partial' | 'empty';
