import Flame from 'lucide-react-native/icons/flame';
import Hash from 'lucide-react-native/icons/hash';
import Ruler from 'lucide-react-native/icons/ruler';
import { Card } from '@/components/Card';
import { Figures, Headline } from '@/components/Figures';
import { countOf } from '@/lib/text/text';
import { formatMinutes } from '@/lib/time/elapsed';
import { getSummary } from '@/services/stats/stats.service';
import { useAgo } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';

export function SummaryCard({ itemId }: { itemId: string }) {
  const { total, lastAt, averageGapMin, streak } = useRead(getSummary, itemId);
  const averageGap = averageGapMin === null ? 'Not yet' : formatMinutes(averageGapMin);

  return (
    <Card>
      <Headline label="Last logged" value={useAgo(lastAt)} />
      {total > 0 && (
        <Figures
          figures={[
            { icon: Hash, value: countOf(total, 'log'), label: 'In all' },
            { icon: Ruler, value: averageGap, label: 'Average gap' },
            { icon: Flame, value: countOf(streak, 'day'), label: 'Streak' },
          ]}
        />
      )}
    </Card>
  );
}
