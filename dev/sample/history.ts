import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { insertLog } from '@/db/log.queries';
import { dayStart } from '@/lib/time/day';
import { offsetAt } from '@/lib/time/lived';
import { currentDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { LogChanges } from '@/types/log.types';
import { type Habit, MORNING_STEPS } from './habits';

export interface CreatedHabit extends Habit {
  item: Item;
  memberIds: string[];
  whereabouts: LogChanges[];
}

/** The history ends at whichever of its two limits it reaches first. */
export interface HistorySize {
  days?: number;
  logs?: number;
  seed?: number;
}

/** Writes the habits' logs from today backwards. The same seed gives the same logs. */
export function writeHistory(app: AppRuntime, habits: CreatedHabit[], size: HistorySize): void {
  const { days = Infinity } = size;
  let { logs: remaining = Infinity, seed = 1 } = size;
  const today = currentDay(app);
  const random = () => (seed = (seed * 48_271) % 2_147_483_647) / 2_147_483_647;
  const anyOf = <T>(choices: T[] = []) => choices[Math.floor(random() * choices.length)];

  function maybeLog(habit: CreatedHabit, around: number) {
    const { id: itemId, kind, cooldownMin, countsFrom, maxAmount, usualAmount, unit } = habit.item;
    const at = around + hoursToMilliseconds((random() - 0.5) / 1.5);
    const endAt = kind === 'duration' ? at + hoursToMilliseconds(0.3 + random() / 2) : undefined;
    if (random() > habit.chance || (endAt ?? at) > app.now() || remaining-- <= 0) return;

    insertLog(app.db, {
      id: app.device.newId(),
      itemId,
      at,
      endAt,
      state: 'done',
      cooldownMin,
      createdAt: at,
      offsetMin: offsetAt(at),
      countsFrom,
      maxAmount,
      amount: usualAmount,
      unit,
      scale: habit.item.asks === 'scale' ? Math.ceil(random() * 8) : null,
      memberId: anyOf(habit.memberIds),
      note: random() < 0.3 ? anyOf(habit.notes) : undefined,
      ...anyOf(habit.whereabouts),
    });
  }

  for (let day = today; day > today - days && remaining > 0; day--) {
    for (const habit of habits) {
      if (day === today && MORNING_STEPS.includes(habit.item.name)) continue;
      habit.hours.forEach((hour) => maybeLog(habit, dayStart(day, 0) + hoursToMilliseconds(hour)));
    }
  }
}
