import type { Log } from '@/types/log.types';
import { formatGap } from './elapsed';

/** "+3h 40m since previous", or null for an item's first log. */
export function describeGap({ at, previousAt }: Log): string | null {
  return previousAt === null ? null : `+${formatGap(previousAt, at)} since previous`;
}
