import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { TextField } from '@/components/fields/TextField';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { pageLabel } from '@/lib/books/bookText';
import { currentPage } from '@/lib/books/pace';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { getLogDraft, saveLogDraft } from '@/services/logs/logDraft.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Reading } from '@/types/book.types';

/** Corrects the last entry, over the form that found it wrong. */
export function FixPageSheet({ reading }: { reading: Reading }) {
  const app = useApp();
  const close = useCloseSheet();
  const [last] = useRead(
    listEntries,
    { itemId: reading.itemId, readNumber: reading.readNumber },
    1,
  );
  const form = useForm({ defaultValues: { page: String(currentPage(reading)) } });
  const { isDirty } = form.formState;

  const save = useSubmit(form, ({ page }) => {
    if (last) saveLogDraft(app, { ...getLogDraft(app, last.id), page });
    close();
  });

  return (
    <Sheet title="Fix the last entry" hasChanges={isDirty}>
      <TextField
        control={form.control}
        name="page"
        label={pageLabel(reading)}
        inputMode="numeric"
        onSubmitEditing={save}
      />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
