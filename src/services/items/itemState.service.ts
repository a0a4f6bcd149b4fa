import { selectRecentDoses } from '@/db/amount.queries';
import { selectPresentReads } from '@/db/book.queries';
import { hasPages } from '@/lib/books/pace';
import { latestTrueTime } from '@/lib/time/lived';
import { sharedRead } from '@/services/sharedReads';
import { currentDay, dayLived, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Dose, Item, ItemState } from '@/types/item.types';
import type { Day } from '@/types/time.types';
import { listActivity } from './item.service';

export const listItemStates = sharedRead((app): ItemState[] => {
  const todayFrom = rangeOfDay(app, currentDay(app)).from;
  const reads = new Map(selectPresentReads(app.db, todayFrom).map((read) => [read.itemId, read]));
  return listActivity(app).map((activity) => {
    const read = reads.get(activity.item.id);
    return Object.assign(activity, {
      reading: hasPages(read) ? read : null,
      end: read?.end ?? null,
      recent: recentDoses(app, activity.item),
    });
  });
});

function recentDoses(app: AppRuntime, item: Item): Dose[] {
  const hasLimit = item.maxLogs !== null || item.maxAmount !== null;
  return hasLimit ? selectRecentDoses(app.db, item, latestTrueTime(app.now())) : [];
}

export function findItemState(app: AppRuntime, id: string): ItemState | null {
  return listItemStates(app).find(({ item }) => item.id === id) ?? null;
}

/** False for what needs a choice first: a list its member, a paper book its page. */
export function logsInOneTap({ item, reading }: ItemState): boolean {
  return item.kind === 'book' ? !reading : item.kind === 'item' || item.kind === 'duration';
}

/** A hidden item has no such day. A book stays for the day of its last page, and goes at once when marked. */
export function lastDayOnToday(app: AppRuntime, { item, end }: ItemState): Day {
  if (item.hidden) return -Infinity;
  return end ? dayLived(app, end.localAt) - (end.isMarked ? 1 : 0) : Infinity;
}

export function isLeftOut(app: AppRuntime, itemId: string): boolean {
  const state = findItemState(app, itemId);
  return state !== null && lastDayOnToday(app, state) < currentDay(app);
}
