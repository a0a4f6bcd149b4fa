import { millisecondsInDay } from 'date-fns/constants';
import type { Database, SqlValue } from '@/types/database.types';
import type { Log, LogCursor, LogEntry, LogFilter } from '@/types/log.types';
import { LOG_COLUMNS, type LogRow, toLog } from './log.queries';
import { getNumber, getNumbers, JSON_LIST } from './sql';

/** One word of a search, as what it matches. A log has to match any one part. */
export interface TextMatch {
  foldedText: string;
  itemIds: string[];
  memberIds: string[];
  placeIds: string[];
}

type Condition = [sql: string, ...params: SqlValue[]];
type EntryRow = LogRow & Omit<LogEntry, keyof Log>;

const NEWEST_FIRST = 'ORDER BY logs.at DESC, logs.seq DESC';

const SELECT_ENTRIES = `
  SELECT ${LOG_COLUMNS},
    items.name AS itemName, items.kind,
    coalesce(listMembers.icon, items.icon) AS icon,
    listMembers.name AS memberName,
    (SELECT name FROM groups WHERE id = items.groupId) AS groupName,
    (SELECT color FROM groups WHERE id = items.groupId) AS color,
    (SELECT name FROM places WHERE id = logs.placeId) AS placeName,
    (SELECT count(*) FROM photos WHERE logId = logs.id) AS photoCount,
    (SELECT page FROM logs AS earlier INDEXED BY logsByRead
     WHERE earlier.itemId = logs.itemId AND earlier.readNumber = logs.readNumber
       AND (earlier.at, earlier.seq) < (logs.at, logs.seq)
     ORDER BY earlier.at DESC, earlier.seq DESC LIMIT 1) AS previousPage,
    (SELECT iif(isPercent, '%', NULL) FROM books WHERE itemId = logs.itemId) AS pageUnit,
    iif(items.kind = 'list', (
      SELECT json_group_array(
        json_object('memberId', member.id, 'name', member.name, 'amount', mixParts.amount)
        ORDER BY member.sortOrder)
      FROM mixParts JOIN listMembers AS member ON member.id = mixParts.memberId
      WHERE logId = logs.id), '[]') AS mix
  FROM logs
  JOIN items ON items.id = logs.itemId
  LEFT JOIN listMembers ON listMembers.id = logs.memberId`;

const ENTRY_FIELDS: (keyof EntryRow)[][] = [
  ['id', 'seq', 'itemId', 'memberId', 'routineId', 'placeId', 'state', 'lat', 'lng'],
  ['at', 'offsetMin', 'localAt', 'endAt', 'keptAt', 'createdAt', 'previousAt', 'previousEndAt'],
  ['amount', 'unit', 'scale', 'note', 'page', 'pageUnit', 'previousPage', 'readNumber'],
  ['cooldownMin', 'countsFrom', 'maxLogs', 'maxAmount', 'isOver'],
  ['itemName', 'kind', 'icon', 'color', 'groupName', 'memberName', 'placeName', 'photoCount'],
];

const ENTRY_AS_JSON = `json_object(${ENTRY_FIELDS.flat().map((name) => `'${name}', ${name}`)}, 'mix', json(mix))`;

function filterConditions(filter: LogFilter, cursor: LogCursor | undefined): Condition[] {
  const { ids, itemId, readNumber, groupId, placeId, spot, range, after, upTo } = filter;
  const all: Condition[] = [];
  if (ids) all.push([`id IN ${JSON_LIST}`, JSON.stringify(ids)]);
  if (itemId) all.push(['itemId = ?', itemId]);
  if (readNumber) all.push(['readNumber = ?', readNumber]);
  if (groupId) all.push(['itemId IN (SELECT id FROM items WHERE groupId = ?)', groupId]);
  if (placeId) all.push(['placeId = ?', placeId]);
  if (spot) all.push(['placeId IS NULL AND lat = ? AND lng = ?', spot.lat, spot.lng]);
  if (range) {
    // Only the index on `at` gives the order, so it finds them: no zone is a day from UTC. The plus
    // keeps SQLite from using the index on `localAt`.
    // It seeks by only one upper bound, so that has to take in the cursor.
    const latest = Math.min(range.to + millisecondsInDay, cursor?.at ?? Infinity);
    all.push(['at BETWEEN ? AND ?', range.from - millisecondsInDay, latest]);
    all.push(['+localAt >= ? AND +localAt < ?', range.from, range.to]);
  }
  if (after !== undefined) all.push(['at > ?', after]);
  if (upTo !== undefined) all.push(['at <= ?', upTo]);
  return all;
}

function matchConditions({ foldedText, itemIds, memberIds, placeIds }: TextMatch): Condition[] {
  const members = JSON.stringify(memberIds);
  return [
    ['foldedNote IS NOT NULL AND instr(foldedNote, ?)', foldedText],
    [`itemId IN ${JSON_LIST}`, JSON.stringify(itemIds)],
    [`placeId IN ${JSON_LIST}`, JSON.stringify(placeIds)],
    [`memberId IN ${JSON_LIST}`, members],
    [`id IN (SELECT logId FROM mixParts WHERE memberId IN ${JSON_LIST})`, members],
  ];
}

function anyOf(conditions: Condition[]): Condition {
  return [
    `(${conditions.map(([sql]) => sql).join(' OR ')})`,
    ...conditions.flatMap(([, ...params]) => params),
  ];
}

interface PageQuery {
  filter: LogFilter;
  words: TextMatch[];
  after: LogCursor | undefined;
  limit: number;
}

/** Newest first. Each way of matching the first word is a query of its own, so each can use its index. */
export function selectSeqs(
  db: Database,
  { filter, words: [first, ...others], after, limit }: PageQuery,
): number[] {
  const shared = [...filterConditions(filter, after), ...others.map(matchConditions).map(anyOf)];
  if (after) shared.unshift(['(at, seq) < (?, ?)', after.at, after.seq]);
  const ways: Condition[] = first ? matchConditions(first) : [['TRUE']];
  const alternatives = ways.map((way) => [...shared, way]);

  const candidates = alternatives.map((conditions) => {
    const where = conditions.map(([sql]) => sql).join(' AND ');
    return `SELECT * FROM (SELECT seq, at FROM logs WHERE ${where} ${NEWEST_FIRST} LIMIT ?)`;
  });

  return getNumbers(
    db,
    `SELECT seq AS value FROM (${candidates.join(' UNION ')}) AS logs ${NEWEST_FIRST} LIMIT ?`,
    ...alternatives.flatMap((conditions) => [
      ...conditions.flatMap(([, ...params]) => params),
      limit,
    ]),
    limit,
  );
}

/** Newest first. They come as one JSON text, which is read faster than rows this wide. */
export function selectEntries(db: Database, seqs: number[]): LogEntry[] {
  const page = db.getFirstSync<{ json: string }>(
    `SELECT json_group_array(${ENTRY_AS_JSON} ORDER BY at DESC, seq DESC) AS json
     FROM (${SELECT_ENTRIES} WHERE logs.seq IN ${JSON_LIST})`,
    JSON.stringify(seqs),
  );
  return (JSON.parse(page?.json ?? '[]') as EntryRow[]).map(toLog);
}

export function hasNoteWith(db: Database, foldedText: string): boolean {
  const sql = `SELECT 1 FROM logs INDEXED BY logsWithNotes
               WHERE foldedNote IS NOT NULL AND instr(foldedNote, ?) LIMIT 1`;
  return getNumber(db, sql, foldedText) !== null;
}

export function selectLoggableNames(db: Database) {
  return db.getAllSync<{ source: 'item' | 'member' | 'place'; id: string; name: string }>(
    `SELECT 'item' AS source, id, name FROM items UNION ALL SELECT 'member', id, name FROM listMembers
     UNION ALL SELECT 'place', id, name FROM places`,
  );
}
