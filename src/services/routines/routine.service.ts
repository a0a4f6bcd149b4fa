import { selectRoutineMembers } from '@/db/routine.queries';
import { needsAnswer, type RoutineRun, type RoutineStep, toStep } from '@/lib/routines/steps';
import { commit } from '@/services/commit';
import { isOnToday, listItemStates } from '@/services/items/itemState.service';
import { logItem, moveLogs } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import type { AppRuntime } from '@/types/app.types';
import type { ItemState } from '@/types/item.types';

/**
 * Each routine's steps, by its id. A step that is not on Today, such as a hidden one, is left out.
 */
export function getStepsByRoutine(app: AppRuntime, items: ItemState[]): Map<string, RoutineStep[]> {
  const steps = new Map<string, RoutineStep[]>();
  for (const member of selectRoutineMembers(app.db)) {
    const state = items.find(({ item }) => item.id === member.itemId);
    if (!state || !isOnToday(app, state)) continue;
    const earlier = steps.get(member.routineId) ?? [];
    steps.set(member.routineId, [...earlier, toStep(state, member)]);
  }
  return steps;
}

export function getSteps(app: AppRuntime, routineId: string): RoutineStep[] {
  return getStepsByRoutine(app, listItemStates(app)).get(routineId) ?? [];
}

/**
 * Logs the steps not yet done today, or exactly the items in `chosenIds`, all or nothing. A running
 * duration is never touched, and a step that needs an answer is left for the user.
 */
export function runRoutine(app: AppRuntime, routineId: string, chosenIds?: string[]): RoutineRun {
  const steps = getSteps(app, routineId);
  const wanted = steps.filter(({ item, isDone, runningSince }) =>
    chosenIds ? chosenIds.includes(item.id) && runningSince === null : !isDone,
  );
  const logged = wanted.filter((step) => !needsAnswer(step));
  const at = app.now();
  const logs = commit(app, () =>
    logged.map(({ item, memberId }) => logItem(app, item.id, { at, memberId, routineId })),
  );

  return {
    logs,
    early: logged.filter((_, index) => logs[index]?.early),
    needAnswer: wanted.filter(needsAnswer),
    skipped: steps.filter((step) => !wanted.includes(step)),
  };
}

/** Moves the logs of a run that are kept, and deletes the rest. */
export function editRun(
  app: AppRuntime,
  logIds: string[],
  { at, keptIds }: { at: number; keptIds: string[] },
): void {
  commit(app, () => {
    removeLogs(
      app,
      logIds.filter((id) => !keptIds.includes(id)),
    );
    moveLogs(app, keptIds, at);
  });
}
