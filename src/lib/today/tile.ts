import type { describeTarget } from '@/lib/books/bookText';
import { latest } from '@/lib/collections';
import { isDone, type RoutineStep } from '@/lib/routines/steps';
import type { GroupColor, ItemState } from '@/types/item.types';
import type { Totals } from '@/types/log.types';
import type { ReminderFacts } from '@/types/reminder.types';

/** All that a tile on Today shows. */
export interface Tile extends ItemState {
  /** Set for a routine. */
  steps: { name: string; icon: string; isDone: boolean }[] | null;
  reminders: ReminderFacts[];
  totals: Totals | undefined;
  color: GroupColor | undefined;
  /** Set for a book with a day to finish by. */
  target: ReturnType<typeof describeTarget>;
}

/** A routine has no logs of its own, so its time is that of today's last step, or of its last run. */
export function toTile(
  state: ItemState,
  steps: RoutineStep[],
  rest: Pick<Tile, 'reminders' | 'totals' | 'target' | 'color'>,
): Tile {
  const tile = Object.assign({ steps: null }, state, rest);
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
