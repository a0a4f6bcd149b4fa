import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { countOf } from '@/lib/text/text';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { countItemLogs, removeItem } from '@/services/items/item.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function DeleteItemButton({ item }: { item: Item }) {
  const app = useApp();
  const logs = countOf(useRead(countItemLogs, item.id), 'log');

  return (
    <DeleteButton
      label={`Delete ${ITEM_KINDS[item.kind].label.toLowerCase()}`}
      name={item.name}
      consequence={
        item.kind === 'routine'
          ? 'Its steps and their logs stay.'
          : `This also deletes its ${logs}, and can’t be undone. To keep them, hide it instead.`
      }
      onDelete={() => removeItem(app, item.id)}
    />
  );
}
