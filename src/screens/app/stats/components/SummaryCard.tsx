import Flame from 'lucide-react-native/icons/flame';
import Hash from 'lucide-react-native/icons/hash';
import Ruler from 'lucide-react-native/icons/ruler';
import { Card } from '@/components/Card';
import { Figures } from '@/components/Figures';
import { countOf } from '@/lib/text/text';
import { formatMinutes } from '@/lib/time/elapsed';
import { getSummary } from '@/services/stats/stats.service';
import { useRead } from '@/stores/useRead';

export function SummaryCard({ itemId, showsStreak }: { itemId: string; showsStreak: boolean }) {
  const { total, averageGapMin, streak } = useRead(getSummary, itemId);
  const averageGap = averageGapMin === null ? 'Not yet' : formatMinutes(averageGapMin);
  if (total === 0) return null;

  return (
    <Card>
      <Figures
        figures={[
          { icon: Hash, value: countOf(total, 'log'), label: 'In all' },
          { icon: Ruler, value: averageGap, label: 'Average gap' },
          ...(showsStreak ? [{ icon: Flame, value: countOf(streak, 'day'), label: 'Streak' }] : []),
        ]}
      />
    </Card>
  );
}
