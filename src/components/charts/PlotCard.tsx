import { cn } from 'heroui-native/utils';
import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { Card } from '../Card';
import { Text } from '../Text';
import { useIsCramped } from '../useIsCramped';

export const PLOT_HEIGHT = 96;

export interface PlotWords {
  title: string;
  detail: string;
  figure: { label: string; value: string };
  /** What the plot shows, for screen readers. */
  summary: string;
  /** Spread evenly under the plot. */
  axisLabels: string[];
  /** Puts the plot under the words, at the card's full width. */
  isWide?: boolean;
}

interface PlotCardProps extends PlotWords {
  renderPlot: (width: number) => ReactNode;
}

export function PlotCard({
  title,
  detail,
  figure,
  summary,
  axisLabels,
  isWide,
  renderPlot,
}: PlotCardProps) {
  const isStacked = useIsCramped() || isWide;
  const [width, setWidth] = useState(0);

  return (
    <Card className={cn(!isStacked && 'flex-row')}>
      <View className={cn('justify-between gap-3', isStacked ? 'flex-row flex-wrap' : 'w-31')}>
        <View>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        </View>
        <View accessible>
          <Text variant="detail" tone="muted">
            {figure.label}
          </Text>
          <Text className="font-bold">{figure.value}</Text>
        </View>
      </View>
      <View
        accessible
        role="img"
        aria-label={summary}
        className={cn('justify-end', !isStacked && 'flex-1')}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      >
        <View className="pointer-events-none overflow-hidden" style={{ height: PLOT_HEIGHT + 16 }}>
          {width > 0 && renderPlot(width)}
        </View>
        <View className="flex-row justify-between">
          {axisLabels.map((label, index) => (
            <Text key={index} variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          ))}
        </View>
      </View>
    </Card>
  );
}
