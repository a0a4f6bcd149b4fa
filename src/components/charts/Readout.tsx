import { cn } from 'heroui-native/utils';
import type { PropsWithChildren } from 'react';
import { Pressable, View } from 'react-native';
import { Text } from '../Text';
import { PLOT_HEIGHT } from './PlotCard';

const VALUE_WIDTH = 60;

/** The chart library's picture, which takes no touches. */
export function Drawing({ children }: PropsWithChildren) {
  return (
    <View aria-hidden className="pointer-events-none absolute inset-0 overflow-hidden">
      {children}
    </View>
  );
}

interface ReadoutProps {
  spoken: string;
  shown: string | null;
  /** Across the plot: where its strip begins, where the value is, and where the strip ends. */
  from: number;
  x: number;
  to: number;
  /** How high the value is, from 0 to 1. */
  share: number;
  isTapped: boolean;
  onPress: () => void;
}

/** A strip over one bar or point, which takes its tap and carries its value. */
export function Readout({ spoken, shown, from, x, to, share, isTapped, onPress }: ReadoutProps) {
  return (
    <Pressable
      role="button"
      aria-label={spoken}
      className={cn('absolute inset-y-0 rounded-md', isTapped && 'bg-muted/15')}
      style={{ left: from, width: to - from }}
      onPress={onPress}
    >
      {shown !== null && (
        <View
          className="pointer-events-none absolute items-center"
          style={{
            left: x - from - VALUE_WIDTH / 2,
            width: VALUE_WIDTH,
            bottom: share * PLOT_HEIGHT + 4,
          }}
        >
          <Text variant="caption" maxFontSizeMultiplier={1}>
            {shown}
          </Text>
        </View>
      )}
    </Pressable>
  );
}
