import { joinParts } from '@/lib/text/text';
import { formatAgo, formatGap } from '@/lib/time/elapsed';
import type { Log, LogEntry, Totals } from '@/types/log.types';
import { describeTotals, formatAmount } from './amountText';

/** "+3h 40m since previous", or null for an item's first log. */
export function describeGap({ at, previousAt }: Log): string | null {
  return previousAt === null ? null : `+${formatGap(previousAt, at)} since previous`;
}

/** For the toast: "400 mg · +3h 40m since previous". */
export function describeNewLog(log: LogEntry): string {
  const { amount, unit, scale } = log;
  return joinParts([
    amount !== null && formatAmount(amount, unit),
    scale !== null && `${scale}/10`,
    log.placeName,
    describeGap(log),
  ]);
}

/** "Page 80 · +60". The first page of a read has nothing to count from. */
function describePage(page: number, { previousPage, pageUnit }: LogEntry): string {
  return joinParts([
    pageUnit ? `${page}%` : `Page ${page}`,
    previousPage !== null && `+${page - previousPage}${pageUnit ?? ''}`,
  ]);
}

export function describeMix({ mix, unit }: Pick<LogEntry, 'mix' | 'unit'>): string {
  return mix
    .map(({ name, amount }) => (unit ? `${name} ${amount} ${unit}` : `${name} × ${amount}`))
    .join(', ');
}

/** The warning that a log carries, if any. */
export function describeMark({
  early,
  overLimit,
}: Pick<Log, 'early' | 'overLimit'>): string | null {
  if (overLimit) return 'over limit';
  return early ? 'early' : null;
}

export function describeAgo({ at, endAt, countsFrom }: Log, now: number): string {
  return countsFrom === 'end' && endAt !== null
    ? `ended ${formatAgo(endAt, now)}`
    : formatAgo(at, now);
}

/** What a log holds besides its time, note and photos. */
export function describeDetails(entry: LogEntry): string {
  const { page, endAt, amount, scale } = entry;
  return joinParts([
    entry.memberName,
    describeMix(entry),
    entry.kind === 'book' && (page === null ? 'Listened' : describePage(page, entry)),
    entry.state === 'running' && 'Running',
    endAt !== null && `Lasted ${formatGap(entry.at, endAt)}`,
    amount !== null && (entry.unit ? `${amount} ${entry.unit}` : `Amount ${amount}`),
    scale !== null && `${scale}/10`,
    entry.placeName,
  ]);
}

/**
 * One item's day: "Bottle 6 · 540 ml", "Migraine 2 · worst 8/10", or "Nap · 1h 30m" for one that
 * began the day before.
 */
export function describeItemsDay(
  name: string,
  entries: LogEntry[],
  totals: Totals | undefined,
): string {
  const scores = entries.flatMap(({ scale }) => scale ?? []);
  return joinParts([
    entries.length > 0 ? `${name} ${entries.length}` : name,
    totals && describeTotals(totals),
    scores.length > 0 && `${scores.length > 1 ? 'worst ' : ''}${Math.max(...scores)}/10`,
  ]);
}
