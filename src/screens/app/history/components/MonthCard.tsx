import { format } from 'date-fns/format';
import ChevronLeft from 'lucide-react-native/icons/chevron-left';
import ChevronRight from 'lucide-react-native/icons/chevron-right';
import { Repeatable } from '@/components/BounceGuard';
import { Button, IconButton } from '@/components/Button';
import { Calendar } from '@/components/Calendar';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { dateOf } from '@/lib/time/day';
import { firstOfMonth, shiftByMonths, weeksOfMonth } from '@/lib/time/month';
import { useStatus } from '@/stores/useApp';
import type { Day } from '@/types/time.types';
import { DayCell } from './DayCell';

export interface MonthCardProps {
  counts: Map<Day, number>;
  selected: Day;
  today: Day;
  /** The last day that can be selected. */
  lastDay: Day;
  onSelect: (day: Day) => void;
}

export function MonthCard({ counts, selected, today, lastDay, onSelect }: MonthCardProps) {
  const month = firstOfMonth(selected);
  const isThisMonth = month === firstOfMonth(today);
  const busiest = Math.max(...counts.values());
  const weeks = weeksOfMonth(month, useStatus('firstWeekday'));
  const turn = (months: number) => onSelect(shiftByMonths(selected, months));

  return (
    <Card className="gap-2 px-1.5 py-2">
      <Repeatable className="flex-row items-center">
        <IconButton isPlain icon={ChevronLeft} label="Previous month" onPress={() => turn(-1)} />
        <Text role="heading" variant="heading" className="flex-1 text-center">
          {format(dateOf(month), 'MMMM yyyy')}
        </Text>
        <IconButton
          isPlain
          icon={ChevronRight}
          label="Next month"
          isDisabled={month === firstOfMonth(lastDay)}
          onPress={() => turn(1)}
        />
      </Repeatable>
      <Calendar
        weeks={weeks}
        renderDay={(day) =>
          counts.has(day) && (
            <DayCell
              day={day}
              today={today}
              count={counts.get(day) ?? 0}
              busiest={busiest}
              isSelected={day === selected}
              isDisabled={day > lastDay}
              onPress={() => onSelect(day)}
            />
          )
        }
      />
      {!isThisMonth && (
        <Button variant="ghost" label="Back to today" onPress={() => onSelect(today)} />
      )}
    </Card>
  );
}
