import Plus from 'lucide-react-native/icons/plus';
import { Button } from '@/components/Button';
import { ChoiceSheet } from '@/components/overlays/Choice.sheet';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { ItemPickerSheet } from '@/screens/shared/components/ItemPicker.sheet';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { listGroups } from '@/services/groups/group.service';
import { useRead } from '@/stores/useRead';
import type { ReminderOwner } from '@/types/reminder.types';

/** Asks whose reminder it is, and then for the reminder. */
export function AddReminder() {
  const picker = useSheet();
  const groups = useRead(listGroups);
  const groupPicker = useSheet();
  const openSheet = useOpenSheet();

  const addFor = (owner: ReminderOwner) =>
    void openSheet('Reminder', { ...owner, reminderId: null });

  function pickGroup(groupId: string) {
    picker.close();
    addFor({ itemId: null, groupId });
  }

  return (
    <>
      <Button icon={Plus} label="Add a reminder" onPress={picker.open} />
      <SheetModal {...picker}>
        <ItemPickerSheet
          hasRoutines
          title="Remind me of"
          onPick={({ id }) => addFor({ itemId: id, groupId: null })}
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
    </>
  );
}
