import { joinParts } from '@/lib/text/text';
import { formatGap } from '@/lib/time/elapsed';
import type { Log, LogEntry } from '@/types/log.types';

/** "+3h 40m since previous", or null for an item's first log. */
export function describeGap({ at, previousAt }: Log): string | null {
  return previousAt === null ? null : `+${formatGap(previousAt, at)} since previous`;
}

/** "Page 80 · +60". The first page of a read has nothing to count from. */
function describePage(page: number, previousPage: number | null): string {
  return joinParts([`Page ${page}`, previousPage !== null && `+${page - previousPage}`]);
}

export function describeMix({ mix }: LogEntry): string {
  return mix.map(({ name, amount }) => `${name} × ${amount}`).join(', ');
}

/** What a log holds besides its time, note and photos. */
export function describeDetails(entry: LogEntry): string {
  const { page, endAt, amount, scale } = entry;
  return joinParts([
    entry.memberName,
    describeMix(entry),
    entry.kind === 'book' && (page === null ? 'Listened' : describePage(page, entry.previousPage)),
    entry.state === 'running' && 'Running',
    endAt !== null && `Lasted ${formatGap(entry.at, endAt)}`,
    amount !== null && (entry.unit ? `${amount} ${entry.unit}` : `Amount ${amount}`),
    scale !== null && `${scale}/10`,
    entry.placeName,
  ]);
}
