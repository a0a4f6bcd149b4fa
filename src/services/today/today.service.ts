import { describeTarget } from '@/lib/books/bookText';
import { groupBy } from '@/lib/collections';
import { type Tile, toTile } from '@/lib/today/tile';
import { listGroups } from '@/services/groups/group.service';
import { findItemState, lastDayOnToday, listItemStates } from '@/services/items/itemState.service';
import { getTotals } from '@/services/logs/amount.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { getSteps } from '@/services/routines/step.service';
import { sharedRead } from '@/services/sharedReads';
import { currentDay, dayStartHour } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Group, Item, ItemState } from '@/types/item.types';
import type { ReminderFacts } from '@/types/reminder.types';

export interface RunningDuration {
  item: Item;
  since: number;
}

export interface TodaySection {
  name: string;
  /** Null for the routines, and for the other items, that have no group. */
  group: Group | null;
  tiles: Tile[];
  reminders: ReminderFacts[];
}

export interface Today {
  sections: TodaySection[];
  /** Hidden ones too, or they could not be stopped. */
  running: RunningDuration[];
  /** True with no sections when everything is hidden. */
  hasItems: boolean;
}

const isRoutine = ({ item }: ItemState) => item.kind === 'routine';

/** Routines come first. The order never depends on the logs, so logging moves no tile. */
export const getToday = sharedRead((app): Today => {
  const today = currentDay(app);
  const items = listItemStates(app);
  const groups = listGroups(app);
  const totals = getTotals(app);
  const reminders = groupBy(listReminders(app), ({ itemId, groupId }) => itemId ?? groupId);
  const byGroup = groupBy(items, ({ item }) => item.groupId);

  function tileOf(state: ItemState, group: Group | null): Tile {
    const { id } = state.item;
    return toTile(state, isRoutine(state) ? getSteps(app, id) : [], {
      reminders: reminders.get(id) ?? [],
      totals: totals.get(id),
      color: group?.color,
      target: state.reading && describeTarget(state.reading, today, dayStartHour(app)),
    });
  }

  function toSection(name: string, members: ItemState[], group: Group | null = null): TodaySection {
    return {
      name,
      group,
      tiles: members
        .filter((member) => lastDayOnToday(app, member) >= today)
        .sort((a, b) => Number(isRoutine(b)) - Number(isRoutine(a)))
        .map((member) => tileOf(member, group)),
      reminders: (group && reminders.get(group.id)) ?? [],
    };
  }

  const ungrouped = byGroup.get(null) ?? [];
  const sections = [
    toSection('Routines', ungrouped.filter(isRoutine)),
    ...groups.map((group) => toSection(group.name, byGroup.get(group.id) ?? [], group)),
    toSection(
      'Other',
      ungrouped.filter((state) => !isRoutine(state)),
    ),
  ];
  return {
    sections: sections.filter(({ tiles, reminders }) => tiles.length + reminders.length > 0),
    running: items.flatMap(({ item, runningSince: since }) =>
      since === null ? [] : { item, since },
    ),
    hasItems: items.length > 0,
  };
});

/** What an item's tile shows, or would show if it were on Today. */
export function findTile(app: AppRuntime, itemId: string): Tile | null {
  const state = findItemState(app, itemId);
  const reminders = listReminders(app).filter((reminder) => reminder.itemId === itemId);
  return (
    state &&
    toTile(state, [], {
      reminders,
      totals: getTotals(app).get(itemId),
      target: null,
      color: undefined,
    })
  );
}
