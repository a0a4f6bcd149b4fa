import { type FieldValues, useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Field, type FieldOf } from '@/components/fields/Field';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { findGroup } from '@/services/groups/group.service';
import { useRead } from '@/stores/useRead';
import { GroupPickerSheet } from './GroupPicker.sheet';

export function GroupField<Draft extends FieldValues>(props: FieldOf<Draft, string | null>) {
  const { value, onChange } = useController(props).field;
  const picker = useSheet();
  const group = useRead(findGroup, value);
  const name = group?.name ?? 'No group';

  return (
    <Field label="Group">
      <Button
        variant="secondary"
        icon={group?.icon ?? 'folder'}
        label={name}
        spokenLabel={`Group, ${name}`}
        className="justify-start rounded-2xl"
        onPress={picker.open}
      />
      <SheetModal {...picker}>
        <GroupPickerSheet onPick={onChange} />
      </SheetModal>
    </Field>
  );
}
