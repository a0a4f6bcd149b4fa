import { countLogsAfter, countLogsPerRange } from '@/db/activity.queries';
import {
  hasNoteWith,
  selectEntries,
  selectLoggableNames,
  type TextMatch,
} from '@/db/timeline.queries';
import { search } from '@/lib/text/search';
import { fold } from '@/lib/text/text';
import { latestTrueTime } from '@/lib/time/lived';
import { daysOfMonth } from '@/lib/time/month';
import { rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { LogCursor, LogEntry, LogFilter } from '@/types/log.types';
import type { Day } from '@/types/time.types';

export const PAGE_SIZE = 50;

/** Newest first. For the next page, pass the last entry as `after`. */
export function listEntries(
  app: AppRuntime,
  filter: LogFilter = {},
  limit = PAGE_SIZE,
  after?: LogCursor,
): LogEntry[] {
  const foldedText = fold(filter.text ?? '');
  const match = foldedText === '' ? null : matchText(app, foldedText);
  return selectEntries(app.db, { filter, match, after, limit });
}

export function findEntry(app: AppRuntime, logId: string): LogEntry | undefined {
  return listEntries(app, { ids: [logId] })[0];
}

function matchText(app: AppRuntime, foldedText: string): TextMatch {
  const named = selectLoggableNames(app.db);
  // A word that stands in a note is no typo: "later" must not bring up every "Water".
  const matches = hasNoteWith(app.db, foldedText)
    ? named.filter(({ name }) => fold(name).includes(foldedText))
    : search(named, foldedText, ({ name }) => name);
  return {
    foldedText,
    itemIds: matches.filter((match) => match.source === 'item').map(({ id }) => id),
    memberIds: matches.filter((match) => match.source === 'member').map(({ id }) => id),
  };
}

/** The number of logs on each day of the month that `dayInMonth` is in. */
export function getMonthCounts(app: AppRuntime, dayInMonth: Day): Map<Day, number> {
  const days = daysOfMonth(dayInMonth);
  const ranges = days.map((day) => rangeOfDay(app, day));
  const counts = countLogsPerRange(app.db, ranges);
  return new Map(days.map((day, index) => [day, counts[index] ?? 0]));
}

/** How many logs a wrong clock has stamped ahead. */
export function countLogsAhead(app: AppRuntime): number {
  return countLogsAfter(app.db, latestTrueTime(app.now()));
}
