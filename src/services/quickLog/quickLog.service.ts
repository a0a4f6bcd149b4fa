import { insertGroup } from '@/db/group.queries';
import { selectItems } from '@/db/item.queries';
import { byLatestLog } from '@/lib/collections';
import { POPULAR } from '@/lib/items/catalogPicks';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { usesSlot } from '@/lib/pro/slots';
import { searchCatalog, searchOwn } from '@/lib/quickLog/matching';
import { findByName, nameKey, tidy } from '@/lib/text/text';
import { commit } from '@/services/commit';
import { findGroup, listGroups, removeGroup } from '@/services/groups/group.service';
import {
  addCatalogItem,
  addItem,
  countItemLogs,
  findItem,
  getItem,
  listActivity,
  removeItem,
} from '@/services/items/item.service';
import { listMembers } from '@/services/lists/list.service';
import { logAsDone, logItem } from '@/services/logs/logging.service';
import { type PutBack, removeLogs } from '@/services/logs/removal.service';
import type { AppRuntime } from '@/types/app.types';
import type { CatalogEntry, Item, ItemActivity, MemberActivity } from '@/types/item.types';
import type { Log } from '@/types/log.types';

const MAX_RECENT = 6;
const MAX_FROM_CATALOG = 12;

export type OwnMatch =
  | { source: 'item'; name: string; activity: ItemActivity }
  | { source: 'member'; name: string; member: MemberActivity; list: Item };

export interface Matches {
  own: OwnMatch[];
  catalog: CatalogEntry[];
  /** The typed text as a new item, unless something already has that name. */
  custom: CatalogEntry | null;
}

/** Before any typing, the matches are recent items and popular catalog entries. */
export function findMatches(app: AppRuntime, text: string): Matches {
  const activities = listActivity(app).sort(byLatestLog);
  const members = activities.flatMap(({ item }) =>
    item.kind === 'list' ? memberMatches(app, item) : [],
  );
  const own = [...activities.map(itemMatch), ...members];
  const plain = own.filter(
    (match) => match.source === 'member' || usesSlot(match.activity.item.kind),
  );
  const ownNames = new Set(plain.map((match) => nameKey(match.name)));
  const isNew = (entry: CatalogEntry) => !ownNames.has(nameKey(entry.name));

  const name = tidy(text);
  if (name === '') {
    const recent = activities.filter(({ item }) => !item.hidden).slice(0, MAX_RECENT);
    return { own: recent.map(itemMatch), catalog: POPULAR.filter(isNew), custom: null };
  }

  const catalog = searchCatalog(name);
  const custom: CatalogEntry = { name, icon: ITEM_KINDS.item.icon, kind: 'item', group: null };
  return {
    own: searchOwn(own, name, catalog),
    catalog: catalog.filter(isNew).slice(0, MAX_FROM_CATALOG),
    custom: isNew(custom) && !findByName(catalog, name) ? custom : null,
  };
}

export function itemMatch(activity: ItemActivity): OwnMatch {
  return { source: 'item', name: activity.item.name, activity };
}

function memberMatches(app: AppRuntime, list: Item): OwnMatch[] {
  return listMembers(app, list.id).map((member) => ({
    source: 'member',
    name: member.name,
    member,
    list,
  }));
}

export interface FirstLog {
  log: Log;
  /** The group that was created for the item, if it needed a new one. */
  newGroupId: string | null;
}

export function addAndLog(app: AppRuntime, entry: CatalogEntry, lastDoneAt?: number): FirstLog {
  const needsGroup = entry.group !== null && !findByName(listGroups(app), entry.group.name);
  return commit(app, () => {
    const item = addCatalogItem(app, entry);
    const log = lastDoneAt === undefined ? logItem(app, item.id) : logAsDone(app, item, lastDoneAt);
    return { log, newGroupId: needsGroup ? item.groupId : null };
  });
}

/** Takes back all that `addAndLog` made, but not an item or a group that has been used since. */
export function undoAddAndLog(app: AppRuntime, { log, newGroupId }: FirstLog): PutBack {
  const item = getItem(app, log.itemId);
  const group = findGroup(app, newGroupId);

  const putLogBack = commit(app, () => {
    const putBack = removeLogs(app, [log.id]);
    if (countItemLogs(app, item.id) === 0) removeItem(app, item.id);
    const isGroupUsed = selectItems(app.db).some(({ groupId }) => groupId === newGroupId);
    if (group && !isGroupUsed) removeGroup(app, group.id);
    return putBack;
  });

  return () =>
    commit(app, () => {
      if (group && !findGroup(app, group.id)) insertGroup(app.db, group);
      if (!findItem(app, item.id)) addItem(app, item);
      putLogBack();
    });
}
