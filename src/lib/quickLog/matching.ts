import { CATALOG } from '@/lib/items/catalog';
import { search } from '@/lib/text/search';
import { fold, joinParts, nameKey } from '@/lib/text/text';
import type { CatalogEntry } from '@/types/item.types';

const FILLER_WORDS = new Set(['a', 'an', 'the', 'my', 'to', 'of']);

/** With fewer letters, one typo is usually another word: "tea" is not "teeth". */
const SHORTEST_MISSPELLING = 5;

const hasAsTyped = (name: string, text: string) => fold(name).includes(fold(text));

/** By name first, then by their other words and their group's name. */
export function searchCatalog(text: string): CatalogEntry[] {
  const matches = search(CATALOG, text, ({ name, words, group }) =>
    joinParts([name, words, group?.name], ' '),
  );
  const named = matches.filter(({ name }) => hasAsTyped(name, text));
  return [...new Set([...search(named, text, ({ name }) => name), ...matches])];
}

/** Whatever the user may mean among their own things, so that they do not make a twin of it. */
export function searchOwn<T extends { name: string }>(
  own: T[],
  text: string,
  catalogMatches: CatalogEntry[],
): T[] {
  const words = mainWords(text);
  const isKnownShortWord =
    text.length < SHORTEST_MISSPELLING && catalogMatches.some(({ name }) => hasAsTyped(name, text));

  const alike = search(own, words.join(' '), ({ name }) => name).filter(
    ({ name }) => !isKnownShortWord || hasAsTyped(name, text),
  );
  const withinText = own.filter(({ name }) =>
    mainWords(name).every((word) => words.includes(word)),
  );
  const catalogNames = new Set(catalogMatches.map(({ name }) => nameKey(name)));
  const byOtherWords = own.filter(({ name }) => catalogNames.has(nameKey(name)));
  return [...new Set([...alike, ...withinText, ...byOtherWords])];
}

function mainWords(text: string): string[] {
  const words = fold(text).split(' ');
  const main = words.filter((word) => !FILLER_WORDS.has(word));
  return main.length > 0 ? main : words;
}
