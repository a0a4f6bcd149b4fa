import { Refusal } from '@/lib/errors/refusal';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/lib/limits';

const ZERO_WIDTH = /[\u200b\u200e\u200f\u2060]/g;
const ACCENTS = /[\u0300-\u036f]/g;
const ARABIC_MARKS = /[\u064b-\u065f\u0670\u0640]/g;
/** Anything but controls, spaces, lone marks, and the letters and the Braille cell that are blank. */
const VISIBLE = /[^\p{Cc}\p{Cf}\p{Z}\p{M}\u115f\u1160\u3164\uffa0\u2800]/u;

export function tidy(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** The form in which names are compared: no case, curly quotes, wide letters or stray spaces. */
export function nameKey(name: string): string {
  return tidy(name.normalize('NFKC').replace(ZERO_WIDTH, ''))
    .toLowerCase()
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

/** The form in which texts are searched, which has no accents or vowel marks either. */
export function fold(text: string): string {
  return nameKey(text)
    .normalize('NFD')
    .replace(ACCENTS, '')
    .replace(ARABIC_MARKS, '')
    .replaceAll('ß', 'ss');
}

export function findByName<T extends { name: string }>(things: T[], name: string): T | undefined {
  const wanted = nameKey(name);
  return things.find((thing) => nameKey(thing.name) === wanted);
}

export function parseName(text: string, field = 'name'): string {
  const name = parseOptionalText(tidy(text), MAX_NAME_LENGTH, field);
  if (name === null || !VISIBLE.test(name)) throw new Refusal('Give it a name.', field);
  return name;
}

export function parseNote(text: string): string | null {
  return parseOptionalText(text, MAX_NOTE_LENGTH, 'note');
}

export function parseOptionalText(text: string, maxLength: number, field: string): string | null {
  const trimmed = text.trim();
  if (trimmed.length > maxLength) {
    throw new Refusal(`Use at most ${maxLength} characters. This has ${trimmed.length}.`, field);
  }
  return trimmed || null;
}

// Made once, because Hermes builds a new one for every toLocaleString and localeCompare.
const countFormat = new Intl.NumberFormat('en-US');
export const alphabet = new Intl.Collator();

/** "1 log", "2,500 logs". */
export function countOf(count: number, noun: string, plural = `${noun}s`): string {
  return `${countFormat.format(count)} ${count === 1 ? noun : plural}`;
}

/** Joins the parts that are there: "2 cups · Home". */
export function joinParts(parts: (string | false | null | undefined)[], separator = ' · '): string {
  return parts.filter(Boolean).join(separator);
}
