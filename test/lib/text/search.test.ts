import { CATALOG } from '@/lib/items/catalog';
import { search } from '@/lib/text/search';
import { fold } from '@/lib/text/text';

const NAMES = CATALOG.map((entry) => entry.name);
const find = (query, names = NAMES) => search(names, query, (name) => name);

test.each([
  ['cofee', 'Coffee'],
  ['ibuprofin', 'Ibuprofen'],
  ['cafe', 'Café'],
  ['  WATER ', 'Water'],
  ['wlak', 'Walk'],
  ['sho', 'Shower'],
  ['dog walk', 'Walk the dog'],
])('"%s" finds %s first', (query, expected) => {
  expect(find(query)[0]).toBe(expected);
});

test('near misses are left out when something matches as typed', () => {
  expect(find('tea', ['Meal', 'Tea', 'Teeth'])).toEqual(['Tea']);
});

test('two letters have to match exactly', () => {
  expect(find('xo', ['Coffee'])).toEqual([]);
});

test('three typos are too many', () => {
  expect(find('ibxxxofen', ['Ibuprofen'])).toEqual([]);
});

test('a curly apostrophe finds a straight one', () => {
  expect(find('o’b', ["O'Brien"])).toEqual(["O'Brien"]);
});

test.each([
  ['sua', 'Sữa'],
  ['fussball', 'Fußball'],
  ['ｔｅａ', 'Tea'],
  ['قهوة', 'قَهْوَة'],
])('"%s" is another way to write %s', (query, name) => {
  expect(fold(query)).toBe(fold(name));
});
