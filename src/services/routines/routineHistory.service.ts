import { countLogsPerRange, selectLastTimeBefore } from '@/db/activity.queries';
import { isAtOrAfter, latest } from '@/lib/collections';
import type { RoutineStep } from '@/lib/routines/steps';
import { daysFrom, weekStart } from '@/lib/time/day';
import { currentDay, dayAt, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Day } from '@/types/time.types';
import { getSteps } from './routine.service';

export type Completion = 'complete' | 'partial' | 'empty';

/** This week and the three before it, and when the routine was last complete. */
export function getRoutineHistory(app: AppRuntime, routineId: string) {
  const steps = getSteps(app, routineId);
  const today = currentDay(app);
  const days = daysFrom(weekStart(today, app.status.getState().firstWeekday) - 21, 28);
  const ranges = days.map((day) => rangeOfDay(app, day));
  const counts = new Map(
    steps.map((step) => [step, countLogsPerRange(app.db, ranges, step.item.id)]),
  );

  function completionOf(day: Day, index: number): Completion {
    const due = stepsOn(app, steps, day);
    const done = due.filter((step) => (day === today ? step.isDone : counts.get(step)?.[index]));
    if (done.length === 0) return 'empty';
    return done.length === due.length ? 'complete' : 'partial';
  }

  return {
    days: new Map(days.map((day, index) => [day, completionOf(day, index)])),
    lastCompletedAt: findLastCompletion(app, steps, today),
  };
}

function stepsOn(app: AppRuntime, steps: RoutineStep[], day: Day): RoutineStep[] {
  return steps.filter(({ addedAt }) => addedAt === null || dayAt(app, addedAt) <= day);
}

/** Walks back from today, skipping the days on which some step is known to be missing. */
function findLastCompletion(app: AppRuntime, steps: RoutineStep[], today: Day): number | null {
  let day: Day | null = today;
  while (day !== null) {
    const { from, to } = rangeOfDay(app, day);
    const lastLogs: LastLog[] = stepsOn(app, steps, day).map(({ item, addedAt }) => ({
      at: selectLastTimeBefore(app.db, item.id, to),
      addedAt,
    }));
    const missing = lastLogs.find(({ at }) => !isAtOrAfter(at, from));
    if (!missing) return latest(lastLogs.map(({ at }) => at));
    day = lastDayNotMissing(app, missing);
  }
  return null;
}

type LastLog = Pick<RoutineStep, 'addedAt'> & { at: number | null };

/** The day of the step's last log, or the day before it joined the routine if that is later. */
function lastDayNotMissing(app: AppRuntime, { at, addedAt }: LastLog): Day | null {
  const lastLogged = at === null ? null : dayAt(app, at);
  const beforeJoining = addedAt === null ? null : dayAt(app, addedAt) - 1;
  return latest([lastLogged, beforeJoining]);
}
