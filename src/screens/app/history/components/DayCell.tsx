import { format } from 'date-fns/format';
import { cn } from 'heroui-native/utils';
import { Pressable, View } from 'react-native';
import { Text } from '@/components/Text';
import { countOf } from '@/lib/text/text';
import { dateOf } from '@/lib/time/day';
import type { Day } from '@/types/time.types';

interface DayCellProps {
  day: Day;
  today: Day;
  count: number;
  isSelected: boolean;
  onPress: () => void;
}

export function DayCell({ day, today, count, isSelected, onPress }: DayCellProps) {
  const date = dateOf(day);
  return (
    <Pressable
      role="button"
      aria-label={`${format(date, 'EEEE, MMMM d')}, ${countOf(count, 'log')}`}
      aria-selected={isSelected}
      disabled={day > today}
      className={cn(
        'min-h-13 items-center rounded-2xl border-2 py-1 active:bg-default',
        isSelected ? 'border-accent' : 'border-transparent',
      )}
      onPress={onPress}
    >
      <Text
        tone={day > today ? 'muted' : 'foreground'}
        maxFontSizeMultiplier={1.3}
        className={cn(day === today && 'font-bold')}
      >
        {date.getDate()}
      </Text>
      {count > 0 && (
        <View
          className={cn(
            'min-w-6 items-center rounded-full px-1',
            isSelected ? 'bg-accent' : 'bg-accent/10',
          )}
        >
          <Text
            variant="caption"
            tone={isSelected ? 'accent-foreground' : 'accent'}
            maxFontSizeMultiplier={1.3}
          >
            {count}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
