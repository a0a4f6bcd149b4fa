import { useState } from 'react';
import { View } from 'react-native';
import { Hint } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { livedRange } from '@/lib/time/lived';
import { LogList } from '@/screens/shared/components/LogList';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import type { Day } from '@/types/time.types';
import { DayBar } from './components/DayBar';
import { MonthCard } from './components/MonthCard';

export function HistoryScreen() {
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const [picked, setPicked] = useState<Day | null>(null);
  const day = Math.min(picked ?? today, today);

  return (
    <Page title="History" scrolls={false}>
      <LogList
        filter={{ range: livedRange(day, startHour) }}
        hasDayHeadings={false}
        header={
          <View className="gap-4 pt-4 pb-2">
            <MonthCard selected={day} today={today} onSelect={setPicked} />
            <DayBar day={day} today={today} />
          </View>
        }
        empty={<Hint>Nothing logged on this day.</Hint>}
      />
    </Page>
  );
}
