import { countLogsPerRange, selectLastLivedBefore } from '@/db/activity.queries';
import { latest } from '@/lib/collections';
import type { RoutineStep } from '@/lib/routines/steps';
import { daysFrom, weekStart } from '@/lib/time/day';
import { currentDay, dayAt, dayLived, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Log } from '@/types/log.types';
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
      log: selectLastLivedBefore(app.db, item.id, to),
      addedAt,
    }));
    const missing = lastLogs.find(({ log }) => log === null || log.localAt < from);
    if (!missing) return latest(lastLogs.map(({ log }) => log && log.at));
    day = lastDayNotMissing(app, missing);
  }
  return null;
}

type LastLog = Pick<RoutineStep, 'addedAt'> & { log: Pick<Log, 'at' | 'localAt'> | null };

/** The day of the step's last log, or the day before it joined the routine if that is later. */
function lastDayNotMissing(app: AppRuntime, { log, addedAt }: LastLog): Day | null {
  const lastLogged = log && dayLived(app, log.localAt);
  const beforeJoining = addedAt === null ? null : dayAt(app, addedAt) - 1;
  return latest([lastLogged, beforeJoining]);
}
