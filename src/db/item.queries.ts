import type { Database, Row } from '@/types/database.types';
import type { Item, ItemActivity, ItemChanges } from '@/types/item.types';
import type { LocalRange } from '@/types/time.types';
import { insertRow, updateRow } from './sql';

/**
 * Field by field: this runs for every tile on every tap, and a spread costs several times as much.
 */
function toItem(row: Row<Item>): Item {
  return {
    id: row.id,
    name: row.name,
    icon: row.icon,
    groupId: row.groupId,
    kind: row.kind,
    hidden: row.hidden === 1,
    askWhere: row.askWhere === 1,
    cooldownMin: row.cooldownMin,
    goalPerDay: row.goalPerDay,
    unit: row.unit,
    usualAmount: row.usualAmount,
    asks: row.asks,
    countsFrom: row.countsFrom,
    maxLogs: row.maxLogs,
    maxAmount: row.maxAmount,
    beginsAt: row.beginsAt,
    sortOrder: row.sortOrder,
    createdAt: row.createdAt,
  };
}

/** In the order they were created. */
export function selectItems(db: Database): Item[] {
  return db.getAllSync<Row<Item>>('SELECT * FROM items ORDER BY rowid').map(toItem);
}

export function selectItem(db: Database, id: string): Item | null {
  const row = db.getFirstSync<Row<Item>>('SELECT * FROM items WHERE id = ?', id);
  return row && toItem(row);
}

const latestBy = (column: string) =>
  `(SELECT seq FROM logs WHERE ${column} = items.id AND at <= ?3 ORDER BY at DESC, seq DESC LIMIT 1)`;

/** A few index lookups for each item, so the cost does not grow with the history. */
export function selectItemActivity(db: Database, today: LocalRange, upTo: number): ItemActivity[] {
  const rows = db.getAllSync<Row<Item> & Omit<ItemActivity, 'item'>>(
    `SELECT items.*,
       iif(items.countsFrom = 'end', coalesce(last.endAt, last.at), last.at) AS lastAt,
       last.offsetMin AS lastOffsetMin,
       iif(last.createdAt > ?3, last.at, last.createdAt) AS lastSavedAt,
       (SELECT name FROM listMembers WHERE id = last.memberId) AS lastMemberName,
       (SELECT count(*) FROM logs INDEXED BY logsByItemAndLocalTime
        WHERE itemId = items.id AND localAt >= ?1 AND localAt < ?2 AND at <= ?3) AS todayCount,
       (SELECT at FROM logs WHERE itemId = items.id AND state = 'running') AS runningSince
     FROM items
     LEFT JOIN logs AS last ON last.seq = iif(items.kind = 'routine', ${latestBy('routineId')}, ${latestBy('itemId')})
     ORDER BY items.sortOrder NULLS LAST, items.rowid`,
    today.from,
    today.to,
    upTo,
  );
  return rows.map((row) => ({
    item: toItem(row),
    lastAt: row.lastAt,
    lastOffsetMin: row.lastOffsetMin,
    lastMemberName: row.lastMemberName,
    lastSavedAt: row.lastSavedAt,
    todayCount: row.todayCount,
    runningSince: row.runningSince,
  }));
}

export function insertItem(db: Database, item: Item): void {
  insertRow(db, 'items', item);
}

export function updateItem(db: Database, id: string, changes: ItemChanges): void {
  updateRow(db, 'items', id, changes);
}

export function deleteItem(db: Database, id: string): void {
  db.runSync('DELETE FROM items WHERE id = ?', id);
}
