import { amountAndNote, numberReader, splitAmount } from '@/lib/imports/amounts';
import { momentReader } from '@/lib/imports/dates';
import {
  columnOf,
  type CsvTable,
  findTable,
  NeedsAnswer,
  readRows,
  type TableRow,
} from '@/lib/imports/table';
import { nameKey } from '@/lib/text/text';
import type { ColumnRole, FileContents, ImportAnswers, ImportedLog } from '@/types/import.types';

// A home-made sheet: a row for each log, or a row for each day with a column for each item.

const HEADERS: [ColumnRole, RegExp][] = [
  ['date', /^(date|day|when|timestamp|date ?(and |& |\/ ?)?time)$/],
  ['time', /^time$/],
  ['name', /^(what|item|name|activity|event|habit)$/],
  ['amount', /^(amount|value|quantity|qty|dose)$/],
  ['unit', /^units?$/],
  ['note', /^(notes?|comments?)$/],
];

const TICK = /^(x|y|yes|true|done|[✓✔✅☑]\uFE0F?)$/i;
const NOTHING = /^(0|n|no|false|[-–—]|n\/a)?$/i;

const roleOf = (header: string) =>
  HEADERS.find(([, pattern]) => pattern.test(nameKey(header)))?.[0];

export const findSheet = (rows: TableRow[]) =>
  findTable(
    rows,
    (keys) => keys.filter(Boolean).length > 1 && keys.some((key) => roleOf(key) === 'date'),
  );

/** With no known header, the header is the last row above the dates, if there is one. */
export function guessSheet(rows: TableRow[]): CsvTable | null {
  const first = rows.findIndex(
    ({ cells }) =>
      cells.filter(Boolean).length > 1 && cells.some((cell) => /^\d+[-/.]\d+[-/.]\d/.test(cell)),
  );
  const cells = rows[first]?.cells;
  if (!cells) return null;
  return {
    headers: cells.map((_, index) => rows[first - 1]?.cells[index] || `Column ${index + 1}`),
    rows: rows.slice(first),
  };
}

export function readSheet(table: CsvTable, answers: ImportAnswers): FileContents {
  const roles = answers.roles ?? findRoles(table);
  const columnsOf = (...wanted: ColumnRole[]) =>
    roles.flatMap((role, index) => (wanted.includes(role) ? index : []));
  const [noteColumns, itemColumns] = [columnsOf('note'), columnsOf('item')];
  const readMoment = momentReader(columnOf(table, roles.indexOf('date')), answers);
  const readAmount = numberReader(
    columnsOf('amount', 'item').flatMap((index) => columnOf(table, index)),
    answers,
  );

  return readRows(table, (cell) => {
    const cellOf = (role: ColumnRole) => cell(roles.indexOf(role));
    const moment = readMoment(cellOf('date'), cellOf('time'));

    // What is neither a number nor a tick has no field, and goes before the note.
    function toLog(name: string, value: string): ImportedLog {
      const [number, unit] = splitAmount(value);
      const notes = [number || TICK.test(value) ? '' : value, ...noteColumns.map(cell)];
      return Object.assign(
        { name, unit: unit || cellOf('unit') },
        moment,
        amountAndNote(readAmount(number), notes),
      );
    }

    const ofColumns = itemColumns
      .filter((index) => !NOTHING.test(cell(index)))
      .map((index) => toLog(table.headers[index] ?? '', cell(index)));
    return roles.includes('name')
      ? [toLog(cellOf('name'), cellOf('amount')), ...ofColumns]
      : ofColumns;
  });
}

/** Why these roles make no sheet, if they do not. */
export function faultOfRoles(roles: ColumnRole[]): string | null {
  const single = roles.filter((role) => !['note', 'item', 'skip'].includes(role));
  if (!roles.includes('date')) return 'One column has to be the date.';
  if (new Set(single).size < single.length) return 'Only notes and items can take several columns.';
  return roles.includes('name') || roles.includes('item')
    ? null
    : 'One column has to say what was logged.';
}

/** Where no column names the item, one that holds only ticks and numbers is an item. */
function findRoles(table: CsvTable): ColumnRole[] {
  const hasName = table.headers.some((header) => roleOf(header) === 'name');
  const columns = table.headers.map((header, index) => {
    const cells = columnOf(table, index).filter(Boolean);
    const isItem =
      !hasName &&
      header !== '' &&
      cells.every((cell) => splitAmount(cell)[0] || TICK.test(cell) || NOTHING.test(cell));
    const role: ColumnRole = roleOf(header) ?? (isItem ? 'item' : 'skip');
    return { header: header || `Column ${index + 1}`, example: cells[0] ?? '', role };
  });

  const roles = columns.map(({ role }) => role);
  const hasUnknown = columns.some(({ role, example }) => role === 'skip' && example !== '');
  if (hasUnknown || faultOfRoles(roles)) throw new NeedsAnswer({ about: 'columns', columns });
  return roles;
}
