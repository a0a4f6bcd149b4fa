import { deleteGroup, insertGroup, selectGroups, updateGroup } from '@/db/group.queries';
import { moveBy } from '@/lib/collections';
import { Refusal } from '@/lib/errors/refusal';
import { findByName, parseName } from '@/lib/text/text';
import { commit } from '@/services/commit';
import type { AppRuntime } from '@/types/app.types';
import type { Group } from '@/types/item.types';

type GroupLook = Pick<Group, 'name' | 'icon'>;

export function listGroups(app: AppRuntime): Group[] {
  return selectGroups(app.db);
}

export function findGroup(app: AppRuntime, id: string | null): Group | null {
  return listGroups(app).find((group) => group.id === id) ?? null;
}

/** The group of that name, created after the others if there is none. */
export function ensureGroup(app: AppRuntime, { name, icon }: GroupLook): Group {
  const groups = listGroups(app);
  const existing = findByName(groups, name);
  if (existing) return existing;

  const sortOrder = (groups.at(-1)?.sortOrder ?? -1) + 1;
  const group = { id: app.device.newId(), name: parseName(name), icon, sortOrder };
  commit(app, () => insertGroup(app.db, group));
  return group;
}

export function changeGroup(app: AppRuntime, id: string, { name, icon }: GroupLook): void {
  const twin = findByName(listGroups(app), name);
  if (twin && twin.id !== id) throw new Refusal(`You already have a group “${twin.name}”.`, 'name');
  commit(app, () => updateGroup(app.db, id, { name: parseName(name), icon }));
}

export function moveGroup(app: AppRuntime, id: string, places: number): void {
  const ids = listGroups(app).map((group) => group.id);
  commit(app, () => {
    moveBy(ids, ids.indexOf(id), places).forEach((groupId, sortOrder) =>
      updateGroup(app.db, groupId, { sortOrder }),
    );
  });
}

/** Its items stay, without a group. */
export function removeGroup(app: AppRuntime, id: string): void {
  commit(app, () => deleteGroup(app.db, id));
}
