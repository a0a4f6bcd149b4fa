import Plus from 'lucide-react-native/icons/plus';
import { useSheets } from '@/components/overlays/sheets';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { useRead } from '@/stores/useRead';
import type { Group, Item } from '@/types/item.types';
import { ReminderSheet } from './Reminder.sheet';
import { ReminderRow } from './ReminderRow';

export function RemindersSection({ owner }: { owner: Item | Group }) {
  const sheets = useSheets();
  const reminders = useRead(listReminders).filter(
    ({ itemId, groupId }) => (itemId ?? groupId) === owner.id,
  );
  const fresh =
    'kind' in owner
      ? ({ type: 'afterLast', itemId: owner.id, groupId: null } as const)
      : ({ type: 'groupSilence', itemId: null, groupId: owner.id } as const);

  return (
    <RowGroup caption="Reminders">
      {reminders.map((reminder) => (
        <ReminderRow key={reminder.id} reminder={reminder} />
      ))}
      <Row
        icon={Plus}
        title="Add a reminder"
        onPress={() => sheets.open(<ReminderSheet name={owner.name} reminder={fresh} />)}
      />
    </RowGroup>
  );
}
