import { useState } from 'react';
import { BarCard } from '@/components/charts/BarCard';
import { Chip, ChipRow } from '@/components/Chip';
import { Hint } from '@/components/Text';
import { type Measure, MEASURES, roughly } from '@/lib/stats/measures';
import { countOf } from '@/lib/text/text';
import { formatDate, formatHour } from '@/lib/time/dateText';
import { type Chart, getCharts, getCountsByHour } from '@/services/stats/stats.service';
import { useStatus } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

export function ItemCharts({ item }: { item: Item }) {
  const [measure, setMeasure] = useState<Measure>('count');
  const charts = useRead(getCharts, item, measure);
  if (!charts) return <Hint>The charts appear after the first log.</Hint>;

  return (
    <>
      {charts.measures.length > 1 && (
        <ChipRow>
          {charts.measures.map((name) => (
            <Chip
              key={name}
              label={MEASURES[name].label}
              isSelected={name === measure}
              className="grow"
              onPress={() => setMeasure(name)}
            />
          ))}
        </ChipRow>
      )}
      <PeriodCard period="day" chart={charts.byDay} measure={measure} item={item} />
      <PeriodCard period="week" chart={charts.byWeek} measure={measure} item={item} />
      <HourCard itemId={item.id} />
    </>
  );
}

/** In the measure that says most about the item. */
export function RecentDaysChart({ item }: { item: Item }) {
  const ofAmounts = item.usualAmount !== null || item.asks === 'amount' ? 'amount' : 'count';
  const measure = item.kind === 'duration' ? 'time' : ofAmounts;
  const chart = useRead(getCharts, item, measure)?.byDay;
  return chart?.total ? (
    <PeriodCard period="day" chart={chart} measure={measure} item={item} />
  ) : null;
}

interface PeriodCardProps {
  period: 'day' | 'week';
  chart: Chart;
  measure: Measure;
  item: Item;
}

function PeriodCard({ period, chart, measure, item }: PeriodCardProps) {
  const today = useCurrentDay();
  const format = (value: number) => MEASURES[measure].format(value, item.unit);
  return (
    <BarCard
      title={`By ${period}`}
      detail={`Last ${countOf(chart.periods.length, period)}`}
      figure={{ label: 'In that time', value: format(chart.total) }}
      bars={chart.periods.map(({ day, value }) => ({ value, label: formatDate(day, today) }))}
      format={format}
      formatBriefly={(value) => `${roughly(value)}${measure === 'time' ? 'h' : ''}`}
      reference={{ label: `the average ${period}`, value: chart.average }}
    />
  );
}

function HourCard({ itemId }: { itemId: string }) {
  const uses24h = useStatus('uses24h');
  const counts = useRead(getCountsByHour, itemId);
  return (
    <BarCard
      title="Time of day"
      detail="All logs"
      figure={{
        label: 'Most often around',
        value: formatHour(counts.indexOf(Math.max(...counts)), uses24h),
      }}
      bars={counts.map((value, hour) => ({ value, label: formatHour(hour, uses24h) }))}
      format={(count) => countOf(count, 'log')}
      axisLabels={[0, 12, 23].map((hour) => formatHour(hour, uses24h))}
    />
  );
}
