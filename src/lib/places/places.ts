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

/**
 * The nearest pinned place whose radius holds the fix. A fix coarser than the radius proves
 * nothing.
 */
export function placeAt(fix: Fix, places: Place[]): Place | undefined {
  return places
    .filter(({ pinned, radiusM }) => pinned && fix.accuracyM <= radiusM)
    .filter((place) => metresBetween(fix, place) <= place.radiusM)
    .sort((a, b) => metresBetween(fix, a) - metresBetween(fix, b))[0];
}
