import type { Database, SqlValue } from '@/types/database.types';

// Table and column names come from our own code. Values are always bound.

type Columns<T> = { [Key in keyof T]: SqlValue | undefined };

function definedColumns(record: object): [string, SqlValue][] {
  return Object.entries(record).filter(([, value]) => value !== undefined);
}

export function insertRow<T extends Columns<T>>(db: Database, table: string, record: T): void {
  const columns = definedColumns(record);
  db.runSync(
    `INSERT INTO ${table} (${columns.map(([name]) => name)}) VALUES (${columns.map(() => '?')})`,
    ...columns.map(([, value]) => value),
  );
}

export function updateRow<T extends Columns<T>>(
  db: Database,
  table: string,
  id: string,
  changes: T,
  idColumn = 'id',
): void {
  const columns = definedColumns(changes);
  if (columns.length === 0) return;
  db.runSync(
    `UPDATE ${table} SET ${columns.map(([name]) => `${name} = ?`)} WHERE ${idColumn} = ?`,
    ...columns.map(([, value]) => value),
    id,
  );
}

/** The one number that a query selects, or null when it finds none. */
export function getNumber(db: Database, sql: string, ...params: SqlValue[]): number | null {
  const row = db.getFirstSync<Record<string, number | null>>(sql, ...params);
  return Object.values(row ?? {})[0] ?? null;
}

/** The column `value` of every row. One JSON array crosses into JavaScript much faster than rows. */
export function getNumbers(db: Database, sql: string, ...params: SqlValue[]): number[] {
  const row = db.getFirstSync<{ json: string }>(
    `SELECT json_group_array(value) AS json FROM (${sql})`,
    ...params,
  );
  return JSON.parse(row?.json ?? '[]') as number[];
}

/** Follows `IN`, and takes a JSON array as its one parameter, however long the list is. */
export const JSON_LIST = '(SELECT value FROM json_each(?))';
