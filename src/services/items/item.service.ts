import {
  deleteItem,
  insertItem,
  selectItem,
  selectItemActivity,
  selectItems,
  updateItem,
} from '@/db/item.queries';
import { countLogs } from '@/db/log.queries';
import { keepAsFormerSteps, restartSteps } from '@/db/routine.queries';
import { Refusal } from '@/lib/errors/refusal';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { usesSlot } from '@/lib/pro/slots';
import { search } from '@/lib/text/search';
import { alphabet, findByName, parseName } from '@/lib/text/text';
import { latestTrueTime } from '@/lib/time/lived';
import { commit } from '@/services/commit';
import { groupIdOf } from '@/services/groups/group.service';
import { requireRoomFor } from '@/services/pro/plan.service';
import { currentDay, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type {
  CatalogEntry,
  GroupLook,
  Item,
  ItemActivity,
  ItemChanges,
  ItemKind,
  NewItem,
} from '@/types/item.types';

export function findItem(app: AppRuntime, id: string | null): Item | null {
  return id === null ? null : selectItem(app.db, id);
}

export function getItem(app: AppRuntime, id: string): Item {
  const item = findItem(app, id);
  if (!item) throw new Refusal('That item has been deleted.');
  return item;
}

/** Every item, hidden ones too. */
export function listActivity(app: AppRuntime): ItemActivity[] {
  return selectItemActivity(app.db, rangeOfDay(app, currentDay(app)), latestTrueTime(app.now()));
}

/** By name, so that with nothing typed the list is alphabetical. */
export function searchItems(app: AppRuntime, text: string): ItemActivity[] {
  const all = listActivity(app).sort((a, b) => alphabet.compare(a.item.name, b.item.name));
  return search(all, text, ({ item }) => item.name);
}

export function countItemLogs(app: AppRuntime, ...ids: string[]): number {
  return countLogs(app.db, ids);
}

/** Every way of creating an item ends here. */
export function addItem(app: AppRuntime, { kind = 'item', name, ...settings }: NewItem): Item {
  const item: Item = {
    id: app.device.newId(),
    name: parseUnusedName(app, name, { kind }),
    kind,
    icon: ITEM_KINDS[kind].icon,
    groupId: null,
    hidden: false,
    askWhere: false,
    cooldownMin: null,
    goalPerDay: null,
    unit: null,
    usualAmount: null,
    asks: null,
    countsFrom: kind === 'duration' ? 'end' : null,
    maxLogs: null,
    maxAmount: null,
    beginsAt: null,
    sortOrder: null,
    createdAt: app.now(),
    ...settings,
  };
  requireRoomFor(app, kind);
  commit(app, () => insertItem(app.db, item));
  return item;
}

export function addCatalogItem(app: AppRuntime, { group, words, ...entry }: CatalogEntry): Item {
  return commit(app, () => addItem(app, { ...entry, groupId: groupIdOf(app, group) }));
}

export function changeItem(app: AppRuntime, id: string, changes: ItemChanges): void {
  const item = getItem(app, id);
  const name = changes.name === undefined ? undefined : parseUnusedName(app, changes.name, item);
  commit(app, () => {
    // A hidden item is no step of any routine for as long as it is hidden.
    if (changes.hidden === true) keepAsFormerSteps(app.db, id, app.now());
    if (changes.hidden === false && item.hidden) restartSteps(app.db, id, app.now());
    const isRegrouped = changes.groupId !== undefined && changes.groupId !== item.groupId;
    updateItem(app.db, id, { ...changes, name, ...(isRegrouped && { sortOrder: null }) });
  });
}

export function changeItems(app: AppRuntime, ids: string[], changes: ItemChanges): void {
  commit(app, () => ids.forEach((id) => changeItem(app, id, changes)));
}

export function moveToGroup(app: AppRuntime, ids: string[], group: GroupLook | null): void {
  commit(app, () => changeItems(app, ids, { groupId: groupIdOf(app, group) }));
}

/** Its logs, reminders and routine steps go with it. */
export function removeItem(app: AppRuntime, id: string): void {
  commit(app, () => deleteItem(app.db, id));
}

/** A routine may be named like one of its steps, and a book like anything. */
function parseUnusedName(
  app: AppRuntime,
  text: string,
  own: { kind: ItemKind; id?: string },
): string {
  const name = parseName(text);
  const isRival = ({ id, kind }: Item) =>
    id !== own.id &&
    (own.kind === 'routine' ? kind === 'routine' : usesSlot(kind) && usesSlot(own.kind));
  const twin = findByName(selectItems(app.db).filter(isRival), name);
  if (twin) throw new Refusal(`You already have “${twin.name}”.`, 'name');
  return name;
}
