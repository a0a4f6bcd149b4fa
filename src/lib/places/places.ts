import type { Coordinates, Fix, Place } from '@/types/place.types';

export const DEFAULT_RADIUS_M = 100;
export const MAP_TIMEOUT_MS = 8000;
export const MAP_OFFLINE = 'Map unavailable offline';

const EARTH_RADIUS_M = 6_371_000;

function metresBetween(a: Coordinates, b: Coordinates): number {
  const radians = (degrees: number) => (degrees * Math.PI) / 180;
  const haversine = (degrees: number) => Math.sin(radians(degrees) / 2) ** 2;
  const east = Math.cos(radians(a.lat)) * Math.cos(radians(b.lat)) * haversine(b.lng - a.lng);
  return 2 * EARTH_RADIUS_M * Math.asin(Math.sqrt(haversine(b.lat - a.lat) + east));
}

/** The nearest pinned place that the fix may be at. A fix coarser than its radius proves nothing. */
export function placeNear(fix: Fix, places: Place[]): { place?: Place; isSure: boolean } {
  const possible = places
    .filter((place) => place.pinned && metresBetween(fix, place) <= place.radiusM + fix.accuracyM)
    .sort((a, b) => metresBetween(fix, a) - metresBetween(fix, b));
  const sure = possible.find(
    (place) => Math.max(fix.accuracyM, metresBetween(fix, place)) <= place.radiusM,
  );
  return { place: sure ?? possible[0], isSure: sure !== undefined };
}
