import { NavigationContext } from '@react-navigation/native';
import { use, useMemo } from 'react';
import type { StoreApi } from 'zustand/vanilla';

/** A store that tells a screen nothing until it is in view. Sheets are always in view. */
export function useInView<T>(store: StoreApi<T>): StoreApi<T> {
  const screen = use(NavigationContext);

  return useMemo(() => {
    const subscribe: StoreApi<T>['subscribe'] = (listener) => {
      function catchUp() {
        if (screen?.isFocused() ?? true) listener(store.getState(), store.getState());
      }
      const stops = [store.subscribe(catchUp), screen?.addListener('focus', catchUp)];
      return () => stops.forEach((stop) => stop?.());
    };
    return { ...store, subscribe };
  }, [store, screen]);
}
