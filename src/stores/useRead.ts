import { NavigationContext } from '@react-navigation/native';
import { dequal } from 'dequal';
import { use, useLayoutEffect, useState } from 'react';
import type { AppRuntime } from '@/types/app.types';
import { useApp } from './useApp';

/** The app's revision, held still while the screen is out of view. Sheets are always in view. */
export function useRevision(): number {
  const latest = useApp().revision;
  const screen = use(NavigationContext);
  const [revision, setRevision] = useState(latest.getState);

  useLayoutEffect(() => {
    const catchUp = () => {
      if (screen?.isFocused() ?? true) setRevision(latest.getState());
    };
    const stopOnChange = latest.subscribe(catchUp);
    const stopOnFocus = screen?.addListener('focus', catchUp);
    return () => {
      stopOnChange();
      stopOnFocus?.();
    };
  }, [latest, screen]);

  return revision;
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
