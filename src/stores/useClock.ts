import { useStore } from 'zustand';
import { useShallow } from 'zustand/react/shallow';
import { formatLastLog } from '@/lib/items/itemText';
import { formatMoment } from '@/lib/time/dateText';
import { dayOf, dayStart } from '@/lib/time/day';
import type { Day } from '@/types/time.types';
import { useApp, useSetting, useStatus } from './useApp';
import { useInView } from './useInView';

/** Something worked out from the time. The component redraws only when the result changes. */
export function useClock<T>(select: (now: number) => T): T {
  return useStore(useInView(useApp().clock), useShallow(select));
}

export function useNow(): number {
  return useStore(useInView(useApp().clock));
}

export function useAgo(at: number | null): string {
  return useClock((now) => formatLastLog(at, now));
}

export function useCurrentDay(): Day {
  const startHour = useSetting('dayStartHour');
  return useClock((now) => dayOf(now, startHour));
}

/**
 * Writes a time as "Tue 14:05" or "Mar 9, 14:05", as seen from today and by the phone's setting.
 */
export function useMomentFormat(): (at: number, offsetMin?: number) => string {
  const uses24h = useStatus('uses24h');
  const midnight = useClock((now) => dayStart(dayOf(now, 0), 0));
  return (at, offsetMin) => formatMoment(at, midnight, uses24h, offsetMin);
}
