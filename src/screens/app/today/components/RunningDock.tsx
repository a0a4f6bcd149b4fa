import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useOverlayStore } from '@/components/overlays/overlayStore';
import type { RunningDuration } from '@/services/today/today.service';
import { RunningCard } from './RunningCard';

interface RunningDockProps {
  running: RunningDuration[];
  height: number;
  onHeight: (height: number) => void;
}

/**
 * Running durations float above the tab bar. At the top, starting one would push the tiles down.
 */
export function RunningDock({ running, height, onHeight }: RunningDockProps) {
  const overlays = useOverlayStore();
  const isFocused = useIsFocused();
  useEffect(
    () => overlays.setState({ toastLift: isFocused ? height : 0 }),
    [overlays, isFocused, height],
  );

  return (
    <View
      className="absolute inset-x-4 bottom-0"
      onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
    >
      <ScrollView className="max-h-56" alwaysBounceVertical={false}>
        {running.map((duration) => (
          <RunningCard key={duration.item.id} {...duration} />
        ))}
      </ScrollView>
    </View>
  );
}
