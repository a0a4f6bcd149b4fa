import { isEarly } from '@/lib/logs/cooldown';
import { fold } from '@/lib/text/text';
import type { Database } from '@/types/database.types';
import type { Log, LogChanges, LogRecord } from '@/types/log.types';
import { getNumber, insertRow, JSON_LIST, updateRow } from './sql';

export type LogRow = Omit<Log, 'early'>;

/** Selects a `LogRow` from the table `logs`. */
export const LOG_COLUMNS = `logs.*, (
  SELECT previous.at FROM logs AS previous
  WHERE previous.itemId = logs.itemId AND (previous.at, previous.seq) < (logs.at, logs.seq)
  ORDER BY previous.at DESC, previous.seq DESC LIMIT 1
) AS previousAt`;

export function toLog<T extends LogRow>(row: T): T & Log {
  return { ...row, early: isEarly(row.at, row.previousAt, row.cooldownMin) };
}

function withFoldedNote<T extends LogChanges>(log: T) {
  return { ...log, foldedNote: log.note && fold(log.note) };
}

export function selectLog(db: Database, id: string): Log | null {
  const row = db.getFirstSync<LogRow>(`SELECT ${LOG_COLUMNS} FROM logs WHERE id = ?`, id);
  return row && toLog(row);
}

export function selectRunningLogs(db: Database): LogRecord[] {
  return db.getAllSync(`SELECT * FROM logs WHERE state = 'running'`);
}

export function selectRunningLog(db: Database, itemId: string): LogRecord | null {
  return db.getFirstSync(`SELECT * FROM logs WHERE itemId = ? AND state = 'running'`, itemId);
}

export function selectLastSeq(db: Database): number {
  return getNumber(db, 'SELECT max(seq) FROM logs') ?? 0;
}

export function selectLogsAfter(db: Database, seq: number): LogRecord[] {
  return db.getAllSync('SELECT * FROM logs WHERE seq > ? ORDER BY seq', seq);
}

export function countLogs(db: Database, itemIds: string[]): number {
  const sql = `SELECT count(*) FROM logs WHERE itemId IN ${JSON_LIST}`;
  return getNumber(db, sql, JSON.stringify(itemIds)) ?? 0;
}

type RequiredColumn = 'id' | 'itemId' | 'at' | 'state' | 'cooldownMin' | 'createdAt';

export function insertLog(db: Database, log: LogChanges & Pick<LogRecord, RequiredColumn>): void {
  insertRow(db, 'logs', withFoldedNote(log));
}

export function updateLog(db: Database, id: string, changes: LogChanges): void {
  updateRow(db, 'logs', id, withFoldedNote(changes));
}

export function deleteLogs(db: Database, ids: string[]): void {
  db.runSync(`DELETE FROM logs WHERE id IN ${JSON_LIST}`, JSON.stringify(ids));
}
