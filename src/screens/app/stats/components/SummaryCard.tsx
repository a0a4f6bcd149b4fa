import Flame from 'lucide-react-native/icons/flame';
import Hash from 'lucide-react-native/icons/hash';
import Ruler from 'lucide-react-native/icons/ruler';
import type { PropsWithChildren } from 'react';
import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Figures, Headline } from '@/components/Figures';
import { Text } from '@/components/Text';
import { describeLimit, describeNextFit, describeTotals } from '@/lib/logs/amountText';
import { countOf, joinParts } from '@/lib/text/text';
import { formatMinutes } from '@/lib/time/elapsed';
import { findItemState } from '@/services/items/itemState.service';
import { getTotals } from '@/services/logs/amount.service';
import { getSummary } from '@/services/stats/stats.service';
import { useStatus } from '@/stores/useApp';
import { useAgo, useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { ItemState } from '@/types/item.types';

export function SummaryCard({ itemId, children }: PropsWithChildren<{ itemId: string }>) {
  const state = useRead(findItemState, itemId);
  const { total, averageGapMin, streak } = useRead(getSummary, itemId);
  const averageGap = averageGapMin === null ? 'Not yet' : formatMinutes(averageGapMin);

  return (
    <Card>
      <Headline label="Last logged" value={useAgo(state && state.lastAt)} />
      {state && <TodayLine state={state} />}
      {children}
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

function TodayLine({ state }: { state: ItemState }) {
  const now = useNow();
  const uses24h = useStatus('uses24h');
  const totals = useRead(getTotals).get(state.item.id);
  const limit = describeLimit(state, now);

  return (
    <View className="-mt-3 px-1">
      <Text>{joinParts([`Today: ${state.todayCount}`, totals && describeTotals(totals)])}</Text>
      {limit !== null && (
        <Text>{joinParts([`Limit: ${limit}`, describeNextFit(state, now, uses24h)])}</Text>
      )}
    </View>
  );
}
