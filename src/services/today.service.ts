import { latest } from '@/lib/collections';
import type { AppRuntime } from '@/types/app.types';
import type { TodaySection } from '@/types/today.types';
import { listGroups } from './group.service';
import { isOnToday, listWithReadings } from './reading.service';

export interface Today {
  sections: TodaySection[];
  /** True with no sections when everything is hidden. */
  hasItems: boolean;
}

/** The order depends on groups and creation alone, so logging never moves a tile. */
export function getToday(app: AppRuntime): Today {
  const activity = listWithReadings(app);
  const sections = [...listGroups(app), null].map((group) => {
    const members = activity.filter(({ item }) => item.groupId === (group?.id ?? null));
    return {
      group,
      tiles: members.filter((member) => isOnToday(app, member)),
      lastAt: latest(members.map((member) => member.lastAt)),
    };
  });
  return {
    sections: sections.filter((section) => section.tiles.length > 0),
    hasItems: activity.length > 0,
  };
}
