import {
  keepAsFormerSteps,
  replaceRoutineMembers,
  restartSteps,
  selectRoutineMembers,
} from '@/db/routine.queries';
import { countsOn, lacksMember, type PlannedStep } from '@/lib/routines/steps';
import { commit } from '@/services/commit';
import { getItem } from '@/services/items/item.service';
import { findItemState, isLeftOut, lastDayOnToday } from '@/services/items/itemState.service';
import { currentDay, dayAt, endOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { RoutineMember, Sharing } from '@/types/routine.types';
import { getPlan } from './step.service';

// Every change to a routine's steps goes through here, so that a past day keeps the steps it had.

export type StepSettings = Pick<RoutineMember, 'itemId' | 'memberId' | 'amount'> & {
  sharing?: Sharing | null;
};

/** A step with another member, or shared in another way, counts as a new one from today. */
export function setSteps(app: AppRuntime, routineId: string, steps: StepSettings[]): void {
  const before = selectRoutineMembers(app.db, routineId);
  const isNewRoutine = dayAt(app, getItem(app, routineId).createdAt) === currentDay(app);
  const unchanged = new Set<RoutineMember>();

  const members = steps.map((step, sortOrder): RoutineMember => {
    const old = before.find(
      ({ itemId, memberId }) => itemId === step.itemId && memberId === step.memberId,
    );
    const member = { ...step, routineId, sortOrder, sharing: step.sharing ?? old?.sharing ?? null };
    if (!old || (old.sharing === 'each') !== (member.sharing === 'each')) {
      return { ...member, addedAt: isNewRoutine ? null : app.now() };
    }
    unchanged.add(old);
    return { ...member, addedAt: old.addedAt };
  });

  commit(app, () => {
    for (const old of before) {
      if (!unchanged.has(old) && !isNewRoutine)
        keepAsFormerSteps(app.db, old.itemId, app.now(), routineId);
    }
    replaceRoutineMembers(app.db, routineId, members);
  });
}

export function changeStep(
  app: AppRuntime,
  { routineId, itemId }: Pick<RoutineMember, 'routineId' | 'itemId'>,
  changes: Partial<StepSettings>,
): void {
  const steps = selectRoutineMembers(app.db, routineId);
  setSteps(
    app,
    routineId,
    steps.map((step) => (step.itemId === itemId ? { ...step, ...changes } : step)),
  );
}

/** The steps of a routine, or those of a list, whose member has left that list. */
export function listStepsWithoutMember(app: AppRuntime, routineOrListId: string): PlannedStep[] {
  return getPlan(app).filter(
    (step) =>
      [step.routineId, step.itemId].includes(routineOrListId) &&
      countsOn(step, currentDay(app)) &&
      lacksMember(step),
  );
}

/** For a book that has ended and is about to be taken up again. The days between stay without it. */
export function rejoinRoutines(app: AppRuntime, itemId: string): void {
  const state = findItemState(app, itemId);
  if (!state || state.item.hidden || !isLeftOut(app, itemId)) return;
  keepAsFormerSteps(app.db, itemId, endOfDay(app, lastDayOnToday(app, state)));
  restartSteps(app.db, itemId, app.now());
}
