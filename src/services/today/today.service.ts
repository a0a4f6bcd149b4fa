import { groupBy, latest } from '@/lib/collections';
import { type Tile, toTile } from '@/lib/today/tile';
import { listGroups } from '@/services/groups/group.service';
import { lastDayOnToday, listItemStates } from '@/services/items/itemState.service';
import { getTotals } from '@/services/logs/amount.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { getAllSteps, getPlan } from '@/services/routines/step.service';
import { currentDay } from '@/services/time/day.service';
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

const isRoutine = ({ item }: ItemState) => item.kind === 'routine';

/** Routines come first. The order never depends on the logs, so logging moves no tile. */
export function getToday(app: AppRuntime): Today {
  const today = currentDay(app);
  const items = listItemStates(app);
  const groups = listGroups(app);
  const totals = getTotals(app);
  const steps = groupBy(getAllSteps(app, getPlan(app, items)), (step) => step.routineId);
  const reminders = groupBy(
    listReminders(app, items, groups),
    ({ itemId, groupId }) => itemId ?? groupId,
  );
  const byGroup = groupBy(items, ({ item }) => item.groupId);

  function tileOf(state: ItemState): Tile {
    const { id } = state.item;
    return toTile(state, steps.get(id) ?? [], reminders.get(id) ?? [], totals.get(id));
  }

  function toSection(name: string, members: ItemState[], group: Group | null = null): TodaySection {
    return {
      name,
      group,
      tiles: members
        .filter((member) => lastDayOnToday(app, member) >= today)
        .sort((a, b) => Number(isRoutine(b)) - Number(isRoutine(a)))
        .map(tileOf),
      lastAt: latest(members.map((member) => member.lastAt)),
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
}
