import CalendarDays from 'lucide-react-native/icons/calendar-days';
import Gauge from 'lucide-react-native/icons/gauge';
import Trophy from 'lucide-react-native/icons/trophy';
import { Button } from '@/components/Button';
import { type Figure, Figures } from '@/components/Figures';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { formatPace } from '@/lib/books/bookText';
import { daysBetween, hasPages, paceOf } from '@/lib/books/pace';
import { countOf, joinParts } from '@/lib/text/text';
import { DeletedSheet } from '@/screens/shared/components/Deleted';
import type { SheetParams } from '@/screens/shared/hooks/useOpenSheet';
import { getShelf } from '@/services/books/shelf.service';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';

export function FinishedSheet({ bookId }: SheetParams['Finished']) {
  const close = useCloseSheet();
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const [thisYear] = useRead(getShelf).years;
  const { book, read } = thisYear?.reads.find(({ read }) => read.itemId === bookId) ?? {};
  if (!thisYear || !book || !read?.end) return <DeletedSheet />;

  const pace = hasPages(read) && paceOf(read, today, startHour);
  const figures: Figure[] = [
    { icon: Trophy, value: `Book ${thisYear.reads.length}`, label: `Of ${thisYear.year}` },
  ];
  if (read.first) {
    const days = daysBetween(read.first.localAt, read.end.localAt, startHour);
    figures.push({ icon: CalendarDays, value: countOf(days, 'day'), label: 'It took' });
  }
  if (pace) figures.push({ icon: Gauge, value: formatPace(pace, read), label: 'Your pace' });

  return (
    <Sheet title="You finished it" detail={joinParts([book.item.name, read.author])}>
      <Figures figures={figures} />
      <Button label="Done" onPress={close} />
    </Sheet>
  );
}
