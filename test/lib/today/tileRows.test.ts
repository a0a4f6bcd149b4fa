import { toRows } from '@/lib/today/tileRows';

const rowSizes = (names) =>
  toRows(
    names.map((name) => ({ item: { name } })),
    3,
  ).map((row) => row.length);

test.each([
  [1, [1]],
  [3, [3]],
  [4, [2, 2]],
  [7, [3, 2, 2]],
])('%i tiles make rows of %j', (count, sizes) => {
  expect(rowSizes(Array(count).fill('Tea'))).toEqual(sizes);
});

test('a long word gets wider tiles', () => {
  expect(
    rowSizes(['Methylphenidate 10 mg morning', 'Methylphenidate 10 mg afternoon', 'Iron']),
  ).toEqual([2, 1]);
});
