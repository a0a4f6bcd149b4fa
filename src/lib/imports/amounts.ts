import { Refusal } from '@/lib/errors/refusal';
import { AMBIGUOUS, compact } from '@/lib/text/numbers';
import { joinParts } from '@/lib/text/text';
import type { ImportAnswers, ImportedLog } from '@/types/import.types';
import { NeedsAnswer } from './table';

/** A number as an app writes it, or as a spreadsheet has saved it again. Null for an empty cell. */
export function readNumber(text: string): number | null {
  if (text === '') return null;
  if (!/^[+-]?(\d+[.,]?\d*|[.,]\d+)(e[+-]?\d+)?$/i.test(text))
    throw new Refusal(`“${text}” isn’t a number.`);
  return Number(text.replace(',', '.'));
}

/** Reads the numbers of a home-made sheet, and asks if nothing in it tells what "1,250" means. */
export function numberReader(cells: string[], answers: ImportAnswers) {
  const marked = cells
    .map((cell) => compact(splitAmount(cell)[0]))
    .filter((text) => /[.,]/.test(text));
  const twoWays = marked.find((text) => AMBIGUOUS.test(text));
  const marks = new Set(
    marked.filter((text) => !GROUPED.test(text)).map((text) => text.match(/[.,]/g)?.at(-1)),
  );
  const decimalMark = answers.decimalMark ?? (marks.size === 1 ? [...marks][0] : undefined);
  if (twoWays && !decimalMark) throw new NeedsAnswer({ about: 'decimalMark', example: twoWays });

  return (typed: string): number | null => {
    const text = compact(typed).replace('−', '-');
    if (AMBIGUOUS.test(text) && text.includes(decimalMark ?? '')) return readNumber(text);
    return readNumber(text.replace(THOUSANDS, (digits) => digits.replace(/\D/g, '')));
  };
}

const GROUPED = /^[1-9]\d{0,2}([.,]\d{3})+$/;
const THOUSANDS = /^[1-9]\d{0,2}([.,'’])\d{3}(\1\d{3})*(?!\d)/;

const looksLikeNumber = (text: string) => /^[+−-]?[\p{Nd}.,'’\s]*\p{Nd}(e[+-]?\d+)?$/iu.test(text);

/** "250 ml" as its number and its unit. The number is empty for a cell that has none. */
export function splitAmount(cell: string): [number: string, unit: string] {
  const [, number = '', unit = ''] =
    /^(.*\p{Nd})\s*([\p{L}%]*)$/u.exec(cell.normalize('NFKC')) ?? [];
  return looksLikeNumber(number) ? [number, unit] : ['', ''];
}

/** A log has no negative amount, so one goes before the note. */
export function amountAndNote(
  value: number | null,
  notes: string[],
): Pick<ImportedLog, 'amount' | 'note'> {
  const isNegative = value !== null && value < 0;
  return {
    amount: isNegative ? null : value,
    note: joinParts([isNegative && String(value), ...notes]),
  };
}
