import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { NameField } from '@/components/fields/NameField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { GROUP_COLOR_NAMES } from '@/lib/settings/groupColors';
import { parseName } from '@/lib/text/text';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { listGroups } from '@/services/groups/group.service';
import { useRead } from '@/stores/useRead';
import type { GroupLook } from '@/types/item.types';

export function GroupPickerSheet({ onPick }: { onPick: (group: GroupLook | null) => void }) {
  const close = useCloseSheet();
  const groups = useRead(listGroups);
  const color =
    GROUP_COLOR_NAMES.find((name) => !groups.some((group) => group.color === name)) ?? 'teal';
  const form = useForm<GroupLook>({ defaultValues: { name: '', icon: 'folder', color } });
  const { control } = form;
  const { isDirty } = form.formState;

  function pick(group: GroupLook | null) {
    close();
    onPick(group);
  }

  const create = useSubmit(form, (draft) => pick({ ...draft, name: parseName(draft.name) }));

  return (
    <Sheet title="Choose a group" hasChanges={isDirty}>
      <ChipRow>
        {groups.map((group) => (
          <Chip key={group.id} icon={group.icon} label={group.name} onPress={() => pick(group)} />
        ))}
        <Chip label="No group" onPress={() => pick(null)} />
      </ChipRow>
      <NameField label="New group" control={control} name="name" iconName="icon" />
      <Button variant="secondary" label="Create group" onPress={create} />
    </Sheet>
  );
}
