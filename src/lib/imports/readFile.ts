import { unzipSync } from 'fflate';
import { Refusal } from '@/lib/errors/refusal';
import { MAX_IMPORT_MB } from '@/lib/limits';
import type { FileContents, ImportAnswers } from '@/types/import.types';
import { readAwhile } from './formats/awhile';
import { readBetterCounter } from './formats/betterCounter';
import { readDaylio } from './formats/daylio';
import { isLoopFile, readLoop } from './formats/loop';
import { findSheet, guessSheet, readSheet } from './formats/sheet';
import { readSimpleTimeTracker } from './formats/simpleTimeTracker';
import { readTrackAndGraph } from './formats/trackAndGraph';
import { findTable, parseRows } from './table';

/** Each app's format, with headers that only it has. */
const FORMATS = [
  { headers: ['time', 'item', 'kind'], read: readAwhile },
  { headers: ['featurename', 'timestamp'], read: readTrackAndGraph },
  { headers: ['activityname', 'timestarted'], read: readSimpleTimeTracker },
  { headers: ['fulldate', 'mood'], read: readDaylio },
];

export function checkImportSize(bytes: number): void {
  if (bytes > MAX_IMPORT_MB * 1_000_000) {
    throw new Refusal(`That is over ${MAX_IMPORT_MB} MB. Split it, and import each part.`);
  }
}

/** Throws `NeedsAnswer` for as long as the file can be read in more than one way. */
export function readImportFile(bytes: Uint8Array, answers: ImportAnswers = {}): FileContents {
  const isZip = String.fromCharCode(...bytes.subarray(0, 4)) === 'PK\x03\x04';
  const contents = isZip ? readZip(bytes) : readText(decode(bytes), answers);
  if (!contents)
    throw new Refusal(
      'Awhile found no dated rows in this file. Save a spreadsheet as “CSV UTF-8” first.',
    );
  return contents;
}

function readText(text: string, answers: ImportAnswers): FileContents | null {
  const rows = parseRows(text);
  for (const { headers, read } of FORMATS) {
    const table = findTable(rows, (keys) => headers.every((header) => keys.includes(header)));
    if (table) return read(table, answers);
  }
  const sheet = findSheet(rows) ?? guessSheet(rows);
  return sheet ? readSheet(sheet, answers) : readBetterCounter(text);
}

function readZip(bytes: Uint8Array): FileContents | null {
  let unpackedBytes = 0;
  const files = unzipSync(bytes, {
    filter({ name, originalSize }) {
      if (isLoopFile(name)) unpackedBytes += originalSize;
      checkImportSize(unpackedBytes);
      return isLoopFile(name);
    },
  });
  return readLoop(
    new Map(Object.entries(files).map(([path, file]) => [path, parseRows(decode(file))])),
  );
}

function decode(bytes: Uint8Array): string {
  try {
    return new TextDecoder('utf-8', { fatal: true }).decode(bytes).replace(/\r\n?/g, '\n');
  } catch {
    throw new Refusal(
      'This file’s text isn’t UTF-8. In your spreadsheet, choose Save As and “CSV UTF-8”.',
    );
  }
}
