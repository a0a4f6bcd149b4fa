import { addDays } from 'date-fns/addDays';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { isAtOrAfter } from '@/lib/collections';
import { nextTimeOfDay, timeOfDayAt } from '@/lib/time/timeOfDay';
import type { Reminder } from '@/types/reminder.types';

/** A reminder with everything that decides when it fires and what it says. */
export interface ReminderFacts extends Reminder {
  /** Its item's or group's. */
  name: string;
  icon: string;
  /** Follows from the plan, so the reminder itself is never touched when Pro ends or returns. */
  pausedByPlan: boolean;
  pausedByItem: 'hidden' | 'finished' | null;
  /** False for what needs a choice first: a list, a paper book or a group. */
  logsInOneTap: boolean;
  lastAt: number | null;
  lastOffsetMin: number | null;
  lastSavedAt: number | null;
  /** Set when the goal was met on the day of the latest log. */
  goalMet: { firstAt: number; nightEndsAt: number } | null;
  awakeSince: number | null;
}

export type ReminderPause = 'off' | 'plan' | 'hidden' | 'finished' | 'noSleep';

export type ReminderState =
  | { kind: 'next' | 'overdue'; at: number; snoozedUntil: number | null }
  | { kind: 'paused'; why: ReminderPause };

export const MAX_REPEATS = 3;
const SNOOZE_MINUTES = 10;

export function pauseOf(reminder: ReminderFacts): ReminderPause | null {
  if (!reminder.enabled) return 'off';
  return reminder.pausedByPlan ? 'plan' : reminder.pausedByItem;
}

/** When the interval runs out, quiet hours aside. Null when it has nothing to count from. */
function dueAt(reminder: ReminderFacts): number | null {
  const { type, minutes, lastAt, enabledAt, awakeSince, restAtGoal, goalMet } = reminder;
  const since = type === 'awake' ? awakeSince : (lastAt ?? enabledAt);
  if (since === null || minutes === null) return null;

  const due = since + minutesToMilliseconds(minutes);
  // Once the goal is met, wait until tomorrow, at the time of that day's first log.
  const rests = restAtGoal && goalMet !== null && due < goalMet.nightEndsAt;
  return rests ? Math.max(due, addDays(goalMet.firstAt, 1).getTime()) : due;
}

function afterQuietHours({ quietFrom, quietTo }: ReminderFacts, at: number): number {
  if (quietFrom === null || quietTo === null) return at;
  const time = timeOfDayAt(at);
  const isQuiet =
    quietFrom < quietTo ? time >= quietFrom && time < quietTo : time >= quietFrom || time < quietTo;
  return isQuiet ? nextTimeOfDay(quietTo, at) : at;
}

/** A snooze holds until something is logged, or the reminder moves to a later time. */
function snoozeEnd(reminder: ReminderFacts, due: number | null): number | null {
  const { snoozedAt } = reminder;
  if (snoozedAt === null || isAtOrAfter(reminder.lastSavedAt, snoozedAt)) return null;
  if (due !== null && due > snoozedAt) return null;
  return snoozedAt + minutesToMilliseconds(SNOOZE_MINUTES);
}

/**
 * The one-off alerts of the present round, past ones included: the first, then its repeats. A
 * snooze starts the round again. Alerts that quiet hours defer fall together into one.
 */
export function alertTimes(reminder: ReminderFacts): number[] {
  const due = dueAt(reminder);
  const snoozed = snoozeEnd(reminder, due);
  const first = snoozed ?? due;
  // A log does not move an awake reminder, so it has to end the round.
  if (first === null || (reminder.type === 'awake' && isAtOrAfter(reminder.lastSavedAt, first)))
    return [];

  const gap = minutesToMilliseconds(reminder.repeatMin ?? 0);
  const repeats = Array.from({ length: gap > 0 ? MAX_REPEATS : 0 }, (_, index) =>
    afterQuietHours(reminder, first + (index + 1) * gap),
  );
  return [...new Set([snoozed ?? afterQuietHours(reminder, first), ...repeats])];
}

export function stateOf(reminder: ReminderFacts, now: number): ReminderState {
  const why = pauseOf(reminder);
  if (why) return { kind: 'paused', why };
  const due = dueAt(reminder);
  const snoozedUntil = snoozeEnd(reminder, due);
  if (reminder.timeOfDay !== null) {
    return { kind: 'next', at: nextTimeOfDay(reminder.timeOfDay, now), snoozedUntil };
  }

  const at = due === null ? null : afterQuietHours(reminder, due);
  if (at !== null && at > now) return { kind: 'next', at, snoozedUntil };
  const isSpent =
    reminder.type === 'awake' && isAtOrAfter(reminder.lastSavedAt, reminder.awakeSince ?? now);
  return at === null || isSpent
    ? { kind: 'paused', why: 'noSleep' }
    : { kind: 'overdue', at, snoozedUntil };
}

/** Overdue ones first, and paused ones last. */
export function sortByNextTime(reminders: ReminderFacts[], now: number): ReminderFacts[] {
  const timeOf = (reminder: ReminderFacts) => {
    const state = stateOf(reminder, now);
    return state.kind === 'paused' ? Number.MAX_VALUE : state.at;
  };
  return [...reminders].sort((a, b) => timeOf(a) - timeOf(b));
}
