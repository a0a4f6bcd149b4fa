import type { Database } from '@/types/database.types';
import type { Log } from '@/types/log.types';
import type { LocalRange, LocalTime } from '@/types/time.types';
import { getNumber, getNumbers } from './sql';

// When things were logged. Days and hours arrive here as ranges of local time, which an index serves.

const IN_RANGE = `logs.localAt >= range.value ->> 'from' AND logs.localAt < range.value ->> 'to'`;

export function countLogsPerRange(db: Database, ranges: LocalRange[], itemId?: string): number[] {
  const ofItem = itemId ? 'AND itemId = ?2' : '';
  const rows = db.getAllSync<{ count: number }>(
    `SELECT (SELECT count(*) FROM logs WHERE ${IN_RANGE} ${ofItem}) AS count
     FROM json_each(?1) AS range ORDER BY range.key`,
    JSON.stringify(ranges),
    ...(itemId ? [itemId] : []),
  );
  return rows.map((row) => row.count);
}

/** The logs of a routine's run count as one log of the routine. */
export function selectLogsInRanges(db: Database, ranges: LocalRange[]) {
  return db.getAllSync<{ itemId: string; localAt: LocalTime }>(
    `SELECT coalesce(routineId, itemId) AS itemId, localAt
     FROM json_each(?) AS range CROSS JOIN logs ON ${IN_RANGE}
     GROUP BY localAt, coalesce(routineId, seq)`,
    JSON.stringify(ranges),
  );
}

export function selectLastTimeBefore(db: Database, itemId: string, before: number): number | null {
  return getNumber(db, 'SELECT max(at) FROM logs WHERE itemId = ? AND at < ?', itemId, before);
}

export function selectLastLivedBefore(db: Database, itemId: string, before: LocalTime) {
  return db.getFirstSync<Pick<Log, 'at' | 'localAt'>>(
    'SELECT at, localAt FROM logs WHERE itemId = ? AND localAt < ? ORDER BY localAt DESC LIMIT 1',
    itemId,
    before,
  );
}

/** The instants or the local times of an item's logs up to an instant, oldest first. */
export function selectLogTimes(
  db: Database,
  column: 'at' | 'localAt',
  itemId: string,
  upTo: number,
): number[] {
  const sql = `SELECT ${column} AS value FROM logs WHERE itemId = ? AND at <= ? ORDER BY ${column}`;
  return getNumbers(db, sql, itemId, upTo);
}

/** The instants of an item's logs within a range, oldest first. */
export function selectTimesIn(db: Database, itemId: string, { from, to }: LocalRange): number[] {
  const sql =
    'SELECT at AS value FROM logs WHERE itemId = ? AND localAt >= ? AND localAt < ? ORDER BY localAt';
  return getNumbers(db, sql, itemId, from, to);
}

export function countLogsAfter(db: Database, at: number): number {
  return getNumber(db, 'SELECT count(*) FROM logs WHERE at > ?', at) ?? 0;
}

export function selectFirstLived(db: Database, itemId: string): LocalTime | null {
  return getNumber(db, 'SELECT min(localAt) FROM logs WHERE itemId = ?', itemId);
}
