import { type ReactElement, useState } from 'react';
import { View } from 'react-native';
import { PageList } from '@/components/PageList';
import { Text } from '@/components/Text';
import { formatDay } from '@/lib/time/dateText';
import { livedDay } from '@/lib/time/lived';
import { openLogList, PAGE_SIZE } from '@/services/timeline/timeline.service';
import { useSetting } from '@/stores/useApp';
import { useCurrentDay } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { LogEntry, LogFilter } from '@/types/log.types';
import type { LocalTime } from '@/types/time.types';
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
  const [limit, setLimit] = useState(PAGE_SIZE);
  const { seqs, entryAt } = useRead(openLogList, filter, limit);

  function renderItem({ index }: { index: number }) {
    const entry = entryAt(index);
    if (!entry) return null;
    const above = index > 0 ? entryAt(index - 1) : undefined;
    return (
      <View className="pb-2">
        {hasDayHeadings && <DayHeading at={entry.localAt} above={above?.localAt} />}
        {renderRow ? renderRow(entry) : <LogRow entry={entry} />}
      </View>
    );
  }

  return (
    <PageList
      data={seqs}
      keyExtractor={String}
      ListHeaderComponent={header}
      ListEmptyComponent={empty}
      onEndReached={() => seqs.length === limit && setLimit(limit + PAGE_SIZE)}
      onEndReachedThreshold={2}
      renderItem={renderItem}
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
