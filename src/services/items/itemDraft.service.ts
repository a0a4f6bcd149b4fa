import { hasPages } from '@/lib/books/pace';
import {
  type AmountDraft,
  NO_AMOUNTS,
  parseAmountDraft,
  toAmountDraft,
} from '@/lib/items/amountDraft';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { MAX_GOAL } from '@/lib/limits';
import { parseWholeNumber } from '@/lib/text/numbers';
import { tidy } from '@/lib/text/text';
import { type IntervalDraft, parseOptionalInterval, toIntervalDraft } from '@/lib/time/interval';
import { changeAuthor, changeTotalPages } from '@/services/books/book.service';
import { listReads } from '@/services/books/reading.service';
import { commit } from '@/services/commit';
import { findGroup, groupIdOf } from '@/services/groups/group.service';
import { listMemberDrafts, type MemberDraft, setMembers } from '@/services/lists/list.service';
import { logAsDone } from '@/services/logs/logging.service';
import type { AppRuntime } from '@/types/app.types';
import type { GroupLook, Item, ItemKind } from '@/types/item.types';
import { addItem, changeItem, getItem } from './item.service';

/** An item as its form holds it. A new one has no id. */
export interface ItemDraft
  extends AmountDraft, Pick<Item, 'kind' | 'name' | 'icon' | 'countsFrom'> {
  group: GroupLook | null;
  itemId: string | null;
  /** For a new item, the time of its first log. */
  lastDoneAt: number | null;
  goal: string;
  cooldown: IntervalDraft;
  members: MemberDraft[];
  /** Null unless the item is a book in pages. */
  totalPages: string | null;
  author: string;
}

export function newItemDraft(kind: ItemKind, name: string): ItemDraft {
  return {
    itemId: null,
    kind,
    name: tidy(name),
    icon: ITEM_KINDS[kind].icon,
    group: null,
    ...NO_AMOUNTS,
    countsFrom: kind === 'duration' ? 'end' : null,
    lastDoneAt: null,
    goal: '',
    cooldown: toIntervalDraft(null),
    totalPages: null,
    author: '',
    members: [
      { memberId: null, name: '' },
      { memberId: null, name: '' },
    ],
  };
}

export function getItemDraft(app: AppRuntime, itemId: string): ItemDraft {
  const item = getItem(app, itemId);
  const { kind, name, icon, groupId, countsFrom, goalPerDay, cooldownMin } = item;
  const read = listReads(app, itemId).at(-1);
  return {
    itemId,
    kind,
    name,
    icon,
    group: findGroup(app, groupId),
    ...toAmountDraft(item),
    countsFrom,
    lastDoneAt: null,
    goal: String(goalPerDay ?? ''),
    cooldown: toIntervalDraft(cooldownMin),
    totalPages: hasPages(read) && !read.isPercent ? String(read.totalPages) : null,
    author: read?.author ?? '',
    members: listMemberDrafts(app, itemId),
  };
}

export function saveItemDraft(app: AppRuntime, draft: ItemDraft): void {
  const { itemId, kind, name, icon, group, countsFrom, goal, lastDoneAt } = draft;
  const fields = {
    name,
    icon,
    countsFrom,
    ...parseAmountDraft(draft),
    goalPerDay: goal.trim() === '' ? null : parseWholeNumber(goal, 1, MAX_GOAL, 'goal'),
    cooldownMin: parseOptionalInterval(draft.cooldown, 'cooldown'),
  };

  commit(app, () => {
    const groupId = groupIdOf(app, group);
    if (itemId) changeItem(app, itemId, { ...fields, groupId });
    const id = itemId ?? addItem(app, { kind, groupId, ...fields }).id;
    if (kind === 'list') setMembers(app, id, draft.members);
    if (draft.totalPages !== null) changeTotalPages(app, id, draft.totalPages);
    if (kind === 'book') changeAuthor(app, id, draft.author);
    if (lastDoneAt !== null) logAsDone(app, getItem(app, id), lastDoneAt);
  });
}
