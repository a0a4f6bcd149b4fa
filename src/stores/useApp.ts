import { createContext, use } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime, Status } from '@/types/app.types';
import type { Settings } from '@/types/settings.types';

export const AppContext = createContext<AppRuntime | null>(null);

export function useApp(): AppRuntime {
  const app = use(AppContext);
  if (!app) throw new Error('useApp needs an AppContext above it.');
  return app;
}

export function useSetting<Key extends keyof Settings>(key: Key): Settings[Key] {
  return useStore(useApp().settings, (settings) => settings[key]);
}

export function useStatus<Key extends keyof Status>(key: Key): Status[Key] {
  return useStore(useApp().status, (status) => status[key]);
}
