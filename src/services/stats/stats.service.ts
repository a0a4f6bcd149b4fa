import { countLogsPerRange, selectLogTimes } from '@/db/activity.queries';
import { averageGapMinutes, countByHour, streakDays } from '@/lib/stats/stats';
import { daysUpTo, weekStart } from '@/lib/time/day';
import { latestTrueTime } from '@/lib/time/lived';
import { currentDay, dayStartHour, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Day } from '@/types/time.types';

const DAYS_SHOWN = 14;
const WEEKS_SHOWN = 12;

export interface PeriodCount {
  /** The period's first day. */
  day: Day;
  count: number;
}

function timesOf(app: AppRuntime, column: 'at' | 'localAt', itemId: string): number[] {
  return selectLogTimes(app.db, column, itemId, latestTrueTime(app.now()));
}

export function getSummary(app: AppRuntime, itemId: string) {
  const times = timesOf(app, 'at', itemId);
  return {
    total: times.length,
    averageGapMin: averageGapMinutes(times),
    streak: streakDays(timesOf(app, 'localAt', itemId), currentDay(app), dayStartHour(app)),
  };
}

export function getCounts(app: AppRuntime, itemId: string) {
  const today = currentDay(app);
  const thisWeek = weekStart(today, app.status.getState().firstWeekday);
  const weeks = Array.from({ length: WEEKS_SHOWN }, (_, back) => thisWeek - 7 * back).reverse();

  function countPeriods(firstDays: Day[], length: number): PeriodCount[] {
    const ranges = firstDays.map((day) => ({
      from: rangeOfDay(app, day).from,
      to: rangeOfDay(app, day + length).from,
    }));
    const counts = countLogsPerRange(app.db, ranges, itemId);
    return firstDays.map((day, index) => ({ day, count: counts[index] ?? 0 }));
  }

  return {
    byDay: countPeriods(daysUpTo(today, DAYS_SHOWN), 1),
    byWeek: countPeriods(weeks, 7),
    byHour: countByHour(timesOf(app, 'localAt', itemId)),
  };
}
