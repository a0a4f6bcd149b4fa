import { latest } from '@/lib/collections';
import type { AppRuntime } from '@/types/app.types';
import type { TodaySection } from '@/types/today.types';
import { listGroups } from './group.service';
import { listActivity } from './item.service';

export interface Today {
  sections: TodaySection[];
  /** True with no sections when everything is hidden. */
  hasItems: boolean;
}

/** The order depends on groups and creation alone, so logging never moves a tile. */
export function getToday(app: AppRuntime): Today {
  const activity = listActivity(app);
  const sections = [...listGroups(app), null].map((group) => {
    const members = activity.filter(({ item }) => item.groupId === (group?.id ?? null));
    return {
      group,
      tiles: members.filter(({ item }) => !item.hidden),
      lastAt: latest(members.map((member) => member.lastAt)),
    };
  });
  return {
    sections: sections.filter((section) => section.tiles.length > 0),
    hasItems: activity.length > 0,
  };
}
