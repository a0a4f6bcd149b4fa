import { Refusal } from '@/lib/errors/refusal';
import { amountAndNote, readNumber } from '@/lib/imports/amounts';
import { momentReader, readLength } from '@/lib/imports/dates';
import { columnOf, type CsvTable, readRows } from '@/lib/imports/table';
import { joinParts } from '@/lib/text/text';
import { offsetAt } from '@/lib/time/lived';
import type { FileContents, ImportAnswers } from '@/types/import.types';

/** Before version 6, the label trails the value after a colon. */
const VALUE_AND_LABEL = /^(-?\d+:-?\d+:-?\d+|[^:]*)(?::(.*))?$/s;

/** A duration ends at its timestamp. */
export function readTrackAndGraph(table: CsvTable, answers: ImportAnswers): FileContents {
  const readMoment = momentReader(columnOf(table, 'timestamp'), answers);

  return readRows(table, (cell) => {
    const [, value = '', label = cell('label')] = VALUE_AND_LABEL.exec(cell('value')) ?? [];
    const log = { ...readMoment(cell('timestamp')), name: cell('featurename') };
    const notes = [label, cell('note')];
    if (!value.includes(':')) return [{ ...log, ...amountAndNote(readNumber(value), notes) }];

    const length = readLength(value);
    if (length === null) throw new Refusal('A duration can’t be negative.');
    // At home, the clocks may have changed between its start and its end.
    const offsetMin = log.offsetMin === offsetAt(log.at) ? undefined : log.offsetMin;
    return [
      {
        ...log,
        kind: 'duration',
        at: log.at - length,
        endAt: log.at,
        offsetMin,
        note: joinParts(notes),
      },
    ];
  });
}
