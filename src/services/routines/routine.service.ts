import { selectRoutineMembers } from '@/db/routine.queries';
import { isOnToday, listWithReadings, type WithReading } from '@/services/books/reading.service';
import { commit } from '@/services/commit';
import { logItem, moveLogs, removeLogs } from '@/services/logs/logging.service';
import type { AppRuntime } from '@/types/app.types';
import type { RoutineRun, RoutineStep } from '@/types/routine.types';

/**
 * Each routine's steps, by its id. A step that is not on Today, such as a hidden one, is left out.
 */
export function getStepsByRoutine(
  app: AppRuntime,
  items: WithReading[],
): Map<string, RoutineStep[]> {
  const steps = new Map<string, RoutineStep[]>();
  for (const { routineId, itemId, memberId, memberName, addedAt } of selectRoutineMembers(app.db)) {
    const activity = items.find(({ item }) => item.id === itemId);
    if (!activity || !isOnToday(app, activity)) continue;

    const isDone = activity.todayCount > 0 || activity.runningSince !== null;
    const step = { ...activity, memberId, memberName, addedAt, isDone };
    steps.set(routineId, [...(steps.get(routineId) ?? []), step]);
  }
  return steps;
}

export function getSteps(app: AppRuntime, routineId: string): RoutineStep[] {
  return getStepsByRoutine(app, listWithReadings(app)).get(routineId) ?? [];
}

/**
 * Logs the steps not yet done today, or exactly the items in `chosenIds`, all or nothing. A running
 * duration is never touched, and a paper book is left for the user to give its page.
 */
export function runRoutine(app: AppRuntime, routineId: string, chosenIds?: string[]): RoutineRun {
  const steps = getSteps(app, routineId);
  const wanted = steps.filter(({ item, isDone, runningSince }) =>
    chosenIds ? chosenIds.includes(item.id) && runningSince === null : !isDone,
  );
  const logged = wanted.filter((step) => !step.reading);
  const at = app.now();
  const logs = commit(app, () =>
    logged.map(({ item, memberId }) => logItem(app, item.id, { at, memberId })),
  );

  return {
    logs,
    early: logged.filter((_, index) => logs[index]?.early),
    needPage: wanted.filter((step) => step.reading),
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
