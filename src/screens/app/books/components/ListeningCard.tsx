import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Headline } from '@/components/Figures';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { getListening } from '@/services/books/reading.service';
import { useAgo } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function ListeningCard({ book, hasEnded }: { book: Item; hasEnded: boolean }) {
  const { tap } = useItemActions();
  const { lastAt, days } = useRead(getListening, book.id);

  return (
    <Card>
      <Headline label="Last listened" value={useAgo(lastAt)} />
      <Headline label="Days listened" value={String(days)} />
      {!hasEnded && <Button icon="headphones" label="Listened" onPress={() => tap(book)} />}
    </Card>
  );
}
