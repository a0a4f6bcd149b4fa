import { countLogsAfter } from '@/db/activity.queries';
import {
  hasNoteWith,
  selectEntries,
  selectLoggableNames,
  selectSeqs,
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
  return selectEntries(app.db, findSeqs(app, filter, limit, after));
}

function findSeqs(app: AppRuntime, filter: LogFilter, limit: number, after?: LogCursor): number[] {
  const typed = new Set(
    fold(filter.text ?? '')
      .split(' ')
      .filter(Boolean),
  );
  const words = [...typed].map((word) => matchText(app, word));
  return selectSeqs(app.db, { filter, words, after, limit });
}

/** For a list of any depth: which logs it has, and each one's entry, read with its page when first wanted. */
export function openLogList(app: AppRuntime, filter: LogFilter, limit: number) {
  const seqs = findSeqs(app, filter, limit);
  const pages: LogEntry[][] = [];

  function entryAt(index: number): LogEntry | undefined {
    const page = Math.floor(index / PAGE_SIZE);
    pages[page] ??= selectEntries(app.db, seqs.slice(page * PAGE_SIZE, (page + 1) * PAGE_SIZE));
    return pages[page].find(({ seq }) => seq === seqs[index]);
  }
  return { seqs, entryAt };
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
