import { amountAndNote, readNumber } from '@/lib/imports/amounts';
import { momentReader } from '@/lib/imports/dates';
import { findTable, readRows, type TableRow } from '@/lib/imports/table';
import { toWholeNumber } from '@/lib/text/numbers';
import type { FileContents, ImportedLog } from '@/types/import.types';

/** Older exports have no header, and these numbers for days. Any higher one is in thousandths. */
const OLD_WORDS: Record<string, string> = {
  '-1': 'UNKNOWN',
  0: 'NO',
  1: 'YES_AUTO',
  2: 'YES_MANUAL',
  3: 'SKIP',
};
const NOT_DONE = ['UNKNOWN', 'NO', 'YES_AUTO', 'SKIP'];

export const isLoopFile = (path: string) =>
  /(^|\/)(Habits|Checkmarks)\.csv$/.test(path) && !path.includes('__MACOSX');

/** Takes the rows of each file in the zip, by its path. Null for a zip that is not Loop's. */
export function readLoop(files: Map<string, TableRow[]>): FileContents | null {
  const listPath = [...files.keys()].find((path) => path.endsWith('Habits.csv')) ?? '';
  const habits = findTable(files.get(listPath) ?? [], (keys) => keys.includes('position'));
  if (!habits) return null;

  // A folder's name loses letters, so only its number tells its habit.
  const folder = listPath.replace(/Habits\.csv$/, '');
  const numberOf = (path: string) =>
    toWholeNumber(path.slice(folder.length).split(/[ /]/)[0] ?? '');
  const ofHabits: FileContents[] = [];

  const { problems } = readRows(
    habits,
    (cell) => {
      const habit = {
        name: cell('name'),
        unit: cell('unit'),
        hidden: cell('archived?') === 'true',
      };
      for (const [path, rows] of files) {
        if (numberOf(path) === toWholeNumber(cell('position')))
          ofHabits.push(readDays(habit, rows, path));
      }
      return [];
    },
    listPath,
  );
  return {
    logs: ofHabits.flatMap(({ logs }) => logs),
    problems: [...problems, ...ofHabits.flatMap((read) => read.problems)],
  };
}

function readDays(habit: Omit<ImportedLog, 'at'>, rows: TableRow[], path: string): FileContents {
  const withHeader = findTable(rows, (keys) => keys.includes('value'));
  const readMoment = momentReader([], {});

  return readRows(
    withHeader ?? { headers: ['date', 'value'], rows },
    (cell) => {
      const value = (!withHeader && OLD_WORDS[cell('value')]) || cell('value');
      if (NOT_DONE.includes(value)) return [];
      const amount = value === 'YES_MANUAL' ? null : (readNumber(value) ?? 0) / 1000;
      return [{ ...habit, ...readMoment(cell('date')), ...amountAndNote(amount, [cell('notes')]) }];
    },
    path,
  );
}
