import Pencil from 'lucide-react-native/icons/pencil';
import { IconButton } from '@/components/Button';
import { Hint } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { RecentLogs } from '@/screens/app/items/components/RecentLogs';
import { RemindersSection } from '@/screens/app/reminders/components/RemindersSection';
import { Deleted } from '@/screens/shared/components/Deleted';
import { ItemTint } from '@/screens/shared/components/ItemTint';
import { getReadingDetail, listReads } from '@/services/books/reading.service';
import { findItem } from '@/services/items/item.service';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { BookCharts } from './components/BookCharts';
import { EarlierReads } from './components/EarlierReads';
import { EndedCard, EndRows } from './components/Ending';
import { FinishByRow } from './components/FinishBy';
import { ListeningCard } from './components/ListeningCard';
import { PageCard } from './components/PageCard';
import { ReadingCard } from './components/ReadingCard';

export function BookDetailScreen({ route, navigation }: ScreenProps<'BookDetail'>) {
  const { itemId } = route.params;
  const book = useRead(findItem, itemId);
  const detail = useRead(getReadingDetail, itemId);
  const [read, ...earlier] = [...useRead(listReads, itemId)].reverse();
  if (!book || !read) return <Deleted />;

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
      {read.author !== null && <Hint>by {read.author}</Hint>}
      {read.end && <EndedCard read={read} />}
      <ItemTint item={book}>
        {detail ? (
          <ReadingCard {...detail} />
        ) : (
          <ListeningCard book={book} hasEnded={read.end !== null} />
        )}
        {detail && !read.end && (
          <>
            <PageCard book={book} reading={detail.reading} />
            <FinishByRow reading={detail.reading} />
          </>
        )}
        {detail && <BookCharts {...detail} />}
      </ItemTint>
      <RemindersSection itemId={itemId} groupId={null} />
      <RecentLogs item={book} />
      <EarlierReads book={book} reads={earlier} />
      {!read.end && <EndRows read={read} isReread={earlier.length > 0} />}
    </Page>
  );
}
