import { BarCard } from '@/components/charts/BarCard';
import { LineCard } from '@/components/charts/LineCard';
import { describeOutlook } from '@/lib/books/bookText';
import { countOf } from '@/lib/text/text';
import { formatDate } from '@/lib/time/dateText';
import { dayStart } from '@/lib/time/day';
import { livedDay } from '@/lib/time/lived';
import type { ReadingDetail } from '@/services/books/reading.service';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';

export function BookCharts({ reading, pace, entries, pagesByDay }: ReadingDetail) {
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const { first, latest, totalPages } = reading;
  if (!pace || !first || !latest) return null;

  const isUnderWay = pace.daysLeft > 0;
  const firstDate = formatDate(livedDay(first.localAt, startHour), today);
  const lastDate = formatDate(
    isUnderWay ? pace.finishDay : livedDay(latest.localAt, startHour),
    today,
  );
  const bestDay = Math.max(...pagesByDay.map(({ count }) => count));

  return (
    <>
      <BarCard
        title="Pages per day"
        detail="Two weeks"
        figure={{ label: 'Best day', value: countOf(bestDay, 'page') }}
        bars={pagesByDay.map(({ day, count }) => ({ label: formatDate(day, today), value: count }))}
        reference={pace.pagesPerDay}
      />
      <LineCard
        title="Progress"
        detail={isUnderWay ? 'And what’s ahead' : 'Start to finish'}
        figure={{ label: 'To go', value: countOf(totalPages - latest.page, 'page') }}
        summary={`From page ${first.page} on ${firstDate} to page ${latest.page}. ${describeOutlook(reading, today, startHour)}.`}
        axisLabels={[firstDate, lastDate]}
        points={entries.map(({ at, page }) => ({ at, value: page ?? 0 })).reverse()}
        projection={
          isUnderWay ? { at: dayStart(pace.finishDay, 12), value: totalPages } : undefined
        }
        max={totalPages}
        reference={totalPages}
      />
    </>
  );
}
