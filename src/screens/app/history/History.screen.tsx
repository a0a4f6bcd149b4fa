import { useDeferredValue, useState } from 'react';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { Hint } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { hasFilter } from '@/lib/logs/filter';
import { livedRange } from '@/lib/time/lived';
import { FindBar } from '@/screens/app/timeline/components/FindBar';
import { LogList } from '@/screens/shared/components/LogList';
import { getLastDay, summarizeDays } from '@/services/history/history.service';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { LogFilter } from '@/types/log.types';
import type { Day } from '@/types/time.types';
import { DayBar } from './components/DayBar';
import { Month } from './components/Month';

export function HistoryScreen() {
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const [picked, setPicked] = useState<Day | null>(null);
  const [typedFilter, setFilter] = useState<LogFilter>({});
  const filter = useDeferredValue(typedFilter);
  const lastDay = useRead(getLastDay);
  const day = Math.min(picked ?? today, lastDay);

  return (
    <Page title="History" scrolls={false}>
      <FindBar filter={typedFilter} onChange={setFilter} />
      <LogList
        filter={{ ...filter, range: livedRange(day, startHour) }}
        hasDayHeadings={false}
        header={
          <View className="gap-4 pt-3 pb-2">
            <Month
              filter={filter}
              selected={day}
              today={today}
              lastDay={lastDay}
              onSelect={setPicked}
            />
            <DayBar day={day} today={today} />
            <DayTotals filter={filter} day={day} />
          </View>
        }
        empty={
          <Hint>
            {hasFilter(filter) ? 'Nothing found on this day.' : 'Nothing logged on this day.'}
          </Hint>
        }
      />
    </Page>
  );
}

function DayTotals({ filter, day }: { filter: LogFilter; day: Day }) {
  const [summary] = useRead(summarizeDays, filter, day, day);
  if (!summary) return null;
  return (
    <View className="flex-row flex-wrap gap-1.5">
      {summary.lines.map((line, index) => (
        <Badge key={index} label={line} />
      ))}
    </View>
  );
}
