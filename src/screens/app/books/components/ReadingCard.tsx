import Flag from 'lucide-react-native/icons/flag';
import Gauge from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { Figures, Headline } from '@/components/Figures';
import { useToasts } from '@/components/overlays/useToasts';
import { ProgressBar } from '@/components/ProgressBar';
import { Hint, Text } from '@/components/Text';
import { describeOutlook, explainPace, formatPace, formatPages } from '@/lib/books/bookText';
import { currentPage, finishedAt } from '@/lib/books/pace';
import { countOf } from '@/lib/text/text';
import { formatDate } from '@/lib/time/dateText';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { readAgain, undoReadAgain } from '@/services/books/book.service';
import type { ReadingDetail } from '@/services/books/reading.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useAgo, useCurrentDay } from '@/stores/useClock';

export function ReadingCard({ reading, pace }: ReadingDetail) {
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const ago = useAgo(reading.latest?.at ?? null);
  const isFinished = finishedAt(reading) !== null;
  const fraction = currentPage(reading) / reading.totalPages;
  const percent = isFinished ? 100 : Math.min(99, Math.round(fraction * 100));

  return (
    <Card>
      <View className="gap-2">
        <View className="flex-row flex-wrap items-end justify-between">
          <Headline
            label={reading.latest ? `Last read ${ago}` : 'Not started'}
            value={formatPages(reading)}
          />
          <Text variant="figure" tone="accent">
            {percent}%
          </Text>
        </View>
        <ProgressBar fraction={fraction} />
      </View>
      {pace && !isFinished ? (
        <>
          <Figures
            figures={[
              { icon: Gauge, value: formatPace(pace), label: 'Pace' },
              { icon: Hourglass, value: countOf(pace.daysLeft, 'day'), label: 'Left' },
              { icon: Flag, value: formatDate(pace.finishDay, today), label: 'Finish' },
            ]}
          />
          <Hint>{explainPace(reading, pace)}</Hint>
        </>
      ) : (
        <View>
          <Text variant="heading" className="px-2">
            {describeOutlook(reading, today, startHour)}
          </Text>
          {!isFinished && <Hint>After two logs, your pace and finish date show here.</Hint>}
        </View>
      )}
      {isFinished && <ReadAgainButton itemId={reading.itemId} />}
    </Card>
  );
}

function ReadAgainButton({ itemId }: { itemId: string }) {
  const app = useApp();
  const toasts = useToasts();
  const attempt = useAttempt();

  function start() {
    readAgain(app, itemId);
    toasts.show({
      title: 'Started a fresh read',
      actions: [{ label: 'Undo', onPress: () => attempt(() => undoReadAgain(app, itemId)) }],
    });
  }

  return <Button variant="secondary" label="Read again" onPress={() => attempt(start)} />;
}
