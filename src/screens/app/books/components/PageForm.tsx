import { useController, type UseFormReturn } from 'react-hook-form';
import { Repeatable } from '@/components/BounceGuard';
import { Button } from '@/components/Button';
import { ActionChips } from '@/components/Chip';
import { TextField } from '@/components/fields/TextField';
import { describeOutlook } from '@/lib/books/bookText';
import { currentPage } from '@/lib/books/pace';
import { toWholeNumber } from '@/lib/text/numbers';
import { countOf, joinParts } from '@/lib/text/text';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { logPage } from '@/services/books/book.service';
import { getReading } from '@/services/books/reading.service';
import { currentDay, dayStartHour } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import type { Reading } from '@/types/book.types';
import type { Item } from '@/types/item.types';

const STEPS = [5, 10, 20];

interface PageFormProps {
  form: UseFormReturn<{ page: string }>;
  book: Item;
  reading: Reading;
  /** The routine whose run asks for the page. */
  routineId?: string;
  /** Called when the page has been logged, or the user goes to fix the last one. */
  onLeave?: () => void;
}

export function PageForm({ form, book, reading, routineId, onLeave }: PageFormProps) {
  const app = useApp();
  const announce = useAnnounceLogs();
  const { edit } = useLogActions();
  const { control } = form;
  const { field, fieldState } = useController({ control, name: 'page' });
  const lastPage = currentPage(reading);
  const typedPage = toWholeNumber(field.value);
  const isBelowLast =
    fieldState.invalid && lastPage > 0 && typedPage !== null && typedPage <= lastPage;

  const steps = STEPS.map((pages) => ({
    label: `+${pages}`,
    onPress: () =>
      field.onChange(String(Math.min(reading.totalPages, (typedPage ?? lastPage) + pages))),
  }));

  function describeProgress() {
    const after = getReading(app, book.id);
    return joinParts([
      lastPage > 0 && `+${countOf(currentPage(after) - lastPage, 'page')}`,
      describeOutlook(after, currentDay(app), dayStartHour(app)),
    ]);
  }

  const save = useSubmit(form, ({ page }) => {
    const log = logPage(app, book.id, page, routineId);
    form.reset();
    onLeave?.();
    const title = `${book.name}, page ${log.page}`;
    announce([log], { title, name: title, describe: describeProgress });
  });

  function fixLastEntry() {
    const [last] = listEntries(app, { itemId: book.id, readNumber: reading.readNumber }, 1);
    onLeave?.();
    if (last) edit(last.id);
  }

  return (
    <>
      <TextField
        label="Page reached"
        hint={
          lastPage > 0
            ? `Last page: ${lastPage} of ${reading.totalPages}`
            : `The book has ${countOf(reading.totalPages, 'page')}`
        }
        inputMode="numeric"

        onSubmitEditing={save}
        control={control}
        name="page"
      />
      {isBelowLast ? (
        <Button
          variant="secondary"
          label={`Page ${lastPage} was a typo? Fix it`}
          onPress={fixLastEntry}
        />
      ) : (
        <Repeatable>
          <ActionChips actions={steps} />
        </Repeatable>
      )}
      <Button label="Log page" onPress={save} />
    </>
  );
}
