import { livedDay } from '@/lib/time/lived';
import type { Book, PageMark, Read, ReadEnd, Reading } from '@/types/book.types';
import type { Day, LocalTime } from '@/types/time.types';

const IDLE_DAYS = 7;

export interface Pace {
  pagesRead: number;
  /** Calendar days from the first page log to the latest, at least 1. */
  days: number;
  pagesPerDay: number;
  daysLeft: number;
  /** Null after a week without a log, when nobody knows the day that reading resumes. */
  finishDay: Day | null;
  /** True while every log is of the same day. */
  isEarlyEstimate: boolean;
}

export const hasPages = (read?: Read): read is Reading => Boolean(read?.totalPages);

export const currentPage = (reading: Reading) => reading.latest?.page ?? 0;

/** A read ends when the user says so, or with its last page. */
export function endOf(
  { markedAs, markedAt, totalPages }: Pick<Book, 'markedAs' | 'markedAt' | 'totalPages'>,
  latest: PageMark | null,
): ReadEnd | null {
  if (markedAs !== null && markedAt !== null)
    return { how: markedAs, localAt: markedAt, isMarked: true };
  if (!latest || totalPages === null || latest.page < totalPages) return null;
  return { how: 'finished', localAt: latest.localAt, isMarked: false };
}

/** Calendar days, at least 1. */
export function daysBetween(from: LocalTime, to: LocalTime, startHour: number): number {
  return Math.max(1, livedDay(to, startHour) - livedDay(from, startHour));
}

/**
 * Null with fewer than two logs. The finish counts from today, so it slips while the book lies
 * idle.
 */
export function paceOf(reading: Reading, today: Day, startHour: number): Pace | null {
  const { first, latest, totalPages } = reading;
  if (!first || !latest || latest.page <= first.page) return null;

  const pagesRead = latest.page - first.page;
  const days = daysBetween(first.localAt, latest.localAt, startHour);
  // Multiplying first keeps a whole number of days whole, which dividing by the pace may not.
  const daysLeft = Math.ceil((Math.max(0, totalPages - latest.page) * days) / pagesRead);
  return {
    pagesRead,
    days,
    pagesPerDay: pagesRead / days,
    daysLeft,
    finishDay: today - livedDay(latest.localAt, startHour) < IDLE_DAYS ? today + daysLeft : null,
    isEarlyEstimate: livedDay(first.localAt, startHour) === livedDay(latest.localAt, startHour),
  };
}

/** What finishing by the chosen day takes. It counts from this morning, so it holds still all day. */
export function targetOf({ finishBy, totalPages, pageBeforeToday }: Reading, today: Day) {
  if (finishBy === null || finishBy < today) return null;
  const pagesPerDay = Math.ceil((totalPages - pageBeforeToday) / (finishBy - today + 1));
  return { pagesPerDay, pageToday: pageBeforeToday + pagesPerDay };
}
