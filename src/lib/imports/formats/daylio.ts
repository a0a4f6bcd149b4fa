import { momentReader } from '@/lib/imports/dates';
import { columnOf, type CsvTable, readRows } from '@/lib/imports/table';
import { joinParts, tidy } from '@/lib/text/text';
import type { FileContents, ImportAnswers } from '@/types/import.types';

/** An entry is one log of Mood, which holds the note, and one for each activity. Moods have no rank. */
export function readDaylio(table: CsvTable, answers: ImportAnswers): FileContents {
  const readMoment = momentReader(columnOf(table, 'fulldate'), answers);

  return readRows(table, (cell) => {
    const { at } = readMoment(cell('fulldate'), cell('time'));
    const listIn = (column: string) => cell(column).split('|').map(tidy).filter(Boolean);
    const note = joinParts([
      cell('mood'),
      ...listIn('scales'),
      cell('notetitle'),
      withoutTags(cell('note')),
    ]);
    return [{ name: 'Mood', at, note }, ...listIn('activities').map((name) => ({ name, at }))];
  });
}

function withoutTags(html: string): string {
  return html
    .replace(/<br\s*\/?>|<\/(p|li)>/gi, '\n')
    .replace(/<\/?(b|i|u|s|p|ul|ol|li|span|font)\b[^>]*>/gi, '');
}
