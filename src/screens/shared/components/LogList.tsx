import type { ReactElement } from 'react';
import { View } from 'react-native';
import { PageList } from '@/components/PageList';
import { Text } from '@/components/Text';
import { formatDay } from '@/lib/time/dateText';
import { livedDay } from '@/lib/time/lived';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import type { LogEntry, LogFilter } from '@/types/log.types';
import type { LocalTime } from '@/types/time.types';
import { usePagedEntries } from '../hooks/usePagedEntries';
import { LogRow } from './LogRow';

interface LogListProps {
  filter: LogFilter;
  header?: ReactElement;
  empty: ReactElement;
  hasDayHeadings?: boolean;
  renderRow?: (entry: LogEntry) => ReactElement;
}

/** Logs, newest first: virtualized, and read a page at a time. */
export function LogList({ filter, header, empty, hasDayHeadings = true, renderRow }: LogListProps) {
  const { entries, loadMore } = usePagedEntries(filter);

  return (
    <PageList
      data={entries}
      keyExtractor={(entry) => entry.id}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={loadMore}
      onEndReachedThreshold={2}
      renderItem={({ item: entry, index }) => (
        <View className="pb-2">
          {hasDayHeadings && <DayHeading at={entry.localAt} above={entries[index - 1]?.localAt} />}
          {renderRow ? renderRow(entry) : <LogRow entry={entry} />}
        </View>
      )}
    />
  );
}

/** Names the day of `at`, unless the row above is of the same day. */
function DayHeading({ at, above }: { at: LocalTime; above: LocalTime | undefined }) {
  const startHour = useSetting('dayStartHour');
  const today = useCurrentDay();
  const day = livedDay(at, startHour);
  if (above !== undefined && livedDay(above, startHour) === day) return null;

  return (
    <Text role="heading" variant="strong" tone="muted" className="px-2 pt-3 pb-2">
      {formatDay(day, today)}
    </Text>
  );
}
