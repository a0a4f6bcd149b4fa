import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '@/components/Button';
import { Page } from '@/layouts/Page.layout';
import { finishedAt } from '@/lib/books/pace';
import { RecentLogs } from '@/screens/app/items/components/RecentLogs';
import { RemindersSection } from '@/screens/app/reminders/components/RemindersSection';
import { Deleted } from '@/screens/shared/components/Deleted';
import { getReadingDetail } from '@/services/books/reading.service';
import { findItem } from '@/services/items/item.service';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { BookCharts } from './components/BookCharts';
import { BookEntries } from './components/BookEntries';
import { ListeningCard } from './components/ListeningCard';
import { PageCard } from './components/PageCard';
import { ReadingCard } from './components/ReadingCard';

export function BookDetailScreen({ route, navigation }: ScreenProps<'BookDetail'>) {
  const { itemId } = route.params;
  const book = useRead(findItem, itemId);
  const detail = useRead(getReadingDetail, itemId);
  if (!book) return <Deleted />;

  return (
    <Page
      title={book.name}
      headerAction={
        <IconButton
          icon={Pencil}
          label="Edit book"
          onPress={() => navigation.navigate('ItemDetail', { itemId }, { pop: true })}
        />
      }
    >
      {detail ? <ReadingCard {...detail} /> : <ListeningCard book={book} />}
      {detail && finishedAt(detail.reading) === null && (
        <PageCard book={book} reading={detail.reading} />
      )}
      {detail && <BookCharts {...detail} />}
      <RemindersSection itemId={itemId} groupId={null} />
      {detail ? <BookEntries book={book} {...detail} /> : <RecentLogs item={book} />}
    </Page>
  );
}
