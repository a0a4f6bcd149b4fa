import { millisecondsInDay } from 'date-fns/constants';
import { byLatestLog } from '@/lib/collections';
import { dayOf, daysUpTo } from '@/lib/time/day';
import { localHourOf, toLocal } from '@/lib/time/lived';
import type { ItemActivity } from '@/types/item.types';
import type { LocalRange, LocalTime } from '@/types/time.types';

const DAYS_LOOKED_BACK = 60;
const MIN_SCORE = 2;

/** The parts of the last 60 days whose hour is within one of the current hour. */
export function scoringWindows(now: number): LocalRange[] {
  const hour = new Date(now).getHours();
  const earliest = toLocal(now) - DAYS_LOOKED_BACK * millisecondsInDay;
  // An hour of -1 or 25 lands on the day next to it, which is how the window wraps midnight.
  return daysUpTo(dayOf(now, 0), DAYS_LOOKED_BACK + 1).map((day) => ({
    from: Math.max(localHourOf(day, hour - 1), earliest),
    to: localHourOf(day, hour + 2),
  }));
}

/**
 * Ranks items by their logs in the scoring windows: a point for each, and another when it fell on
 * this weekday. Ties go to the item that was logged last.
 */
export function rankByScore(
  candidates: ItemActivity[],
  logs: { itemId: string; localAt: LocalTime }[],
  now: number,
): ItemActivity[] {
  const weekday = new Date(now).getDay();
  const scores = new Map<string, number>();
  for (const { itemId, localAt } of logs) {
    scores.set(
      itemId,
      (scores.get(itemId) ?? 0) + (new Date(localAt).getUTCDay() === weekday ? 2 : 1),
    );
  }
  const scoreOf = ({ item }: ItemActivity) => scores.get(item.id) ?? 0;
  return candidates
    .filter((candidate) => scoreOf(candidate) >= MIN_SCORE)
    .sort((a, b) => scoreOf(b) - scoreOf(a) || byLatestLog(a, b));
}
