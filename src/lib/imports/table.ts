import { parse } from 'papaparse';
import { Refusal } from '@/lib/errors/refusal';
import { nameKey } from '@/lib/text/text';
import type { FileContents, ImportedLog, ImportQuestion } from '@/types/import.types';

export interface TableRow {
  /** As a spreadsheet numbers it. */
  number: number;
  cells: string[];
  hasStrayQuote: boolean;
}

export interface CsvTable {
  headers: string[];
  rows: TableRow[];
}

/** Stops the reading, which starts again with the user's answer. */
export class NeedsAnswer extends Error {
  readonly question: ImportQuestion;

  constructor(question: ImportQuestion) {
    super(`The file needs an answer about: ${question.about}`);
    this.question = question;
  }
}

/** The rows that have anything in them. */
export function parseRows(text: string): TableRow[] {
  const { delimiter } = parse(text, {
    preview: 20,
    skipEmptyLines: 'greedy',
    delimitersToGuess: [',', ';', '\t', '|'],
  }).meta;
  const { data, errors } = parse<string[]>(text, { delimiter });
  const broken = new Set(errors.map(({ row }) => row));
  return data
    .map((cells, index) => ({
      number: index + 1,
      cells: cells.map((cell) => cell.trim()),
      hasStrayQuote: broken.has(index),
    }))
    .filter(({ cells }) => cells.some(Boolean));
}

/** Headers are compared in lower case, with no spaces or underscores. */
const headerKey = (header: string) => nameKey(header).replace(/[ _]/g, '');

/** How far down a header may be, under a title and the like. */
const HEADER_ROWS = 20;

/** The table under the first row whose cells, as header keys, pass the test. */
export function findTable(
  rows: TableRow[],
  isHeader: (keys: string[]) => boolean,
): CsvTable | null {
  const index = rows.slice(0, HEADER_ROWS).findIndex(({ cells }) => isHeader(cells.map(headerKey)));
  const headers = rows[index]?.cells;
  return headers ? { headers, rows: rows.slice(index + 1) } : null;
}

/** Gives a row's cell by its header's key, or by its place. One that is missing is empty. */
export type Cells = (column: string | number) => string;

export function columnOf({ headers, rows }: CsvTable, column: string | number): string[] {
  const index = typeof column === 'number' ? column : headers.map(headerKey).indexOf(column);
  return rows.map(({ cells }) => cells[index] ?? '');
}

/** A row that `read` refuses becomes a problem, so none is dropped in silence. */
export function readRows(
  { headers, rows }: CsvTable,
  read: (cell: Cells, row: TableRow) => ImportedLog[],
  file?: string,
): FileContents {
  const places = new Map(headers.map((header, index) => [headerKey(header), index]));
  const contents: FileContents = { logs: [], problems: [] };

  for (const row of rows) {
    const origin = { row: row.number, file };
    const cell: Cells = (column) =>
      row.cells[typeof column === 'number' ? column : (places.get(column) ?? -1)] ?? '';
    try {
      checkShape(row, headers);
      for (const log of read(cell, row)) contents.logs.push(Object.assign(log, origin));
    } catch (error) {
      if (!(error instanceof Refusal)) throw error;
      contents.problems.push({ ...origin, cause: error.message });
    }
  }
  return contents;
}

function checkShape({ cells, hasStrayQuote }: TableRow, headers: string[]): void {
  if (hasStrayQuote) {
    const lines = cells.join().split('\n').length;
    throw new Refusal(
      `Its quotation marks don’t pair up${lines > 1 ? `, over ${lines} lines` : ''}.`,
    );
  }
  if (headers.length > 0 && cells.slice(headers.length).some(Boolean)) {
    throw new Refusal('It has more cells than the header.');
  }
}
