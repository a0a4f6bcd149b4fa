import { sum } from '@/lib/collections';

export interface Point {
  at: number;
  value: number;
}

/** The distance from each point to the next, so that the points fill `width` true to time. */
export function spacingByTime(points: Point[], width: number): number[] {
  const gaps = points.map(({ at }, index) => {
    const next = points[index + 1];
    return next ? next.at - at : 0;
  });
  const span = sum(gaps);
  return gaps.map((gap) => (span === 0 ? 0 : (gap / span) * width));
}
