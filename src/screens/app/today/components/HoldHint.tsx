import { View } from 'react-native';
import { Button } from '@/components/Button';
import { Text } from '@/components/Text';
import { useApp, useSetting } from '@/stores/useApp';

/** Below the tiles, so that none moves when it goes. */
export function HoldHint() {
  const app = useApp();
  if (useSetting('knowsHolding')) return null;

  return (
    <View className="flex-row items-center pl-2">
      <Text variant="detail" tone="muted" className="flex-1">
        Tap a tile to log it. Hold it to open it.
      </Text>
      <Button
        variant="ghost"
        label="Got it"
        onPress={() => app.settings.setState({ knowsHolding: true })}
      />
    </View>
  );
}
