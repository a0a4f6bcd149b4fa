import type { GroupColor, Item, ItemKind } from './item.types';
import type { LocalRange, LocalTime } from './time.types';

/** The item's settings when the log was made, so that changing them leaves the past alone. */
export type RulesAtTheTime = Pick<Item, 'cooldownMin' | 'countsFrom' | 'maxLogs' | 'maxAmount'>;

export interface LogRecord extends RulesAtTheTime {
  id: string;
  itemId: string;
  memberId: string | null;
  /** The routine whose run made the log. */
  routineId: string | null;
  at: number;
  /** How many minutes the clock was ahead of UTC where the log was made. */
  offsetMin: number;
  endAt: number | null;
  state: 'running' | 'done';
  /** When "Still running?" was last answered with Keep. */
  keptAt: number | null;
  amount: number | null;
  /** The item's unit when the amount was given. */
  unit: string | null;
  scale: number | null;
  note: string | null;
  placeId: string | null;
  lat: number | null;
  lng: number | null;
  page: number | null;
  /** Which read of its book a page belongs to, from 1. */
  readNumber: number | null;
  createdAt: number;
}

export interface Log extends LogRecord {
  /** Insertion order, which orders logs of equal time. */
  seq: number;
  /** The time of the same item's log before this one. */
  previousAt: number | null;
  localAt: LocalTime;
  /** Both are worked out on every read, so they stay true when an earlier log moves or goes. */
  early: boolean;
  overLimit: boolean;
}

export type LogChanges = Partial<
  Omit<LogRecord, 'id' | 'itemId' | keyof RulesAtTheTime | 'createdAt'>
>;

export interface MixPart {
  memberId: string;
  amount: number;
}

/** What a caller may say about a log. Its state, unit and read follow from that. */
export type LogDetails = Omit<LogChanges, 'state' | 'unit' | 'readNumber'> & { mix?: MixPart[] };

/** A log with all that its row shows. */
export interface LogEntry extends Log {
  itemName: string;
  groupName: string | null;
  color: GroupColor | null;
  icon: string;
  kind: ItemKind;
  memberName: string | null;
  mix: (MixPart & { name: string })[];
  placeName: string | null;
  photoCount: number;
  previousPage: number | null;
  /** Set for a book that is counted in percent. */
  pageUnit: '%' | null;
}

/** What an item's logs add up to in a day. */
export interface Totals {
  /** One for each unit. */
  amounts: { amount: number; unit: string | null }[];
  /** For a duration, the time of its finished runs that falls within the day. */
  ms: number;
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
  range?: LocalRange;
  /** Instants: later than `after`, and no later than `upTo`. */
  after?: number;
  upTo?: number;
  text?: string;
}

/** The last log of a page. Time alone would not do, because a routine's logs share theirs. */
export type LogCursor = Pick<Log, 'at' | 'seq'>;

/** What the log editor opens on: a log, or the item and time of one to add. */
export type LogTarget =
  { kind: 'saved'; logId: string } | { kind: 'new'; itemId: string; at: number };

/** What a chart can measure of a log. */
export type MeasuredLog = Pick<Log, 'localAt' | 'amount' | 'scale'> & { ms: number | null };
