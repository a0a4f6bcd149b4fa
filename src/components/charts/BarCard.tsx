import { useState } from 'react';
import { BarChart } from 'react-native-gifted-charts';
import { PlotCard, type PlotWords } from './PlotCard';
import { Drawing, Readout } from './Readout';
import { usePlainPlot } from './usePlainPlot';

const BAR_SHARE = 0.7;
const CHARACTER_WIDTH = 6.5;

interface BarCardProps extends Omit<PlotWords, 'axisLabels'> {
  bars: { label: string; value: number }[];
  /** A value with its unit. */
  format: (value: number) => string;
  /** A value as it stands on its bar. */
  formatBriefly?: (value: number) => string;
  reference?: { label: string; value: number };
  /** By default, the labels of the first and the last bar. */
  axisLabels?: string[];
}

/** Every bar has its value where they all fit, and otherwise the highest. A tap reads out any. */
export function BarCard({
  bars,
  format,
  formatBriefly = String,
  reference,
  axisLabels,
  figure,
  ...words
}: BarCardProps) {
  const [tappedLabel, setTappedLabel] = useState<string>();
  const tapped = bars.find(({ label }) => label === tappedLabel);
  const highest = bars.reduce((best, bar) => (bar.value > best.value ? bar : best));
  const max = Math.max(reference?.value ?? 0, highest.value) || 1;
  const plot = usePlainPlot(max, reference?.value);

  function renderPlot(width: number) {
    const slot = width / bars.length;
    const doAllFit = bars.every(
      ({ value }) => formatBriefly(value).length * CHARACTER_WIDTH <= slot,
    );
    return (
      <>
        <Drawing>
          <BarChart
            {...plot}
            disablePress
            data={bars.map(({ value }) => ({ value }))}
            width={width}
            frontColor={plot.color}
            barWidth={slot * BAR_SHARE}
            spacing={slot * (1 - BAR_SHARE)}
            initialSpacing={(slot * (1 - BAR_SHARE)) / 2}
            barBorderTopLeftRadius={3}
            barBorderTopRightRadius={3}
          />
        </Drawing>
        {bars.map((bar, index) => (
          <Readout
            key={bar.label}
            spoken={`${bar.label}: ${format(bar.value)}`}
            shown={
              bar.value > 0 && (doAllFit || bar === (tapped ?? highest))
                ? formatBriefly(bar.value)
                : null
            }
            from={index * slot}
            x={(index + 0.5) * slot}
            to={(index + 1) * slot}
            share={bar.value / max}
            isTapped={bar === tapped}
            onPress={() => setTappedLabel(bar === tapped ? undefined : bar.label)}
          />
        ))}
      </>
    );
  }

  return (
    <PlotCard
      {...words}
      figure={tapped ? { label: tapped.label, value: format(tapped.value) } : figure}
      legend={[reference && `Dashed: ${reference.label}, ${format(reference.value)}`]}
      axisLabels={axisLabels ?? [bars[0]?.label ?? '', bars.at(-1)?.label ?? '']}
      renderPlot={renderPlot}
    />
  );
}
