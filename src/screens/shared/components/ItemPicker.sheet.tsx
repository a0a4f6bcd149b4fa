import { type PropsWithChildren, useState } from 'react';
import { SearchField } from '@/components/fields/SearchField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { searchItems } from '@/services/items/item.service';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import { ItemRow } from './ItemRow';

interface ItemPickerProps extends PropsWithChildren {
  title: string;
  /** By default they are left out, as they have no logs of their own. */
  hasRoutines?: boolean;
  onPick: (item: Item) => void;
}

export function ItemPickerSheet({ title, hasRoutines, onPick, children }: ItemPickerProps) {
  const close = useCloseSheet();
  const [text, setText] = useState('');
  const matches = useRead(searchItems, text).filter(
    ({ item }) => hasRoutines || item.kind !== 'routine',
  );

  function pick(item: Item) {
    close();
    onPick(item);
  }

  return (
    <Sheet title={title}>
      {children}
      <SearchField label="Search items" value={text} onChange={setText} />
      <RowGroup>
        {matches.map((activity) => (
          <ItemRow key={activity.item.id} activity={activity} onPress={() => pick(activity.item)} />
        ))}
      </RowGroup>
      {matches.length === 0 && <Hint>No items found. Create one with the plus button.</Hint>}
    </Sheet>
  );
}
