import { LineChart } from 'react-native-gifted-charts';
import { type Point, spacingByTime } from '@/lib/stats/plot';
import { PlotCard, type PlotWords } from './PlotCard';
import { usePlainPlot } from './usePlainPlot';

/** Keeps the first and the last dot inside the plot. */
const INSET = 5;

interface LineCardProps extends PlotWords {
  /** Oldest first. */
  points: Point[];
  /** Where the line is heading, joined to it by dashes. */
  projection?: Point;
  max: number;
  reference?: number;
}

export function LineCard({ points, projection, max, reference, ...words }: LineCardProps) {
  const plot = usePlainPlot(max, reference);
  const all = projection ? [...points, projection] : points;
  const dashes = {
    startIndex: points.length - 1,
    endIndex: points.length,
    strokeDashArray: [4, 5],
  };

  function renderPlot(width: number) {
    const spacings = spacingByTime(all, width - 2 * INSET);
    return (
      <LineChart
        {...plot}
        data={all.map(({ value }, index) => ({ value, spacing: spacings[index] }))}
        lineSegments={projection && [dashes]}
        width={width}
        initialSpacing={INSET}
        endSpacing={INSET}
        thickness={2.5}
        dataPointsColor={plot.color}
        dataPointsRadius={3}
      />
    );
  }

  return <PlotCard {...words} renderPlot={renderPlot} />;
}
