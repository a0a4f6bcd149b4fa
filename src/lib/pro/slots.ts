import type { ItemKind } from '@/types/item.types';

export const FREE_SLOTS = 5;
export const FREE_LIST_MEMBERS = 5;

export function usesSlot(kind: ItemKind): boolean {
  return kind === 'item' || kind === 'list' || kind === 'duration';
}
