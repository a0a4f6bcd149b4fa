import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { type Schedule, turnOfInterval } from '@/lib/reminders/rounds';
import { MINUTES_IN } from '@/lib/time/interval';
import type { JourneyActivity } from '@/types/journey.types';

/** Counts from the last entry. If that ran out while the journey was closed, from its reopening. */
function nextCheckIn({ lastEntryAt, openedAt, checkInHours }: JourneyActivity): number {
  const interval = hoursToMilliseconds(checkInHours);
  const due = (lastEntryAt ?? openedAt) + interval;
  return due > openedAt ? due : openedAt + interval;
}

export function checkInSchedule(journey: JourneyActivity, pausedUntil: number | null): Schedule {
  const turn = turnOfInterval(journey.checkInHours * MINUTES_IN.hour);
  return { due: nextCheckIn(journey), turn, keepsAsking: true, pausedUntil };
}
