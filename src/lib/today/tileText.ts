import { formatPages } from '@/lib/books/bookText';
import { finishedAt } from '@/lib/books/pace';
import { formatLastLog } from '@/lib/items/itemText';
import { cooldownMinutesLeft } from '@/lib/logs/cooldown';
import { summarizeReminders } from '@/lib/reminders/reminderText';
import { joinParts } from '@/lib/text/text';
import { formatMinutes } from '@/lib/time/elapsed';
import type { Tile } from '@/types/today.types';

/** "1h 30m left", or null outside a cooldown. */
export function describeCooldown({ item, lastAt }: Pick<Tile, 'item' | 'lastAt'>, now: number) {
  const minutes = cooldownMinutesLeft(now, lastAt, item.cooldownMin);
  return minutes > 0 ? `${formatMinutes(minutes)} left` : null;
}

/** A routine has no time of its own until its last step is done. */
function describeElapsed(
  { runningSince, stepCount, todayCount, lastAt }: Tile,
  now: number,
): string {
  if (runningSince !== null) return 'running';
  if (stepCount === 0) return 'no steps yet';
  if (stepCount !== null && todayCount < stepCount) return `${stepCount - todayCount} to go`;
  return formatLastLog(lastAt, now);
}

/** All the text on a tile. */
export function describeTile(tile: Tile, now: number) {
  const { item, todayCount, reading } = tile;
  const target = tile.stepCount ?? item.goalPerDay;
  const isMet = reading
    ? finishedAt(reading) !== null
    : target !== null && target > 0 && todayCount >= target;
  const elapsed = describeElapsed(tile, now);
  const count = target === null ? String(todayCount) : `${todayCount}/${target}`;
  const cooldown = describeCooldown(tile, now);
  const { hasReminder, overdue } = summarizeReminders(tile.reminders, now);

  const spoken = [
    item.name,
    elapsed,
    reading ? `page ${formatPages(reading)}` : `${count} today`,
    isMet && 'done',
    cooldown && `cooldown ${cooldown}`,
    overdue ?? (hasReminder && 'reminder set'),
  ];
  return { elapsed, count, isMet, cooldown, hasReminder, overdue, label: joinParts(spoken, ', ') };
}

export type TileText = ReturnType<typeof describeTile>;
