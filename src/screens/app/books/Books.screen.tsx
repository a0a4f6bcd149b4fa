import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { describeOutlook, formatPages } from '@/lib/books/bookText';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { getShelf } from '@/services/books/reading.service';
import { useSetting } from '@/stores/useApp';
import { useAgo, useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { ItemState } from '@/types/item.types';
import type { ScreenProps } from '@/types/navigation.types';

export function BooksScreen({ navigation }: ScreenProps<'Books'>) {
  const { current, finished } = useRead(getShelf);

  return (
    <Page
      title="Books"
      footer={
        <Button label="Add a book" onPress={() => navigation.navigate('NewBook', { name: '' })} />
      }
    >
      <RowGroup caption="Reading">
        {current.map((book) => (
          <BookRow key={book.item.id} book={book} />
        ))}
      </RowGroup>
      <RowGroup caption="Finished">
        {finished.map((book) => (
          <BookRow key={book.item.id} book={book} />
        ))}
      </RowGroup>
      {current.length + finished.length === 0 && (
        <EmptyState
          icon="book-open"
          title="No books yet"
          message="Log the page you reach, and Awhile tells you when you’ll finish."
        />
      )}
    </Page>
  );
}

function BookRow({ book: { item, reading, lastAt } }: { book: ItemState }) {
  const openItem = useOpenItem();
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const ago = useAgo(lastAt);
  const detail = reading
    ? `${formatPages(reading)} · ${describeOutlook(reading, today, startHour)}`
    : `Audiobook · ${ago}`;

  return <Row chip={item.icon} title={item.name} detail={detail} onPress={() => openItem(item)} />;
}
