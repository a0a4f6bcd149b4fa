import { isDone, lacksMember, type RoutineRun, type RoutineStep } from '@/lib/routines/steps';
import { fromLocal } from '@/lib/time/lived';
import { localTimeIn, timeOfDayAt } from '@/lib/time/timeOfDay';
import { commit } from '@/services/commit';
import { findItemState } from '@/services/items/itemState.service';
import { logItem, moveLogs } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import { currentDay, dayAt, dayStartHour } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Day } from '@/types/time.types';
import { getSteps } from './step.service';

/**
 * Logs the steps not yet done today, or exactly the items in `chosenIds`, all or nothing. A running
 * duration is never touched.
 */
export function runRoutine(app: AppRuntime, routineId: string, chosenIds?: string[]): RoutineRun {
  const steps = getSteps(app, routineId);
  const wanted = steps
    .filter((step) => (chosenIds ? chosenIds.includes(step.itemId) : !isDone(step)))
    .filter((step) => step.runningSince === null && !lacksMember(step));

  return {
    ...logSteps(
      app,
      wanted.filter(({ reading }) => !reading),
      app.now(),
    ),
    needPage: wanted.filter(({ reading }) => reading),
    skipped: steps.filter((step) => !wanted.includes(step)),
  };
}

/** Logs what a past day lacks, at the time of day of the routine's last run. It invents no page. */
export function addPastRun(app: AppRuntime, routineId: string, day: Day): RoutineRun {
  const steps = getSteps(app, routineId, day);
  const wanted = steps.filter((step) => !isDone(step) && !step.reading && !lacksMember(step));
  const { item, lastAt } = findItemState(app, routineId) ?? {};
  const timeOfDay = lastAt ? timeOfDayAt(lastAt) : (item?.beginsAt ?? '12:00');

  return {
    ...logSteps(app, wanted, fromLocal(localTimeIn(day, timeOfDay, dayStartHour(app)))),
    needPage: [],
    skipped: steps.filter((step) => !wanted.includes(step)),
  };
}

/** A duration starts, except on a past day, where it gets no length. */
function logSteps(
  app: AppRuntime,
  steps: RoutineStep[],
  at: number,
): Pick<RoutineRun, 'logs' | 'early'> {
  const isPast = dayAt(app, at) < currentDay(app);
  const logs = commit(app, () =>
    steps.map(({ item, memberId, routineId, amount }) =>
      logItem(app, item.id, {
        at,
        endAt: isPast && item.kind === 'duration' ? at : null,
        memberId,
        routineId,
        amount: amount ?? item.usualAmount,
      }),
    ),
  );
  return { logs, early: steps.filter((_, index) => logs[index]?.early) };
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
