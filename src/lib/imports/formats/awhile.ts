import { Refusal } from '@/lib/errors/refusal';
import { readNumber } from '@/lib/imports/amounts';
import { momentReader } from '@/lib/imports/dates';
import { columnOf, type CsvTable, readRows } from '@/lib/imports/table';
import { parseWholeNumber, toWholeNumber } from '@/lib/text/numbers';
import { nameKey } from '@/lib/text/text';
import type { FileContents, ImportAnswers } from '@/types/import.types';

/** Our own CSV, of any version. */
export function readAwhile(table: CsvTable, answers: ImportAnswers): FileContents {
  const readMoment = momentReader(columnOf(table, 'time'), answers);

  return readRows(table, (cell) => {
    // The export puts an apostrophe before text that a spreadsheet would run.
    const text = (column: string) => cell(column).replace(/^'(?=\s*[=+\-@])/, '');
    const kind = (['item', 'list', 'duration', 'book'] as const).find(
      (known) => known === nameKey(cell('kind')),
    );
    const mix = [...text('mix').matchAll(/(.+?) × ([\d.]+)(?:, |$)/g)];
    return [
      {
        ...readMoment(cell('time')),
        name: text('item'),
        kind,
        group: text('group'),
        member: text('member'),
        mix: mix.map(([, name = '', amount]) => ({ name, amount: Number(amount) })),
        endAt: cell('end') ? readMoment(cell('end')).at : null,
        amount: readNumber(cell('amount')),
        unit: text('unit'),
        scale: cell('scale') ? parseWholeNumber(cell('scale'), 1, 10, 'scale') : null,
        page: toWholeNumber(cell('page')),
        readNumber: toWholeNumber(cell('read')),
        note: text('note'),
        place: text('place'),
        lat: readDegrees(cell('latitude'), 90),
        lng: readDegrees(cell('longitude'), 180),
      },
    ];
  });
}

function readDegrees(text: string, max: number): number | null {
  const degrees = readNumber(text);
  if (Math.abs(degrees ?? 0) > max) throw new Refusal(`“${text}” isn’t a position.`);
  return degrees;
}
