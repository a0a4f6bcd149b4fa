import { format } from 'date-fns/format';
import { cn } from 'heroui-native/utils';
import { Pressable } from 'react-native';
import { Text } from '@/components/Text';
import { countOf } from '@/lib/text/text';
import { dateOf } from '@/lib/time/day';
import type { Day } from '@/types/time.types';

const SHADES = ['', 'bg-accent/10', 'bg-accent/20', 'bg-accent/30', 'bg-accent/40'];

interface DayCellProps {
  day: Day;
  today: Day;
  count: number;
  /** The month's highest count. */
  busiest: number;
  isSelected: boolean;
  isDisabled: boolean;
  onPress: () => void;
}

export function DayCell({
  day,
  today,
  count,
  busiest,
  isSelected,
  isDisabled,
  onPress,
}: DayCellProps) {
  const date = dateOf(day);
  return (
    <Pressable
      role="button"
      aria-label={`${format(date, 'EEEE, MMMM d')}, ${countOf(count, 'log')}`}
      aria-selected={isSelected}
      disabled={isDisabled}
      className={cn(
        'min-h-13 items-center rounded-2xl border-2 py-1 active:bg-default',
        SHADES[Math.ceil((count / (busiest || 1)) * (SHADES.length - 1))],
        isSelected ? 'border-foreground' : 'border-surface',
      )}
      onPress={onPress}
    >
      <Text
        tone={isDisabled ? 'muted' : 'foreground'}
        maxFontSizeMultiplier={1.3}
        className={cn(day === today && 'font-bold')}
      >
        {date.getDate()}
      </Text>
      {count > 0 && (
        <Text variant="caption" maxFontSizeMultiplier={1.3} className="font-bold">
          {count}
        </Text>
      )}
    </Pressable>
  );
}
