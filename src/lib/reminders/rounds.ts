import { millisecondsInDay, millisecondsInWeek } from 'date-fns/constants';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { MINUTES_IN } from '@/lib/time/interval';
import { nextTimeOfDay, timeOfDayAt } from '@/lib/time/timeOfDay';
import type { ReminderFacts } from '@/types/reminder.types';

// When something asks, given when it is due. A round is an alert and its repeats.

export const MORNING = '09:00';
export const MAX_REPEATS = 3;

/** An alert this close to the morning's time stands in for it. */
const ABOUT_MORNING = hoursToMilliseconds(3);

/** How often it comes back while it is unanswered. */
export type Turn = { by: 'interval'; everyMs: number } | { by: 'clock'; timeOfDay: string };

export interface Schedule extends Partial<
  Pick<ReminderFacts, 'repeatMin' | 'quietFrom' | 'quietTo' | 'snoozedUntil' | 'pausedUntil'>
> {
  due: number;
  turn: Turn;
  keepsAsking: boolean;
}

/** An interval of 8 to 24 hours keeps its rhythm. Any other comes back each morning. */
export function turnOfInterval(minutes: number): Turn {
  const hasRhythm = minutes >= 8 * MINUTES_IN.hour && minutes <= MINUTES_IN.day;
  return hasRhythm
    ? { by: 'interval', everyMs: minutesToMilliseconds(minutes) }
    : { by: 'clock', timeOfDay: MORNING };
}

export function nextTurn({ due, turn }: Pick<Schedule, 'due' | 'turn'>, after: number): number {
  if (turn.by === 'clock') return nextTimeOfDay(turn.timeOfDay, after);
  return due + (Math.floor((after - due) / turn.everyMs) + 1) * turn.everyMs;
}

export function afterQuietHours({ quietFrom, quietTo }: Schedule, at: number): number {
  if (!quietFrom || !quietTo) return at;
  const time = timeOfDayAt(at);
  const isQuiet =
    quietFrom < quietTo ? time >= quietFrom && time < quietTo : time >= quietFrom || time < quietTo;
  return isQuiet ? nextTimeOfDay(quietTo, at) : at;
}

/** What fell due in a pause asks once, on the morning that it ends. */
function afterPause(schedule: Schedule): number {
  const { due, pausedUntil } = schedule;
  if (!pausedUntil || due >= pausedUntil) return due;
  const morning = nextTimeOfDay(MORNING, pausedUntil);
  const ownTurn = nextTurn(schedule, morning - ABOUT_MORNING);
  return ownTurn < morning + ABOUT_MORNING ? ownTurn : morning;
}

/** A time that the user chose holds even in quiet hours. */
export function firstAlertAt(schedule: Schedule): number {
  const { snoozedUntil, pausedUntil } = schedule;
  if (snoozedUntil && snoozedUntil >= (pausedUntil ?? 0)) return snoozedUntil;
  return afterQuietHours(schedule, afterPause(schedule));
}

/** The alerts to come, soonest first: for a week from the first, or from now if that has passed. */
export function upcomingTimes(schedule: Schedule, now: number): number[] {
  const first = firstAlertAt(schedule);
  const gap = minutesToMilliseconds(schedule.repeatMin ?? 0);
  const starts = [first];

  if (schedule.keepsAsking) {
    // Quiet hours and repeats can keep a round going that began this long ago.
    const from = Math.max(first, now - millisecondsInDay - MAX_REPEATS * gap);
    const until = Math.max(first, now) + millisecondsInWeek;
    for (let at = nextTurn(schedule, from); at < until; at = nextTurn(schedule, at)) {
      starts.push(afterQuietHours(schedule, at));
    }
  }

  const times = gap > 0 ? starts.flatMap((start) => withRepeats(schedule, start, gap)) : starts;
  return [...new Set(times)].filter((at) => at > now).sort((a, b) => a - b);
}

function withRepeats(schedule: Schedule, start: number, gap: number): number[] {
  const round = [start];
  let at = start;
  while (round.length <= MAX_REPEATS) {
    at = afterQuietHours(schedule, at + gap);
    round.push(at);
  }
  return round;
}
