import { dequal } from 'dequal';
import { useState } from 'react';
import { useStore } from 'zustand';
import type { AppRuntime } from '@/types/app.types';
import { useApp } from './useApp';
import { useInView } from './useInView';

export function useRevision(): number {
  return useStore(useInView(useApp().revision));
}

/**
 * Calls a service that reads, and calls it again when the data or the arguments change. Reads are
 * synchronous, so a screen has its data on the first frame and needs no loading state.
 */
export function useRead<Args extends unknown[], T>(
  read: (app: AppRuntime, ...args: Args) => T,
  ...args: Args
): T {
  const app = useApp();
  const key = [useRevision(), args];
  const [cached, setCached] = useState(() => ({ key, value: read(app, ...args) }));
  if (dequal(cached.key, key)) return cached.value;

  const value = read(app, ...args);
  setCached({ key, value });
  return value;
}
