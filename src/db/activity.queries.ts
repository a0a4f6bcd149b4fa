import { millisecondsInDay } from 'date-fns/constants';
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

/** The local times of an item's logs up to an instant. */
export function selectLocalTimes(db: Database, itemId: string, upTo: number): LocalTime[] {
  const sql = 'SELECT localAt AS value FROM logs WHERE itemId = ? AND at <= ? ORDER BY localAt';
  return getNumbers(db, sql, itemId, upTo);
}

/** How many logs an item has up to an instant, and the time from the first to the last. */
export function selectSpan(db: Database, itemId: string, upTo: number) {
  const select = (value: string) =>
    getNumber(db, `SELECT ${value} FROM logs WHERE itemId = ? AND at <= ?`, itemId, upTo) ?? 0;
  return { count: select('count(*)'), ms: select('max(at)') - select('min(at)') };
}

/** How many days in a row, back from the one that ends at `end`, have a log of the item. */
export function countDaysInARow(
  db: Database,
  itemId: string,
  end: LocalTime,
  upTo: number,
): number {
  const sql = `
    WITH RECURSIVE days (dayEnd) AS (
      SELECT ?2
      UNION ALL
      SELECT dayEnd - ${millisecondsInDay} FROM days WHERE EXISTS (
        SELECT 1 FROM logs INDEXED BY logsByItemAndLocalTime
        WHERE itemId = ?1 AND localAt >= dayEnd - ${millisecondsInDay} AND localAt < dayEnd
          AND at <= ?3))
    SELECT count(*) - 1 FROM days`;
  return getNumber(db, sql, itemId, end, upTo) ?? 0;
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

export function selectLastLived(db: Database, upTo: number): LocalTime | null {
  const sql = `SELECT localAt FROM logs INDEXED BY logsByLocalTime
               WHERE at <= ? ORDER BY localAt DESC LIMIT 1`;
  return getNumber(db, sql, upTo);
}
