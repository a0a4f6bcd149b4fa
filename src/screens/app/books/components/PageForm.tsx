import { useController, type UseFormReturn } from 'react-hook-form';
import { Repeatable } from '@/components/BounceGuard';
import { Button } from '@/components/Button';
import { ActionChips } from '@/components/Chip';
import { TextField } from '@/components/fields/TextField';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { describeOutlook, formatExtent, formatPosition, pageLabel } from '@/lib/books/bookText';
import { currentPage } from '@/lib/books/pace';
import { toWholeNumber } from '@/lib/text/numbers';
import { countOf, joinParts } from '@/lib/text/text';
import { useAnnounceLogs } from '@/screens/app/logs/hooks/useAnnounceLogs';
import { useOpenSheet } from '@/screens/shared/hooks/useOpenSheet';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { logPage } from '@/services/books/book.service';
import { getReading } from '@/services/books/reading.service';
import { currentDay, dayStartHour } from '@/services/time/day.service';
import { useApp } from '@/stores/useApp';
import type { Reading } from '@/types/book.types';
import type { Item } from '@/types/item.types';
import { FixPageSheet } from './FixPage.sheet';

const STEPS = [5, 10, 20];

interface PageFormProps {
  form: UseFormReturn<{ page: string }>;
  book: Item;
  reading: Reading;
  /** The routine whose run asks for the page. */
  routineId?: string;
  onLogged?: () => void;
}

export function PageForm({ form, book, reading, routineId, onLogged }: PageFormProps) {
  const app = useApp();
  const announce = useAnnounceLogs();
  const openSheet = useOpenSheet();
  const fixer = useSheet();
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
      lastPage > 0 && `+${formatExtent(currentPage(after) - lastPage, reading)}`,
      describeOutlook(after, currentDay(app), dayStartHour(app)),
    ]);
  }

  const save = useSubmit(form, ({ page }) => {
    const log = logPage(app, book.id, page, routineId);
    form.reset();
    onLogged?.();
    const after = getReading(app, book.id);
    const title = `${book.name}, ${formatPosition(currentPage(after), reading)}`;
    const celebrate = () => openSheet('Finished', { bookId: book.id });
    announce([log], {
      title,
      name: title,
      describe: describeProgress,
      askMore: after.end ? celebrate : undefined,
    });
  });

  return (
    <>
      <TextField
        label={`${pageLabel(reading)} reached`}
        hint={describeStart(reading)}
        inputMode="numeric"

        onSubmitEditing={save}
        control={control}
        name="page"
      />
      {isBelowLast ? (
        <Button
          variant="secondary"
          label={`${reading.isPercent ? `${lastPage}%` : `Page ${lastPage}`} was a typo? Fix it`}
          onPress={fixer.open}
        />
      ) : (
        <Repeatable>
          <ActionChips actions={steps} />
        </Repeatable>
      )}
      <Button label={`Log ${pageLabel(reading).toLowerCase()}`} onPress={save} />
      <SheetModal {...fixer}>
        <FixPageSheet reading={reading} />
      </SheetModal>
    </>
  );
}

function describeStart({ latest, totalPages, isPercent }: Reading): string | undefined {
  if (isPercent) return latest ? `Last: ${latest.page}%` : undefined;
  return latest
    ? `Last page: ${latest.page} of ${totalPages}`
    : `The book has ${countOf(totalPages, 'page')}`;
}
