import type { BackupCounts } from '@/types/backup.types';
import type { Database, SqlValue } from '@/types/database.types';
import { foldNotesAfter } from './log.queries';
import { getNumber } from './sql';

/** The user's records. Each table comes after those that it refers to. */
export const BACKUP_TABLES = [
  'groups',
  'items',
  'listMembers',
  'routineMembers',
  'formerSteps',
  'books',
  'earlierReads',
  'places',
  'logs',
  'mixParts',
  'reminders',
  'journeys',
  'journeyEntries',
  'photos',
] as const;

export type Table = (typeof BACKUP_TABLES)[number];

/** Few enough rows to be handled within a frame. */
export const PAGE_ROWS = 250;

/** The order of the rows stands for `seq`, and the others are worked out again on restoring. */
const DERIVED_COLUMNS = ['seq', 'foldedNote', 'fingerprint'];

export function columnsOf(db: Database, table: Table): string[] {
  return db
    .getAllSync<{ name: string }>('SELECT name FROM pragma_table_info(?)', table)
    .map(({ name }) => name)
    .filter((name) => !DERIVED_COLUMNS.includes(name));
}

/** A database of an older version lacks the tables that came later. */
export function backupTablesIn(db: Database): Table[] {
  return BACKUP_TABLES.filter((table) => columnsOf(db, table).length > 0);
}

export function countRecords(db: Database, ...tables: Table[]): number {
  const counts = tables.map((table) => `(SELECT count(*) FROM ${table})`);
  return getNumber(db, `SELECT ${counts.join(' + ')}`) ?? 0;
}

/** A table in order, a page at a time. A row is its values, in the order of `columnsOf`. */
export function* readPages(db: Database, table: Table): Generator<SqlValue[][]> {
  const sql = `SELECT rowid AS position, ${columnsOf(db, table)} FROM ${table}
               WHERE rowid > ? ORDER BY rowid LIMIT ${PAGE_ROWS}`;
  let position = 0;
  for (;;) {
    const rows = db.getAllSync<{ position: number }>(sql, position);
    const last = rows.at(-1);
    if (!last) return;
    yield rows.map((row) => Object.values(row).slice(1));
    position = last.position;
  }
}

/** Appends a page, given as JSON. Throws for an unknown column, or a row that breaks a constraint. */
export function insertPage(db: Database, table: Table, columns: string[], json: string): void {
  // The names come from a file, and go into SQL.
  const known = columnsOf(db, table);
  if (!columns.every((name) => known.includes(name)))
    throw new Error(`Unknown column in ${table}.`);

  const loaded = getNumber(db, `SELECT max(rowid) FROM ${table}`) ?? 0;
  const values = columns.map((_, index) => `record ->> '$[${index}]'`);
  // Materialized, so that a row is parsed once rather than once for each column.
  db.runSync(
    `WITH records AS MATERIALIZED (SELECT jsonb(value) AS record FROM json_each(?))
     INSERT INTO ${table} (${columns}) SELECT ${values} FROM records`,
    json,
  );
  if (table === 'logs') foldNotesAfter(db, loaded);
}

export function countContents(db: Database): BackupCounts {
  return {
    items: countRecords(db, 'items'),
    logs: countRecords(db, 'logs'),
    photos: countRecords(db, 'photos'),
  };
}
