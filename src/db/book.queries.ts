import type { Book, PageMark, Reading } from '@/types/book.types';
import type { Database } from '@/types/database.types';
import type { LogCursor } from '@/types/log.types';
import { getNumber, insertRow } from './sql';

type ReadingRow = Omit<Reading, 'first' | 'latest'> & {
  first: string | null;
  latest: string | null;
};

const pageMark = (direction: 'ASC' | 'DESC') => `(
  SELECT json_object('page', page, 'at', at, 'localAt', localAt) FROM logs
  WHERE itemId = reads.itemId AND readNumber = reads.readNumber
  ORDER BY at ${direction}, seq ${direction} LIMIT 1)`;

const SELECT_READINGS = `
  SELECT itemId, readNumber, totalPages, ${pageMark('ASC')} AS first, ${pageMark('DESC')} AS latest`;

function toReading(row: ReadingRow): Reading {
  const toMark = (json: string | null) => JSON.parse(json ?? 'null') as PageMark | null;
  return { ...row, first: toMark(row.first), latest: toMark(row.latest) };
}

/** The read under way of every paper book. */
export function selectReadings(db: Database): Reading[] {
  const sql = `${SELECT_READINGS} FROM books AS reads WHERE NOT isAudio`;
  return db.getAllSync<ReadingRow>(sql).map(toReading);
}

/** One read of a paper book: by default the one under way. */
export function selectReading(
  db: Database,
  itemId: string,
  readNumber: number | null,
): Reading | null {
  const row = db.getFirstSync<ReadingRow>(
    `${SELECT_READINGS} FROM (
       SELECT itemId, totalPages, coalesce(?, readNumber) AS readNumber
       FROM books WHERE itemId = ? AND NOT isAudio) AS reads`,
    readNumber,
    itemId,
  );
  return row && toReading(row);
}

/**
 * The pages logged just before and just after a place in time, leaving out the log at that place.
 */
export function selectNeighbourPages(db: Database, reading: Reading, { at, seq }: LogCursor) {
  const nearest = (page: string, side: '<' | '>') =>
    getNumber(
      db,
      `SELECT ${page} FROM logs
       WHERE itemId = ?1 AND readNumber = ?2 AND (at, seq) ${side} (?3, ?4) AND seq <> ?4`,
      reading.itemId,
      reading.readNumber,
      at,
      seq,
    );
  return { before: nearest('max(page)', '<'), after: nearest('min(page)', '>') };
}

/** The read that the first page logged after `at` belongs to. */
export function selectReadNumberAfter(db: Database, itemId: string, at: number): number | null {
  const sql = 'SELECT readNumber FROM logs WHERE itemId = ? AND at > ? ORDER BY at LIMIT 1';
  return getNumber(db, sql, itemId, at);
}

export function insertBook(db: Database, book: Book): void {
  insertRow(db, 'books', book);
}

export function updateTotalPages(db: Database, itemId: string, totalPages: number): void {
  db.runSync('UPDATE books SET totalPages = ? WHERE itemId = ?', totalPages, itemId);
}

export function updateReadNumber(db: Database, itemId: string, readNumber: number): void {
  db.runSync('UPDATE books SET readNumber = ? WHERE itemId = ?', readNumber, itemId);
}
