import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { countOf } from '@/lib/text/text';
import { formatWeekdayDate } from '@/lib/time/dateText';
import { firstOfMonth } from '@/lib/time/month';
import { getMonth } from '@/services/history/history.service';
import { useRead } from '@/stores/useRead';
import type { LogFilter } from '@/types/log.types';
import { MonthCard, type MonthCardProps } from './MonthCard';

/** The calendar, and with a filter the month as one line a day. */
export function Month({
  filter,
  ...calendar
}: Omit<MonthCardProps, 'counts'> & { filter: LogFilter }) {
  const { counts, summaries } = useRead(getMonth, filter, firstOfMonth(calendar.selected));

  return (
    <>
      <MonthCard counts={counts} {...calendar} />
      {summaries.length > 0 && (
        <Card
          title="Day by day"
          detail={`On ${countOf(summaries.length, 'day')} of this month`}
          className="gap-2"
        >
          {summaries.map(({ day, lines }) => (
            <View key={day} accessible className="flex-row gap-3">
              <Text variant="detail" tone="muted" className="min-w-22">
                {formatWeekdayDate(day, day)}
              </Text>
              <Text variant="detail" className="flex-1">
                {lines.join('\n')}
              </Text>
            </View>
          ))}
        </Card>
      )}
    </>
  );
}
