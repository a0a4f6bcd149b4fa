import { formatClock, formatDateTime, formatMoment } from '@/lib/time/dateText';
import { formatElapsed } from '@/lib/time/elapsed';
import { formatInterval } from '@/lib/time/interval';
import { exampleOfTimeOfDay } from '@/lib/time/timeOfDay';
import {
  pauseOf,
  type ReminderFacts,
  type ReminderPause,
  type ReminderState,
  stateOf,
} from './reminderTimes';

const PAUSES: Record<ReminderPause, string> = {
  off: 'Off',
  plan: 'Paused until Pro is back',
  hidden: 'Paused while the item is hidden',
  finished: 'Stopped, as the book is finished',
  noSleep: 'Waiting for your next sleep',
};

/**
 * For a tile or a group's header: whether a reminder is on, and by how long the oldest is overdue.
 */
export function summarizeReminders(reminders: ReminderFacts[], now: number) {
  const states = reminders.map((reminder) => stateOf(reminder, now));
  const dueTimes = states.flatMap((state) => (state.kind === 'overdue' ? state.at : []));
  return {
    hasReminder: reminders.some((reminder) => !pauseOf(reminder)),
    overdue: dueTimes.length > 0 ? `${formatElapsed(Math.min(...dueTimes), now)} overdue` : null,
  };
}

/** "4 hours after the last log". */
export function describeRule(
  { type, minutes, timeOfDay }: ReminderFacts,
  uses24h: boolean,
): string {
  if (timeOfDay !== null) return `Daily at ${formatClock(exampleOfTimeOfDay(timeOfDay), uses24h)}`;
  const interval = formatInterval(minutes ?? 0);
  if (type === 'awake') return `After ${interval} awake`;
  return type === 'afterLast' ? `${interval} after the last log` : `After ${interval} of silence`;
}

export function describeState(state: ReminderState, now: number, uses24h: boolean): string {
  if (state.kind === 'paused') return PAUSES[state.why];
  if (state.snoozedUntil !== null && state.snoozedUntil > now) {
    return `Snoozed until ${formatClock(state.snoozedUntil, uses24h)}`;
  }
  if (state.kind === 'overdue') return `Overdue by ${formatElapsed(state.at, now)}`;
  return `Next: ${formatMoment(state.at, now, uses24h)}`;
}

/**
 * An alert's standard text. It gives a clock time, since "4h ago" would go stale in the tray. A
 * daily alert, which has no `shownAt`, can show for weeks, so it gives the date too.
 */
export function describeLastLog(
  { lastAt, lastOffsetMin }: ReminderFacts,
  shownAt: number | null,
  uses24h: boolean,
): string {
  if (lastAt === null || lastOffsetMin === null) return 'Not logged yet';
  const when =
    shownAt === null
      ? formatDateTime(lastAt, lastAt, uses24h, lastOffsetMin)
      : formatMoment(lastAt, shownAt, uses24h, lastOffsetMin);
  return `Last logged ${when}`;
}
