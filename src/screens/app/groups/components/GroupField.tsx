import { type FieldValues, useController } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Field, type FieldOf } from '@/components/fields/Field';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import type { GroupLook } from '@/types/item.types';
import { GroupPickerSheet } from './GroupPicker.sheet';

export function GroupField<Draft extends FieldValues>(props: FieldOf<Draft, GroupLook | null>) {
  const { value, onChange } = useController(props).field;
  const picker = useSheet();
  const group: GroupLook | null = value;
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
