import { Refusal } from '@/lib/errors/refusal';
import { toWholeNumber } from '@/lib/text/numbers';
import type { Reading } from '@/types/book.types';
import { formatPosition, pageLabel } from './bookText';

export interface PageRange {
  min: number;
  max: number;
}

/**
 * A page lies above the one logged before it, and below the one after it or else within the book.
 */
export function pageRange(
  before: number | null,
  after: number | null,
  totalPages: number,
): PageRange {
  return { min: (before ?? 0) + 1, max: after === null ? totalPages : after - 1 };
}

export function parsePage(text: string, range: PageRange, reading: Reading): number {
  const { min, max } = range;
  const noun = pageLabel(reading).toLowerCase();
  const page = toWholeNumber(reading.isPercent ? text.replace('%', '') : text);
  if (min > max) throw new Refusal(`No ${noun} is left to log at that time.`, 'page');
  if (page === null || !isInRange(page, range)) {
    const allowed =
      min === max
        ? formatPosition(min, reading)
        : `a ${reading.isPercent ? 'whole ' : ''}${noun} from ${min} to ${max}`;
    throw new Refusal(`Enter ${allowed}.`, 'page');
  }
  return page;
}

export const isInRange = (page: number, { min, max }: PageRange) => page >= min && page <= max;
