import { createContext, use } from 'react';
import { createStore, type StoreApi } from 'zustand/vanilla';
import type { LogEntry } from '@/types/log.types';

/** One tap, and how to take it back. */
export interface Tap {
  /** Such as "Logged Coffee". */
  title: string;
  /** What Undo calls it, such as "Coffee". */
  name: string;
  logIds: string[];
  /** Returns what puts it back. */
  undo(): () => void;
  /** Which time of its logs Earlier moves. */
  moves: 'at' | 'endAt';
  describe(entry: LogEntry): string | null;
  edit(): void;
}

/** The taps that the toast on show can undo, oldest first. */
export type BurstStore = StoreApi<{ taps: Tap[] }>;

export const createBurstStore = (): BurstStore => createStore(() => ({ taps: [] as Tap[] }));

export const BurstContext = createContext<BurstStore | null>(null);

export function useBurstStore(): BurstStore {
  const store = use(BurstContext);
  if (!store) throw new Error('useBurstStore needs a BurstContext above it.');
  return store;
}
