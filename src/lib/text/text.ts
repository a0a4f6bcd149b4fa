import { Refusal } from '@/lib/errors/refusal';
import { MAX_NAME_LENGTH, MAX_NOTE_LENGTH } from '@/lib/limits';

export function tidy(text: string): string {
  return text.trim().replace(/\s+/g, ' ');
}

/** The form in which texts are compared: no case, accents, curly quotes or stray spaces. */
export function fold(text: string): string {
  return tidy(text)
    .toLowerCase()
    .normalize('NFD')
    .replace(/[\u0300-\u036f]/g, '')
    .replace(/[‘’]/g, "'")
    .replace(/[“”]/g, '"');
}

export function findByName<T extends { name: string }>(things: T[], name: string): T | undefined {
  const wanted = fold(name);
  return things.find((thing) => fold(thing.name) === wanted);
}

export function parseName(text: string, field = 'name'): string {
  const name = parseOptionalText(tidy(text), MAX_NAME_LENGTH, field);
  if (name === null) throw new Refusal('Give it a name.', field);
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
