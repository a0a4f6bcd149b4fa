import { millisecondsInHour } from 'date-fns/constants';
import { momentReader, readLength } from '@/lib/imports/dates';
import { columnOf, type CsvTable, readRows } from '@/lib/imports/table';
import { joinParts } from '@/lib/text/text';
import { toLocal } from '@/lib/time/lived';
import type { FileContents, ImportAnswers } from '@/types/import.types';

export function readSimpleTimeTracker(table: CsvTable, answers: ImportAnswers): FileContents {
  const readMoment = momentReader(columnOf(table, 'timestarted'), answers);

  return readRows(table, (cell) => {
    const start = readMoment(cell('timestarted'));
    const end = readMoment(cell('timeended'));
    const length = readLength(cell('duration'));

    // When the clocks go back, a time reads two ways. The length tells which is meant.
    const spans = readingsOf(start.at).flatMap((at) =>
      readingsOf(end.at).map((endAt) => ({ at, endAt })),
    );
    const span = spans.find(({ at, endAt }) => endAt - at === length) ?? { endAt: end.at };
    const note = joinParts([cell('recordtags'), cell('comment')]);
    return [{ ...start, ...span, name: cell('activityname'), kind: 'duration', note }];
  });
}

function readingsOf(at: number): number[] {
  const again = at + millisecondsInHour;
  return toLocal(again) === toLocal(at) ? [at, again] : [at];
}
