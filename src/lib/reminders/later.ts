import { millisecondsInHour } from 'date-fns/constants';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { dayOf, dayStart } from '@/lib/time/day';
import { nextTimeOfDay } from '@/lib/time/timeOfDay';
import type { ReminderFacts } from '@/types/reminder.types';
import { keepsRhythm, scheduleOf } from './dueTime';
import { MORNING } from './rounds';

export const SNOOZE_MS = minutesToMilliseconds(10);

/** Putting a reminder off never brings it forward. */
export function earliestLater(reminder: ReminderFacts, now: number): number {
  return Math.max(now, scheduleOf(reminder)?.due ?? now);
}

export function laterMoments(reminder: ReminderFacts, now: number, startHour: number) {
  const moments = [
    { label: 'In 10 minutes', at: now + SNOOZE_MS },
    { label: 'In an hour', at: now + millisecondsInHour },
    {
      label: 'Tomorrow',
      at: nextTimeOfDay(
        reminder.timeOfDay ?? MORNING,
        dayStart(dayOf(now, startHour) + 1, startHour),
      ),
    },
  ];
  return moments.filter(({ at }) => at > earliestLater(reminder, now));
}

/** What Skip changes. A turn that is still ahead can be skipped too. */
export function skipOf(reminder: ReminderFacts, now: number) {
  const skippedAt = keepsRhythm(reminder) ? earliestLater(reminder, now) : now;
  return { skippedAt, snoozedAt: null, snoozedUntil: null };
}
