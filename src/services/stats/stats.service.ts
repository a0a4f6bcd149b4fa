import { millisecondsInMinute } from 'date-fns/constants';
import {
  countDaysInARow,
  selectFirstLived,
  selectLocalTimes,
  selectSpan,
} from '@/db/activity.queries';
import { selectMeasuredLogs } from '@/db/amount.queries';
import { selectReminders } from '@/db/reminder.queries';
import { type Measure, MEASURES } from '@/lib/stats/measures';
import { countByHour } from '@/lib/stats/stats';
import { weekStart } from '@/lib/time/day';
import { MINUTES_IN } from '@/lib/time/interval';
import { latestTrueTime } from '@/lib/time/lived';
import { currentDay, dayLived, rangeOfDay, rangeOfDays } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { Reminder } from '@/types/reminder.types';
import type { Day, LocalTime } from '@/types/time.types';

const DAYS_SHOWN = 14;
const WEEKS_SHOWN = 12;

export interface Chart {
  /** Each period's first day, and its value. */
  periods: { day: Day; value: number }[];
  total: number;
  /** For a period, since the item's first log. */
  average: number;
}

export function getSummary(app: AppRuntime, itemId: string) {
  const upTo = latestTrueTime(app.now());
  const today = rangeOfDay(app, currentDay(app));
  const { count, ms } = selectSpan(app.db, itemId, upTo);
  const streakUntil = (end: LocalTime) => countDaysInARow(app.db, itemId, end, upTo);
  return {
    total: count,
    averageGapMin: count < 2 ? null : Math.round(ms / (count - 1) / millisecondsInMinute),
    // A today with no log yet does not break it.
    streak: streakUntil(today.to) || streakUntil(today.from),
  };
}

/** A streak means something only for what the user wants to do every day. */
export function isDailyHabit(app: AppRuntime, item: Item): boolean {
  const isDaily = ({ itemId, type, minutes }: Reminder) =>
    itemId === item.id && (type === 'dailyAt' || minutes === MINUTES_IN.day);
  return item.goalPerDay !== null || selectReminders(app.db).some(isDaily);
}

export function getCountsByHour(app: AppRuntime, itemId: string): number[] {
  return countByHour(selectLocalTimes(app.db, itemId, latestTrueTime(app.now())));
}

/** Null before the first log. */
export function getCharts(app: AppRuntime, item: Item, measure: Measure) {
  const firstLog = selectFirstLived(app.db, item.id);
  if (firstLog === null) return null;

  const today = currentDay(app);
  const firstDay = dayLived(app, firstLog);
  const firstWeek = weekStart(today, app.status.getState().firstWeekday) - 7 * (WEEKS_SHOWN - 1);
  const rangeOf = (day: Day, days: number) => rangeOfDays(app, day, day + days - 1);
  const logs = selectMeasuredLogs(
    app.db,
    item,
    rangeOfDay(app, firstWeek - 1).from,
    latestTrueTime(app.now()),
  );
  const { valueIn } = MEASURES[measure];

  function chartOf(start: Day, count: number, days: number): Chart {
    const starts = Array.from({ length: count }, (_, index) => start + index * days);
    const total = valueIn(logs, rangeOf(start, count * days));
    const daysLived = Math.max(1, today + 1 - Math.max(start, firstDay));
    return {
      periods: starts.map((day) => ({ day, value: valueIn(logs, rangeOf(day, days)) })),
      total,
      average: measure === 'score' ? total : total / Math.max(1, daysLived / days),
    };
  }

  return {
    measures: (Object.keys(MEASURES) as Measure[]).filter((name) => logs.some(MEASURES[name].isIn)),
    byDay: chartOf(today + 1 - DAYS_SHOWN, DAYS_SHOWN, 1),
    byWeek: chartOf(firstWeek, WEEKS_SHOWN, 7),
  };
}
