import Flag from 'lucide-react-native/icons/flag';
import GaugeIcon from 'lucide-react-native/icons/gauge';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { View } from 'react-native';
import { Gauge } from '@/components/Arc';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { Hint, Text } from '@/components/Text';
import { explainPace, formatPace, formatPages } from '@/lib/books/bookText';
import { currentPage } from '@/lib/books/pace';
import { countOf } from '@/lib/text/text';
import { formatDate } from '@/lib/time/dateText';
import type { ReadingDetail } from '@/services/books/reading.service';
import { useAgo, useCurrentDay } from '@/stores/useClock';

export function ReadingCard({ reading, pace }: ReadingDetail) {
  const today = useCurrentDay();
  const ago = useAgo(reading.latest?.at ?? null);
  const isFinished = reading.end?.how === 'finished';
  const fraction = isFinished ? 1 : currentPage(reading) / reading.totalPages;
  const percent = isFinished ? 100 : Math.min(99, Math.round(fraction * 100));

  return (
    <Card>
      <Gauge fraction={fraction}>
        <Text variant="title" numberOfLines={1} adjustsFontSizeToFit>
          {formatPages(reading)}
        </Text>
        <Text variant="detail" tone="muted" maxFontSizeMultiplier={1.3} className="text-center">
          {reading.latest ? `Last read ${ago}` : 'Not started'}
        </Text>
        {!reading.isPercent && (
          <Text variant="figure" tone="accent" maxFontSizeMultiplier={1.3}>
            {percent}%
          </Text>
        )}
      </Gauge>
      {pace && !reading.end && (
        <>
          <Figures
            figures={[
              { icon: GaugeIcon, value: formatPace(pace, reading), label: 'Pace' },
              {
                icon: Hourglass,
                value: countOf(pace.daysLeft, 'day'),
                label: pace.finishDay === null ? 'Once you resume' : 'Left',
              },
              ...(pace.finishDay === null
                ? []
                : [
                    { icon: Flag, value: formatDate(pace.finishDay, today), label: 'At this pace' },
                  ]),
            ]}
          />
          <Hint>{explainPace(reading, pace)}</Hint>
        </>
      )}
      {!pace && !reading.end && (
        <View>
          <Text variant="heading" className="px-2">
            Not enough data
          </Text>
          <Hint>After two logs, your pace and finish date show here.</Hint>
        </View>
      )}
    </Card>
  );
}
