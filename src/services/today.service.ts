import { latest } from '@/lib/collections';
import type { AppRuntime } from '@/types/app.types';
import type { Tile, TodaySection } from '@/types/today.types';
import { listGroups } from './group.service';
import { isOnToday, listWithReadings, type WithReading } from './reading.service';
import { getStepsByRoutine } from './routine.service';

export interface Today {
  sections: TodaySection[];
  /** True with no sections when everything is hidden. */
  hasItems: boolean;
}

/** The order depends on groups and creation alone, so logging never moves a tile. */
export function getToday(app: AppRuntime): Today {
  const activity = listWithReadings(app);
  const stepsByRoutine = getStepsByRoutine(app, activity);

  function toTile(member: WithReading): Tile {
    if (member.item.kind !== 'routine') return { ...member, stepCount: null };
    const steps = stepsByRoutine.get(member.item.id) ?? [];
    return {
      ...member,
      stepCount: steps.length,
      todayCount: steps.filter((step) => step.isDone).length,
      lastAt: latest(steps.map((step) => step.lastAt)),
    };
  }

  const sections = [...listGroups(app), null].map((group) => {
    const members = activity.filter(({ item }) => item.groupId === (group?.id ?? null));
    return {
      group,
      tiles: members.filter((member) => isOnToday(app, member)).map(toTile),
      lastAt: latest(members.map((member) => member.lastAt)),
    };
  });
  return {
    sections: sections.filter((section) => section.tiles.length > 0),
    hasItems: activity.length > 0,
  };
}
