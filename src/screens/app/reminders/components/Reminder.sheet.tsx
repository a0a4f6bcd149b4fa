import Bell from 'lucide-react-native/icons/bell';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheets';
import { SwitchRow } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeState } from '@/lib/reminders/reminderText';
import { stateOf } from '@/lib/reminders/reminderTimes';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import {
  findReminderOwner,
  getReminderDraft,
  previewReminder,
  type ReminderTarget,
  removeReminder,
  saveReminder,
} from '@/services/reminders/reminder.service';
import { useApp, useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import { BlockedBanner } from './BlockedBanner';
import { ReminderChoices } from './ReminderChoices';
import { ReminderTiming } from './ReminderTiming';

export function ReminderSheet(reminder: ReminderTarget) {
  const app = useApp();
  const close = useCloseSheet();
  const uses24h = useStatus('uses24h');
  const now = useNow();
  const form = useDraft(() => getReminderDraft(app, reminder));
  const preview = useRead(previewReminder, reminder, form.values);
  const savedId = reminder.reminderId;
  const name = useRead(findReminderOwner, reminder)?.name;

  const save = () =>
    form.submit((draft) => {
      saveReminder(app, reminder, draft);
      close();
    });

  function remove(id: string) {
    removeReminder(app, id);
    close();
  }

  return (
    <Sheet title="Reminder" detail={name} hasUnsavedChanges={form.isDirty}>
      <BlockedBanner />
      <RowGroup>
        <SwitchRow
          icon={Bell}
          title="Remind me"
          detail={
            preview ? describeState(stateOf(preview, now), now, uses24h) : 'Check the times below'
          }
          detailTone="accent"
          {...form.bind('enabled')}
        />
      </RowGroup>
      <ReminderTiming form={form} groupId={reminder.groupId} />
      <ReminderChoices form={form} itemId={reminder.itemId} />
      <Button label="Save" onPress={save} />
      {savedId && (
        <DeleteButton
          label="Delete reminder"
          name="this reminder"
          consequence="To keep its settings, switch it off instead."
          onDelete={() => remove(savedId)}
        />
      )}
    </Sheet>
  );
}
