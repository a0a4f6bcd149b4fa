import { Button } from '@/components/Button';
import { Chip, ChipRow } from '@/components/Chip';
import { NameField } from '@/components/fields/NameField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheets';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { ensureGroup, listGroups } from '@/services/groups/group.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

export function GroupPickerSheet({ onPick }: { onPick: (groupId: string | null) => void }) {
  const app = useApp();
  const close = useCloseSheet();
  const groups = useRead(listGroups);
  const form = useDraft(() => ({ name: '', icon: 'folder' }));

  function pick(groupId: string | null) {
    close();
    onPick(groupId);
  }

  return (
    <Sheet title="Choose a group">
      <ChipRow>
        {groups.map(({ id, name, icon }) => (
          <Chip key={id} icon={icon} label={name} onPress={() => pick(id)} />
        ))}
        <Chip label="No group" onPress={() => pick(null)} />
      </ChipRow>
      <NameField label="New group" name={form.bind('name')} icon={form.bind('icon')} />
      <Button
        variant="secondary"
        label="Create group"
        onPress={() => form.submit((draft) => pick(ensureGroup(app, draft).id))}
      />
    </Sheet>
  );
}
