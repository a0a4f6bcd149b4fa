import { useNavigation } from '@react-navigation/native';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { describeFinish } from '@/lib/books/bookText';
import { describeDetails } from '@/lib/logs/logText';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import type { ReadingDetail } from '@/services/books/reading.service';
import { useSetting } from '@/stores/useApp';
import { useMomentFormat } from '@/stores/useClock';
import type { Item } from '@/types/item.types';

export function BookEntries({ book, entries, earlierReads }: ReadingDetail & { book: Item }) {
  const navigation = useNavigation();
  const { edit } = useLogActions();
  const formatWhen = useMomentFormat();
  const startHour = useSetting('dayStartHour');

  const openRead = (readNumber: number) =>
    navigation.navigate('Logs', { title: book.name, filter: { itemId: book.id, readNumber } });

  return (
    <>
      <RowGroup caption="Entries">
        {entries.map((entry) => (
          <Row
            key={entry.id}
            title={describeDetails(entry)}
            detail={formatWhen(entry.at, entry.offsetMin)}
            onPress={() => edit(entry.id)}
          />
        ))}
      </RowGroup>
      <RowGroup caption="Earlier reads">
        {earlierReads.map((read) => (
          <Row
            key={read.readNumber}
            title={`Read ${read.readNumber}`}
            detail={describeFinish(read, startHour)}
            onPress={() => openRead(read.readNumber)}
          />
        ))}
      </RowGroup>
    </>
  );
}
