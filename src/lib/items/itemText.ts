import { joinParts } from '@/lib/text/text';
import { formatAgo } from '@/lib/time/elapsed';
import type { Item, ItemActivity } from '@/types/item.types';
import type { Log } from '@/types/log.types';
import { ITEM_KINDS } from './itemKinds';

/** An item in a line, such as "List · 2h 15m ago · Hidden". */
export function describeItem({ item, lastAt, runningSince }: ItemActivity, now: number): string {
  const when = runningSince === null ? formatLastLog(lastAt, now) : 'running';
  return joinParts([
    item.kind !== 'item' && ITEM_KINDS[item.kind].label,
    item.kind !== 'routine' && when,
    item.hidden && 'Hidden',
  ]);
}

export function formatLastLog(lastAt: number | null, now: number): string {
  return lastAt === null ? 'no logs yet' : formatAgo(lastAt, now);
}

/** What the toast calls a log made in one tap. */
export function describeLogged({ name, kind }: Pick<Item, 'name' | 'kind'>, { state }: Log) {
  if (kind === 'book') return { name, title: `Listened to ${name}` };
  return { name, title: state === 'running' ? `Started ${name}` : `Logged ${name}` };
}
