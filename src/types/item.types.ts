import type { ReadEnd, Reading } from './book.types';

export type ItemKind = 'item' | 'list' | 'duration' | 'routine' | 'book';

export type GroupColor = 'teal' | 'rose' | 'amber' | 'green' | 'blue' | 'violet';

export interface GroupLook {
  name: string;
  icon: string;
  color: GroupColor;
}

export interface Group extends GroupLook {
  id: string;
  sortOrder: number;
}

/** The most in any 24 hours. At most one of the two is set. */
export interface Limit {
  maxLogs: number | null;
  maxAmount: number | null;
}

export interface Item extends Limit {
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
  /** What a log records unless it is given another amount. */
  usualAmount: number | null;
  /** What is asked for after each log. */
  asks: 'amount' | 'scale' | null;
  /** Which end of a duration its elapsed time, cooldown and reminders count from. */
  countsFrom: 'start' | 'end' | null;
  /** "HH:mm": from when a shared step that is logged on its own belongs to this routine. */
  beginsAt: string | null;
  /** Its place in its group. Those that were never moved come last, oldest first. */
  sortOrder: number | null;
  createdAt: number;
}

export type ItemChanges = Partial<Omit<Item, 'id' | 'kind' | 'createdAt'>>;

export type NewItem = Partial<Item> & { name: string };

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
  /** The time of the latest log or run, or its end for a duration that counts from there. */
  lastAt: number | null;
  lastOffsetMin: number | null;
  lastMemberName: string | null;
  /** When the latest log was saved, which is after `lastAt` for one that was moved back. */
  lastSavedAt: number | null;
  todayCount: number;
  runningSince: number | null;
}

/** A log, with its amount in the item's present unit. */
export interface Dose {
  at: number;
  amount: number;
}

export interface ItemState extends ItemActivity {
  /** The read under way, for a paper book. */
  reading: Reading | null;
  /** Set for a book, of any kind, that is finished or stopped. */
  end: ReadEnd | null;
  /** For an item with a limit, the logs of the 24 hours up to its latest, oldest first. */
  recent: Dose[];
}

export interface CatalogEntry extends Partial<Pick<Item, 'unit' | 'countsFrom'>> {
  name: string;
  icon: string;
  kind: 'item' | 'duration';
  words?: string;
  group: GroupLook | null;
}
