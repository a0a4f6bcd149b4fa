import { countLogsAfter } from '@/db/activity.queries';
import {
  hasNoteWith,
  selectEntries,
  selectLoggableNames,
  type TextMatch,
} from '@/db/timeline.queries';
import { search } from '@/lib/text/search';
import { fold } from '@/lib/text/text';
import { latestTrueTime } from '@/lib/time/lived';
import type { AppRuntime } from '@/types/app.types';
import type { LogCursor, LogEntry, LogFilter } from '@/types/log.types';

export const PAGE_SIZE = 50;

/** Newest first. For the next page, pass the last entry as `after`. */
export function listEntries(
  app: AppRuntime,
  filter: LogFilter = {},
  limit = PAGE_SIZE,
  after?: LogCursor,
): LogEntry[] {
  const typed = new Set(
    fold(filter.text ?? '')
      .split(' ')
      .filter(Boolean),
  );
  const words = [...typed].map((word) => matchText(app, word));
  return selectEntries(app.db, { filter, words, after, limit });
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
  const idsOf = (source: string) =>
    matches.filter((match) => match.source === source).map(({ id }) => id);
  return {
    foldedText,
    itemIds: idsOf('item'),
    memberIds: idsOf('member'),
    placeIds: idsOf('place'),
  };
}

/** How many logs a wrong clock has stamped ahead. */
export function countLogsAhead(app: AppRuntime): number {
  return countLogsAfter(app.db, latestTrueTime(app.now()));
}
