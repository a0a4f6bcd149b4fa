import { millisecondsInDay } from 'date-fns/constants';
import { isEarly } from '@/lib/logs/cooldown';
import { fold } from '@/lib/text/text';
import type { Database } from '@/types/database.types';
import type { Log, LogChanges, LogRecord } from '@/types/log.types';
import { doseOf } from './amount.queries';
import { getNumber, insertRow, JSON_LIST, updateRow } from './sql';

export type LogRow = Omit<Log, 'early' | 'overLimit'> & {
  previousEndAt: number | null;
  isOver: number | null;
};

const ofPrevious = (column: string) => `(
  SELECT previous.${column} FROM logs AS previous
  WHERE previous.itemId = logs.itemId AND (previous.at, previous.seq) < (logs.at, logs.seq)
  ORDER BY previous.at DESC, previous.seq DESC LIMIT 1)`;

const DAY_UP_TO_LOG = `logs AS recent WHERE recent.itemId = logs.itemId
  AND recent.at > logs.at - ${millisecondsInDay} AND (recent.at, recent.seq) <= (logs.at, logs.seq)`;

/** Selects a `LogRow` from the table `logs`. */
export const LOG_COLUMNS = `logs.*,
  ${ofPrevious('at')} AS previousAt,
  iif(logs.countsFrom = 'end', ${ofPrevious('endAt')}, NULL) AS previousEndAt,
  CASE
    WHEN logs.maxLogs NOT NULL THEN logs.maxLogs < (SELECT count(*) FROM ${DAY_UP_TO_LOG})
    WHEN logs.maxAmount NOT NULL THEN logs.maxAmount < (
      SELECT round(total(${doseOf('recent', 'logs.unit')}), 6) FROM ${DAY_UP_TO_LOG})
  END AS isOver`;

export function toLog<T extends LogRow>(row: T): T & Log {
  const early = isEarly(row.at, row.previousEndAt ?? row.previousAt, row.cooldownMin);
  return Object.assign(row, { early, overLimit: row.isOver === 1 });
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

type RequiredColumn = 'id' | 'itemId' | 'at' | 'offsetMin' | 'state' | 'createdAt';

export function insertLog(
  db: Database,
  log: Partial<LogRecord> & Pick<LogRecord, RequiredColumn>,
): void {
  insertRow(db, 'logs', withFoldedNote(log));
}

export function updateLog(db: Database, id: string, changes: LogChanges): void {
  updateRow(db, 'logs', id, withFoldedNote(changes));
}

export function deleteLogs(db: Database, ids: string[]): void {
  db.runSync(`DELETE FROM logs WHERE id IN ${JSON_LIST}`, JSON.stringify(ids));
}

/** Fills in the searchable form of the notes of the logs saved after `afterSeq`. */
export function foldNotesAfter(db: Database, afterSeq: number): void {
  const notes = db.getAllSync<{ seq: number; note: string }>(
    'SELECT seq, note FROM logs WHERE seq > ? AND note IS NOT NULL',
    afterSeq,
  );
  db.runSync(
    'UPDATE logs SET foldedNote = value ->> 1 FROM json_each(?) WHERE seq = value ->> 0',
    JSON.stringify(notes.map(({ seq, note }) => [seq, fold(note)])),
  );
}

/** A log with only the columns that it is saved with. */
export function selectLogRecord(db: Database, id: string): LogRecord | null {
  const row = db.getFirstSync<LogRecord & Pick<Log, 'seq' | 'localAt'>>(
    'SELECT * FROM logs WHERE id = ?',
    id,
  );
  if (!row) return null;
  const { seq, localAt, ...record } = row;
  return record;
}

/** Another run of the same duration that shares some of the time from the log's start to `until`. */
export function selectOverlappingRun(db: Database, { id, itemId, at }: Log, until: number) {
  return db.getFirstSync<LogRecord>(
    `SELECT * FROM (SELECT * FROM logs WHERE itemId = ? AND id <> ? AND at < ? ORDER BY at DESC LIMIT 1)
     WHERE state = 'running' OR endAt > ?`,
    itemId,
    id,
    until,
    at,
  );
}
