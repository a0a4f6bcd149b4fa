import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Divided } from '@/components/Divided';
import { Text } from '@/components/Text';
import { useIsCramped } from '@/components/useIsCramped';
import type { Tile } from '@/lib/today/tile';
import { toRows } from '@/lib/today/tileRows';
import { getSuggestions } from '@/services/today/suggestion.service';
import { useReadOnOpening } from '../hooks/useReadOnOpening';
import { ItemTile } from './ItemTile';

export function NowCard({ tiles }: { tiles: Tile[] }) {
  const columns = useIsCramped() ? 2 : 3;
  const suggestions = useReadOnOpening(getSuggestions);
  const suggested = suggestions.flatMap(({ item: { id } }) =>
    tiles.filter(({ item }) => item.id === id),
  );
  if (suggested.length === 0) return null;

  return (
    <Card className="gap-0 border border-accent/30 px-1 py-2">
      <Text role="heading" className="px-3 font-semibold">
        Now
      </Text>
      {toRows(suggested, columns).map((row, index) => (
        <Divided key={index} isRow>
          {row.map((tile) => (
            <View key={tile.item.id} className="flex-1">
              <ItemTile face="suggestion" tile={tile} />
            </View>
          ))}
        </Divided>
      ))}
    </Card>
  );
}
