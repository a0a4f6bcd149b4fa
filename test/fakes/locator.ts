import type { Fix, Locator } from '@/types/place.types';

export const HOME = { lat: 52.5388, lng: 13.4244 };

export function createFakeLocator() {
  const locator: Locator & { fix: Fix; isAllowed: boolean } = {
    fix: { ...HOME, accuracyM: 15 },
    isAllowed: true,
    isDenied: async () => !locator.isAllowed,
    requestAccess: async () => locator.isAllowed,
    getFix: async () => locator.fix,
  };
  return locator;
}
