import { BarCard } from '@/components/charts/BarCard';
import { LineCard } from '@/components/charts/LineCard';
import { formatExtent, formatPosition } from '@/lib/books/bookText';
import { formatDate } from '@/lib/time/dateText';
import { livedDay, localHourOf } from '@/lib/time/lived';
import type { ReadingDetail } from '@/services/books/reading.service';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import type { Day } from '@/types/time.types';

export function BookCharts({ reading, pace, marks, pagesByDay }: ReadingDetail) {
  const today = useCurrentDay();
  const startHour = useSetting('dayStartHour');
  const { first, latest, totalPages, end } = reading;
  if (!pace || !first || !latest) return null;

  const finishDay = end ? null : pace.finishDay;
  const finishBy = end ? null : reading.finishBy;
  const lastDay = Math.max(livedDay(latest.localAt, startHour), finishDay ?? 0, finishBy ?? 0);
  const format = (pages: number) => formatExtent(Number(pages.toFixed(1)), reading);
  const noonOf = (day: Day) => localHourOf(day, 12);

  return (
    <>
      <BarCard
        title={reading.isPercent ? 'Percent per day' : 'Pages per day'}
        detail="Two weeks"
        figure={{
          label: 'Best day',
          value: format(Math.max(...pagesByDay.map(({ count }) => count))),
        }}
        bars={pagesByDay.map(({ day, count }) => ({ label: formatDate(day, today), value: count }))}
        format={format}
        reference={{ label: 'your pace', value: pace.pagesPerDay }}
      />
      <LineCard
        title="Progress"
        detail={`Up to ${formatPosition(totalPages, reading)}`}
        figure={{ label: 'To go', value: format(totalPages - latest.page) }}
        axisLabels={[livedDay(first.localAt, startHour), lastDay].map((day) =>
          formatDate(day, today),
        )}
        points={marks.map(({ localAt, page }) => ({ at: localAt, value: page }))}
        describe={({ at, value }) => ({
          label: formatDate(livedDay(at, startHour), today),
          value: formatPosition(value, reading),
        })}
        max={totalPages}
        projection={
          finishDay === null
            ? undefined
            : {
                label: `at this pace, ${formatDate(finishDay, today)}`,
                at: noonOf(finishDay),
                value: totalPages,
              }
        }
        marker={
          finishBy === null
            ? undefined
            : {
                label: `finish by ${formatDate(finishBy, today)}`,
                at: Math.max(first.localAt, noonOf(finishBy)),
              }
        }
      />
    </>
  );
}
