import { selectRecentAmounts, selectTotals } from '@/db/amount.queries';
import { latestTrueTime } from '@/lib/time/lived';
import { currentDay, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { Totals } from '@/types/log.types';

const RECENT_AMOUNTS_OFFERED = 5;

/** What each item's logs add up to on a day, by its id. */
export function getTotals(app: AppRuntime, day = currentDay(app)): Map<string, Totals> {
  return selectTotals(app.db, rangeOfDay(app, day), latestTrueTime(app.now()));
}

/** Smallest first, so that they keep their places from one tap to the next. */
export function listRecentAmounts(app: AppRuntime, item: Item): number[] {
  const distinct = [...new Set(selectRecentAmounts(app.db, item))];
  return distinct.slice(0, RECENT_AMOUNTS_OFFERED).sort((a, b) => a - b);
}
