import { useState } from 'react';
import { View } from 'react-native';
import { LineChart } from 'react-native-gifted-charts';
import { type Point, scaleByTime, thinOut } from '@/lib/stats/plot';
import { PlotCard, type PlotWords } from './PlotCard';
import { Drawing, Readout } from './Readout';
import { usePlainPlot } from './usePlainPlot';

/** Keeps the first and the last dot inside the plot. */
const INSET = 10;
const MAX_POINTS = 24;

interface LineCardProps extends PlotWords {
  /** Oldest first. */
  points: Point[];
  describe: (point: Point) => PlotWords['figure'];
  max: number;
  reference?: { label: string; value: number };
  /** Where the line is heading, joined to it by dashes. */
  projection?: Point & { label: string };
  /** An upright line at a time. */
  marker?: { label: string; at: number };
}

/** The first and the last point have their values. A tap reads out any. */
export function LineCard({
  points: everyPoint,
  describe,
  max,
  reference,
  projection,
  marker,
  figure,
  ...words
}: LineCardProps) {
  const [tappedAt, setTappedAt] = useState<number>();
  const plot = usePlainPlot(max, reference?.value);
  const points = thinOut(everyPoint, MAX_POINTS);
  const tapped = points.find(({ at }) => at === tappedAt);
  const drawn = projection ? [...points, projection] : points;
  const dashes = {
    startIndex: points.length - 1,
    endIndex: points.length,
    strokeDashArray: [4, 5],
  };

  function renderPlot(width: number) {
    const xOf = scaleByTime(marker ? [...drawn, marker] : drawn, INSET, width - INSET);
    const halfway = (point: Point, other: Point | undefined, edge: number) =>
      other ? (xOf(point) + xOf(other)) / 2 : edge;
    const labelled = tapped ? [tapped] : [points[0], points.at(-1)];
    return (
      <>
        <Drawing>
          <LineChart
            {...plot}
            data={drawn.map((point, index) => ({
              value: point.value,
              spacing: xOf(drawn[index + 1] ?? point) - xOf(point),
            }))}
            lineSegments={projection && [dashes]}
            width={width}
            initialSpacing={INSET}
            endSpacing={INSET}
            thickness={2.5}
            dataPointsColor={plot.color}
            dataPointsRadius={3}
          />
          {marker && (
            <View
              className="absolute top-2 bottom-0.5 w-0.5 bg-warning"
              style={{ left: xOf(marker) - 1 }}
            />
          )}
        </Drawing>
        {points.map((point, index) => (
          <Readout
            key={index}
            spoken={`${describe(point).label}: ${describe(point).value}`}
            shown={labelled.includes(point) ? String(point.value) : null}
            from={halfway(point, points[index - 1], 0)}
            x={xOf(point)}
            to={halfway(point, drawn[index + 1], width)}
            share={point.value / max}
            isTapped={point === tapped}
            onPress={() => setTappedAt(point === tapped ? undefined : point.at)}
          />
        ))}
      </>
    );
  }

  return (
    <PlotCard
      {...words}
      figure={tapped ? describe(tapped) : figure}
      legend={[
        reference && `Dashed: ${reference.label}`,
        projection && `Dashed: ${projection.label}`,
        marker && `Upright: ${marker.label}`,
      ]}
      renderPlot={renderPlot}
    />
  );
}
