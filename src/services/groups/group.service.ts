import { deleteGroup, insertGroup, selectGroups, updateGroup } from '@/db/group.queries';
import { Refusal } from '@/lib/errors/refusal';
import { findByName, parseName } from '@/lib/text/text';
import { commit } from '@/services/commit';
import type { AppRuntime } from '@/types/app.types';
import type { Group, GroupLook } from '@/types/item.types';

export function listGroups(app: AppRuntime): Group[] {
  return selectGroups(app.db);
}

export function findGroup(app: AppRuntime, id: string | null): Group | null {
  return listGroups(app).find((group) => group.id === id) ?? null;
}

/** The group of that name, created after the others if there is none. */
export function ensureGroup(app: AppRuntime, { name, icon, color }: GroupLook): Group {
  const groups = listGroups(app);
  const existing = findByName(groups, name);
  if (existing) return existing;

  const sortOrder = (groups.at(-1)?.sortOrder ?? -1) + 1;
  const group = { id: app.device.newId(), name: parseName(name), icon, color, sortOrder };
  commit(app, () => insertGroup(app.db, group));
  return group;
}

export function changeGroup(app: AppRuntime, id: string, { name, icon, color }: GroupLook): void {
  const twin = findByName(listGroups(app), name);
  if (twin && twin.id !== id) throw new Refusal(`You already have a group “${twin.name}”.`, 'name');
  commit(app, () => updateGroup(app.db, id, { name: parseName(name), icon, color }));
}

/** Its items stay, without a group. */
export function removeGroup(app: AppRuntime, id: string): void {
  commit(app, () => deleteGroup(app.db, id));
}

/** A form holds its group by its look, so that a new one is made only when the form is saved. */
export function groupIdOf(app: AppRuntime, look: GroupLook | null): string | null {
  return look && ensureGroup(app, look).id;
}
