import type { Database } from '@/types/database.types';
import type { TimeRange } from '@/types/time.types';
import { getNumber } from './sql';

// When things were logged. Local days and hours are worked out in JavaScript and arrive here as
// ranges, which an index can serve.

const IN_RANGE = `logs.at >= range.value ->> 'from' AND logs.at < range.value ->> 'to'`;

export function countLogsPerRange(db: Database, ranges: TimeRange[], itemId?: string): number[] {
  const ofItem = itemId ? 'AND itemId = ?2' : '';
  const rows = db.getAllSync<{ count: number }>(
    `SELECT (SELECT count(*) FROM logs WHERE ${IN_RANGE} ${ofItem}) AS count
     FROM json_each(?1) AS range ORDER BY range.key`,
    JSON.stringify(ranges),
    ...(itemId ? [itemId] : []),
  );
  return rows.map((row) => row.count);
}

export function selectLogsInRanges(db: Database, ranges: TimeRange[]) {
  return db.getAllSync<{ itemId: string; at: number }>(
    `SELECT itemId, at FROM json_each(?) AS range CROSS JOIN logs ON ${IN_RANGE}`,
    JSON.stringify(ranges),
  );
}

export function selectLastTimeBefore(db: Database, itemId: string, before: number): number | null {
  return getNumber(db, 'SELECT max(at) FROM logs WHERE itemId = ? AND at < ?', itemId, before);
}

/** Oldest first. One JSON array crosses into JavaScript much faster than a row for each log. */
export function selectLogTimes(
  db: Database,
  itemId: string,
  from = Number.MIN_SAFE_INTEGER,
): number[] {
  const row = db.getFirstSync<{ times: string }>(
    `SELECT json_group_array(at) AS times
     FROM (SELECT at FROM logs WHERE itemId = ? AND at >= ? ORDER BY at)`,
    itemId,
    from,
  );
  return JSON.parse(row?.times ?? '[]') as number[];
}
