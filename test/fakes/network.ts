import { createStore } from 'zustand/vanilla';
import type { Network } from '@/types/place.types';

export function createFakeNetwork(): Network & { setOnline(isOnline: boolean): void } {
  const online = createStore(() => true);
  return {
    isOnline: async () => online.getState(),
    onChange: online.subscribe,
    setOnline: online.setState,
  };
}
