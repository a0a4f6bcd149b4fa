import {
  countVisits,
  deletePlace,
  insertPlace,
  selectPlaces,
  selectSpots,
  updatePlace,
} from '@/db/place.queries';
import { Refusal } from '@/lib/errors/refusal';
import { MAX_RADIUS_M, MIN_RADIUS_M } from '@/lib/limits';
import type { MapPin } from '@/lib/places/mapPage';
import { DEFAULT_RADIUS_M } from '@/lib/places/places';
import { parseWholeNumber } from '@/lib/text/numbers';
import { findByName, parseName } from '@/lib/text/text';
import { commit } from '@/services/commit';
import { changeLog } from '@/services/logs/logging.service';
import type { AppRuntime } from '@/types/app.types';
import type { LogChanges, LogFilter } from '@/types/log.types';
import type { Coordinates, Place } from '@/types/place.types';

/** A place as its sheet holds it. A new one has no id. */
export interface PlaceDraft extends Omit<Place, 'id' | 'radiusM'> {
  placeId: string | null;
  radius: string;
}

export function toPlaceDraft(place: Coordinates & Partial<Place>): PlaceDraft {
  const { id = null, name = '', lat, lng, radiusM = DEFAULT_RADIUS_M, pinned = true } = place;
  return { placeId: id, name, lat, lng, radius: String(radiusM), pinned };
}

/** What the place sheet opens on: a place, or as much as is known of a new one. */
export type PlaceTarget =
  { kind: 'saved'; placeId: string } | { kind: 'new'; spot: Coordinates & { name?: string } };

/** Null once the place has been deleted. */
export function findPlaceDraft(app: AppRuntime, target: PlaceTarget): PlaceDraft | null {
  const place = target.kind === 'new' ? target.spot : findPlace(app, target.placeId);
  return place && toPlaceDraft(place);
}

export function findPlace(app: AppRuntime, id: string | null): Place | null {
  return listPlaces(app).find((place) => place.id === id) ?? null;
}

export function savePlace(app: AppRuntime, { placeId, radius, ...draft }: PlaceDraft): Place {
  const place = {
    ...draft,
    id: placeId ?? app.device.newId(),
    name: parseName(draft.name),
    radiusM: parseWholeNumber(radius, MIN_RADIUS_M, MAX_RADIUS_M, 'radius'),
  };
  const twin = findByName(
    listPlaces(app).filter(({ id }) => id !== placeId),
    place.name,
  );
  if (twin && place.name !== findPlace(app, placeId)?.name) {
    throw new Refusal(
      `You already have a place called “${twin.name}”. Pick that, or use another name.`,
      'name',
    );
  }
  commit(app, () => (placeId ? updatePlace(app.db, place) : insertPlace(app.db, place)));
  return place;
}

/** Its logs stay, and keep their coordinates. */
export function removePlace(app: AppRuntime, id: string): void {
  commit(app, () => deletePlace(app.db, id));
}

export function listPlaces(app: AppRuntime): Place[] {
  return selectPlaces(app.db);
}

export interface PlaceVisits extends Place {
  visits: number;
  lastVisitAt: number | null;
}

export function listPlaceVisits(app: AppRuntime): PlaceVisits[] {
  const visits = countVisits(app.db);
  return selectPlaces(app.db).map((place) => ({ ...place, visits: visits.get(place.id) ?? 0 }));
}

/** The fields that put a log at a place, or at none. */
export function atPlace(app: AppRuntime, placeId: string | null): LogChanges {
  const place = findPlace(app, placeId);
  return { placeId: place?.id ?? null, lat: place?.lat ?? null, lng: place?.lng ?? null };
}

export function placeLogs(app: AppRuntime, logIds: string[], placeId: string): void {
  commit(app, () => logIds.forEach((id) => changeLog(app, id, atPlace(app, placeId))));
}

export interface LogPin extends MapPin {
  name: string;
  visits: number;
  filter: LogFilter;
}

/** Every log with a position, gathered into one pin for each place, busiest first. */
export function getLogPins(app: AppRuntime): LogPin[] {
  const places = listPlaceVisits(app).map(({ id, name, lat, lng, visits }) => ({
    id,
    name,
    lat,
    lng,
    visits,
    filter: { placeId: id },
  }));
  const spots = selectSpots(app.db).map(({ visits, ...spot }) => ({
    ...spot,
    id: `${spot.lat},${spot.lng}`,
    name: 'A deleted place',
    visits,
    filter: { spot },
  }));
  return [...places, ...spots]
    .filter((pin) => pin.visits > 0)
    .sort((a, b) => b.visits - a.visits)
    .map((pin) => ({ ...pin, label: `${pin.name} · ${pin.visits}` }));
}
