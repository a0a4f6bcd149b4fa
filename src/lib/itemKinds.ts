import type { ItemKind } from '@/types/item.types';

/** What each kind is called, and the icon that a new one starts with. */
export const ITEM_KINDS: Record<ItemKind, { label: string; icon: string; purpose: string }> = {
  item: { label: 'Item', icon: 'circle-dot', purpose: 'One tap logs it' },
  list: { label: 'List', icon: 'list', purpose: 'Pick one of several, or mix them' },
  duration: { label: 'Duration', icon: 'timer', purpose: 'Tap to start, tap to stop' },
  routine: { label: 'Routine', icon: 'list-checks', purpose: 'Several items in one tap' },
  book: { label: 'Book', icon: 'book-open', purpose: 'Log pages, see when you’ll finish' },
};
