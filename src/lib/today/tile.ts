import { formatPages } from '@/lib/books/bookText';
import { finishedAt } from '@/lib/books/pace';
import { latest } from '@/lib/collections';
import { formatLastLog } from '@/lib/items/itemText';
import { describeLimit, describeNextFit, describeTotals } from '@/lib/logs/amountText';
import { cooldownMinutesLeft } from '@/lib/logs/cooldown';
import { summarizeReminders } from '@/lib/reminders/reminderText';
import { isDone, type RoutineStep } from '@/lib/routines/steps';
import { joinParts } from '@/lib/text/text';
import { formatMinutes } from '@/lib/time/elapsed';
import type { ItemState } from '@/types/item.types';
import type { Totals } from '@/types/log.types';
import type { ReminderFacts } from '@/types/reminder.types';

/** All that a tile on Today shows. */
export interface Tile extends ItemState {
  /** Set for a routine. */
  steps: { name: string; icon: string; isDone: boolean }[] | null;
  reminders: ReminderFacts[];
  totals: Totals | undefined;
}

/** A routine has no logs of its own, so its time is that of today's last step, or of its last run. */
export function toTile(
  state: ItemState,
  steps: RoutineStep[],
  reminders: ReminderFacts[],
  totals?: Totals,
): Tile {
  const tile = Object.assign({ reminders, totals, steps: null }, state);
  if (state.item.kind !== 'routine') return tile;
  return {
    ...tile,
    steps: steps.map((step) => ({
      name: step.memberName ?? step.item.name,
      icon: step.item.icon,
      isDone: isDone(step),
    })),
    lastAt: latest(steps.map(({ doneBy }) => doneBy && doneBy.at)) ?? state.lastAt,
  };
}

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

/** All the text on a tile. */
export function describeTile(tile: Tile, now: number, uses24h: boolean) {
  const { item, steps, reading } = tile;
  const done = steps ? steps.filter((step) => step.isDone).length : tile.todayCount;
  const target = steps ? steps.length : item.goalPerDay;
  const isMet = reading
    ? finishedAt(reading) !== null
    : target !== null && target > 0 && done >= target;
  const elapsed = describeElapsed(tile, now);
  const count = target === null ? String(done) : `${done}/${target}`;
  const cooldown = describeCooldown(tile, now);
  const total = tile.totals && describeTotals(tile.totals);
  const limit = describeLimit(tile, now);
  const nextFit = describeNextFit(tile, now, uses24h);
  const lastMember =
    item.kind === 'list' && tile.lastAt !== null ? `last ${tile.lastMemberName ?? 'a mix'}` : null;
  const { hasReminder, overdue } = summarizeReminders(tile.reminders, now);

  const spoken = [
    item.name,
    elapsed,
    reading ? `page ${formatPages(reading)}` : `${count} today`,
    total,
    limit,
    nextFit,
    lastMember,
    isMet && 'done',
    cooldown && `cooldown ${cooldown}`,
    overdue ?? (hasReminder && 'reminder set'),
  ];
  const tally = limit ?? (total ? `${tile.todayCount} · ${total}` : null);
  return {
    elapsed,
    count,
    tally,
    nextFit,
    lastMember,
    isMet,
    cooldown,
    hasReminder,
    overdue,
    label: joinParts(spoken, ', '),
  };
}

export type TileText = ReturnType<typeof describeTile>;
