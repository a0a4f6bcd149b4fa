import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { describeLogged } from '@/lib/items/itemText';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { findItem } from '@/services/items/item.service';
import { listMembers, logMix, type MixDraft } from '@/services/lists/list.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import { MixSteppers } from './MixSteppers';

export function MixSheet({ listId }: SheetParams['Mix']) {
  const app = useApp();
  const close = useCloseSheet();
  const announce = useAnnounceLogs();
  const list = useRead(findItem, listId);
  const members = useRead(listMembers, listId);
  const form = useForm<{ mix: MixDraft }>({ defaultValues: { mix: {} } });
  const { isDirty } = form.formState;

  const save = useSubmit(form, ({ mix }) => {
    const log = logMix(app, listId, mix);
    close();
    announce([log], describeLogged({ kind: 'list', name: `${list?.name} mix` }, log));
  });

  if (!list) return <DeletedSheet />;
  return (
    <Sheet
      title={`${list.name} mix`}
      detail={list.unit ? `Amounts in ${list.unit}` : 'Several members in one log'}
      hasChanges={isDirty}
    >
      <MixSteppers control={form.control} name="mix" members={members} />
      <Button label="Log mix" onPress={save} />
    </Sheet>
  );
}
