import { fold } from './text';

/**
 * The things whose text matches `query` with the fewest typos, best first. A typo is forgiven only
 * when nothing matches as typed, so that "tea" does not also bring up "meal" and "teeth".
 */
export function search<T>(things: T[], query: string, textOf: (thing: T) => string): T[] {
  const wanted = fold(query);
  const scored = things.map((thing) => {
    const text = fold(textOf(thing));
    return { thing, typos: countTypos(wanted, text), rank: rank(wanted, text) };
  });
  const fewest = Math.min(...scored.map(({ typos }) => typos));
  return scored
    .filter(({ typos }) => typos === fewest && Number.isFinite(typos))
    .sort((a, b) => a.rank - b.rank)
    .map(({ thing }) => thing);
}

function rank(query: string, text: string): number {
  if (text === query) return 0;
  if (text.startsWith(query)) return 1;
  return text.includes(` ${query}`) ? 2 : 3;
}

/** Each typed word has to match the start of some word of the text. Infinity means no match. */
function countTypos(query: string, text: string): number {
  if (text.includes(query)) return 0;
  const words = text.split(' ');
  let total = 0;
  for (const typed of query.split(' ')) {
    const edits = Math.min(...words.map((word) => editsToPrefix(typed, word)));
    if (edits > allowedEdits(typed)) return Infinity;
    total += edits;
  }
  return total;
}

/** Two edits would turn a very short word into any other. */
function allowedEdits(typed: string): number {
  if (typed.length <= 2) return 0;
  return typed.length <= 4 ? 1 : 2;
}

/** The edit distance from `typed` to the closest prefix of `word`. A swap is one edit. */
function editsToPrefix(typed: string, word: string): number {
  if (typed.length - word.length > allowedEdits(typed)) return Infinity;
  const cell = (row: number[], column: number) => row[column] ?? Infinity;
  let twoAbove: number[] = [];
  let above = Array.from({ length: word.length + 1 }, (_, column) => column);
  for (let i = 1; i <= typed.length; i++) {
    const row = [i];
    for (let j = 1; j <= word.length; j++) {
      const swapped = typed[i - 1] === word[j - 2] && typed[i - 2] === word[j - 1];
      row[j] = Math.min(
        cell(above, j) + 1,
        cell(row, j - 1) + 1,
        cell(above, j - 1) + (typed[i - 1] === word[j - 1] ? 0 : 1),
        swapped ? cell(twoAbove, j - 2) + 1 : Infinity,
      );
    }
    twoAbove = above;
    above = row;
  }
  return Math.min(...above);
}
