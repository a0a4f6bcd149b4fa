import { foldNotesAfter } from '@/db/log.queries';
import { getNumbers } from '@/db/sql';
import { offsetAt } from '@/lib/time/lived';
import type { Database } from '@/types/database.types';

const CHANGES = `
ALTER TABLE scheduledAlerts RENAME TO oldAlerts;
-- The alert is null while it is not known whether the system has it.
CREATE TABLE scheduledAlerts (id TEXT PRIMARY KEY, alert TEXT) STRICT;
INSERT INTO scheduledAlerts SELECT id, NULL FROM oldAlerts;
DROP TABLE oldAlerts;

ALTER TABLE photos ADD COLUMN fingerprint TEXT;

ALTER TABLE groups ADD COLUMN color TEXT NOT NULL DEFAULT 'teal'
  CHECK (color IN ('teal', 'rose', 'amber', 'green', 'blue', 'violet'));
UPDATE groups SET color = CASE
  WHEN name IN ('Medicine', 'Baby') THEN 'rose'
  WHEN name IN ('Drinks', 'Pets') THEN 'amber'
  WHEN name IN ('Food', 'Movement') THEN 'green'
  WHEN name IN ('Home', 'Focus', 'Books') THEN 'blue'
  WHEN name IN ('Self-care', 'Mood') THEN 'violet'
  ELSE color END;

ALTER TABLE items ADD COLUMN sortOrder INTEGER;
ALTER TABLE items ADD COLUMN usualAmount REAL CHECK (usualAmount > 0);
ALTER TABLE items ADD COLUMN asks TEXT CHECK (asks IN ('amount', 'scale'));
ALTER TABLE items ADD COLUMN countsFrom TEXT CHECK (countsFrom IN ('start', 'end'));
ALTER TABLE items ADD COLUMN maxLogs INTEGER CHECK (maxLogs > 0);
ALTER TABLE items ADD COLUMN maxAmount REAL CHECK (maxAmount > 0);
UPDATE items SET countsFrom = 'start' WHERE kind = 'duration';

ALTER TABLE logs ADD COLUMN unit TEXT COLLATE NOCASE;
ALTER TABLE logs ADD COLUMN countsFrom TEXT;
ALTER TABLE logs ADD COLUMN maxLogs INTEGER;
ALTER TABLE logs ADD COLUMN maxAmount REAL;
ALTER TABLE logs ADD COLUMN offsetMin INTEGER NOT NULL DEFAULT 0;
ALTER TABLE logs ADD COLUMN localAt INTEGER AS (at + offsetMin * 60000);
UPDATE logs SET unit = (SELECT unit FROM items WHERE id = itemId)
WHERE amount IS NOT NULL OR id IN (SELECT logId FROM mixParts);
ALTER TABLE logs ADD COLUMN routineId TEXT REFERENCES items (id) ON DELETE SET NULL;

ALTER TABLE items ADD COLUMN beginsAt TEXT CHECK (beginsAt IS strftime('%H:%M', beginsAt));
ALTER TABLE routineMembers ADD COLUMN amount REAL CHECK (amount >= 0);
ALTER TABLE routineMembers ADD COLUMN sharing TEXT CHECK (sharing IN ('once', 'each'));
-- What a routine's steps were on past days.
CREATE TABLE formerSteps (
  routineId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  memberId TEXT REFERENCES listMembers (id) ON DELETE SET NULL,
  sortOrder INTEGER NOT NULL,
  addedAt INTEGER,
  amount REAL CHECK (amount >= 0),
  sharing TEXT CHECK (sharing IN ('once', 'each')),
  leftAt INTEGER NOT NULL
) STRICT;

ALTER TABLE books ADD COLUMN author TEXT;
ALTER TABLE books ADD COLUMN isPercent INTEGER NOT NULL DEFAULT 0 CHECK (isPercent IN (0, 1));
ALTER TABLE books ADD COLUMN finishBy INTEGER;
ALTER TABLE books ADD COLUMN markedAs TEXT CHECK (markedAs IN ('finished', 'stopped'));
ALTER TABLE books ADD COLUMN markedAt INTEGER CHECK ((markedAt IS NULL) = (markedAs IS NULL));
CREATE TABLE earlierReads (
  itemId TEXT NOT NULL REFERENCES books (itemId) ON DELETE CASCADE,
  readNumber INTEGER NOT NULL,
  totalPages INTEGER CHECK (totalPages > 0),
  markedAs TEXT CHECK (markedAs IN ('finished', 'stopped')),
  markedAt INTEGER CHECK ((markedAt IS NULL) = (markedAs IS NULL)),
  PRIMARY KEY (itemId, readNumber)
) STRICT;
-- A book could be read again only from its last page, so that page was the total.
INSERT INTO earlierReads (itemId, readNumber, totalPages)
SELECT itemId, logs.readNumber, max(page) FROM logs JOIN books USING (itemId)
WHERE logs.readNumber < books.readNumber GROUP BY itemId, logs.readNumber;

ALTER TABLE reminders ADD COLUMN intervalUnit TEXT
  CHECK (intervalUnit IN ('minute', 'hour', 'day', 'week', 'month'));
ALTER TABLE reminders ADD COLUMN keepsAsking INTEGER NOT NULL DEFAULT 1 CHECK (keepsAsking IN (0, 1));
ALTER TABLE reminders ADD COLUMN isImportant INTEGER NOT NULL DEFAULT 0 CHECK (isImportant IN (0, 1));
ALTER TABLE reminders ADD COLUMN resetBy TEXT CHECK (json_type(resetBy) = 'array');
ALTER TABLE reminders ADD COLUMN snoozedUntil INTEGER;
ALTER TABLE reminders ADD COLUMN skippedAt INTEGER;
UPDATE reminders SET snoozedUntil = snoozedAt + 600000;
`;

const INDEXES = `
CREATE INDEX logsByLocalTime ON logs (localAt);
CREATE INDEX logsByItemAndLocalTime ON logs (itemId, localAt, at);
CREATE INDEX logsByRoutine ON logs (routineId, at) WHERE routineId IS NOT NULL;
`;

export function secondRelease(db: Database): void {
  db.execSync(CHANGES);
  givePhonesZone(db);
  db.execSync(INDEXES);
  foldNotesAfter(db, 0);
}

/** Each log takes the offset that the phone's zone had at its time. */
function givePhonesZone(db: Database): void {
  const stretches: { from: number; to: number; offsetMin: number }[] = [];
  for (const at of getNumbers(db, 'SELECT at AS value FROM logs ORDER BY at')) {
    const stretch = stretches.at(-1);
    const offsetMin = offsetAt(at);
    if (stretch?.offsetMin === offsetMin) stretch.to = at;
    else stretches.push({ from: at, to: at, offsetMin });
  }
  for (const { from, to, offsetMin } of stretches) {
    db.runSync('UPDATE logs SET offsetMin = ? WHERE at BETWEEN ? AND ?', offsetMin, from, to);
  }
}
