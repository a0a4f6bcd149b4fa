import { formatPages } from '@/lib/books/bookText';
import { currentPage } from '@/lib/books/pace';
import { formatLastLog } from '@/lib/items/itemText';
import { describeLimit, describeNextFit, describeTotals } from '@/lib/logs/amountText';
import { cooldownMinutesLeft } from '@/lib/logs/cooldown';
import { summarizeReminders } from '@/lib/reminders/reminderText';
import { joinParts } from '@/lib/text/text';
import { formatMinutes } from '@/lib/time/elapsed';
import type { Tile } from './tile';

/** "1h 30m left", or null outside a cooldown. */
export function describeCooldown({ item, lastAt }: Pick<Tile, 'item' | 'lastAt'>, now: number) {
  const minutes = cooldownMinutesLeft(now, lastAt, item.cooldownMin);
  return minutes > 0 ? `${formatMinutes(minutes)} left` : null;
}

function describeElapsed({ runningSince, steps, lastAt }: Tile, now: number): string {
  if (runningSince !== null) return 'running';
  if (steps?.length === 0) return 'no steps yet';
  const left = steps?.filter((step) => !step.isDone).length;
  if (left) return `${left} to go`;
  return formatLastLog(lastAt, now);
}

/** What the ring shows: the book's or the goal's progress, else the cooldown that is left, else the time until it is due. */
function ringOf(
  { item, reading, lastAt }: Tile,
  goalShare: number | null,
  dueAt: number | null,
  now: number,
): number | null {
  if (reading) return currentPage(reading) / reading.totalPages;
  if (goalShare !== null) return goalShare;
  const minutesLeft = cooldownMinutesLeft(now, lastAt, item.cooldownMin);
  if (item.cooldownMin !== null && (minutesLeft > 0 || dueAt === null))
    return minutesLeft / item.cooldownMin;
  return lastAt === null || dueAt === null ? null : Math.min(1, (now - lastAt) / (dueAt - lastAt));
}

function countOfDay({ item, steps, reading, todayCount }: Tile) {
  const done = steps ? steps.filter((step) => step.isDone).length : todayCount;
  const goal = steps ? steps.length : item.goalPerDay;
  const isMet = reading ? reading.end !== null : done >= (goal || Infinity);
  return {
    count: goal === null ? String(done) : `${done}/${goal}`,
    goalShare: goal ? done / goal : null,
    isMet,
    isDone: goal === null ? done > 0 : isMet,
  };
}

/** "3/8 · 750 ml", "800/1200 mg", "2 · last Apple" or "3 today". */
function describeTally(
  tile: Tile,
  count: string,
  details: string,
  limit: string | null,
): string | null {
  const hasGoal = tile.item.goalPerDay !== null;
  if (tile.reading) return formatPages(tile.reading);
  if (limit !== null) return joinParts([hasGoal && count, limit]);
  if (details !== '') return joinParts([count, details]);
  return count === '0' ? null : `${count} today`;
}

/** All that a tile shows. Its values are flat, so that a tile redraws only when one of them changes. */
export function describeTile(tile: Tile, now: number, uses24h: boolean) {
  const { item, reading, target } = tile;
  const { count, goalShare, isMet, isDone } = countOfDay(tile);
  const { hasReminder, overdue, due, dueAt } = summarizeReminders(tile.reminders, now);
  const elapsed = describeElapsed(tile, now);
  const cooldown = describeCooldown(tile, now);
  const total = tile.totals && describeTotals(tile.totals);
  const limit = describeLimit(tile, now);
  const nextFit = describeNextFit(tile, now, uses24h);
  const lastMember =
    item.kind === 'list' && tile.lastAt !== null && `last ${tile.lastMemberName ?? 'a mix'}`;

  const spoken = [
    item.name,
    elapsed,
    reading ? `${reading.isPercent ? '' : 'page '}${formatPages(reading)}` : `${count} today`,
    target?.today,
    target?.outlook,
    total,
    limit,
    nextFit,
    lastMember,
    isMet && 'done',
    cooldown && `cooldown ${cooldown}`,
    due ?? (hasReminder && 'reminder set'),
  ];
  return {
    elapsed,
    count,
    tally: describeTally(tile, count, joinParts([total, lastMember]), limit),
    nextFit,
    cooldown,
    due,
    overdue,
    isMet,
    isDone,
    ring: ringOf(tile, goalShare, dueAt, now),
    label: joinParts(spoken, ', '),
  };
}

export type TileText = ReturnType<typeof describeTile>;
