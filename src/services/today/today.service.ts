import { latest } from '@/lib/collections';
import { isOnToday, listWithReadings, type WithReading } from '@/services/books/reading.service';
import { listGroups } from '@/services/groups/group.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { getStepsByRoutine } from '@/services/routines/routine.service';
import type { AppRuntime } from '@/types/app.types';
import type { Group } from '@/types/item.types';
import type { RunningDuration, Tile, TodaySection } from '@/types/today.types';

export interface Today {
  sections: TodaySection[];
  /** Hidden ones too, or they could not be stopped. */
  running: RunningDuration[];
  /** True with no sections when everything is hidden. */
  hasItems: boolean;
}

/** The order depends on groups and creation alone, so logging never moves a tile. */
export function getToday(app: AppRuntime): Today {
  const items = listWithReadings(app);
  const stepsByRoutine = getStepsByRoutine(app, items);
  const groups = listGroups(app);
  const allReminders = listReminders(app, items, groups);

  function toTile(member: WithReading): Tile {
    const { id, kind } = member.item;
    const reminders = allReminders.filter(({ itemId }) => itemId === id);
    if (kind !== 'routine') return { ...member, reminders, stepCount: null };

    const steps = stepsByRoutine.get(id) ?? [];
    return {
      ...member,
      reminders,
      stepCount: steps.length,
      todayCount: steps.filter((step) => step.isDone).length,
      lastAt: latest(steps.map((step) => step.lastAt)),
    };
  }

  function toSection(group: Group | null): TodaySection {
    const members = items.filter(({ item }) => item.groupId === (group?.id ?? null));
    return {
      group,
      tiles: members.filter((member) => isOnToday(app, member)).map(toTile),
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
