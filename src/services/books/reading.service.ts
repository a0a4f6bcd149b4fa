import { selectLogTimes } from '@/db/activity.queries';
import { selectNeighbourPages, selectReading, selectReadings } from '@/db/book.queries';
import { finishedAt, paceOf } from '@/lib/books/pace';
import { isInRange, MAX_TOTAL_PAGES, pageRange, type PageRange } from '@/lib/books/pages';
import { sum } from '@/lib/collections';
import { Refusal } from '@/lib/errors/refusal';
import { daysUpTo } from '@/lib/time/day';
import { listActivity } from '@/services/items/item.service';
import { currentDay, dayAt, dayStartHour } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import type { AppRuntime } from '@/types/app.types';
import type { Reading } from '@/types/book.types';
import type { ItemActivity } from '@/types/item.types';
import type { Log } from '@/types/log.types';

const DAYS_CHARTED = 14;

/** By default the read under way. Null for anything but a paper book. */
export function findReading(
  app: AppRuntime,
  itemId: string,
  readNumber: number | null = null,
): Reading | null {
  return selectReading(app.db, itemId, readNumber);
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

export function checkPageOrder(app: AppRuntime, { itemId, readNumber, page, at, seq }: Log): void {
  if (page === null) return;
  const reading = findReading(app, itemId, readNumber);
  if (reading && !isInRange(page, allowedPages(app, reading, at, seq))) {
    throw new Refusal(`At that time, page ${page} would be out of order.`, 'at');
  }
}

/** What Book detail shows of a paper book. */
export function getReadingDetail(app: AppRuntime, itemId: string) {
  const reading = findReading(app, itemId);
  if (!reading) return null;

  const today = currentDay(app);
  const entries = listEntries(app, { itemId, readNumber: reading.readNumber }, MAX_TOTAL_PAGES);
  const gains = entries.map(({ at, page, previousPage }) => ({
    day: dayAt(app, at),
    pages: page !== null && previousPage !== null ? page - previousPage : 0,
  }));
  const earlierNumbers = Array.from({ length: reading.readNumber - 1 }, (_, index) => index + 1);

  return {
    reading,
    pace: paceOf(reading, today, dayStartHour(app)),
    entries,
    pagesByDay: daysUpTo(dayAt(app, finishedAt(reading) ?? app.now()), DAYS_CHARTED).map((day) => ({
      day,
      count: sum(gains.filter((gain) => gain.day === day).map((gain) => gain.pages)),
    })),
    earlierReads: earlierNumbers.flatMap((number) => findReading(app, itemId, number) ?? []),
  };
}

export type ReadingDetail = NonNullable<ReturnType<typeof getReadingDetail>>;

export function getListening(app: AppRuntime, itemId: string) {
  const times = selectLogTimes(app.db, itemId);
  return { lastAt: times.at(-1) ?? null, days: new Set(times.map((at) => dayAt(app, at))).size };
}

export type WithReading = ItemActivity & { reading: Reading | null };

/** Every item, each paper book with its read under way. */
export function listWithReadings(app: AppRuntime): WithReading[] {
  const readings = new Map(selectReadings(app.db).map((reading) => [reading.itemId, reading]));
  return listActivity(app).map((activity) => ({
    ...activity,
    reading: readings.get(activity.item.id) ?? null,
  }));
}

/** False for what needs a choice first: a list its member, a paper book its page. */
export function logsInOneTap({ item, reading }: WithReading): boolean {
  return item.kind === 'book' ? !reading : item.kind === 'item' || item.kind === 'duration';
}

/** False for a hidden item, and for a book that was finished before today. */
export function isOnToday(app: AppRuntime, { item, reading }: WithReading): boolean {
  const endedAt = reading && finishedAt(reading);
  return !item.hidden && (endedAt === null || dayAt(app, endedAt) >= currentDay(app));
}

/** Books under way, soonest finish first, and finished ones, latest first. */
export function getShelf(app: AppRuntime): { current: WithReading[]; finished: WithReading[] } {
  const books = listWithReadings(app).filter(({ item }) => item.kind === 'book');
  const endOf = ({ reading }: WithReading) => (reading && finishedAt(reading)) ?? 0;
  const daysLeft = ({ reading }: WithReading) =>
    (reading && paceOf(reading, currentDay(app), dayStartHour(app)))?.daysLeft ?? Number.MAX_VALUE;

  return {
    current: books.filter((book) => !endOf(book)).sort((a, b) => daysLeft(a) - daysLeft(b)),
    finished: books.filter(endOf).sort((a, b) => endOf(b) - endOf(a)),
  };
}
