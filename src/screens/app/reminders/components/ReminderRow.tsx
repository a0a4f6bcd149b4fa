import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import { Button } from '@/components/Button';
import { Row } from '@/components/Row';
import { stateOf } from '@/lib/reminders/reminderState';
import { describeRule, describeState } from '@/lib/reminders/reminderText';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import type { ReminderFacts } from '@/types/reminder.types';

/** Away from its item or group, the row leads with that name. */
export function ReminderRow({
  reminder,
  isNamed = false,
}: {
  reminder: ReminderFacts;
  isNamed?: boolean;
}) {
  const { id: reminderId, itemId, groupId } = reminder;
  const openSheet = useOpenSheet();
  const uses24h = useStatus('uses24h');
  const now = useNow();
  const state = stateOf(reminder, now);
  const rule = describeRule(reminder, uses24h);
  const when = describeState(state, now, uses24h);
  const canPutOff = state.kind !== 'paused' || state.why === 'nextLog';
  const later = (
    <Button
      variant="ghost"
      label="Later"
      spokenLabel={`Later: ${reminder.name}`}
      onPress={() => openSheet('Later', { reminderId })}
    />
  );

  return (
    <Row
      {...(isNamed
        ? { chip: reminder.icon, title: reminder.name, detail: `${rule}\n${when}` }
        : { icon: state.kind === 'paused' ? BellOff : Bell, title: rule, detail: when })}
      detailTone={state.kind === 'overdue' ? 'warning' : 'muted'}
      {...(canPutOff && { trailing: null, aside: later })}
      onPress={() => openSheet('Reminder', { reminderId, itemId, groupId })}
    />
  );
}
