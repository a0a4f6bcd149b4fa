import type { Item } from '@/types/item.types';
import type { LogFilter } from '@/types/log.types';

export const hasFilter = (filter: LogFilter) => Object.values(filter).some(Boolean);

/** Whether the filter's item and group, if it has them, take in this item. */
export function isInScope(item: Item, { itemId, groupId }: LogFilter): boolean {
  return (!itemId || item.id === itemId) && (!groupId || item.groupId === groupId);
}
