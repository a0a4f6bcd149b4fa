import type { Database, Row } from '@/types/database.types';
import type { Coordinates, Place } from '@/types/place.types';
import { insertRow, updateRow } from './sql';

type VisitedPlace = Place & { lastVisitAt: number | null };

/** Most recently visited first. */
export function selectPlaces(db: Database): VisitedPlace[] {
  const rows = db.getAllSync<Row<VisitedPlace>>(
    `SELECT *, (SELECT max(at) FROM logs WHERE placeId = places.id) AS lastVisitAt
     FROM places ORDER BY lastVisitAt DESC, name`,
  );
  return rows.map((row) => ({ ...row, pinned: row.pinned === 1 }));
}

export function countVisits(db: Database): Map<string, number> {
  const rows = db.getAllSync<{ placeId: string; visits: number }>(
    'SELECT placeId, count(*) AS visits FROM logs WHERE placeId IS NOT NULL GROUP BY placeId',
  );
  return new Map(rows.map(({ placeId, visits }) => [placeId, visits]));
}

/** Where the logs are whose place has been deleted. */
export function selectSpots(db: Database): (Coordinates & { visits: number })[] {
  return db.getAllSync(
    `SELECT lat, lng, count(*) AS visits FROM logs
     WHERE placeId IS NULL AND lat IS NOT NULL GROUP BY lat, lng`,
  );
}

export function insertPlace(db: Database, place: Place): void {
  insertRow(db, 'places', place);
}

export function updatePlace(db: Database, place: Place): void {
  updateRow(db, 'places', place.id, place);
}

export function deletePlace(db: Database, id: string): void {
  db.runSync('DELETE FROM places WHERE id = ?', id);
}
