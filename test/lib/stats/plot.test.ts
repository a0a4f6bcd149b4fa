import { scaleByTime, thinOut } from '@/lib/stats/plot';

test('points lie true to time', () => {
  const marks = [0, 10, 40].map((at) => ({ at }));

  expect(marks.map(scaleByTime(marks, 0, 100))).toEqual([0, 25, 100]);
});

test('a single point lies at the left edge', () => {
  expect(scaleByTime([{ at: 5 }], 10, 100)({ at: 5 })).toBe(10);
});

test('thinning keeps both ends', () => {
  expect(thinOut([1, 2, 3, 4, 5, 6, 7], 3)).toEqual([1, 4, 7]);
});
