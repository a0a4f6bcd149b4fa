import { livedDay } from '@/lib/time/lived';
import type { Reading } from '@/types/book.types';
import type { Day, LocalTime } from '@/types/time.types';

export interface Pace {
  pagesRead: number;
  /** Calendar days from the first page log to the latest, at least 1. */
  days: number;
  pagesPerDay: number;
  daysLeft: number;
  finishDay: Day;
  /** True while every log is of the same day. */
  isEarlyEstimate: boolean;
}

export const currentPage = (reading: Reading) => reading.latest?.page ?? 0;

/** When the last page was logged, or null while the read is under way. */
export function finishedAt({ latest, totalPages }: Reading): LocalTime | null {
  return latest && latest.page >= totalPages ? latest.localAt : null;
}

export function daysOfReading({ first, latest }: Reading, startHour: number): number {
  const span =
    first && latest ? livedDay(latest.localAt, startHour) - livedDay(first.localAt, startHour) : 0;
  return Math.max(1, span);
}

/**
 * Null with fewer than two logs. The finish counts from today, so it slips while the book lies
 * idle.
 */
export function paceOf(reading: Reading, today: Day, startHour: number): Pace | null {
  const { first, latest, totalPages } = reading;
  if (!first || !latest || latest.page <= first.page) return null;

  const pagesRead = latest.page - first.page;
  const days = daysOfReading(reading, startHour);
  // Multiplying first keeps a whole number of days whole, which dividing by the pace may not.
  const daysLeft = Math.ceil((Math.max(0, totalPages - latest.page) * days) / pagesRead);
  return {
    pagesRead,
    days,
    pagesPerDay: pagesRead / days,
    daysLeft,
    finishDay: today + daysLeft,
    isEarlyEstimate: livedDay(first.localAt, startHour) === livedDay(latest.localAt, startHour),
  };
}
