import { View } from 'react-native';

/** Decorative: put the figure that it shows in text beside it. */
export function ProgressBar({ fraction }: { fraction: number }) {
  return (
    <View aria-hidden className="h-1.5 self-stretch overflow-hidden rounded-full bg-default">
      <View className="h-full rounded-full bg-accent" style={{ width: `${fraction * 100}%` }} />
    </View>
  );
}
