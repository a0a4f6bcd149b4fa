import { Button } from '@/components/Button';
import { Field } from '@/components/fields/Field';
import { useSheets } from '@/components/overlays/sheets';
import type { Binding } from '@/screens/shared/hooks/useDraft';
import { listGroups } from '@/services/groups/group.service';
import { useRead } from '@/stores/useRead';
import { GroupPickerSheet } from './GroupPicker.sheet';

export function GroupField({ value, onChange }: Binding<string | null>) {
  const sheets = useSheets();
  const group = useRead(listGroups).find(({ id }) => id === value);
  const name = group?.name ?? 'No group';

  return (
    <Field label="Group">
      <Button
        variant="secondary"
        icon={group?.icon ?? 'folder'}
        label={name}
        spokenLabel={`Group, ${name}`}
        className="justify-start rounded-2xl"
        onPress={() => sheets.open(<GroupPickerSheet onPick={onChange} />)}
      />
    </Field>
  );
}
