import { dequal } from 'dequal';
import { cn } from 'heroui-native/utils';
import { memo } from 'react';
import { Pressable, View } from 'react-native';
import { GestureDetector } from 'react-native-gesture-handler';
import { Tint } from '@/components/Tint';
import type { Tile } from '@/lib/today/tile';
import { describeTile } from '@/lib/today/tileText';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { useStatus } from '@/stores/useApp';
import { useClock } from '@/stores/useClock';
import { useHold } from '../hooks/useHold';
import { RoutineFace } from './RoutineFace';
import { RowFace, SuggestionFace, TileFace } from './TileFace';

const FACES = { tile: TileFace, row: RowFace, routine: RoutineFace, suggestion: SuggestionFace };

interface ItemTileProps {
  tile: Tile;
  face: keyof typeof FACES;
}

/**
 * Every read makes new objects, so tiles compare by content: a tap redraws only what it changed.
 */
export const ItemTile = memo(function ItemTile({ tile, face }: ItemTileProps) {
  const actions = useItemActions();
  const uses24h = useStatus('uses24h');
  const text = useClock((now) => describeTile(tile, now, uses24h));
  const label = face === 'suggestion' ? `${text.label}, suggested` : text.label;
  const Face = FACES[face];
  const hold = () => actions.hold(tile.item);
  const { gesture, wasHold } = useHold(hold, label);

  return (
    <GestureDetector gesture={gesture}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'longpress', label: 'More' }]}
        onAccessibilityAction={hold}
        className="grow"
        onPress={() => !wasHold() && actions.tap(tile.item)}
      >
        {({ pressed }) => (
          <Tint color={tile.color}>
            <View className={cn('grow rounded-3xl', pressed ? 'bg-default' : 'bg-surface')}>
              <Face tile={tile} text={text} />
            </View>
          </Tint>
        )}
      </Pressable>
    </GestureDetector>
  );
}, dequal);
