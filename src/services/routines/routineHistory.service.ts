import { countLogsPerRange, selectLastTimeBefore } from '@/db/activity.queries';
import { daysFrom, weekStart } from '@/lib/time/day';
import { currentDay, dayAt, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Completion, RoutineStep } from '@/types/routine.types';
import type { Day } from '@/types/time.types';
import { getSteps } from './routine.service';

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

/** Walks back in jumps: no day is complete between a missing step's last log and now. */
function findLastCompletion(app: AppRuntime, steps: RoutineStep[], today: Day): number | null {
  let day = today;
  while (Number.isFinite(day) && stepsOn(app, steps, day).length > 0) {
    const { from, to } = rangeOfDay(app, day);
    const latest = stepsOn(app, steps, day).map(({ item, addedAt }) => ({
      at: selectLastTimeBefore(app.db, item.id, to),
      dayBeforeJoining: addedAt === null ? -Infinity : dayAt(app, addedAt) - 1,
    }));
    const missing = latest.filter(({ at }) => at === null || at < from);
    if (missing.length === 0) return Math.max(...latest.map(({ at }) => at ?? from));

    day = Math.min(
      ...missing.map(({ at, dayBeforeJoining }) =>
        Math.max(at === null ? -Infinity : dayAt(app, at), dayBeforeJoining),
      ),
    );
  }
  return null;
}
