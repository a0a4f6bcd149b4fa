import { millisecondsInDay } from 'date-fns/constants';
import { latest, sum } from '@/lib/collections';
import type { Dose, Item, ItemState } from '@/types/item.types';
import { cooldownEnd } from './cooldown';

export interface LimitUse {
  used: number;
  max: number;
}

/** Sums of decimals are off in their last digits: 0.1 + 0.2 has to fit into 0.3. */
const rounded = (amount: number) => Number(amount.toFixed(6));

function usedBy(item: Item, doses: Dose[]): number {
  return item.maxLogs === null ? rounded(sum(doses.map(({ amount }) => amount))) : doses.length;
}

/** How much of its limit an item has used in the 24 hours up to `now`. Null without a limit. */
export function limitUse(item: Item, recent: Dose[], now: number): LimitUse | null {
  const max = item.maxLogs ?? item.maxAmount;
  if (max === null) return null;
  return {
    max,
    used: usedBy(
      item,
      recent.filter(({ at }) => at > now - millisecondsInDay),
    ),
  };
}

function hasRoom(item: Item, doses: Dose[]): boolean {
  const used = usedBy(item, doses);
  if (item.maxLogs !== null) return used < item.maxLogs;
  if (item.maxAmount === null) return true;
  if (item.usualAmount === null) return used < item.maxAmount;
  return rounded(used + item.usualAmount) <= item.maxAmount;
}

/** When enough logs are 24 hours old for the next usual one to fit. Null if it fits at once. */
export function nextFitAt(item: Item, recent: Dose[]): number | null {
  let fitsAt = null;
  for (const [index, oldest] of recent.entries()) {
    if (hasRoom(item, recent.slice(index))) break;
    fitsAt = oldest.at + millisecondsInDay;
  }
  return fitsAt;
}

/** From when a log is neither early nor over the limit. Null where neither applies. */
export function allowedFrom({ item, recent, lastAt }: ItemState): number | null {
  return latest([cooldownEnd(lastAt, item.cooldownMin), nextFitAt(item, recent)]);
}
