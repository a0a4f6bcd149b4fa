import Bell from 'lucide-react-native/icons/bell';
import { useState } from 'react';
import { useForm, useWatch } from 'react-hook-form';
import { Button, ButtonRow } from '@/components/Button';
import { SwitchField } from '@/components/fields/SwitchField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { RowGroup } from '@/components/Section';
import { stateOf } from '@/lib/reminders/reminderState';
import { describeState } from '@/lib/reminders/reminderText';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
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
import { ResetByField, ResetByHint } from './ResetByField';

export function ReminderSheet(reminder: ReminderTarget) {
  const app = useApp();
  const close = useCloseSheet();
  const uses24h = useStatus('uses24h');
  const now = useNow();
  const [defaultValues] = useState(() => getReminderDraft(app, reminder));
  const form = useForm({ defaultValues });
  const { control } = form;
  const { isDirty } = form.formState;
  const [showsMore, setShowsMore] = useState(false);
  const preview = useRead(
    previewReminder,
    reminder,
    useWatch({ control, compute: (draft) => draft }),
  );
  const savedId = reminder.reminderId;
  const owner = useRead(findReminderOwner, reminder);

  const save = useSubmit(form, (draft) => {
    saveReminder(app, reminder, draft);
    close();
  });

  function remove(id: string) {
    removeReminder(app, id);
    close();
  }

  if (!owner) return <DeletedSheet />;
  return (
    <Sheet title="Reminder" detail={owner.name} hasChanges={isDirty}>
      <BlockedBanner />
      <RowGroup>
        <SwitchField
          control={control}
          name="enabled"
          icon={Bell}
          title="Remind me"
          detail={
            preview ? describeState(stateOf(preview, now), now, uses24h) : 'Check the times below'
          }
          detailTone="accent"
        />
      </RowGroup>
      <ReminderTiming control={control} groupId={reminder.groupId} />
      {reminder.groupId !== null && !showsMore && (
        <ResetByHint groupId={reminder.groupId} resetBy={defaultValues.resetBy} />
      )}
      {reminder.groupId !== null && showsMore && (
        <ResetByField control={control} groupId={reminder.groupId} />
      )}
      {showsMore && (
        <ReminderChoices control={control} itemId={reminder.itemId} preview={preview} />
      )}
      <ButtonRow>
        {!showsMore && (
          <Button variant="secondary" label="More" onPress={() => setShowsMore(true)} />
        )}
        <Button label="Save" onPress={save} />
      </ButtonRow>
      {showsMore && savedId && (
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
