import { format } from 'date-fns/format';
import type { ReactNode } from 'react';
import { View } from 'react-native';
import { dateOf } from '@/lib/time/day';
import type { Day } from '@/types/time.types';
import { Text } from './Text';

interface CalendarProps {
  weeks: Day[][];
  renderDay: (day: Day) => ReactNode;
}

/** Weeks of seven cells under the names of the weekdays. */
export function Calendar({ weeks, renderDay }: CalendarProps) {
  return (
    <View className="gap-1">
      <View aria-hidden className="flex-row">
        {weeks[0]?.map((day) => (
          <Text
            key={day}
            variant="caption"
            tone="muted"
            maxFontSizeMultiplier={1.3}
            className="flex-1 text-center"
          >
            {format(dateOf(day), 'EEE')}
          </Text>
        ))}
      </View>
      {weeks.map((week) => (
        <View key={week[0]} className="flex-row">
          {week.map((day) => (
            <View key={day} className="flex-1">
              {renderDay(day)}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
