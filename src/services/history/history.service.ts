import { countLogsPerRange } from '@/db/activity.queries';
import { groupBy } from '@/lib/collections';
import { hasFilter } from '@/lib/logs/filter';
import { describeItemsDay } from '@/lib/logs/logText';
import { alphabet } from '@/lib/text/text';
import { daysOfMonth } from '@/lib/time/month';
import { getTotals } from '@/services/logs/amount.service';
import { dayLived, rangeOfDay, rangeOfDays } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import type { AppRuntime } from '@/types/app.types';
import type { LogFilter } from '@/types/log.types';
import type { Day } from '@/types/time.types';

const MAX_LOGS_SUMMED = 10_000;

/** The number of logs on each day of the month that `dayInMonth` is in. */
export function getMonthCounts(app: AppRuntime, dayInMonth: Day): Map<Day, number> {
  const days = daysOfMonth(dayInMonth);
  const ranges = days.map((day) => rangeOfDay(app, day));
  const counts = countLogsPerRange(app.db, ranges);
  return new Map(days.map((day, index) => [day, counts[index] ?? 0]));
}

export interface DaySummary {
  day: Day;
  count: number;
  /** One for each item, such as "Bottle 6 · 540 ml". */
  lines: string[];
}

/** The days from `first` to `last` that have logs, oldest first. */
export function summarizeDays(
  app: AppRuntime,
  filter: LogFilter,
  first: Day,
  last: Day,
): DaySummary[] {
  const range = rangeOfDays(app, first, last);
  const entries = listEntries(app, { ...filter, range }, MAX_LOGS_SUMMED).reverse();

  return [...groupBy(entries, ({ localAt }) => dayLived(app, localAt))].map(([day, ofDay]) => {
    // A day's totals are of all its logs, and a search finds only some.
    const totals = filter.text ? undefined : getTotals(app, day);
    const byItem = [...groupBy(ofDay, ({ itemId }) => itemId)];
    return {
      day,
      count: ofDay.length,
      lines: byItem
        .map(([id, logs]) => describeItemsDay(logs, totals?.get(id)))
        .sort(alphabet.compare),
    };
  });
}

/** The month's count for each day, and with a filter its summary too. */
export function getMonth(app: AppRuntime, filter: LogFilter, dayInMonth: Day) {
  if (!hasFilter(filter)) return { counts: getMonthCounts(app, dayInMonth), summaries: [] };
  const days = daysOfMonth(dayInMonth);
  const summaries = summarizeDays(app, filter, Math.min(...days), Math.max(...days));
  const countOn = (day: Day) => summaries.find((summary) => summary.day === day)?.count ?? 0;
  return { counts: new Map(days.map((day) => [day, countOn(day)])), summaries };
}
