import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { formatMoment } from '@/lib/time/dateText';
import type { JourneyActivity } from '@/types/journey.types';

/** Counts from the last entry. If that ran out while the journey was closed, from its reopening. */
export function nextCheckIn({ lastEntryAt, openedAt, checkInHours }: JourneyActivity): number {
  const interval = hoursToMilliseconds(checkInHours);
  const due = (lastEntryAt ?? openedAt) + interval;
  return due > openedAt ? due : openedAt + interval;
}

export function describeCheckIn(journey: JourneyActivity, now: number, uses24h: boolean): string {
  if (journey.status === 'closed') return 'Closed';
  const due = nextCheckIn(journey);
  return due > now ? `Next check-in ${formatMoment(due, now, uses24h)}` : 'Time for a check-in';
}
