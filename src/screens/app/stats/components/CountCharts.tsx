import { BarCard } from '@/components/charts/BarCard';
import { Hint } from '@/components/Text';
import { average, sum } from '@/lib/collections';
import { countOf } from '@/lib/text/text';
import { formatDate, formatHour } from '@/lib/time/dateText';
import { getCounts, type PeriodCount } from '@/services/stats/stats.service';
import { useStatus } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';

export function CountCharts({ itemId }: { itemId: string }) {
  const uses24h = useStatus('uses24h');
  const { byDay, byWeek, byHour } = useRead(getCounts, itemId);
  if (sum(byHour) === 0) return <Hint>The charts appear after the first log.</Hint>;

  return (
    <>
      <PeriodCard unit="day" periods={byDay} />
      <PeriodCard unit="week" periods={byWeek} />
      <BarCard
        title="Time of day"
        detail="All logs"
        figure={{
          label: 'Most often around',
          value: formatHour(byHour.indexOf(Math.max(...byHour)), uses24h),
        }}
        bars={byHour.map((value, hour) => ({ value, label: formatHour(hour, uses24h) }))}
        axisLabels={[0, 12, 23].map((hour) => formatHour(hour, uses24h))}
      />
    </>
  );
}

function PeriodCard({ unit, periods }: { unit: 'day' | 'week'; periods: PeriodCount[] }) {
  const today = useCurrentDay();
  const counts = periods.map((period) => period.count);
  return (
    <BarCard
      title={`By ${unit}`}
      detail={`Last ${countOf(periods.length, unit)}`}
      figure={{ label: 'In that time', value: countOf(sum(counts), 'log') }}
      bars={periods.map(({ day, count }) => ({ value: count, label: formatDate(day, today) }))}
      reference={average(counts)}
    />
  );
}
