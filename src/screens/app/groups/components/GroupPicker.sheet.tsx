import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { NameField } from '@/components/fields/NameField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { ensureGroup, listGroups } from '@/services/groups/group.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

export function GroupPickerSheet({ onPick }: { onPick: (groupId: string | null) => void }) {
  const app = useApp();
  const close = useCloseSheet();
  const groups = useRead(listGroups);
  const form = useForm({ defaultValues: { name: '', icon: 'folder' } });
  const { control } = form;
  const { isDirty } = form.formState;

  function pick(groupId: string | null) {
    close();
    onPick(groupId);
  }

  const create = useSubmit(form, (draft) => pick(ensureGroup(app, draft).id));

  return (
    <Sheet title="Choose a group" hasChanges={isDirty}>
      <ChipRow>
        {groups.map(({ id, name, icon }) => (
          <Chip key={id} icon={icon} label={name} onPress={() => pick(id)} />
        ))}
        <Chip label="No group" onPress={() => pick(null)} />
      </ChipRow>
      <NameField label="New group" control={control} name="name" iconName="icon" />
      <Button variant="secondary" label="Create group" onPress={create} />
    </Sheet>
  );
}
