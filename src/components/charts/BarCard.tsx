import { BarChart } from 'react-native-gifted-charts';
import { PlotCard, type PlotWords } from './PlotCard';
import { usePlainPlot } from './usePlainPlot';

const BAR_SHARE = 0.7;

interface BarCardProps extends Omit<PlotWords, 'summary' | 'axisLabels'> {
  bars: { label: string; value: number }[];
  reference?: number;
  /** By default, the labels of the first and the last bar. */
  axisLabels?: string[];
}

export function BarCard({ bars, reference, axisLabels, ...words }: BarCardProps) {
  const plot = usePlainPlot(
    Math.max(1, reference ?? 0, ...bars.map((bar) => bar.value)),
    reference,
  );
  const spoken = bars.filter((bar) => bar.value > 0).map((bar) => `${bar.label}: ${bar.value}`);

  return (
    <PlotCard
      {...words}
      summary={`${words.title}. ${spoken.join(', ') || 'Nothing in this period'}.`}
      axisLabels={axisLabels ?? [bars[0]?.label ?? '', bars.at(-1)?.label ?? '']}
      renderPlot={(width) => (
        <BarChart
          {...plot}
          disablePress
          data={bars.map(({ value }) => ({ value }))}
          width={width}
          frontColor={plot.color}
          barWidth={(width / bars.length) * BAR_SHARE}
          spacing={(width / bars.length) * (1 - BAR_SHARE)}
          initialSpacing={0}
          barBorderTopLeftRadius={3}
          barBorderTopRightRadius={3}
        />
      )}
    />
  );
}
