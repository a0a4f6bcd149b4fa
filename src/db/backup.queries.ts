import { fold } from '@/lib/text/text';
import type { Database } from '@/types/database.types';
import { getNumber } from './sql';

/** The user's records. Each table comes after those that it refers to. */
export const BACKUP_TABLES = [
  'groups',
  'items',
  'listMembers',
  'routineMembers',
  'books',
  'places',
  'logs',
  'mixParts',
  'reminders',
  'journeys',
  'journeyEntries',
  'photos',
] as const;

type Table = (typeof BACKUP_TABLES)[number];

/** Few enough rows to be handled within a frame. */
export const SLICE_ROWS = 100;

/** The order of the rows stands for `seq`, and `foldedNote` follows from the note. */
const DERIVED_COLUMNS = ['seq', 'foldedNote'];

function columnsOf(db: Database, table: Table) {
  return db
    .getAllSync<{ name: string; type: string }>(
      'SELECT name, type FROM pragma_table_info(?)',
      table,
    )
    .filter(({ name }) => !DERIVED_COLUMNS.includes(name));
}

/** A database of an older version lacks the tables that came later. */
export function backupTablesIn(db: Database): Table[] {
  return BACKUP_TABLES.filter((table) => columnsOf(db, table).length > 0);
}

export function countRecords(db: Database, ...tables: Table[]): number {
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`);
  return getNumber(db, `SELECT ${counts.join(' + ')}`) ?? 0;
}

/**
 * A table in order, a slice at a time, as JSON objects without their nulls and with commas between.
 */
export function* readSlices(db: Database, table: Table): Generator<{ json: string; rows: number }> {
  const fields = columnsOf(db, table).map(({ name, type }) => {
    // SQLite's JSON functions round a number to 15 digits, and quote() does not.
    const value = type === 'TEXT' ? `json_quote(${name})` : `quote(${name})`;
    return `iif(${name} IS NULL, NULL, '"${name}":' || ${value})`;
  });
  const readAfter = (rowId: number) =>
    db.getFirstSync<{ json: string; rows: number; lastRowId: number }>(
      `SELECT group_concat(json, ',' || char(10)) AS json, count(*) AS rows, max(rowId) AS lastRowId
       FROM (SELECT rowid AS rowId, '{' || concat_ws(',', ${fields}) || '}' AS json
             FROM ${table} WHERE rowid > ? ORDER BY rowid LIMIT ${SLICE_ROWS})`,
      rowId,
    );

  for (let slice = readAfter(0); slice?.rows; slice = readAfter(slice.lastRowId)) yield slice;
}

/**
 * Returns a function that appends a JSON array of rows. It throws for a row that breaks a
 * constraint.
 */
export function prepareInsert(db: Database, table: Table): (jsonArray: string) => void {
  const names = columnsOf(db, table).map(({ name }) => name);
  const values = names.map((name) => `record ->> '$.${name}'`);
  // Materialized, so that a row is parsed once rather than once for each column.
  const sql = `WITH records AS MATERIALIZED (SELECT jsonb(value) AS record FROM json_each(?))
               INSERT INTO ${table} (${names}) SELECT ${values} FROM records`;
  return (jsonArray) => void db.runSync(sql, jsonArray);
}

/** The references that foreign keys cannot express. */
export function hasMismatchedRecords(db: Database): boolean {
  const mismatch = getNumber(
    db,
    `SELECT 1 FROM items WHERE (kind = 'book') <> (id IN (SELECT itemId FROM books))
     UNION ALL
     SELECT 1 FROM routineMembers
     JOIN items AS routine ON routine.id = routineId JOIN items AS step ON step.id = itemId
     WHERE routine.kind <> 'routine' OR step.kind = 'routine'
     UNION ALL
     SELECT 1 FROM logs JOIN listMembers ON listMembers.id = memberId WHERE listId <> itemId
     LIMIT 1`,
  );
  return mismatch !== null;
}

/** Call it inside a transaction. */
export function replaceRecords(db: Database, source: Database): void {
  [...BACKUP_TABLES].reverse().forEach((table) => db.runSync(`DELETE FROM ${table}`));

  for (const table of BACKUP_TABLES) {
    const insert = prepareInsert(db, table);
    for (const { json } of readSlices(source, table)) insert(`[${json}]`);
  }

  const notes = db.getAllSync<{ seq: number; note: string }>(
    'SELECT seq, note FROM logs WHERE note IS NOT NULL',
  );
  db.runSync(
    'UPDATE logs SET foldedNote = value ->> 1 FROM json_each(?) WHERE seq = value ->> 0',
    JSON.stringify(notes.map(({ seq, note }) => [seq, fold(note)])),
  );
}
