import type { Item } from '@/types/item.types';

/** About how many letters of a name fit on one line of a tile, by the number of columns. */
const LETTERS_PER_LINE = [
  { columns: 3, letters: 12 },
  { columns: 2, letters: 18 },
];

/**
 * Splits tiles into rows that are as even as they can be. Long names get fewer columns, so that they
 * take two lines at most and break between words.
 */
export function toRows<T extends { item: Pick<Item, 'name'> }>(
  tiles: T[],
  maxColumns: number,
): T[][] {
  const fits = (letters: number) =>
    tiles.every(
      ({ item: { name } }) =>
        name.length <= 2 * letters && name.split(' ').every((word) => word.length <= letters),
    );
  const columns =
    LETTERS_PER_LINE.find((line) => line.columns <= maxColumns && fits(line.letters))?.columns ?? 1;

  const rowCount = Math.ceil(tiles.length / columns);
  const startOf = (row: number) => Math.ceil((row * tiles.length) / rowCount);
  return Array.from({ length: rowCount }, (_, row) => tiles.slice(startOf(row), startOf(row + 1)));
}
