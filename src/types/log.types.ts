import type { ItemKind } from './item.types';
import type { TimeRange } from './time.types';

export interface LogRecord {
  id: string;
  itemId: string;
  memberId: string | null;
  at: number;
  endAt: number | null;
  state: 'running' | 'done';
  /** When "Still running?" was last answered with Keep. */
  keptAt: number | null;
  amount: number | null;
  scale: number | null;
  note: string | null;
  placeId: string | null;
  lat: number | null;
  lng: number | null;
  page: number | null;
  /** Which read of its book a page belongs to, from 1. */
  readNumber: number | null;
  /** The item's cooldown when the log was made, so that a new cooldown leaves the past alone. */
  cooldownMin: number | null;
  createdAt: number;
}

export interface Log extends LogRecord {
  /** Insertion order, which orders logs of equal time. */
  seq: number;
  /** The time of the same item's log before this one. */
  previousAt: number | null;
  /** Worked out on every read, so it stays true when the log before it moves or goes. */
  early: boolean;
}

export type LogChanges = Partial<Omit<LogRecord, 'id' | 'itemId' | 'cooldownMin' | 'createdAt'>>;

export interface MixPart {
  memberId: string;
  amount: number;
}

/** What a caller may say about a log. Its state and its read follow from that. */
export type LogDetails = Omit<LogChanges, 'state' | 'readNumber'> & { mix?: MixPart[] };

/** A log with all that its row shows. */
export interface LogEntry extends Log {
  itemName: string;
  groupName: string | null;
  icon: string;
  kind: ItemKind;
  unit: string | null;
  memberName: string | null;
  mix: (MixPart & { name: string })[];
  placeName: string | null;
  photoCount: number;
  previousPage: number | null;
}

/** Which logs to list. Every part that is given has to hold. */
export interface LogFilter {
  ids?: string[];
  itemId?: string;
  readNumber?: number;
  groupId?: string;
  placeId?: string;
  /** Logs at these coordinates whose place has been deleted. */
  spot?: { lat: number; lng: number };
  range?: TimeRange;
  text?: string;
}

/** The last log of a page. Time alone would not do, because a routine's logs share theirs. */
export type LogCursor = Pick<Log, 'at' | 'seq'>;

/** What the log editor opens on: a log, or the item and time of one to add. */
export type LogTarget =
  { kind: 'saved'; logId: string } | { kind: 'new'; itemId: string; at: number };
