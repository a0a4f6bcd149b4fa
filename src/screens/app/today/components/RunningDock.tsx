import { useIsFocused } from '@react-navigation/native';
import { useEffect } from 'react';
import { ScrollView, View } from 'react-native';
import { useToasts } from '@/components/overlays/toasts';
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
  const { setLift } = useToasts();
  const isFocused = useIsFocused();
  useEffect(() => setLift(isFocused ? height : 0), [setLift, isFocused, height]);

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
