import { withTimeout } from '@/lib/async/timeout';
import { Refusal } from '@/lib/errors/refusal';
import { MAP_OFFLINE, MAP_TIMEOUT_MS, placeNear } from '@/lib/places/places';
import { tidy } from '@/lib/text/text';
import type { AppRuntime } from '@/types/app.types';
import type { Fix, FoundAddress } from '@/types/place.types';
import { listPlaces } from './place.service';

const FIX_TIMEOUT_MS = 10_000;

const SEARCH_OBSTACLES = {
  needsLocation:
    'Android searches addresses only for apps that may use location. Drop a pin instead.',
  noGeocoder: 'This phone can’t search addresses. Drop a pin instead.',
};

export type Here = { fix: Fix } & ReturnType<typeof placeNear>;

/** For "Log here": where the phone is, and the pinned place there if there is one. */
export async function findHere(app: AppRuntime): Promise<Here | 'denied' | 'notFound'> {
  const { locator } = app.device;
  if (!(await locator.requestAccess())) return 'denied';

  const fix = await withTimeout(FIX_TIMEOUT_MS, locator.getFix()).catch(() => null);
  if (!fix) return 'notFound';
  return { fix, ...placeNear(fix, listPlaces(app)) };
}

export async function searchAddress(app: AppRuntime, text: string): Promise<FoundAddress[]> {
  const { network, addressSearch } = app.device;
  if (tidy(text) === '') return [];
  if (!(await network.isOnline())) throw new Refusal(MAP_OFFLINE, 'text');

  // Asked before the clock starts, since the user may take longer than the search is given.
  if (app.device.platform === 'android') await app.device.locator.requestAccess();

  const found = await withTimeout(MAP_TIMEOUT_MS, addressSearch.search(tidy(text))).catch(
    () => null,
  );
  if (found === null) throw new Refusal(MAP_OFFLINE, 'text');
  if (typeof found === 'string') throw new Refusal(SEARCH_OBSTACLES[found], 'text');
  if (found.length === 0) throw new Refusal('No address found. Try adding the town.', 'text');
  return found;
}
