// Times are epoch milliseconds. Booleans are 0 or 1.
export const initial = `
CREATE TABLE groups (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  icon TEXT NOT NULL,
  sortOrder INTEGER NOT NULL
) STRICT;

CREATE TABLE items (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  icon TEXT NOT NULL,
  groupId TEXT REFERENCES groups (id) ON DELETE SET NULL,
  kind TEXT NOT NULL CHECK (kind IN ('item', 'list', 'duration', 'routine', 'book')),
  hidden INTEGER NOT NULL CHECK (hidden IN (0, 1)),
  askWhere INTEGER NOT NULL CHECK (askWhere IN (0, 1)),
  cooldownMin INTEGER CHECK (cooldownMin > 0),
  goalPerDay INTEGER CHECK (goalPerDay > 0),
  unit TEXT,
  createdAt INTEGER NOT NULL
) STRICT;

CREATE TABLE listMembers (
  id TEXT PRIMARY KEY,
  listId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  name TEXT NOT NULL,
  icon TEXT NOT NULL,
  sortOrder INTEGER NOT NULL,
  removed INTEGER NOT NULL CHECK (removed IN (0, 1))
) STRICT;

CREATE TABLE routineMembers (
  routineId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  memberId TEXT REFERENCES listMembers (id) ON DELETE SET NULL,
  sortOrder INTEGER NOT NULL,
  -- Set for a step that joined later, so that it does not count against the days before.
  addedAt INTEGER,
  PRIMARY KEY (routineId, itemId)
) STRICT;

CREATE TABLE books (
  itemId TEXT PRIMARY KEY REFERENCES items (id) ON DELETE CASCADE,
  totalPages INTEGER CHECK (totalPages > 0),
  isAudio INTEGER NOT NULL CHECK (isAudio = (totalPages IS NULL)),
  readNumber INTEGER NOT NULL CHECK (readNumber > 0),
  startedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE places (
  id TEXT PRIMARY KEY,
  name TEXT NOT NULL,
  lat REAL NOT NULL CHECK (lat BETWEEN -90 AND 90),
  lng REAL NOT NULL CHECK (lng BETWEEN -180 AND 180),
  radiusM INTEGER NOT NULL CHECK (radiusM > 0),
  pinned INTEGER NOT NULL CHECK (pinned IN (0, 1))
) STRICT;

CREATE TABLE logs (
  seq INTEGER PRIMARY KEY,
  id TEXT NOT NULL UNIQUE,
  itemId TEXT NOT NULL REFERENCES items (id) ON DELETE CASCADE,
  memberId TEXT REFERENCES listMembers (id),
  at INTEGER NOT NULL,
  endAt INTEGER CHECK (endAt >= at),
  state TEXT NOT NULL CHECK (state = 'done' OR (state = 'running' AND endAt IS NULL)),
  keptAt INTEGER,
  amount REAL CHECK (amount >= 0),
  scale INTEGER CHECK (scale BETWEEN 1 AND 10),
  note TEXT,
  -- The note without case or accents, for search. SQLite itself folds only ASCII.
  foldedNote TEXT,
  placeId TEXT REFERENCES places (id) ON DELETE SET NULL,
  lat REAL CHECK (lat BETWEEN -90 AND 90),
  lng REAL CHECK (lng BETWEEN -180 AND 180),
  page INTEGER CHECK (page > 0),
  readNumber INTEGER CHECK ((readNumber IS NULL) = (page IS NULL)),
  cooldownMin INTEGER CHECK (cooldownMin > 0),
  createdAt INTEGER NOT NULL
) STRICT;

-- Every index ends in seq, the row id, so each of these also gives the order (at, seq).
CREATE INDEX logsByTime ON logs (at);
CREATE INDEX logsByItem ON logs (itemId, at);
CREATE INDEX logsByMember ON logs (memberId, at) WHERE memberId IS NOT NULL;
CREATE INDEX logsByPlace ON logs (placeId, at) WHERE placeId IS NOT NULL;
CREATE INDEX logsBySpot ON logs (lat, lng, at) WHERE placeId IS NULL AND lat IS NOT NULL;
CREATE INDEX logsByRead ON logs (itemId, readNumber, at) WHERE readNumber IS NOT NULL;
CREATE INDEX logsWithNotes ON logs (at) WHERE foldedNote IS NOT NULL;
CREATE UNIQUE INDEX oneRunningLogPerItem ON logs (itemId) WHERE state = 'running';

CREATE TABLE mixParts (
  logId TEXT NOT NULL REFERENCES logs (id) ON DELETE CASCADE,
  memberId TEXT NOT NULL REFERENCES listMembers (id),
  amount REAL NOT NULL CHECK (amount > 0),
  -- A copy of the log's time, so that a member's latest mix is one index lookup.
  at INTEGER NOT NULL,
  PRIMARY KEY (logId, memberId)
) STRICT;

CREATE INDEX mixPartsByMember ON mixParts (memberId, at);

CREATE TRIGGER mixPartsFollowTheirLog AFTER UPDATE OF at ON logs BEGIN
  UPDATE mixParts SET at = new.at WHERE logId = new.id;
END;

CREATE TABLE reminders (
  id TEXT PRIMARY KEY,
  itemId TEXT REFERENCES items (id) ON DELETE CASCADE,
  groupId TEXT REFERENCES groups (id) ON DELETE CASCADE,
  type TEXT NOT NULL CHECK (type IN ('afterLast', 'groupSilence', 'dailyAt', 'awake')),
  minutes INTEGER CHECK (minutes > 0),
  timeOfDay TEXT CHECK (timeOfDay IS strftime('%H:%M', timeOfDay)),
  text TEXT,
  enabled INTEGER NOT NULL CHECK (enabled IN (0, 1)),
  enabledAt INTEGER NOT NULL,
  repeatMin INTEGER CHECK (repeatMin > 0),
  quietFrom TEXT CHECK (quietFrom IS strftime('%H:%M', quietFrom)),
  quietTo TEXT CHECK (quietTo IS strftime('%H:%M', quietTo)),
  restAtGoal INTEGER NOT NULL CHECK (restAtGoal IN (0, 1)),
  snoozedAt INTEGER,
  CHECK ((itemId IS NULL) <> (groupId IS NULL)),
  CHECK (iif(type = 'dailyAt', timeOfDay, minutes) IS NOT NULL),
  CHECK ((quietFrom IS NULL) = (quietTo IS NULL))
) STRICT;

CREATE TABLE journeys (
  id TEXT PRIMARY KEY,
  title TEXT NOT NULL,
  startedAt INTEGER NOT NULL,
  checkInHours INTEGER NOT NULL CHECK (checkInHours > 0),
  status TEXT NOT NULL CHECK (status IN ('active', 'closed')),
  -- When it was created or last reopened.
  openedAt INTEGER NOT NULL
) STRICT;

CREATE TABLE journeyEntries (
  id TEXT PRIMARY KEY,
  journeyId TEXT NOT NULL REFERENCES journeys (id) ON DELETE CASCADE,
  at INTEGER NOT NULL,
  severity INTEGER NOT NULL CHECK (severity BETWEEN 1 AND 10),
  note TEXT
) STRICT;

CREATE INDEX journeyEntriesByJourney ON journeyEntries (journeyId, at);

CREATE TABLE photos (
  id TEXT PRIMARY KEY,
  logId TEXT REFERENCES logs (id) ON DELETE CASCADE,
  journeyEntryId TEXT REFERENCES journeyEntries (id) ON DELETE CASCADE,
  -- A name, not a path: the app's folder can move.
  fileName TEXT NOT NULL UNIQUE,
  -- The file's CRC-32, unsigned, kept so that a backup need not work it out again.
  checksum INTEGER NOT NULL,
  size INTEGER NOT NULL,
  CHECK ((logId IS NULL) <> (journeyEntryId IS NULL))
) STRICT;

CREATE INDEX photosByLog ON photos (logId);
CREATE INDEX photosByJourneyEntry ON photos (journeyEntryId);

-- The tables below are this phone's bookkeeping, not the user's records.

-- Photo files waiting to be deleted. A file cannot go in the transaction that removes its row.
CREATE TABLE discardedPhotos (fileName TEXT PRIMARY KEY) STRICT;

CREATE TRIGGER discardPhotoFile AFTER DELETE ON photos BEGIN
  INSERT OR IGNORE INTO discardedPhotos VALUES (old.fileName);
END;

-- Notification and widget presses already acted on. The system can deliver one twice.
CREATE TABLE handledPresses (id TEXT PRIMARY KEY) STRICT;

-- What the system has been asked to show, so that only changes are sent to it.
CREATE TABLE scheduledAlerts (id TEXT PRIMARY KEY, alert TEXT NOT NULL) STRICT;
`;
