import { createJSONStorage, persist, type StateStorage } from 'zustand/middleware';
import { createStore, type StoreApi } from 'zustand/vanilla';
import { preferencesOf } from '@/lib/settings/preferences';
import type { Settings } from '@/types/settings.types';

const DEFAULT_SETTINGS: Settings = {
  ...preferencesOf({}),
  onboarded: false,
  isPro: false,
  lastBackupAt: null,
  backupFailure: null,
  ownBackups: {},
  photosLeftOut: 0,
  photosLeftOutSeen: 0,
  hasAskedForFolder: false,
  hasOfferedLateDay: false,
  knowsHolding: false,
  lock: 'off',
  hidesNames: false,
  isDataMissing: false,
  remindersPausedUntil: null,
  knownStops: [],
  lastExportAt: null,
};

export function createSettingsStore(storage: StateStorage): StoreApi<Settings> {
  return createStore<Settings>()(
    persist(() => DEFAULT_SETTINGS, {
      name: 'settings',
      version: 1,
      storage: createJSONStorage(() => storage),
      merge(stored, defaults) {
        const settings = { ...defaults, ...(stored as Partial<Settings>) };
        return { ...settings, ...preferencesOf(settings) };
      },
    }),
  );
}
