import { selectLastTimeBefore, selectLocalTimes } from '@/db/activity.queries';
import {
  selectNeighbourPages,
  selectPageMarks,
  selectReadNumberAfter,
  selectReads,
} from '@/db/book.queries';
import { hasPages, paceOf } from '@/lib/books/pace';
import { pageRange, type PageRange } from '@/lib/books/pages';
import { Refusal } from '@/lib/errors/refusal';
import { daysUpTo } from '@/lib/time/day';
import { latestTrueTime } from '@/lib/time/lived';
import { getItem } from '@/services/items/item.service';
import { currentDay, dayLived, dayStartHour, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Read, Reading } from '@/types/book.types';
import type { Day } from '@/types/time.types';

const DAYS_CHARTED = 14;

/** Every read of one book, or of all, oldest first. */
export function listReads(app: AppRuntime, itemId: string | null = null): Read[] {
  return selectReads(app.db, rangeOfDay(app, currentDay(app)).from, itemId);
}

/** By default the present read. Null for anything but a book with pages or percent. */
export function findReading(
  app: AppRuntime,
  itemId: string,
  readNumber: number | null = null,
): Reading | null {
  const read = listReads(app, itemId).findLast(
    (read) => readNumber === null || read.readNumber === readNumber,
  );
  return hasPages(read) ? read : null;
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
  const marks = selectPageMarks(app.db, reading);
  const lastDay = reading.end ? dayLived(app, reading.end.localAt) : today;

  // The first entry has nothing to count from.
  function pageBefore(day: Day): number {
    const { from } = rangeOfDay(app, day);
    return (marks.findLast(({ localAt }) => localAt < from) ?? marks[0])?.page ?? 0;
  }

  return {
    reading,
    marks,
    pace: paceOf(reading, today, dayStartHour(app)),
    pagesByDay: daysUpTo(lastDay, DAYS_CHARTED).map((day) => ({
      day,
      count: pageBefore(day + 1) - pageBefore(day),
    })),
  };
}

export type ReadingDetail = NonNullable<ReturnType<typeof getReadingDetail>>;

export function getListening(app: AppRuntime, itemId: string) {
  const upTo = latestTrueTime(app.now());
  const days = selectLocalTimes(app.db, itemId, upTo).map((time) => dayLived(app, time));
  return { lastAt: selectLastTimeBefore(app.db, itemId, upTo), days: new Set(days).size };
}
