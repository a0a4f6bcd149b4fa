import { millisecondsInMinute } from 'date-fns/constants';
import { countOf } from '@/lib/text/text';
import { formatClock, formatMoment } from '@/lib/time/dateText';
import { formatElapsed, formatGap } from '@/lib/time/elapsed';
import { formatInterval } from '@/lib/time/interval';
import { exampleOfTimeOfDay } from '@/lib/time/timeOfDay';
import type { ReminderFacts, ReminderPause } from '@/types/reminder.types';
import { pauseOf, type ReminderState, sortByNextTime, stateOf } from './reminderState';
import { MORNING, type Turn } from './rounds';

export const PAUSES: Record<ReminderPause, string> = {
  off: 'Off',
  plan: 'Paused until Pro is back',
  hidden: 'Paused while the item is hidden',
  finished: 'Ended with the book',
  running: 'Waiting while it runs',
  noItems: 'Stopped, as it has nothing left to log',
  sleepOff: 'Paused while Sleep is off in Settings',
  noSleep: 'Waiting for your next sleep',
  nextLog: 'Waiting for your next log',
};

/** For a tile or a group's header: the state of the reminder that is due first. */
export function summarizeReminders(reminders: ReminderFacts[], now: number) {
  const [first] = sortByNextTime(reminders, now);
  const state = first && stateOf(first, now);
  return {
    hasReminder: reminders.some((reminder) => !pauseOf(reminder)),
    overdue: state?.kind === 'overdue' ? describeDue(state, now) : null,
    dueAt: state && state.kind !== 'paused' ? state.at : null,
    due: state ? describeDue(state, now) : null,
  };
}

/** "due in 4d 0h" or "9d 0h overdue". */
export function describeDue(state: ReminderState, now: number): string | null {
  if (state.kind === 'paused') return null;
  return state.kind === 'overdue'
    ? `${formatElapsed(state.at, now)} overdue`
    : `due in ${formatGap(now, state.at)}`;
}

export const formatTimeOfDay = (timeOfDay: string, uses24h: boolean) =>
  formatClock(exampleOfTimeOfDay(timeOfDay), uses24h);

/** "4 hours after the last log". */
export function describeRule(
  { type, minutes, intervalUnit, timeOfDay }: ReminderFacts,
  uses24h: boolean,
): string {
  if (minutes === null) return `Daily at ${formatTimeOfDay(timeOfDay ?? MORNING, uses24h)}`;
  const interval = formatInterval(minutes, intervalUnit);
  if (type === 'awake') return `After ${interval} awake`;
  return type === 'afterLast' ? `${interval} after the last log` : `After ${interval} of silence`;
}

/** "Every 12 hours" or "Each day at 09:00". */
export function describeTurn(turn: Turn, uses24h: boolean): string {
  return turn.by === 'clock'
    ? `Each day at ${formatTimeOfDay(turn.timeOfDay, uses24h)}`
    : `Every ${formatInterval(turn.everyMs / millisecondsInMinute, 'hour')}`;
}

export function describeState(state: ReminderState, now: number, uses24h: boolean): string {
  if (state.kind === 'paused') return PAUSES[state.why];
  if (state.kind === 'overdue') return `Overdue by ${formatElapsed(state.at, now)}`;
  return `${state.kind === 'later' ? 'Put off until' : 'Next:'} ${formatMoment(state.at, now, uses24h)}`;
}

/** For whatever is about to stop some: "2 reminders stop". */
export function describeStopping(count: number): string | null {
  return count > 0 ? countOf(count, 'reminder stops', 'reminders stop') : null;
}
