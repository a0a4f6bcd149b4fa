import { updateGroup } from '@/db/group.queries';
import { moveBy } from '@/lib/collections';
import { commit } from '@/services/commit';
import { listGroups } from '@/services/groups/group.service';
import { changeItem } from '@/services/items/item.service';
import type { AppRuntime } from '@/types/app.types';
import type { Group, Item } from '@/types/item.types';
import { getToday } from './today.service';

// Things move among those that Today shows, so that every move can be seen there.

export function listShownGroups(app: AppRuntime): Group[] {
  return getToday(app).sections.flatMap(({ group }) => group ?? []);
}

export function listShownItems(app: AppRuntime, groupId: string): Item[] {
  const section = getToday(app).sections.find(({ group }) => group?.id === groupId);
  return section?.tiles.map(({ item }) => item) ?? [];
}

export function moveGroup(app: AppRuntime, id: string, places: number): void {
  const shownIds = listShownGroups(app).map((group) => group.id);
  const ids = new Set([
    ...moveBy(shownIds, shownIds.indexOf(id), places),
    ...listGroups(app).map((group) => group.id),
  ]);
  commit(app, () =>
    [...ids].forEach((groupId, sortOrder) => updateGroup(app.db, groupId, { sortOrder })),
  );
}

export function orderItems(app: AppRuntime, items: Item[]): void {
  commit(app, () => items.forEach(({ id }, sortOrder) => changeItem(app, id, { sortOrder })));
}
