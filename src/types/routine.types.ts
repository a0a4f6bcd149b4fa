import type { Log } from './log.types';

/** For a step that is in several routines: whether it is done once a day, or in each of them. */
export type Sharing = 'once' | 'each';

export interface RoutineMember {
  routineId: string;
  itemId: string;
  /** For a list, the member that the routine logs. */
  memberId: string | null;
  sortOrder: number;
  /** Null for the steps that the routine began with. */
  addedAt: number | null;
  /** Null for the item's usual amount. */
  amount: number | null;
  /** Null until the user has been asked. That counts as once a day. */
  sharing: Sharing | null;
}

/** A step that a routine has, or has had. */
export interface StepRecord extends RoutineMember {
  leftAt: number | null;
  /** Null once the member has left its list. */
  memberName: string | null;
}

/** A log, or one part of a mix, as far as routines care. */
export type StepLog = Pick<
  Log,
  'itemId' | 'memberId' | 'routineId' | 'at' | 'offsetMin' | 'localAt' | 'createdAt'
>;
