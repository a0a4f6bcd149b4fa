import Plus from 'lucide-react-native/icons/plus';
import { Icon } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { RowGroup } from '@/components/Section';
import { resettingItems } from '@/lib/reminders/reminderState';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { ItemRow } from '@/screens/shared/components/ItemRow';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { listActivity } from '@/services/items/item.service';
import { findReminderFacts } from '@/services/reminders/reminderFacts.service';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

/** The items that answer a group's reminder. */
export function GroupLogSheet({ reminderId }: SheetParams['GroupLog']) {
  const close = useCloseSheet();
  const { tap } = useItemActions();
  const reminder = useRead(findReminderFacts, reminderId);
  const items = useRead(listActivity);
  if (!reminder) return <DeletedSheet />;
  const choices = resettingItems(reminder, items).filter(({ item }) => !item.hidden);

  function pick(item: Item) {
    close();
    void tap(item);
  }

  return (
    <Sheet
      title={reminder.name}
      detail={choices.length > 0 ? 'Pick one to log it' : 'It has no items to log.'}
    >
      <RowGroup>
        {choices.map((activity) => (
          <ItemRow
            key={activity.item.id}
            activity={activity}
            trailing={<Icon icon={Plus} tone="accent" />}
            onPress={() => pick(activity.item)}
          />
        ))}
      </RowGroup>
    </Sheet>
  );
}
