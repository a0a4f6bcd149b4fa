import { parse } from 'papaparse';
import { Refusal } from '@/lib/errors/refusal';
import { readRows } from '@/lib/imports/table';
import type { FileContents } from '@/types/import.types';

/** What a spreadsheet makes of such a long number. */
const REFORMATTED_TIME = /(\d,?){12}|\de\+12/i;

const isTime = (cell: string) => /^\d{12,13}$/.test(cell.trim());

/** A line is a name and then the time of each count, with no header or quoting. Null for other text. */
export function readBetterCounter(text: string): FileContents | null {
  const lines = parse<string[]>(text, { delimiter: ',', fastMode: true }).data;
  if (!lines.some((cells) => cells.slice(1).some(isTime))) return null;
  const rows = lines.map((cells, index) => ({ number: index + 1, cells, hasStrayQuote: false }));

  return readRows({ headers: [], rows }, (_, { cells }) => {
    // A name can hold commas and numbers.
    const firstTime = cells.findIndex((cell, index) => index > 0 && isTime(cell));
    const times = firstTime < 0 ? [] : cells.slice(firstTime).filter((cell) => cell.trim() !== '');
    const name = (firstTime < 0 ? cells : cells.slice(0, firstTime)).join();
    if (!times.every(isTime) || REFORMATTED_TIME.test(name))
      throw new Refusal('It has something other than a time among its times.');
    return times.map((time) => ({ name, at: Number(time) }));
  });
}
