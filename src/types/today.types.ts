import type { Reading } from './book.types';
import type { Group, Item, ItemActivity } from './item.types';
import type { ReminderFacts } from './reminder.types';

/** All that a tile on Today shows. */
export interface Tile extends ItemActivity {
  /** Set for a paper book. */
  reading: Reading | null;
  /** Set for a routine, whose `todayCount` is the steps done and `lastAt` its steps' latest log. */
  stepCount: number | null;
  reminders: ReminderFacts[];
}

export interface RunningDuration {
  item: Item;
  since: number;
}

export interface TodaySection {
  /** Null for the items that have no group. */
  group: Group | null;
  tiles: Tile[];
  /** The latest log of any of the group's items. */
  lastAt: number | null;
  reminders: ReminderFacts[];
}
