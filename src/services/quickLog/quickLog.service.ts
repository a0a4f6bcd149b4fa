import { byLatestLog } from '@/lib/collections';
import { CATALOG, POPULAR } from '@/lib/items/catalog';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { search } from '@/lib/text/search';
import { findByName, fold, tidy } from '@/lib/text/text';
import { commit } from '@/services/commit';
import { listGroups, removeGroup } from '@/services/groups/group.service';
import {
  addCatalogItem,
  countItemLogs,
  listActivity,
  removeItem,
} from '@/services/items/item.service';
import { logItem, removeLogs } from '@/services/logs/logging.service';
import type { AppRuntime } from '@/types/app.types';
import type { CatalogEntry, ItemActivity } from '@/types/item.types';
import type { Log } from '@/types/log.types';

const MAX_RECENT = 6;
const MAX_FROM_CATALOG = 12;

export interface Matches {
  own: ItemActivity[];
  catalog: CatalogEntry[];
  /** The typed text as a new item, unless something already has that name. */
  custom: CatalogEntry | null;
}

type Candidate =
  | { source: 'own'; name: string; activity: ItemActivity }
  | { source: 'catalog'; name: string; entry: CatalogEntry };

/** Before any typing, the matches are recent items and popular catalog entries. */
export function findMatches(app: AppRuntime, text: string): Matches {
  const own = listActivity(app).sort(byLatestLog);
  const ownNames = new Set(own.map(({ item }) => fold(item.name)));
  const isNew = (entry: CatalogEntry) => !ownNames.has(fold(entry.name));

  const name = tidy(text);
  if (name === '') {
    const recent = own.filter(({ item }) => !item.hidden).slice(0, MAX_RECENT);
    return { own: recent, catalog: POPULAR.filter(isNew), custom: null };
  }

  // One search over both, so that a typo is forgiven only when neither matches as typed.
  const candidates: Candidate[] = [
    ...own.map((activity) => ({ source: 'own' as const, name: activity.item.name, activity })),
    ...CATALOG.map((entry) => ({ source: 'catalog' as const, name: entry.name, entry })),
  ];
  const matches = search(candidates, name, (candidate) => candidate.name);
  const catalog = matches.filter((match) => match.source === 'catalog').map(({ entry }) => entry);
  const custom: CatalogEntry = { name, icon: ITEM_KINDS.item.icon, kind: 'item', group: null };
  return {
    own: matches.filter((match) => match.source === 'own').map(({ activity }) => activity),
    catalog: catalog.filter(isNew).slice(0, MAX_FROM_CATALOG),
    custom: isNew(custom) && !findByName(catalog, name) ? custom : null,
  };
}

export interface FirstLog {
  log: Log;
  /** The group that was created for the item, if it needed a new one. */
  newGroupId: string | null;
}

export function addAndLog(app: AppRuntime, entry: CatalogEntry): FirstLog {
  const needsGroup = entry.group !== null && !findByName(listGroups(app), entry.group.name);
  return commit(app, () => {
    const item = addCatalogItem(app, entry);
    return { log: logItem(app, item.id), newGroupId: needsGroup ? item.groupId : null };
  });
}

/** Takes back all that `addAndLog` made. An item that has been logged again since then stays. */
export function undoAddAndLog(app: AppRuntime, { log, newGroupId }: FirstLog): void {
  commit(app, () => {
    removeLogs(app, [log.id]);
    if (countItemLogs(app, log.itemId) > 0) return;
    removeItem(app, log.itemId);
    if (newGroupId) removeGroup(app, newGroupId);
  });
}
