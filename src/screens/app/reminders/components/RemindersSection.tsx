import Plus from 'lucide-react-native/icons/plus';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { hasSameOwner } from '@/lib/reminders/reminderState';
import { FollowUpBanner } from '@/screens/app/today/components/FollowUpBanner';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { useRead } from '@/stores/useRead';
import type { ReminderOwner } from '@/types/reminder.types';
import { ReminderRow } from './ReminderRow';

export function RemindersSection(owner: ReminderOwner) {
  const openSheet = useOpenSheet();
  const reminders = useRead(listReminders).filter((reminder) => hasSameOwner(reminder, owner));

  return (
    <>
      {reminders.length > 0 && <FollowUpBanner />}
      <RowGroup caption="Reminders">
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} reminder={reminder} />
        ))}
        <Row
          icon={Plus}
          title="Add a reminder"
          onPress={() => openSheet('Reminder', { ...owner, reminderId: null })}
        />
      </RowGroup>
    </>
  );
}
