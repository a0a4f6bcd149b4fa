import { Button } from '@/components/Button';
import { Sheet } from '@/components/overlays/Sheet';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { getReading } from '@/services/books/reading.service';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import { PageForm } from './PageForm';

export function PageSheet({ book }: { book: Item }) {
  const openItem = useOpenItem();
  const reading = useRead(getReading, book.id);

  return (
    <Sheet title={book.name}>
      <PageForm book={book} reading={reading} />
      <Button
        variant="ghost"
        label="Book details"
        className="-my-2"
        onPress={() => openItem(book)}
      />
    </Sheet>
  );
}
