import Plus from 'lucide-react-native/icons/plus';
import { useState } from 'react';
import { Button } from '@/components/Button';
import { ChoiceSheet } from '@/components/overlays/Choice.sheet';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { ItemPickerSheet } from '@/screens/shared/components/ItemPicker.sheet';
import { listGroups } from '@/services/groups/group.service';
import { useRead } from '@/stores/useRead';
import type { ReminderOwner } from '@/types/reminder.types';
import { ReminderSheet } from './Reminder.sheet';

/** Asks whose reminder it is, and then for the reminder. */
export function AddReminder() {
  const picker = useSheet();
  const groups = useRead(listGroups);
  const [owner, setOwner] = useState<ReminderOwner | null>(null);
  const groupPicker = useSheet();

  function pickGroup(groupId: string) {
    picker.close();
    setOwner({ itemId: null, groupId });
  }

  return (
    <>
      <Button icon={Plus} label="Add a reminder" onPress={picker.open} />
      <SheetModal {...picker}>
        <ItemPickerSheet
          hasRoutines
          title="Remind me of"
          onPick={({ id }) => setOwner({ itemId: id, groupId: null })}
        >
          {groups.length > 0 && (
            <RowGroup>
              <Row
                icon="folder"
                title="A whole group"
                detail="When none of its items has been logged for a while"
                onPress={groupPicker.open}
              />
            </RowGroup>
          )}
        </ItemPickerSheet>
      </SheetModal>
      <SheetModal {...groupPicker}>
        <ChoiceSheet
          title="Which group?"
          choices={groups.map(({ id, name, icon }) => ({ value: id, title: name, chip: icon }))}
          onChoose={pickGroup}
        />
      </SheetModal>
      {owner && (
        <SheetModal close={() => setOwner(null)}>
          <ReminderSheet {...owner} reminderId={null} />
        </SheetModal>
      )}
    </>
  );
}
