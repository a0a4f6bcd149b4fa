import { selectRecentDoses } from '@/db/amount.queries';
import { selectReadings } from '@/db/book.queries';
import { finishedAt } from '@/lib/books/pace';
import { latestTrueTime } from '@/lib/time/lived';
import { currentDay, dayLived } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Dose, Item, ItemState } from '@/types/item.types';
import type { Day } from '@/types/time.types';
import { listActivity } from './item.service';

/** Every item, each paper book with its read under way. */
export function listItemStates(app: AppRuntime): ItemState[] {
  const readings = new Map(selectReadings(app.db).map((reading) => [reading.itemId, reading]));
  return listActivity(app).map((activity) =>
    Object.assign(activity, {
      reading: readings.get(activity.item.id) ?? null,
      recent: recentDoses(app, activity.item),
    }),
  );
}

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

/** A hidden item has no such day, and a book's is the day on which it ended. */
export function lastDayOnToday(app: AppRuntime, { item, reading }: ItemState): Day {
  if (item.hidden) return -Infinity;
  const endedAt = reading && finishedAt(reading);
  return endedAt === null ? Infinity : dayLived(app, endedAt);
}

export function isLeftOut(app: AppRuntime, itemId: string): boolean {
  const state = findItemState(app, itemId);
  return state !== null && lastDayOnToday(app, state) < currentDay(app);
}
