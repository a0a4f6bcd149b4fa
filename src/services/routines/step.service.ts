import { selectStepLogs, selectStepRecords } from '@/db/routine.queries';
import { groupBy } from '@/lib/collections';
import { countsOn, type PlannedStep, type RoutineStep, stepsOn } from '@/lib/routines/steps';
import { latestTrueTime } from '@/lib/time/lived';
import { lastDayOnToday, listItemStates } from '@/services/items/itemState.service';
import { sharedRead } from '@/services/sharedReads';
import { currentDay, dayAt, dayStartHour, rangeOfDays } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { StepLog } from '@/types/routine.types';
import type { Day } from '@/types/time.types';

/** Every step that any routine has or has had. */
export const getPlan = sharedRead((app): PlannedStep[] => {
  const states = new Map(listItemStates(app).map((state) => [state.item.id, state]));

  return selectStepRecords(app.db).flatMap((record) => {
    const state = states.get(record.itemId);
    const routine = states.get(record.routineId)?.item;
    if (!state || !routine) return [];
    return Object.assign(record, state, {
      routine,
      firstDay: record.addedAt === null ? -Infinity : dayAt(app, record.addedAt),
      lastDay: record.leftAt === null ? lastDayOnToday(app, state) : dayAt(app, record.leftAt) - 1,
    });
  });
});

/** One routine's steps, and those of others that it has to share with. */
export function planAround(app: AppRuntime, routineId: string): PlannedStep[] {
  const plan = getPlan(app);
  const itemIds = new Set(
    plan.filter((step) => step.routineId === routineId).map((step) => step.itemId),
  );
  return plan.filter(({ itemId }) => itemIds.has(itemId));
}

export function listStepLogs(
  app: AppRuntime,
  plan: PlannedStep[],
  firstDay: Day,
  lastDay = firstDay,
): StepLog[] {
  const range = rangeOfDays(app, firstDay, lastDay);
  return selectStepLogs(
    app.db,
    plan.map(({ itemId }) => itemId),
    range,
    latestTrueTime(app.now()),
  );
}

function stepsByRoutine(
  app: AppRuntime,
  plan: PlannedStep[],
  day: Day,
): Map<string, RoutineStep[]> {
  const steps = stepsOn(plan, day, listStepLogs(app, plan, day), dayStartHour(app));
  return groupBy(steps, (step) => step.routineId);
}

const getTodaysSteps = sharedRead((app) => stepsByRoutine(app, getPlan(app), currentDay(app)));

export function getSteps(app: AppRuntime, routineId: string, day = currentDay(app)): RoutineStep[] {
  const steps =
    day === currentDay(app)
      ? getTodaysSteps(app)
      : stepsByRoutine(app, planAround(app, routineId), day);
  return steps.get(routineId) ?? [];
}

/** The routine's steps that are hidden, or books that are no longer being read. */
export function getLeftOutSteps(app: AppRuntime, routineId: string): PlannedStep[] {
  return getPlan(app).filter(
    (step) =>
      step.routineId === routineId && step.leftAt === null && !countsOn(step, currentDay(app)),
  );
}
