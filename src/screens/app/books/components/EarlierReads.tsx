import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeEnd } from '@/lib/books/bookText';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import type { Read } from '@/types/book.types';
import type { Item } from '@/types/item.types';

export function EarlierReads({ book, reads }: { book: Item; reads: Read[] }) {
  const navigation = useNavigation();
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');

  const open = ({ itemId, readNumber }: Read) =>
    navigation.navigate('Logs', { title: book.name, filter: { itemId, readNumber } });

  return (
    <RowGroup caption="Earlier reads">
      {reads.map((read) => (
        <Row
          key={read.readNumber}
          title={`Read ${read.readNumber}`}
          detail={describeEnd(read, today, startHour)}
          onPress={read.latest ? () => open(read) : undefined}
        />
      ))}
    </RowGroup>
  );
}
