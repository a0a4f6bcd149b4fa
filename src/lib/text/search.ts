import { fold } from './text';

/**
 * The things whose text matches `query` with the fewest typos, best first. A typo is forgiven only
 * when nothing matches as typed, so that "tea" does not also bring up "meal" and "teeth".
 */
export function search<T>(things: T[], query: string, textOf: (thing: T) => string): T[] {
  const wanted = fold(query);
  const all = things.map((thing) => ({ thing, text: fold(textOf(thing)) }));
  const asTyped = all.filter(({ text }) => text.includes(wanted));
  const scored = (asTyped.length > 0 ? asTyped : all).map((match) => ({
    ...match,
    typos: countTypos(wanted, match.text),
  }));

  const fewest = Math.min(...scored.map(({ typos }) => typos));
  return scored
    .filter(({ typos }) => typos === fewest && Number.isFinite(typos))
    .sort((a, b) => rank(wanted, a.text) - rank(wanted, b.text))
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

/** Two edits would turn a very short word into any other. Four letters with no vowel are no word, but a longer one's. */
function allowedEdits(typed: string): number {
  if (typed.length <= 2) return 0;
  const isShorthand = /^[b-df-hj-np-tv-xz]{4}$/.test(typed);
  return typed.length <= 4 && !isShorthand ? 1 : 2;
}

/** The edit distance from `typed` to the closest prefix of `word`. A swap is one edit. */
function editsToPrefix(typed: string, word: string): number {
  const limit = allowedEdits(typed);
  const columns = Math.min(word.length, typed.length + limit);
  // Before the first letter, reaching a column takes that many edits, hence the fallbacks below.
  let twoAbove: number[] = [];
  let above: number[] = [];

  for (let i = 1; i <= typed.length; i++) {
    const row = [i];
    for (let j = 1; j <= columns; j++) {
      const swapped = i > 1 && typed[i - 1] === word[j - 2] && typed[i - 2] === word[j - 1];
      row[j] = Math.min(
        (above[j] ?? j) + 1,
        (row[j - 1] ?? i) + 1,
        (above[j - 1] ?? j - 1) + (typed[i - 1] === word[j - 1] ? 0 : 1),
        swapped ? (twoAbove[j - 2] ?? j - 2) + 1 : Infinity,
      );
    }
    if (Math.min(...row) > limit) return Infinity;
    twoAbove = above;
    above = row;
  }
  return Math.min(...above);
}
