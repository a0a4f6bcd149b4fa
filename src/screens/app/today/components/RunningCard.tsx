import { useFocusEffect } from '@react-navigation/native';
import Square from 'lucide-react-native/icons/square';
import { useCallback, useState } from 'react';
import { View } from 'react-native';
import { Button } from '@/components/Button';
import { IconChip } from '@/components/Icon';
import { Text } from '@/components/Text';
import { formatTimer } from '@/lib/time/elapsed';
import { useItemActions } from '@/screens/app/items/hooks/useItemActions';
import { useApp } from '@/stores/useApp';
import type { Item } from '@/types/item.types';

/** Without `since`, it has just been stopped. */
export function RunningCard({ item, since }: { item: Item; since?: number }) {
  const { tap } = useItemActions();
  return (
    <View className="mb-2 rounded-3xl bg-surface">
      <View className="flex-row items-center gap-3 rounded-3xl border-2 border-accent/40 bg-accent/10 p-2.5">
        <IconChip icon={item.icon} />
        <View accessible className="flex-1">
          <Text variant="strong" numberOfLines={1}>
            {item.name}
          </Text>
          {since === undefined ? (
            <Text variant="figure" tone="muted">
              Stopped
            </Text>
          ) : (
            <Timer since={since} />
          )}
        </View>
        <Button
          icon={Square}
          label="Stop"
          isDisabled={since === undefined}
          spokenLabel={`Stop ${item.name}`}
          className="min-h-14 rounded-2xl"
          onPress={() => tap(item)}
        />
      </View>
    </View>
  );
}

function Timer({ since }: { since: number }) {
  const app = useApp();
  const [now, setNow] = useState(app.now);

  useFocusEffect(
    useCallback(() => {
      setNow(app.now());
      const timer = setInterval(() => setNow(app.now()), 1000);
      return () => clearInterval(timer);
    }, [app]),
  );

  return (
    <Text role="timer" variant="figure" numberOfLines={1} adjustsFontSizeToFit>
      {formatTimer(since, now)}
    </Text>
  );
}
