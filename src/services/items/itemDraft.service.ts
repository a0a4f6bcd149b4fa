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
import { changeTotalPages } from '@/services/books/book.service';
import { findReading } from '@/services/books/reading.service';
import { commit } from '@/services/commit';
import { listMembers, type MemberDraft, setMembers } from '@/services/lists/list.service';
import { logAsDone } from '@/services/logs/logging.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item, ItemKind } from '@/types/item.types';
import { addItem, changeItem, getItem } from './item.service';

/** An item as its form holds it. A new one has no id. */
export interface ItemDraft
  extends AmountDraft, Pick<Item, 'kind' | 'name' | 'icon' | 'groupId' | 'countsFrom'> {
  itemId: string | null;
  /** For a new item, the time of its first log. */
  lastDoneAt: number | null;
  goal: string;
  cooldown: IntervalDraft;
  members: MemberDraft[];
  /** Null unless the item is a paper book. */
  totalPages: string | null;
}

export function newItemDraft(kind: ItemKind, name: string): ItemDraft {
  return {
    itemId: null,
    kind,
    name: tidy(name),
    icon: ITEM_KINDS[kind].icon,
    groupId: null,
    ...NO_AMOUNTS,
    countsFrom: kind === 'duration' ? 'end' : null,
    lastDoneAt: null,
    goal: '',
    cooldown: toIntervalDraft(null),
    totalPages: null,
    members: [
      { memberId: null, name: '' },
      { memberId: null, name: '' },
    ],
  };
}

export function getItemDraft(app: AppRuntime, itemId: string): ItemDraft {
  const item = getItem(app, itemId);
  const { kind, name, icon, groupId, countsFrom, goalPerDay, cooldownMin } = item;
  return {
    itemId,
    kind,
    name,
    icon,
    groupId,
    ...toAmountDraft(item),
    countsFrom,
    lastDoneAt: null,
    goal: String(goalPerDay ?? ''),
    cooldown: toIntervalDraft(cooldownMin),
    totalPages: findReading(app, itemId)?.totalPages.toString() ?? null,
    members: listMembers(app, itemId).map((member) => ({ memberId: member.id, name: member.name })),
  };
}

export function saveItemDraft(app: AppRuntime, draft: ItemDraft): void {
  const { itemId, kind, name, icon, groupId, countsFrom, goal, lastDoneAt } = draft;
  const fields = {
    name,
    icon,
    groupId,
    countsFrom,
    ...parseAmountDraft(draft),
    goalPerDay: goal.trim() === '' ? null : parseWholeNumber(goal, 1, MAX_GOAL, 'goal'),
    cooldownMin: parseOptionalInterval(draft.cooldown, 'cooldown'),
  };

  commit(app, () => {
    if (itemId) changeItem(app, itemId, fields);
    const id = itemId ?? addItem(app, { kind, ...fields }).id;
    if (kind === 'list') setMembers(app, id, draft.members);
    if (draft.totalPages !== null) changeTotalPages(app, id, draft.totalPages);
    if (lastDoneAt !== null) logAsDone(app, getItem(app, id), lastDoneAt);
  });
}
