import { dequal } from 'dequal';
import { memo } from 'react';
import { Pressable } from 'react-native';
import { Gesture, GestureDetector } from 'react-native-gesture-handler';
import { describeTile, type Tile } from '@/lib/today/tile';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { useStatus } from '@/stores/useApp';
import { useClock } from '@/stores/useClock';
import { RoutineFace } from './RoutineFace';
import { TileFace } from './TileFace';

interface ItemTileProps {
  tile: Tile;
  isSuggestion?: boolean;
}

/**
 * Every read makes new objects, so tiles compare by content: a tap redraws only what it changed.
 */
export const ItemTile = memo(function ItemTile({ tile, isSuggestion = false }: ItemTileProps) {
  const actions = useItemActions();
  const uses24h = useStatus('uses24h');
  const text = useClock((now) => describeTile(tile, now, uses24h));
  const label = isSuggestion ? `${text.label}, suggested` : text.label;
  const Face = tile.steps && !isSuggestion ? RoutineFace : TileFace;
  const hold = () => actions.hold(tile.item);
  const holding = Gesture.LongPress().runOnJS(true).onStart(hold).withTestId(label);

  return (
    <GestureDetector gesture={holding}>
      <Pressable
        role="button"
        aria-label={label}
        accessibilityActions={[{ name: 'longpress', label: 'More' }]}
        onAccessibilityAction={hold}
        className="grow"
        onPress={() => actions.tap(tile.item)}
        // With a handler here, the end of a hold is not also a tap.
        onLongPress={() => {}}
      >
        {({ pressed }) => <Face tile={tile} text={text} isPressed={pressed} />}
      </Pressable>
    </GestureDetector>
  );
}, dequal);
