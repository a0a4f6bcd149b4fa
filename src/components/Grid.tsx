import { Children, type PropsWithChildren } from 'react';
import { View } from 'react-native';
import { chunk } from '@/lib/collections';
import { useIsCramped } from './useIsCramped';

/** Equal cells three across, or two where text needs the room. */
export function Grid({ children }: PropsWithChildren) {
  const columns = useIsCramped() ? 2 : 3;
  return (
    <View className="gap-3">
      {chunk(Children.toArray(children), columns).map((cells, row) => (
        <View key={row} className="flex-row gap-3">
          {Array.from({ length: columns }, (_, column) => (
            <View key={column} className="flex-1">
              {cells[column]}
            </View>
          ))}
        </View>
      ))}
    </View>
  );
}
