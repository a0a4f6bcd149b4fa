import { Button } from '@/components/Button';
import { ActionChips } from '@/components/Chip';
import { TextField } from '@/components/fields/TextField';
import { useIsInSheet, useSheets } from '@/components/overlays/sheets';
import { describeOutlook } from '@/lib/books/bookText';
import { currentPage } from '@/lib/books/pace';
import { toWholeNumber } from '@/lib/text/numbers';
import { countOf, joinParts } from '@/lib/text/text';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { logPage } from '@/services/books/book.service';
import { getReading } from '@/services/books/reading.service';
import { currentDay, dayStartHour } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { useApp } from '@/stores/useApp';
import type { Reading } from '@/types/book.types';
import type { Item } from '@/types/item.types';

const STEPS = [5, 10, 20];

export function PageForm({ book, reading }: { book: Item; reading: Reading }) {
  const app = useApp();
  const sheets = useSheets();
  const announce = useAnnounceLogs();
  const { edit } = useLogActions();
  const form = useDraft(() => ({ page: '' }));
  const field = form.bind('page');
  const lastPage = currentPage(reading);
  const typedPage = toWholeNumber(field.value);
  const isBelowLast =
    field.error !== undefined && lastPage > 0 && (typedPage ?? Infinity) <= lastPage;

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

  const save = () =>
    form.submit(({ page }) => {
      const log = logPage(app, book.id, page);
      form.set('page', '');
      sheets.closeAll();
      announce([log], { title: `${book.name}, page ${log.page}`, describe: describeProgress });
    });

  function fixLastEntry() {
    const [last] = listEntries(app, { itemId: book.id, readNumber: reading.readNumber }, 1);
    sheets.closeAll();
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
        autoFocus={useIsInSheet()}
        onSubmitEditing={save}
        {...field}
      />
      {isBelowLast ? (
        <Button
          variant="secondary"
          label={`Page ${lastPage} was a typo? Fix it`}
          onPress={fixLastEntry}
        />
      ) : (
        <ActionChips actions={steps} />
      )}
      <Button label="Log page" onPress={save} />
    </>
  );
}
