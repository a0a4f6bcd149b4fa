import { joinParts } from '@/lib/text/text';
import { formatClock } from '@/lib/time/dateText';
import { formatElapsed } from '@/lib/time/elapsed';
import type { ItemState } from '@/types/item.types';
import type { Totals } from '@/types/log.types';
import { allowedFrom, limitUse, nextFitAt } from './limit';

export const formatAmount = (amount: number, unit: string | null) =>
  joinParts([String(amount), unit], ' ');

export const amountLabel = (unit: string | null) => (unit ? `Amount (${unit})` : 'Amount');

/** "270 ml", "3h 53m" or "500 ml + 1 glass". Empty when there is nothing to add up. */
export function describeTotals({ amounts, ms }: Totals): string {
  return joinParts([
    ms > 0 && formatElapsed(0, ms),
    amounts.map(({ amount, unit }) => formatAmount(amount, unit)).join(' + '),
  ]);
}

/** "800/1200 mg" or "2/3 in 24h". Null without a limit. */
export function describeLimit({ item, recent }: ItemState, now: number): string | null {
  const use = limitUse(item, recent, now);
  if (!use) return null;
  const unit = item.maxAmount === null ? null : item.unit;
  return `${use.used}/${use.max} ${unit ?? 'in 24h'}`;
}

/** "next 14:00" while the limit leaves no room, with any cooldown that ends later taken in. */
export function describeNextFit(state: ItemState, now: number, uses24h: boolean): string | null {
  const fitsAt = nextFitAt(state.item, state.recent);
  if (fitsAt === null || fitsAt <= now) return null;
  return `next ${formatClock(allowedFrom(state) ?? fitsAt, uses24h)}`;
}
