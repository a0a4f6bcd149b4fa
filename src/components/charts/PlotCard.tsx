import { type ReactNode, useState } from 'react';
import { View } from 'react-native';
import { joinParts } from '@/lib/text/text';
import { Card } from '../Card';
import { Text } from '../Text';

export const PLOT_HEIGHT = 96;
/** Above the plot, for the values. */
export const HEADROOM = 18;

export interface PlotWords {
  title: string;
  detail: string;
  figure: { label: string; value: string };
  /** Spread evenly under the plot. */
  axisLabels: string[];
}

interface PlotCardProps extends PlotWords {
  /** What its dashed lines mean. */
  legend: (string | undefined)[];
  renderPlot: (width: number) => ReactNode;
}

export function PlotCard({ title, detail, figure, axisLabels, legend, renderPlot }: PlotCardProps) {
  const [width, setWidth] = useState(0);

  return (
    <Card>
      <View className="flex-row flex-wrap justify-between gap-3">
        <View>
          <Text role="heading" variant="heading">
            {title}
          </Text>
          <Text variant="detail" tone="muted">
            {detail}
          </Text>
        </View>
        <View accessible className="items-end">
          <Text variant="detail" tone="muted">
            {figure.label}
          </Text>
          <Text className="font-bold">{figure.value}</Text>
        </View>
      </View>
      <View testID="plot" onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}>
        <View style={{ height: PLOT_HEIGHT + HEADROOM + 2 }}>{width > 0 && renderPlot(width)}</View>
        <View className="flex-row justify-between">
          {axisLabels.map((label, index) => (
            <Text key={index} variant="caption" tone="muted" maxFontSizeMultiplier={1.5}>
              {label}
            </Text>
          ))}
        </View>
        {legend.some(Boolean) && (
          <Text variant="caption" tone="muted" className="pt-1">
            {joinParts(legend)}
          </Text>
        )}
      </View>
    </Card>
  );
}
