import { cn } from 'heroui-native/utils';
import { View } from 'react-native';
import { Calendar } from '@/components/Calendar';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { chunk } from '@/lib/collections';
import { formatDay } from '@/lib/time/dateText';
import { dateOf } from '@/lib/time/day';
import { getRoutineHistory } from '@/services/routines/routineHistory.service';
import { useAgo, useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { Day } from '@/types/time.types';

const LOOKS = {
  complete: { label: 'All steps', className: 'bg-accent' },
  partial: { label: 'Some', className: 'border-2 border-accent' },
  empty: { label: 'None', className: 'bg-default' },
};

function lookOf(done: number, total: number) {
  if (done === 0) return LOOKS.empty;
  return done === total ? LOOKS.complete : LOOKS.partial;
}

export function FourWeeksCard({ routineId }: { routineId: string }) {
  const today = useCurrentDay();
  const { days, lastCompletedAt } = useRead(getRoutineHistory, routineId);
  const ago = useAgo(lastCompletedAt);

  function renderDay(day: Day) {
    const { done = 0, total = 0 } = days.get(day) ?? {};
    if (day > today) return null;
    const look = total > 0 ? lookOf(done, total) : null;
    return (
      <View
        accessible
        aria-label={`${formatDay(day, today)}: ${look ? `${done} of ${total}` : 'no steps'}`}
        className={cn(
          'size-8.5 items-center justify-center self-center rounded-full',
          look?.className,
        )}
      >
        <Text
          variant="caption"
          tone={look === LOOKS.complete ? 'accent-foreground' : 'muted'}
          maxFontSizeMultiplier={1.5}
        >
          {dateOf(day).getDate()}
        </Text>
      </View>
    );
  }

  return (
    <Card
      title="Last four weeks"
      detail={lastCompletedAt === null ? 'Every step counts' : `Last completed ${ago}`}
    >
      <Calendar weeks={chunk([...days.keys()], 7)} renderDay={renderDay} />
      <View aria-hidden className="flex-row flex-wrap justify-center gap-x-4">
        {Object.values(LOOKS).map(({ label, className }) => (
          <View key={label} className="flex-row items-center gap-1.5">
            <View className={cn('size-3 rounded-full', className)} />
            <Text variant="caption" tone="muted">
              {label}
            </Text>
          </View>
        ))}
      </View>
    </Card>
  );
}
