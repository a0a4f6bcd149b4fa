import { Refusal } from '@/lib/errors/refusal';
import { MAX_AMOUNT } from '@/lib/limits';

/** "1,250" is over a thousand in some countries and a little over one in others. So is "1.250". */
export const AMBIGUOUS = /^[1-9]\d{0,2}[.,]\d{3}$/;

/** The zero of each script whose keypad has digits of its own. Its other digits follow it. */
const ZEROS = [...'٠۰०০੦૦୦௦౦೦൦๐໐༠၀០０'].map((zero) => zero.charCodeAt(0));

function toWesternDigit(character: string): string {
  const code = character.charCodeAt(0);
  const zero = ZEROS.find((first) => code >= first && code <= first + 9);
  return zero === undefined ? character : String(code - zero);
}

/** In Western digits, trimmed, and with thousands that are set apart by spaces closed up. */
export function compact(text: string): string {
  const western = [...text].map(toWesternDigit).join('');
  const trimmed = western.replace('٫', '.').replaceAll('٬', ' ').trim();
  return /^\d{1,3}(\s\d{3})+([.,]\d+)?$/.test(trimmed) ? trimmed.replace(/\s/g, '') : trimmed;
}

/** A number with a decimal point or a decimal comma. Null when nothing was typed. */
export function parseDecimal(text: string, field: string): number | null {
  const typed = compact(text);
  if (typed === '') return null;
  if (!/^(\d+[.,]?|\d*[.,]\d{1,6})$/.test(typed)) {
    throw new Refusal('Enter a number, such as 2 or 0.5.', field);
  }

  const value = Number(typed.replace(',', '.'));
  if (AMBIGUOUS.test(typed)) {
    const readings = `${typed.replace(/[.,]/, '')} or ${decimalToText(value)}`;
    throw new Refusal(`“${typed}” can be read two ways. Type ${readings}.`, field);
  }
  if (value > MAX_AMOUNT) throw new Refusal('Enter a number up to one billion.', field);
  return value;
}

/** Text for a field, which `parseDecimal` reads back as the same number. */
export function decimalToText(value: number | null): string {
  const text = String(value ?? '');
  return AMBIGUOUS.test(text) ? `${text}0` : text;
}

/** What a stepper makes of typed text. Nothing is left at zero. */
export function stepDecimal(text: string, by: number): string {
  const stepped = (Number(compact(text).replace(',', '.')) || 0) + by;
  return stepped > 0 ? decimalToText(Number(stepped.toFixed(6))) : '';
}

/** Null for anything but a whole number. Here "1,250" can only mean one thing. */
export function toWholeNumber(text: string): number | null {
  const typed = compact(text);
  const digits = AMBIGUOUS.test(typed) ? typed.replace(/[.,]/, '') : typed;
  return /^\d+$/.test(digits) ? Number(digits) : null;
}

export function parseWholeNumber(text: string, min: number, max: number, field: string): number {
  const value = toWholeNumber(text);
  if (value === null || value < min || value > max) {
    throw new Refusal(`Enter a whole number from ${min} to ${max}.`, field);
  }
  return value;
}
