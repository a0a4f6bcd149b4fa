import { cn } from 'heroui-native/utils';
import Check from 'lucide-react-native/icons/check';
import Hourglass from 'lucide-react-native/icons/hourglass';
import { useEffect, useRef } from 'react';
import { View } from 'react-native';
import Animated, {
  useAnimatedStyle,
  useSharedValue,
  withSequence,
  withTiming,
} from 'react-native-reanimated';
import { Arc } from '@/components/Arc';
import { Badge } from '@/components/Badge';
import { Icon } from '@/components/Icon';
import { Text } from '@/components/Text';
import type { Tile } from '@/lib/today/tile';
import type { TileText } from '@/lib/today/tileText';

export interface FaceProps {
  tile: Tile;
  text: TileText;
}

/** Solid when it is logged today or its goal is met. It swells briefly at each log. */
export function TileIcon({ tile: { item, lastSavedAt, runningSince }, text }: FaceProps) {
  const swelling = useSwelling(item.id, lastSavedAt ?? 0);
  const isSolid = text.isDone || runningSince !== null;

  return (
    <View className="size-12 items-center justify-center">
      {text.ring !== null && (
        <View className="absolute">
          <Arc fraction={text.ring} size={48} thickness={3} />
        </View>
      )}
      <Animated.View style={swelling}>
        <View
          className={cn(
            'size-9 items-center justify-center rounded-full',
            isSolid ? 'bg-accent' : 'bg-accent/10',
          )}
        >
          <Icon icon={item.icon} tone={isSolid ? 'accent-foreground' : 'accent'} />
        </View>
      </Animated.View>
      {text.isMet && (
        <View className="absolute -right-1 bottom-0 rounded-full border-2 border-surface bg-accent p-0.5">
          <Icon icon={Check} size={11} tone="accent-foreground" strokeWidth={4} />
        </View>
      )}
    </View>
  );
}

/** Reanimated leaves it out under reduced motion. A tile that is reused for another item stays still. */
function useSwelling(itemId: string, loggedAt: number) {
  const scale = useSharedValue(1);
  const seen = useRef({ itemId, loggedAt });

  useEffect(() => {
    if (seen.current.itemId === itemId && loggedAt > seen.current.loggedAt) {
      scale.set(
        withSequence(withTiming(1.25, { duration: 110 }), withTiming(1, { duration: 190 })),
      );
    }
    seen.current = { itemId, loggedAt };
  }, [scale, itemId, loggedAt]);

  return useAnimatedStyle(() => ({ transform: [{ scale: scale.get() }] }));
}

/** Keeps its height while it has nothing to say. */
export function SmallLine({ text }: { text: string | null }) {
  return (
    <Text
      variant="caption"
      tone="muted"
      numberOfLines={1}
      adjustsFontSizeToFit
      className="max-w-full"
    >
      {text ?? '\u00a0'}
    </Text>
  );
}

/** A limit or a cooldown comes first: a tile must not urge a dose that would be early. */
export function WhenNext({
  tile: { item, reminders },
  text: { nextFit, cooldown, overdue, due },
}: FaceProps) {
  if ((item.maxLogs ?? item.maxAmount ?? item.cooldownMin) === null && reminders.length === 0)
    return null;
  const wait = nextFit ?? cooldown;
  const warning = wait ?? overdue;
  return (
    <View className="min-h-6 max-w-full flex-row items-center">
      {warning === null ? (
        <SmallLine text={due} />
      ) : (
        <Badge isCompact icon={wait ? Hourglass : undefined} tone="warning" label={warning} />
      )}
    </View>
  );
}
