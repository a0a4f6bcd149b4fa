import { selectLastTimeBefore, selectLogTimes } from '@/db/activity.queries';
import { selectNeighbourPages, selectReading, selectReadNumberAfter } from '@/db/book.queries';
import { finishedAt, paceOf } from '@/lib/books/pace';
import { pageRange, type PageRange } from '@/lib/books/pages';
import { byLatestLog, sum } from '@/lib/collections';
import { Refusal } from '@/lib/errors/refusal';
import { MAX_TOTAL_PAGES } from '@/lib/limits';
import { daysUpTo } from '@/lib/time/day';
import { latestTrueTime, toLocal } from '@/lib/time/lived';
import { getItem } from '@/services/items/item.service';
import { listItemStates } from '@/services/items/itemState.service';
import { currentDay, dayLived, dayStartHour } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import type { AppRuntime } from '@/types/app.types';
import type { Reading } from '@/types/book.types';
import type { ItemState } from '@/types/item.types';

const DAYS_CHARTED = 14;

/** By default the read under way. Null for anything but a paper book. */
export function findReading(
  app: AppRuntime,
  itemId: string,
  readNumber: number | null = null,
): Reading | null {
  return selectReading(app.db, itemId, readNumber);
}

export function getReading(
  app: AppRuntime,
  itemId: string,
  readNumber: number | null = null,
): Reading {
  const reading = findReading(app, itemId, readNumber);
  if (!reading) throw new Refusal(`${getItem(app, itemId).name} has no pages.`);
  return reading;
}

/** The read that was under way at a time, which is the one that a forgotten page joins. */
export function getReadingAt(app: AppRuntime, itemId: string, at: number): Reading {
  return getReading(app, itemId, selectReadNumberAfter(app.db, itemId, at));
}

/** The pages that fit at a time. A log that is not saved yet comes after others of that time. */
export function allowedPages(
  app: AppRuntime,
  reading: Reading,
  at: number,
  seq = Number.MAX_SAFE_INTEGER,
): PageRange {
  const { before, after } = selectNeighbourPages(app.db, reading, { at, seq });
  return pageRange(before, after, reading.totalPages);
}

/** What Book detail shows of a paper book. */
export function getReadingDetail(app: AppRuntime, itemId: string) {
  const reading = findReading(app, itemId);
  if (!reading) return null;

  const today = currentDay(app);
  const entries = listEntries(app, { itemId, readNumber: reading.readNumber }, MAX_TOTAL_PAGES);
  const gains = entries.map(({ localAt, page, previousPage }) => ({
    day: dayLived(app, localAt),
    pages: page !== null && previousPage !== null ? page - previousPage : 0,
  }));
  const earlierNumbers = Array.from({ length: reading.readNumber - 1 }, (_, index) => index + 1);

  return {
    reading,
    pace: paceOf(reading, today, dayStartHour(app)),
    entries,
    pagesByDay: daysUpTo(
      dayLived(app, finishedAt(reading) ?? toLocal(app.now())),
      DAYS_CHARTED,
    ).map((day) => ({
      day,
      count: sum(gains.filter((gain) => gain.day === day).map((gain) => gain.pages)),
    })),
    earlierReads: earlierNumbers.flatMap((number) => findReading(app, itemId, number) ?? []),
  };
}

export type ReadingDetail = NonNullable<ReturnType<typeof getReadingDetail>>;

export function getListening(app: AppRuntime, itemId: string) {
  const upTo = latestTrueTime(app.now());
  const days = selectLogTimes(app.db, 'localAt', itemId, upTo).map((time) => dayLived(app, time));
  return { lastAt: selectLastTimeBefore(app.db, itemId, upTo), days: new Set(days).size };
}

/** Books under way, soonest finish first, and finished ones, latest first. */
export function getShelf(app: AppRuntime): { current: ItemState[]; finished: ItemState[] } {
  const books = listItemStates(app).filter(({ item }) => item.kind === 'book');
  const isFinished = ({ reading }: ItemState) => reading !== null && finishedAt(reading) !== null;

  function daysLeft({ reading }: ItemState): number {
    const pace = reading && paceOf(reading, currentDay(app), dayStartHour(app));
    return pace ? pace.daysLeft : Number.MAX_VALUE;
  }

  return {
    current: books.filter((book) => !isFinished(book)).sort((a, b) => daysLeft(a) - daysLeft(b)),
    finished: books.filter(isFinished).sort(byLatestLog),
  };
}
