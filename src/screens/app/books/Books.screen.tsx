import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Page } from '@/layouts/Page.layout';
import { describeEnd, describeOutlook, formatPages } from '@/lib/books/bookText';
import { hasPages } from '@/lib/books/pace';
import { countOf, joinParts } from '@/lib/text/text';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { getShelf, type ShelfYear, type ShelvedRead } from '@/services/books/shelf.service';
import { useSetting } from '@/stores/useApp';
import { useAgo, useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';

export function BooksScreen({ navigation }: ScreenProps<'Books'>) {
  const { reading, stopped, years } = useRead(getShelf);

  return (
    <Page
      title="Books"
      scrolls={false}
      footer={
        <Button label="Add a book" onPress={() => navigation.navigate('NewBook', { name: '' })} />
      }
    >
      <RowList
        groups={[
          { caption: 'Reading', rows: reading.map(drawRow) },
          { caption: 'Stopped', rows: stopped.map(drawRow) },
          ...years.map((year) => ({ caption: describeYear(year), rows: year.reads.map(drawRow) })),
        ]}
        header={
          reading.length + stopped.length + years.length === 0 && (
            <EmptyState
              icon="book-open"
              title="No books yet"
              message="Log the page you reach, and Awhile tells you when you’ll finish."
            />
          )
        }
      />
    </Page>
  );
}

const describeYear = ({ year, reads, pages }: ShelfYear) =>
  joinParts([String(year), countOf(reads.length, 'book'), pages > 0 && countOf(pages, 'page')]);

const drawRow = (shelved: ShelvedRead) => (
  <BookRow key={`${shelved.read.itemId}/${shelved.read.readNumber}`} {...shelved} />
);

function BookRow({ book: { item, lastAt }, read }: ShelvedRead) {
  const openItem = useOpenItem();
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const ago = useAgo(lastAt);

  function describe(): string {
    if (read.end) return describeEnd(read, today, startHour);
    return hasPages(read)
      ? `${formatPages(read)} · ${describeOutlook(read, today, startHour)}`
      : `Audiobook · ${ago}`;
  }

  return (
    <Row
      chip={item.icon}
      title={item.name}
      detail={joinParts([read.author, describe()], '\n')}
      onPress={() => openItem(item)}
    />
  );
}
