import { dequal } from 'dequal';
import { cn } from 'heroui-native/utils';
import { memo } from 'react';
import { View } from 'react-native';
import { Pressable } from 'react-native-gesture-handler';
import { Badge } from '@/components/Badge';
import { IconChip } from '@/components/Icon';
import { Text } from '@/components/Text';
import { useBounceGuard } from '@/screens/shared/hooks/useBounceGuard';
import { useItemActions } from '@/screens/shared/hooks/useItemActions';
import { useAgo } from '@/stores/useClock';
import type { Tile } from '@/types/today.types';

export const ItemTile = memo(function ItemTile({ tile }: { tile: Tile }) {
  const { item } = tile;
  const { tap } = useItemActions();
  const unlessBounce = useBounceGuard();
  const ago = useAgo(tile.lastAt);

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={`${item.name}, ${ago}, ${tile.todayCount} today`}
      style={{ flexGrow: 1 }}
      onPress={() => unlessBounce(() => tap(item))}
    >
      {({ pressed }) => (
        <View
          className={cn(
            'grow items-center gap-1 rounded-3xl px-2 py-3',
            pressed ? 'bg-default' : 'bg-surface',
          )}
        >
          <IconChip icon={item.icon} />
          <Text variant="strong">{item.name}</Text>
          <Text variant="caption" tone="muted">
            {ago}
          </Text>
          <Badge label={`${tile.todayCount} today`} />
        </View>
      )}
    </Pressable>
  );
}, dequal);
