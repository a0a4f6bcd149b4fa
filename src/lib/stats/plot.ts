export interface Point {
  at: number;
  value: number;
}

/** The distance from each point to the next, so that the points fill `width` true to time. */
export function spacingByTime(points: Point[], width: number): number[] {
  const span = (points.at(-1)?.at ?? 0) - (points[0]?.at ?? 0);
  return points.map(
    ({ at }, index) => (((points[index + 1]?.at ?? at) - at) / (span || 1)) * width,
  );
}
