import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { describeRule, describeState } from '@/lib/reminders/reminderText';
import { type ReminderFacts, stateOf } from '@/lib/reminders/reminderTimes';
import { useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { ReminderSheet } from './Reminder.sheet';

/** Away from its item or group, the row leads with that name. */
export function ReminderRow({
  reminder,
  isNamed = false,
}: {
  reminder: ReminderFacts;
  isNamed?: boolean;
}) {
  const editor = useSheet();
  const uses24h = useStatus('uses24h');
  const now = useNow();
  const state = stateOf(reminder, now);
  const rule = describeRule(reminder, uses24h);
  const when = describeState(state, now, uses24h);

  return (
    <>
      <Row
        {...(isNamed
          ? { chip: reminder.icon, title: reminder.name, detail: `${rule}\n${when}` }
          : { icon: state.kind === 'paused' ? BellOff : Bell, title: rule, detail: when })}
        detailTone={state.kind === 'overdue' ? 'warning' : 'muted'}
        onPress={editor.open}
      />
      <SheetModal {...editor}>
        <ReminderSheet
          reminderId={reminder.id}
          itemId={reminder.itemId}
          groupId={reminder.groupId}
        />
      </SheetModal>
    </>
  );
}
