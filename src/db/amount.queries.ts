import { millisecondsInDay } from 'date-fns/constants';
import type { Database } from '@/types/database.types';
import type { Dose, Item } from '@/types/item.types';
import type { Log, MeasuredLog, Totals } from '@/types/log.types';
import type { LocalRange, LocalTime } from '@/types/time.types';
import { getNumbers } from './sql';

/** A log's own amount, or else that of its mix. */
export const amountOf = (log: string) =>
  `coalesce(${log}.amount, (SELECT sum(amount) FROM mixParts WHERE logId = ${log}.id))`;

/** What a log counts for towards a limit in `unit`. One with no amount is taken for the usual one. */
export const doseOf = (log: string, unit: string) =>
  `coalesce(${amountOf(log)} * (${log}.unit IS ${unit}), (SELECT usualAmount FROM items WHERE id = ${log}.itemId), 0)`;

/** By item id. An item with nothing to add up in the range is left out. */
export function selectTotals(
  db: Database,
  { from, to }: LocalRange,
  upTo: number,
): Map<string, Totals> {
  const amounts = db.getAllSync<{ itemId: string; unit: string | null; total: number }>(
    `SELECT itemId, unit, round(sum(${amountOf('logs')}), 6) AS total
     FROM logs INDEXED BY logsByLocalTime WHERE localAt >= ? AND localAt < ? AND at <= ?
     GROUP BY itemId, unit HAVING total IS NOT NULL ORDER BY min(at)`,
    from,
    to,
    upTo,
  );
  // Of the runs that began before the range, only the last can reach into it.
  const times = db.getAllSync<{ itemId: string; ms: number }>(
    `SELECT id AS itemId, (
       SELECT total(max(0, min(localAt + endAt - at, ?2) - max(localAt, ?1)))
       FROM logs INDEXED BY logsByItemAndLocalTime
       WHERE itemId = items.id AND localAt < ?2 AND at <= ?3 AND localAt >= coalesce(
         (SELECT max(localAt) FROM logs WHERE itemId = items.id AND localAt < ?1), ?1)) AS ms
     FROM items WHERE kind = 'duration' AND ms > 0`,
    from,
    to,
    upTo,
  );

  const totals = new Map<string, Totals>(
    times.map(({ itemId, ms }) => [itemId, { amounts: [], ms }]),
  );
  for (const { itemId, unit, total } of amounts) {
    const ofItem = totals.get(itemId) ?? { amounts: [], ms: 0 };
    ofItem.amounts.push({ amount: total, unit });
    totals.set(itemId, ofItem);
  }
  return totals;
}

/** The logs of the 24 hours up to an item's latest, oldest first. */
export function selectRecentDoses(db: Database, { id, unit }: Item, upTo: number): Dose[] {
  return db.getAllSync(
    `SELECT at, ${doseOf('logs', '?2')} AS amount FROM logs
     WHERE itemId = ?1 AND at <= ?3
       AND at > (SELECT max(at) FROM logs WHERE itemId = ?1 AND at <= ?3) - ${millisecondsInDay}
     ORDER BY at`,
    id,
    unit,
    upTo,
  );
}

/** The amounts of an item's last 30 logs that are in its present unit, newest first. */
export function selectRecentAmounts(db: Database, { id, unit }: Item): number[] {
  return getNumbers(
    db,
    `SELECT amount AS value FROM (SELECT * FROM logs WHERE itemId = ? ORDER BY at DESC LIMIT 30)
     WHERE amount IS NOT NULL AND unit IS ?`,
    id,
    unit,
  );
}

/** An item's logs from a local time on. Amounts in another unit count as none. */
export function selectMeasuredLogs(
  db: Database,
  { id, unit }: Item,
  from: LocalTime,
  upTo: number,
): MeasuredLog[] {
  return db.getAllSync(
    `SELECT localAt, scale, endAt - at AS ms, iif(unit IS ?2, ${amountOf('logs')}, NULL) AS amount
     FROM logs INDEXED BY logsByItemAndLocalTime WHERE itemId = ?1 AND localAt >= ?3 AND at <= ?4`,
    id,
    unit,
    from,
    upTo,
  );
}

export function selectTimesAndAmounts(db: Database, itemId: string): Pick<Log, 'at' | 'amount'>[] {
  return db.getAllSync('SELECT at, amount FROM logs WHERE itemId = ?', itemId);
}
