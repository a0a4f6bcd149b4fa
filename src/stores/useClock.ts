import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { dayOf } from '@/lib/day';
import { formatLastLog } from '@/lib/itemText';
import type { Day } from '@/types/time.types';
import { useApp, useSetting } from './useApp';

/** Something worked out from the time. The component redraws only when the result changes. */
export function useClock<T>(select: (now: number) => T): T {
  return useStore(useApp().clock, useShallow(select));
}

export function useAgo(at: number | null): string {
  return useClock((now) => formatLastLog(at, now));
}

export function useCurrentDay(): Day {
  const startHour = useSetting('dayStartHour');
  return useClock((now) => dayOf(now, startHour));
}
