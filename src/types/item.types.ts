import type { Reading } from './book.types';

export type ItemKind = 'item' | 'list' | 'duration' | 'routine' | 'book';

export interface Group {
  id: string;
  name: string;
  icon: string;
  sortOrder: number;
}

export interface Item {
  id: string;
  name: string;
  icon: string;
  groupId: string | null;
  kind: ItemKind;
  hidden: boolean;
  askWhere: boolean;
  cooldownMin: number | null;
  goalPerDay: number | null;
  unit: string | null;
  createdAt: number;
}

export type ItemChanges = Partial<Omit<Item, 'id' | 'kind' | 'createdAt'>>;

export type NewItem = ItemChanges & { name: string; kind?: ItemKind };

export interface ListMember {
  id: string;
  listId: string;
  name: string;
  icon: string;
  sortOrder: number;
  /** A removed member is offered no more, but still names the logs that have it. */
  removed: boolean;
}

export interface MemberActivity extends ListMember {
  lastAt: number | null;
}

/** An item with what its logs say about today. */
export interface ItemActivity {
  item: Item;
  lastAt: number | null;
  /** When the latest log was saved, which is after `lastAt` for one that was moved back. */
  lastSavedAt: number | null;
  todayCount: number;
  runningSince: number | null;
}

export interface ItemState extends ItemActivity {
  /** The read under way, for a paper book. */
  reading: Reading | null;
}

export interface CatalogEntry {
  name: string;
  icon: string;
  kind: 'item' | 'duration';
  group: Pick<Group, 'name' | 'icon'> | null;
}
