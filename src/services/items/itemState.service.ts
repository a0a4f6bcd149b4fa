import { selectRecentDoses } from '@/db/amount.queries';
import { selectReadings } from '@/db/book.queries';
import { finishedAt } from '@/lib/books/pace';
import { latestTrueTime } from '@/lib/time/lived';
import { currentDay, dayLived } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Dose, Item, ItemState } from '@/types/item.types';
import { listActivity } from './item.service';

/** Every item, each paper book with its read under way. */
export function listItemStates(app: AppRuntime): ItemState[] {
  const readings = new Map(selectReadings(app.db).map((reading) => [reading.itemId, reading]));
  return listActivity(app).map((activity) => ({
    ...activity,
    reading: readings.get(activity.item.id) ?? null,
    recent: recentDoses(app, activity.item),
  }));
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

/** False for a hidden item, and for a book that was finished before today. */
export function isOnToday(app: AppRuntime, { item, reading }: ItemState): boolean {
  const endedAt = reading && finishedAt(reading);
  return !item.hidden && (endedAt === null || dayLived(app, endedAt) >= currentDay(app));
}
