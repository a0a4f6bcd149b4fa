import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import { Pressable, View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconChip } from '@/components/Icon';
import { Text } from '@/components/Text';
import { Tint } from '@/components/Tint';
import { useIsCramped } from '@/components/useIsCramped';
import { describeAgo, describeDetails, describeGap, describeMark } from '@/lib/logs/logText';
import { countOf, joinParts } from '@/lib/text/text';
import { formatClock, formatDateTime } from '@/lib/time/dateText';
import { useStatus } from '@/stores/useApp';
import { useClock } from '@/stores/useClock';
import type { LogEntry } from '@/types/log.types';
import { useLogActions } from '../hooks/useLogActions';

interface LogRowProps {
  entry: LogEntry;
  isSelected?: boolean;
  /** For a list without day headings. */
  showsDate?: boolean;
  /** By default a tap edits the log, as holding always does. */
  onPress?: () => void;
}

export function LogRow({ entry, isSelected = false, showsDate, onPress }: LogRowProps) {
  const { edit } = useLogActions();
  const uses24h = useStatus('uses24h');
  const clock = useClock((now) =>
    showsDate
      ? formatDateTime(entry.at, now, uses24h, entry.offsetMin)
      : formatClock(entry.at, uses24h, entry.offsetMin),
  );
  const isCramped = useIsCramped();
  const ago = useClock((now) => describeAgo(entry, now));
  const mark = describeMark(entry);
  const gap = describeGap(entry);
  const photos = entry.photoCount > 0 && countOf(entry.photoCount, 'photo');
  const details = joinParts([describeDetails(entry), photos]);
  const spoken = [entry.itemName, clock, ago, gap, mark, details, entry.note];

  return (
    <Tint color={entry.color}>
      <Pressable
        role="button"
        aria-label={joinParts(spoken, ', ')}
        aria-selected={isSelected}
        className={cn(
          'flex-row gap-3 rounded-3xl border-2 bg-surface p-3 active:bg-default',
          isSelected ? 'border-accent' : 'border-transparent',
        )}
        onPress={onPress ?? (() => edit(entry.id))}
        onLongPress={() => edit(entry.id)}
      >
        <IconChip icon={isSelected ? Check : entry.icon} isSolid={isSelected} />
        <View className="flex-1">
          <View className={cn('flex-row items-center gap-x-2', isCramped && 'flex-wrap')}>
            <Text numberOfLines={2} className="shrink font-semibold">
              {entry.itemName}
            </Text>
            {mark !== null && <Badge label={mark} tone="warning" />}
            <Text variant="detail" tone="muted" className="ml-auto shrink-0 tabular-nums">
              {clock}
            </Text>
          </View>
          <View className="flex-row flex-wrap justify-between gap-x-2">
            <Text variant="strong" tone="accent">
              {ago}
            </Text>
            {gap !== null && (
              <Text variant="detail" tone="muted">
                {gap}
              </Text>
            )}
          </View>
          {details !== '' && <Text variant="detail">{details}</Text>}
          {entry.note !== null && (
            <Text variant="detail" tone="muted" numberOfLines={3}>
              {entry.note}
            </Text>
          )}
        </View>
      </Pressable>
    </Tint>
  );
}
