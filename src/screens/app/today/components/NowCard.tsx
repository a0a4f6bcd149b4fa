import { View } from 'react-native';
import { Card } from '@/components/Card';
import { Divided } from '@/components/Divided';
import { Grid } from '@/components/Grid';
import { Text } from '@/components/Text';
import { useIsCramped } from '@/components/useIsCramped';
import type { Tile } from '@/lib/today/tile';
import { getSuggestions } from '@/services/today/suggestion.service';
import { useReadOnOpening } from '../hooks/useReadOnOpening';
import { ItemTile } from './ItemTile';

export function NowCard({ tiles }: { tiles: Tile[] }) {
  const isCramped = useIsCramped();
  const suggested = useReadOnOpening(getSuggestions).flatMap(({ item: { id } }) =>
    tiles.filter(({ item }) => item.id === id),
  );
  if (suggested.length === 0) return null;

  const columns = suggested.map((tile) => (
    <View key={tile.item.id} className={isCramped ? 'grow' : 'flex-1'}>
      <ItemTile isSuggestion tile={tile} />
    </View>
  ));

  return (
    <Card className="gap-1 border border-accent/30 px-1 pb-2">
      <View className="flex-row flex-wrap items-baseline gap-x-2 px-4">
        <Text role="heading" variant="subtitle">
          Now
        </Text>
        <Text variant="detail" tone="muted">
          your usual at this hour
        </Text>
      </View>
      {isCramped ? <Grid>{columns}</Grid> : <Divided isRow>{columns}</Divided>}
    </Card>
  );
}
