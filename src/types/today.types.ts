import type { Group, ItemActivity } from './item.types';

/** All that a tile on Today shows. */
export type Tile = ItemActivity;

export interface TodaySection {
  /** Null for the items that have no group. */
  group: Group | null;
  tiles: Tile[];
  /** The latest log of any of the group's items. */
  lastAt: number | null;
}
