import { useEffect } from 'react';
import { useForm } from 'react-hook-form';
import { KeyboardController } from 'react-native-keyboard-controller';
import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { findReading } from '@/services/books/reading.service';
import { findItem } from '@/services/items/item.service';
import { useRead } from '@/stores/useRead';
import { PageForm } from './PageForm';

export function PageSheet({ bookId, routineId }: SheetParams['Page']) {
  const close = useCloseSheet();
  const openItem = useOpenItem();
  const book = useRead(findItem, bookId);
  const reading = useRead(findReading, bookId);
  const form = useForm({ defaultValues: { page: '' } });
  const { setFocus } = form;
  const { isDirty } = form.formState;

  // A sheet notices only a keyboard that comes up, so one that is still on screen has to go first.
  useEffect(() => void KeyboardController.dismiss().then(() => setFocus('page')), [setFocus]);

  if (!book || !reading) return <DeletedSheet />;
  return (
    <Sheet title={book.name} hasChanges={isDirty}>
      <PageForm form={form} book={book} reading={reading} routineId={routineId} onLeave={close} />
      <Button
        variant="ghost"
        label="Book details"
        className="-my-2"
        onPress={() => openItem(book)}
      />
    </Sheet>
  );
}
