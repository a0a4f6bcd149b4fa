import { hasPages, paceOf } from '@/lib/books/pace';
import { groupBy, sum } from '@/lib/collections';
import { dateOf } from '@/lib/time/day';
import { listActivity } from '@/services/items/item.service';
import { currentDay, dayLived, dayStartHour } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Read } from '@/types/book.types';
import type { ItemActivity } from '@/types/item.types';
import { listReads } from './reading.service';

export interface ShelvedRead {
  book: ItemActivity;
  read: Read;
}

export interface ShelfYear {
  year: number;
  /** Of the books that are counted in pages. */
  pages: number;
  reads: ShelvedRead[];
}

/** Books under way, soonest finish first, then stopped and finished ones, latest first. */
export function getShelf(app: AppRuntime) {
  const readsByBook = groupBy(listReads(app), ({ itemId }) => itemId);
  const all = listActivity(app)
    .flatMap((book) => (readsByBook.get(book.item.id) ?? []).map((read) => ({ book, read })))
    .sort((a, b) => endedAt(b) - endedAt(a));
  const present = all.filter(({ read }) => readsByBook.get(read.itemId)?.at(-1) === read);
  const finished = all.filter(({ read }) => read.end?.how === 'finished');

  function daysLeft({ read }: ShelvedRead): number {
    const pace = hasPages(read) && paceOf(read, currentDay(app), dayStartHour(app));
    return pace ? pace.daysLeft : Number.MAX_VALUE;
  }

  const byYear = groupBy(finished, (shelved) =>
    dateOf(dayLived(app, endedAt(shelved))).getFullYear(),
  );
  return {
    reading: present.filter(({ read }) => !read.end).sort((a, b) => daysLeft(a) - daysLeft(b)),
    stopped: present.filter(({ read }) => read.end?.how === 'stopped'),
    years: [...byYear].map(([year, reads]): ShelfYear => ({
      year,
      reads,
      pages: sum(reads.map(pagesOf)),
    })),
  };
}

const endedAt = ({ read }: ShelvedRead) => read.end?.localAt ?? 0;

const pagesOf = ({ read }: ShelvedRead) =>
  hasPages(read) && !read.isPercent ? read.totalPages : 0;
