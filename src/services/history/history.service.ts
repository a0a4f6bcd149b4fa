import { countLogsPerRange, selectLastLived } from '@/db/activity.queries';
import { selectItems } from '@/db/item.queries';
import { groupBy } from '@/lib/collections';
import { hasFilter, isInScope } from '@/lib/logs/filter';
import { describeItemsDay } from '@/lib/logs/logText';
import { alphabet } from '@/lib/text/text';
import { daysFrom } from '@/lib/time/day';
import { latestTrueTime } from '@/lib/time/lived';
import { daysOfMonth } from '@/lib/time/month';
import { getTotals } from '@/services/logs/amount.service';
import { currentDay, dayLived, rangeOfDay, rangeOfDays } from '@/services/time/day.service';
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

/** Today, unless a flight west has left logs on a date that has not begun here. */
export function getLastDay(app: AppRuntime): Day {
  const lastLived = selectLastLived(app.db, latestTrueTime(app.now()));
  const today = currentDay(app);
  return lastLived === null ? today : Math.max(today, dayLived(app, lastLived));
}

export interface DaySummary {
  day: Day;
  count: number;
  /** One for each item, such as "Bottle 6 · 540 ml". */
  lines: string[];
}

/** The days from `first` to `last` that have logs, or a duration's time. Oldest first. */
export function summarizeDays(
  app: AppRuntime,
  filter: LogFilter,
  first: Day,
  last: Day,
): DaySummary[] {
  const range = rangeOfDays(app, first, last);
  const entries = listEntries(app, { ...filter, range }, MAX_LOGS_SUMMED);
  const entriesByDay = groupBy(entries, ({ localAt }) => dayLived(app, localAt));
  const items = selectItems(app.db).filter((item) => isInScope(item, filter));

  function summarize(day: Day): DaySummary {
    const ofDay = entriesByDay.get(day) ?? [];
    const logs = groupBy(ofDay, ({ itemId }) => itemId);
    // A day's totals are of all its logs, and a search finds only some.
    const totals = filter.text ? undefined : getTotals(app, day);
    const lines = items
      .filter(({ id }) => logs.has(id) || totals?.has(id))
      .map(({ id, name }) => describeItemsDay(name, logs.get(id) ?? [], totals?.get(id)));
    return { day, count: ofDay.length, lines: lines.sort(alphabet.compare) };
  }

  return daysFrom(first, last - first + 1)
    .map(summarize)
    .filter(({ lines }) => lines.length > 0);
}

/** The month's count for each day, and with a filter its summary too. */
export function getMonth(app: AppRuntime, filter: LogFilter, dayInMonth: Day) {
  if (!hasFilter(filter)) return { counts: getMonthCounts(app, dayInMonth), summaries: [] };
  const days = daysOfMonth(dayInMonth);
  const summaries = summarizeDays(app, filter, Math.min(...days), Math.max(...days));
  const countOn = (day: Day) => summaries.find((summary) => summary.day === day)?.count ?? 0;
  return { counts: new Map(days.map((day) => [day, countOn(day)])), summaries };
}
