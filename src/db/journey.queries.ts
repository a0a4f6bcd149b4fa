import type { Database } from '@/types/database.types';
import type { Journey, JourneyActivity, JourneyEntry } from '@/types/journey.types';
import { insertRow, updateRow } from './sql';

export function selectJourneys(db: Database): JourneyActivity[] {
  return db.getAllSync(
    `SELECT *, (SELECT max(at) FROM journeyEntries WHERE journeyId = journeys.id) AS lastEntryAt
     FROM journeys ORDER BY startedAt DESC`,
  );
}

export function insertJourney(db: Database, journey: Journey): void {
  insertRow(db, 'journeys', journey);
}

export function updateJourney(db: Database, id: string, changes: Partial<Journey>): void {
  updateRow(db, 'journeys', id, changes);
}

export function deleteJourney(db: Database, id: string): void {
  db.runSync('DELETE FROM journeys WHERE id = ?', id);
}

/** Oldest first. */
export function selectJourneyEntries(db: Database, journeyId: string): JourneyEntry[] {
  return db.getAllSync(
    'SELECT * FROM journeyEntries WHERE journeyId = ? ORDER BY at, rowid',
    journeyId,
  );
}

export function insertJourneyEntry(db: Database, entry: JourneyEntry): void {
  insertRow(db, 'journeyEntries', entry);
}

export function updateJourneyEntry(db: Database, entry: JourneyEntry): void {
  updateRow(db, 'journeyEntries', entry.id, entry);
}

export function deleteJourneyEntry(db: Database, id: string): void {
  db.runSync('DELETE FROM journeyEntries WHERE id = ?', id);
}
