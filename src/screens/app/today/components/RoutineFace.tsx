import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import { View } from 'react-native';
import { Badge } from '@/components/Badge';
import { IconChip } from '@/components/Icon';
import { Text } from '@/components/Text';
import { joinParts } from '@/lib/text/text';
import type { TileFaceProps } from './TileFace';

/** A wide card with the routine's steps, and which of them are done. */
export function RoutineFace({ tile, text, isPressed }: TileFaceProps) {
  return (
    <View className={cn('gap-2 rounded-3xl p-3', isPressed ? 'bg-default' : 'bg-surface')}>
      <View className="flex-row items-center gap-3">
        <IconChip icon={tile.item.icon} isSolid={text.isMet} />
        <View className="flex-1">
          <Text variant="label" numberOfLines={2}>
            {tile.item.name}
          </Text>
          <Text variant="caption" tone={text.overdue ? 'warning' : 'muted'}>
            {joinParts([text.count, text.overdue])}
          </Text>
        </View>
        <Text variant="figure">{text.elapsed}</Text>
      </View>
      <View className="flex-row flex-wrap gap-1.5">
        {tile.steps?.map(({ name, icon, isDone }, index) => (
          <Badge
            key={index}
            isCompact
            label={name}
            icon={isDone ? Check : icon}
            tone={isDone ? 'accent' : 'muted'}
          />
        ))}
      </View>
    </View>
  );
}
