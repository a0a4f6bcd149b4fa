import { ScrollView } from 'react-native';
import { ToastFloor } from '@/components/overlays/ToastFloor';
import type { RunningDuration } from '@/services/today/today.service';
import { useDockedItems } from '../hooks/useDockedItems';
import { RunningCard } from './RunningCard';

interface RunningDockProps {
  running: RunningDuration[];
  onHeight: (height: number) => void;
}

/** Running durations float above the tab bar. At the top, starting one would push the tiles down. */
export function RunningDock({ running, onHeight }: RunningDockProps) {
  const items = useDockedItems(running.map(({ item }) => item));
  return (
    <ToastFloor className="absolute inset-x-4 bottom-0">
      <ScrollView
        className="max-h-56"
        alwaysBounceVertical={false}
        onLayout={({ nativeEvent }) => onHeight(nativeEvent.layout.height)}
      >
        {items.map((item) => (
          <RunningCard
            key={item.id}
            item={item}
            since={running.find((run) => run.item.id === item.id)?.since}
          />
        ))}
      </ScrollView>
    </ToastFloor>
  );
}
