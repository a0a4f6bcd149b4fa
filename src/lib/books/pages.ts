import { Refusal } from '@/lib/errors/refusal';
import { toWholeNumber } from '@/lib/text/numbers';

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

export function parsePage(text: string, range: PageRange): number {
  const { min, max } = range;
  const page = toWholeNumber(text);
  if (min > max) throw new Refusal('No page is left to log at that time.', 'page');
  if (page === null || !isInRange(page, range)) {
    const allowed = min === max ? `page ${min}` : `a page from ${min} to ${max}`;
    throw new Refusal(`Enter ${allowed}.`, 'page');
  }
  return page;
}

export const isInRange = (page: number, { min, max }: PageRange) => page >= min && page <= max;
