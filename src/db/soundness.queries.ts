import { millisecondsInDay } from 'date-fns/constants';
import { dequal } from 'dequal';
import { DamagedData } from '@/lib/errors/failure';
import * as limits from '@/lib/limits';
import { ALL_TIME } from '@/lib/time/day';
import type { Database } from '@/types/database.types';
import { BACKUP_TABLES, columnsOf, type Table } from './backup.queries';

const isTime = (column: string) => `${column} BETWEEN ${ALL_TIME.from} AND ${ALL_TIME.to}`;
const isShort = (column: string, max: number) => `length(${column}) <= ${max}`;
const isName = (column: string) =>
  `trim(${column}) <> '' AND ${isShort(column, limits.MAX_NAME_LENGTH)}`;
const NAME_AND_ICON = [isName('name'), isShort('icon', limits.MAX_NAME_LENGTH)];
const LIMIT = [`maxLogs <= ${limits.MAX_GOAL}`, `maxAmount <= ${limits.MAX_AMOUNT}`];
const STEP = [
  isTime('addedAt'),
  `amount <= ${limits.MAX_AMOUNT}`,
  `(SELECT kind FROM items WHERE id = routineId) = 'routine'`,
  `(SELECT kind FROM items WHERE id = itemId) <> 'routine'`,
];
const READ_NUMBER = 'readNumber BETWEEN 1 AND 10000';
const READ = [`totalPages <= ${limits.MAX_TOTAL_PAGES}`, READ_NUMBER, isTime('markedAt')];

/** What the forms demand of each table's rows, beyond the schema's constraints. A null passes. */
const RULES: Partial<Record<Table, string[]>> = {
  groups: NAME_AND_ICON,
  items: [
    ...NAME_AND_ICON,
    isShort('unit', limits.MAX_UNIT_LENGTH),
    `cooldownMin <= ${limits.MAX_MINUTES}`,
    `usualAmount <= ${limits.MAX_AMOUNT}`,
    ...LIMIT,
    `goalPerDay <= ${limits.MAX_GOAL}`,
    isTime('createdAt'),
    `(kind = 'book') = (id IN (SELECT itemId FROM books))`,
  ],
  listMembers: NAME_AND_ICON,
  routineMembers: STEP,
  formerSteps: [...STEP, isTime('leftAt')],
  books: [
    ...READ,
    isTime('startedAt'),
    isTime(`finishBy * ${millisecondsInDay}`),
    isShort('author', limits.MAX_NAME_LENGTH),
  ],
  earlierReads: READ,
  places: [isName('name'), `radiusM BETWEEN ${limits.MIN_RADIUS_M} AND ${limits.MAX_RADIUS_M}`],
  logs: [
    ...['at', 'endAt', 'keptAt', 'createdAt'].map(isTime),
    `amount <= ${limits.MAX_AMOUNT}`,
    isShort('note', limits.MAX_NOTE_LENGTH),
    isShort('unit', limits.MAX_UNIT_LENGTH),
    'abs(offsetMin) < 24 * 60',
    ...LIMIT,
    `page <= ${limits.MAX_TOTAL_PAGES}`,
    READ_NUMBER,
    `cooldownMin <= ${limits.MAX_MINUTES}`,
    'memberId IS NULL OR itemId = (SELECT listId FROM listMembers WHERE id = memberId)',
  ],
  mixParts: [`amount <= ${limits.MAX_AMOUNT}`, isTime('at')],
  reminders: [
    ...['enabledAt', 'snoozedAt', 'snoozedUntil', 'skippedAt'].map(isTime),
    `minutes <= ${limits.MAX_MINUTES}`,
    `repeatMin <= ${limits.MAX_REPEAT_MINUTES}`,
    isShort('text', limits.MAX_REMINDER_TEXT_LENGTH),
  ],
  journeys: [
    isName('title'),
    ...['startedAt', 'openedAt'].map(isTime),
    `checkInHours <= ${limits.MAX_CHECK_IN_HOURS}`,
  ],
  journeyEntries: [isTime('at'), isShort('note', limits.MAX_NOTE_LENGTH)],
};

/** Throws for a row that no form could have saved. */
export async function checkValues(db: Database): Promise<void> {
  for (const [table, rules] of Object.entries(RULES)) {
    const breaksARule = rules.map((rule) => `NOT (${rule})`).join(' OR ');
    if (await db.getFirstAsync(`SELECT 1 FROM ${table} WHERE ${breaksARule} LIMIT 1`)) {
      throw new DamagedData(`The table ${table} holds an impossible value.`);
    }
  }
}

/** Throws unless every page, index, constraint and reference is whole. */
export async function checkStructure(db: Database): Promise<void> {
  const result = await db.getFirstAsync<{ integrity_check: string }>('PRAGMA integrity_check(1)');
  if (result?.integrity_check !== 'ok') throw new DamagedData(result?.integrity_check);
  if (await db.getFirstAsync('PRAGMA foreign_key_check'))
    throw new DamagedData('A reference is broken.');
}

/** The schema is stored as text, where damage can rename a column and break nothing else. */
export function checkColumns(db: Database, model: Database): void {
  const changed = BACKUP_TABLES.find(
    (table) => !dequal(columnsOf(db, table), columnsOf(model, table)),
  );
  if (changed) throw new DamagedData(`The columns of ${changed} have changed.`);
}
