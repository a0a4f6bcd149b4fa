import { latest } from '@/lib/collections';
import { type Tile, toTile } from '@/lib/today/tile';
import { listGroups } from '@/services/groups/group.service';
import { isOnToday, listItemStates } from '@/services/items/itemState.service';
import { getTotals } from '@/services/logs/amount.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { getStepsByRoutine } from '@/services/routines/routine.service';
import type { AppRuntime } from '@/types/app.types';
import type { Group, Item, ItemState } from '@/types/item.types';
import type { ReminderFacts } from '@/types/reminder.types';

export interface RunningDuration {
  item: Item;
  since: number;
}

export interface TodaySection {
  /** Null for the items that have no group. */
  group: Group | null;
  tiles: Tile[];
  /** The latest log of any of the group's items. */
  lastAt: number | null;
  reminders: ReminderFacts[];
}

export interface Today {
  sections: TodaySection[];
  /** Hidden ones too, or they could not be stopped. */
  running: RunningDuration[];
  /** True with no sections when everything is hidden. */
  hasItems: boolean;
}

/** The order depends on groups and creation alone, so logging never moves a tile. */
export function getToday(app: AppRuntime): Today {
  const items = listItemStates(app);
  const stepsByRoutine = getStepsByRoutine(app, items);
  const totals = getTotals(app);
  const groups = listGroups(app);
  const allReminders = listReminders(app, items, groups);

  function tileOf(state: ItemState): Tile {
    const reminders = allReminders.filter(({ itemId }) => itemId === state.item.id);
    return toTile(
      state,
      stepsByRoutine.get(state.item.id) ?? [],
      reminders,
      totals.get(state.item.id),
    );
  }

  function toSection(group: Group | null): TodaySection {
    const members = items.filter(({ item }) => item.groupId === (group?.id ?? null));
    return {
      group,
      tiles: members.filter((member) => isOnToday(app, member)).map(tileOf),
      lastAt: latest(members.map((member) => member.lastAt)),
      reminders: allReminders.filter(({ groupId }) => groupId === group?.id),
    };
  }

  const sections = [...groups, null].map(toSection);
  return {
    sections: sections.filter(({ tiles, reminders }) => tiles.length + reminders.length > 0),
    running: items.flatMap(({ item, runningSince: since }) =>
      since === null ? [] : { item, since },
    ),
    hasItems: items.length > 0,
  };
}
