import type { ItemKind } from '@/types/item.types';

/** What each kind is called, and the icon that a new one starts with. */
export const ITEM_KINDS: Record<ItemKind, { label: string; icon: string }> = {
  item: { label: 'Item', icon: 'circle-dot' },
  list: { label: 'List', icon: 'list' },
  duration: { label: 'Duration', icon: 'timer' },
  routine: { label: 'Routine', icon: 'list-checks' },
  book: { label: 'Book', icon: 'book-open' },
};
