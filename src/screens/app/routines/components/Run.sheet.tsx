import X from 'lucide-react-native/icons/x';
import { useController, useForm } from 'react-hook-form';
import { Button, IconButton } from '@/components/Button';
import { useCloseSheets } from '@/components/overlays/overlayStore';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { toggle } from '@/lib/collections';
import { describeDetails } from '@/lib/logs/logText';
import { DateTimeField } from '@/screens/shared/components/DateTimeField';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { findItem } from '@/services/items/item.service';
import { editRun } from '@/services/routines/routine.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';

/** The logs that one tap on a routine made. */
export function RunSheet({ routineId, logIds }: SheetParams['Run']) {
  const app = useApp();
  const close = useCloseSheet();
  const closeSheets = useCloseSheets();
  const { edit } = useLogActions();
  const routine = useRead(findItem, routineId);
  const entries = useRead(listEntries, { ids: logIds }, logIds.length);
  const form = useForm({ defaultValues: { at: entries[0]?.at ?? app.now(), keptIds: logIds } });
  const { control } = form;
  const { isDirty } = form.formState;
  const kept = useController({ control, name: 'keptIds' }).field;

  const save = useSubmit(form, (changes) => {
    editRun(app, logIds, changes);
    close();
  });

  async function open(logId: string) {
    if (await closeSheets()) edit(logId);
  }

  if (!routine || entries.length === 0) return <DeletedSheet />;
  return (
    <Sheet title={routine.name} detail="This run" hasChanges={isDirty}>
      <DateTimeField control={control} name="at" label="When" />
      <RowGroup>
        {entries
          .filter(({ id }) => kept.value.includes(id))
          .reverse()
          .map((entry) => (
            <Row
              key={entry.id}
              chip={entry.icon}
              title={entry.itemName}
              detail={describeDetails(entry)}
              onPress={() => open(entry.id)}
              aside={
                <IconButton
                  isPlain
                  icon={X}
                  label={`Remove ${entry.itemName}`}
                  onPress={() => kept.onChange(toggle(kept.value, entry.id))}
                />
              }
            />
          ))}
      </RowGroup>
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
