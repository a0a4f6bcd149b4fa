import { dequal } from 'dequal';
import { memo } from 'react';
import { Pressable } from 'react-native-gesture-handler';
import { describeTile, type Tile } from '@/lib/today/tile';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { useBounceGuard } from '@/screens/shared/hooks/useBounceGuard';
import { useClock } from '@/stores/useClock';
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
  const unlessBounce = useBounceGuard();
  const text = useClock((now) => describeTile(tile, now));

  const tap = () => unlessBounce(() => actions.tap(tile.item));
  const hold = () => actions.hold(tile.item);

  return (
    <Pressable
      accessibilityRole="button"
      accessibilityLabel={isSuggestion ? `${text.label}, suggested` : text.label}
      accessibilityActions={[
        { name: 'activate', label: 'Log' },
        { name: 'longpress', label: 'More' },
      ]}
      onAccessibilityAction={({ nativeEvent }) =>
        nativeEvent.actionName === 'activate' ? tap() : hold()
      }
      style={{ flexGrow: 1 }}
      onAccessibilityTap={tap}
      onPress={tap}
      onLongPress={hold}
    >
      {({ pressed }) => <TileFace tile={tile} text={text} isPressed={pressed} />}
    </Pressable>
  );
}, dequal);
