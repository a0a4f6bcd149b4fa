import type { ItemState } from '@/types/item.types';
import type { Log } from '@/types/log.types';
import type { RoutineMember } from '@/types/routine.types';

export interface RoutineStep extends ItemState, Pick<RoutineMember, 'memberId' | 'addedAt'> {
  memberName: string | null;
  /** Logged today, or running. */
  isDone: boolean;
}

export interface RoutineRun {
  logs: Log[];
  early: RoutineStep[];
  needAnswer: RoutineStep[];
  skipped: RoutineStep[];
}

export function toStep(
  state: ItemState,
  { memberId, memberName, addedAt }: Pick<RoutineStep, 'memberId' | 'memberName' | 'addedAt'>,
): RoutineStep {
  const isDone = state.todayCount > 0 || state.runningSince !== null;
  return { ...state, memberId, memberName, addedAt, isDone };
}

/** Only the user knows a paper book's page, or what stands in for a member that left its list. */
export function needsAnswer({ item, reading, memberId }: RoutineStep): boolean {
  return reading !== null || (item.kind === 'list' && memberId === null);
}
