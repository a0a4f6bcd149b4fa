import { spacingByTime } from '@/lib/stats/plot';

const pointsAt = (...times) => times.map((at) => ({ at, value: 1 }));

test('points are spaced true to time', () => {
  expect(spacingByTime(pointsAt(0, 1, 10), 100)).toEqual([10, 90, 0]);
});

test('points of one moment stand together', () => {
  expect(spacingByTime(pointsAt(5, 5), 100)).toEqual([0, 0]);
});
