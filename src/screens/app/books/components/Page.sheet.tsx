import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { describeTarget } from '@/lib/books/bookText';
import { joinParts } from '@/lib/text/text';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { findReading } from '@/services/books/reading.service';
import { findItem } from '@/services/items/item.service';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import { PageForm } from './PageForm';

export function PageSheet({ bookId, routineId }: SheetParams['Page']) {
  const close = useCloseSheet();
  const openItem = useOpenItem();
  const book = useRead(findItem, bookId);
  const reading = useRead(findReading, bookId);
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const form = useForm({ defaultValues: { page: '' } });
  const { setFocus } = form;
  const { isDirty } = form.formState;

  // A sheet notices only a keyboard that comes up, so one that is still on screen has to go first.
  useEffect(() => void KeyboardController.dismiss().then(() => setFocus('page')), [setFocus]);

  if (!book || !reading) return <DeletedSheet />;
  const target = describeTarget(reading, today, startHour);
  return (
    <Sheet
      title={book.name}
      detail={target ? joinParts([target.today, target.outlook]) : undefined}
      hasChanges={isDirty}
    >
      <PageForm form={form} book={book} reading={reading} routineId={routineId} onLogged={close} />
      <Button
        variant="ghost"
        label="Book details"
        className="-my-2"
        onPress={() => openItem(book)}
      />
    </Sheet>
  );
}
