import { selectMembers, updateMember } from '@/db/list.queries';
import { repointItem, repointMember } from '@/db/merge.queries';
import { Refusal } from '@/lib/errors/refusal';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { FREE_LIST_MEMBERS, usesSlot } from '@/lib/pro/slots';
import { findByName } from '@/lib/text/text';
import { commit } from '@/services/commit';
import { listMembers } from '@/services/lists/list.service';
import { findRunningLog } from '@/services/logs/duration.service';
import { requirePro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import { getItem, removeItem } from './item.service';

/** Refuses, naming the cause, unless these items can become one. */
export function checkMergeable(app: AppRuntime, ids: string[]): void {
  const items = ids.map((id) => getItem(app, id));
  const [first, second] = items;
  if (!first || !second) throw new Refusal('Select at least two items to merge.');
  if (!items.every((item) => usesSlot(item.kind))) {
    throw new Refusal('Books and routines can’t be merged.');
  }

  const otherKind = items.find((item) => item.kind !== first.kind);
  if (otherKind) {
    const describe = (item: Item) => `${item.name} (${ITEM_KINDS[item.kind].label.toLowerCase()})`;
    throw new Refusal(`${describe(first)} and ${describe(otherKind)} are different kinds.`);
  }

  const running = items.filter((item) => findRunningLog(app, item.id));
  if (running.length > 1) {
    const names = running.map((item) => item.name).join(' and ');
    throw new Refusal(`${names} are running. Stop all but one first.`);
  }
}

/** The target keeps its own settings and reminders, and takes the sources' logs. */
export function mergeItems(app: AppRuntime, targetId: string, sourceIds: string[]): void {
  checkMergeable(app, [targetId, ...sourceIds]);
  commit(app, () => {
    for (const sourceId of sourceIds) {
      uniteMembers(app, sourceId, targetId);
      repointItem(app.db, sourceId, targetId);
      removeItem(app, sourceId);
    }
  });
}

function uniteMembers(app: AppRuntime, sourceId: string, targetId: string): void {
  const countBefore = listMembers(app, targetId).length;
  const existing = selectMembers(app.db, targetId);

  selectMembers(app.db, sourceId).forEach((member, index) => {
    const twin = findByName(existing, member.name);
    if (twin) {
      repointMember(app.db, member.id, twin.id);
      updateMember(app.db, twin.id, { removed: twin.removed && member.removed });
    } else {
      updateMember(app.db, member.id, { listId: targetId, sortOrder: existing.length + index });
    }
  });

  const count = listMembers(app, targetId).length;
  if (count > Math.max(countBefore, FREE_LIST_MEMBERS)) requirePro(app, 'listMembers');
}
