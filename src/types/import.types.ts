import type { ItemKind } from './item.types';
import type { LogDetails } from './log.types';

/** What every format is read into. */
export interface ImportedLog extends Pick<
  LogDetails,
  'offsetMin' | 'endAt' | 'amount' | 'scale' | 'note' | 'page' | 'lat' | 'lng'
> {
  name: string;
  at: number;
  kind?: ItemKind;
  group?: string;
  unit?: string;
  hidden?: boolean;
  member?: string;
  mix?: { name: string; amount: number }[];
  place?: string;
  readNumber?: number | null;
}

/** Where in the file something is: a spreadsheet's row, and for a zip the file within it. */
export interface Origin {
  row: number;
  file?: string;
}

export interface ImportProblem extends Origin {
  cause: string;
}

export interface FileContents {
  logs: (ImportedLog & Origin)[];
  problems: ImportProblem[];
}

export type ColumnRole = 'date' | 'time' | 'name' | 'amount' | 'unit' | 'note' | 'item' | 'skip';

/** What a file leaves open, and only the user can say. */
export type ImportQuestion =
  | { about: 'dateOrder'; example: string }
  | { about: 'decimalMark'; example: string }
  | { about: 'columns'; columns: { header: string; example: string; role: ColumnRole }[] };

export interface ImportAnswers {
  isDayFirst?: boolean;
  decimalMark?: string;
  roles?: ColumnRole[];
}
