import { selectLastLivedBefore } from '@/db/activity.queries';
import { groupBy } from '@/lib/collections';
import { isComplete, isDone, type RoutineStep, stepsOn } from '@/lib/routines/steps';
import { daysFrom, weekStart } from '@/lib/time/day';
import { findItem } from '@/services/items/item.service';
import { currentDay, dayAt, dayLived, dayStartHour, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { StepLog } from '@/types/routine.types';
import type { Day } from '@/types/time.types';
import { getSteps, listStepLogs, planAround } from './step.service';

/** The search for the last complete day gives up after this many days that were not. */
const MAX_DAYS_TRIED = 20;

export interface DayTally {
  done: number;
  total: number;
}

/** This week and the three before it, and when the routine was last complete. */
export function getRoutineHistory(app: AppRuntime, routineId: string) {
  const plan = planAround(app, routineId);
  const today = currentDay(app);
  const firstShown = weekStart(today, app.status.getState().firstWeekday) - 21;
  const routine = findItem(app, routineId);
  const logs = listStepLogs(app, plan, firstShown, today);
  const logsByDay = groupBy(logs, ({ localAt }) => dayLived(app, localAt));

  function tallyOf(day: Day): DayTally {
    if (!routine || day < dayAt(app, routine.createdAt) || day > today)
      return { done: 0, total: 0 };
    const steps = stepsOn(plan, day, logsByDay.get(day) ?? [], dayStartHour(app)).filter(
      (step) => step.routineId === routineId,
    );
    return { done: steps.filter(isDone).length, total: steps.length };
  }

  return {
    days: new Map(daysFrom(firstShown, 28).map((day) => [day, tallyOf(day)])),
    lastCompletedAt: (routine && findLastCompletion(app, routine)?.at) ?? null,
  };
}

/** The log that last made the routine complete. */
export function findLastCompletion(app: AppRuntime, routine: Item): StepLog | null {
  let day = currentDay(app);
  for (let tried = 0; tried < MAX_DAYS_TRIED && day >= dayAt(app, routine.createdAt); tried++) {
    const steps = getSteps(app, routine.id, day);
    if (isComplete(steps)) {
      return steps.flatMap(({ doneBy }) => doneBy ?? []).sort((a, b) => b.at - a.at)[0] ?? null;
    }
    day = lastDayWorthTrying(
      app,
      steps.filter((step) => !isDone(step)),
      day,
    );
  }
  return null;
}

/** A day can be complete only if each missing step had a log then, or was no step yet. */
function lastDayWorthTrying(app: AppRuntime, missing: RoutineStep[], before: Day): Day {
  let day = before - 1;
  for (const { itemId, firstDay } of missing) {
    const log = selectLastLivedBefore(app.db, itemId, rangeOfDay(app, before).from);
    const loggedOn = log && dayLived(app, log.localAt);
    const lastPossible = loggedOn !== null && loggedOn >= firstDay ? loggedOn : firstDay - 1;
    day = Math.min(day, lastPossible);
  }
  return day;
}
