import { endOf } from '@/lib/books/pace';
import type { Book, PageMark, Read, Reading } from '@/types/book.types';
import type { Database, Row } from '@/types/database.types';
import type { Log, LogCursor } from '@/types/log.types';
import type { LocalTime } from '@/types/time.types';
import { getNumber, insertRow, updateRow } from './sql';

type ReadRow = Row<Book> & {
  first: string | null;
  latest: string | null;
  pageBeforeToday: number | null;
};

const READ_COLUMNS = 'readNumber, totalPages, markedAs, markedAt';

const ALL_READS = `(
  SELECT itemId, author, isPercent, startedAt, finishBy, ${READ_COLUMNS} FROM books
  UNION ALL
  SELECT itemId, author, isPercent, startedAt, NULL, ${READ_COLUMNS}
  FROM earlierReads JOIN (SELECT itemId, author, isPercent, startedAt FROM books) USING (itemId))`;

const LOGS_OF_READ = 'logs WHERE itemId = reads.itemId AND readNumber = reads.readNumber';

const pageMark = (direction: 'ASC' | 'DESC') => `(
  SELECT json_object('page', page, 'at', at, 'localAt', localAt) FROM ${LOGS_OF_READ}
  ORDER BY at ${direction}, seq ${direction} LIMIT 1)`;

/** Its first parameter is the local time at which today began. */
const SELECT_READS = `
  SELECT *, ${pageMark('ASC')} AS first, ${pageMark('DESC')} AS latest, (
    SELECT page FROM ${LOGS_OF_READ} AND (+localAt < ?1 OR +at <= startedAt)
    ORDER BY at DESC, seq DESC LIMIT 1) AS pageBeforeToday`;

function toRead(row: ReadRow): Read {
  const toMark = (json: string | null) => JSON.parse(json ?? 'null') as PageMark | null;
  const latest = toMark(row.latest);
  return {
    itemId: row.itemId,
    author: row.author,
    isPercent: row.isPercent === 1,
    readNumber: row.readNumber,
    totalPages: row.totalPages,
    finishBy: row.finishBy,
    first: toMark(row.first),
    latest,
    pageBeforeToday: row.pageBeforeToday ?? 0,
    end: endOf(row, latest),
  };
}

/** The present read of every book. */
export function selectPresentReads(db: Database, todayFrom: LocalTime): Read[] {
  return db.getAllSync<ReadRow>(`${SELECT_READS} FROM books AS reads`, todayFrom).map(toRead);
}

/** Every read of one book, or of all, oldest first. */
export function selectReads(db: Database, todayFrom: LocalTime, itemId: string | null): Read[] {
  const sql = `${SELECT_READS} FROM ${ALL_READS} AS reads WHERE itemId = coalesce(?2, itemId) ORDER BY readNumber`;
  return db.getAllSync<ReadRow>(sql, todayFrom, itemId).map(toRead);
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

export function insertBook(
  db: Database,
  book: Omit<Book, 'finishBy' | 'markedAs' | 'markedAt'>,
): void {
  insertRow(db, 'books', book);
}

export function updateBook(db: Database, itemId: string, changes: Partial<Book>): void {
  updateRow(db, 'books', itemId, changes, 'itemId');
}

export function keepAsEarlierRead(db: Database, itemId: string): void {
  db.runSync(
    `INSERT INTO earlierReads SELECT itemId, ${READ_COLUMNS} FROM books WHERE itemId = ?`,
    itemId,
  );
}

export function restoreEarlierRead(db: Database, { itemId, readNumber }: Read): void {
  const earlier = 'FROM earlierReads WHERE itemId = ?1 AND readNumber = ?2';
  db.runSync(
    `UPDATE books SET (${READ_COLUMNS}) = (SELECT ${READ_COLUMNS} ${earlier}) WHERE itemId = ?1`,
    itemId,
    readNumber,
  );
  db.runSync(`DELETE ${earlier}`, itemId, readNumber);
}

/** Whether a log lies before an entry of an earlier read, or after one of a later read. */
export function isWithinOtherRead(db: Database, { itemId, readNumber, at }: Log): boolean {
  const sql = `SELECT 1 FROM logs WHERE itemId = ?1 AND readNumber < ?2 AND at > ?3
     UNION ALL SELECT 1 FROM logs WHERE itemId = ?1 AND readNumber > ?2 AND at < ?3 LIMIT 1`;
  return getNumber(db, sql, itemId, readNumber, at) !== null;
}

/** Oldest first. */
export function selectPageMarks(db: Database, { itemId, readNumber }: Read): PageMark[] {
  const sql =
    'SELECT page, at, localAt FROM logs WHERE itemId = ? AND readNumber = ? ORDER BY at, seq';
  return db.getAllSync(sql, itemId, readNumber);
}
