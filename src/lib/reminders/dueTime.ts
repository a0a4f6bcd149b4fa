import { addDays } from 'date-fns/addDays';
import { millisecondsInDay } from 'date-fns/constants';
import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { isAtOrAfter, latest } from '@/lib/collections';
import { dayStart } from '@/lib/time/day';
import { livedDay, toLocal } from '@/lib/time/lived';
import { nextTimeOfDay } from '@/lib/time/timeOfDay';
import type { ReminderFacts, ReminderSettings } from '@/types/reminder.types';
import { MORNING, nextTurn, type Schedule, type Turn, turnOfInterval } from './rounds';

// When a reminder is due, given its logs.

/** A log this long before a fixed time answers it. */
const ANSWERS_AHEAD = hoursToMilliseconds(3);

/** Null when it has nothing to count from. */
export function scheduleOf(reminder: ReminderFacts): Schedule | null {
  const { keepsAsking, repeatMin, quietFrom, quietTo, pausedUntil, snoozedUntil } = reminder;
  const due = dueAt(reminder);
  if (due === null) return null;
  return {
    due,
    turn: turnOf(reminder),
    keepsAsking,
    repeatMin,
    quietFrom,
    quietTo,
    pausedUntil,
    snoozedUntil: isPutOff(reminder) && isAtOrAfter(snoozedUntil, due) ? snoozedUntil : null,
  };
}

/** Snooze and Later hold until something is logged. */
export function isPutOff({ snoozedAt, lastSavedAt }: ReminderFacts): boolean {
  return snoozedAt !== null && !isAtOrAfter(lastSavedAt, snoozedAt);
}

/** With the app shut, no new sleep is read, so an awake reminder assumes the same time each day. */
export function turnOf({ type, minutes, timeOfDay }: ReminderSettings): Turn {
  if (type === 'awake') return { by: 'interval', everyMs: millisecondsInDay };
  return minutes === null
    ? { by: 'clock', timeOfDay: timeOfDay ?? MORNING }
    : turnOfInterval(minutes);
}

/** Whether Skip goes on to the next turn. Otherwise it starts the interval afresh. */
export function keepsRhythm(reminder: ReminderSettings): boolean {
  return reminder.type === 'dailyAt' || turnOf(reminder).by === 'interval';
}

function dueAt(reminder: ReminderFacts): number | null {
  const wanted = wantedAt(reminder);
  if (wanted === null) return null;

  const due = whenAllowed(reminder, wanted);
  const { skippedAt } = reminder;
  return skippedAt !== null && skippedAt >= due
    ? nextTurn({ due, turn: turnOf(reminder) }, skippedAt)
    : due;
}

function wantedAt(reminder: ReminderFacts): number | null {
  if (reminder.minutes === null) return firstUnansweredDaily(reminder);
  const interval = minutesToMilliseconds(reminder.minutes);
  return reminder.type === 'awake'
    ? afterWaking(reminder, interval)
    : afterLastLog(reminder, interval);
}

function firstUnansweredDaily({
  timeOfDay,
  enabledAt,
  lastAt,
  goalMet,
  pausedUntil,
}: ReminderFacts): number {
  const answeredUntil = latest([
    lastAt && lastAt + ANSWERS_AHEAD,
    goalMet && goalMet.dayEndsAt - 1,
    pausedUntil,
  ]);
  return nextTimeOfDay(timeOfDay ?? MORNING, Math.max(enabledAt, answeredUntil ?? enabledAt));
}

/** A log does not move an awake reminder, so it has to end it. */
function afterWaking({ awakeSince, lastSavedAt }: ReminderFacts, interval: number): number | null {
  if (awakeSince === null) return null;
  const due = awakeSince + interval;
  return isAtOrAfter(lastSavedAt, Math.max(awakeSince, due - ANSWERS_AHEAD)) ? null : due;
}

function afterLastLog(reminder: ReminderFacts, interval: number): number {
  const { lastAt, enabledAt, skippedAt, timeOfDay, restAtGoal, goalMet } = reminder;
  const since = latest([lastAt, keepsRhythm(reminder) ? null : skippedAt]) ?? enabledAt;

  if (timeOfDay !== null) {
    const date = livedDay(toLocal(since) + interval, 0);
    return nextTimeOfDay(timeOfDay, dayStart(date, 0) - 1);
  }
  const due = since + interval;
  return restAtGoal && goalMet ? Math.max(due, addDays(goalMet.firstAt, 1).getTime()) : due;
}

/** Never asks for a log that would be early, or over the limit. */
function whenAllowed({ type, timeOfDay, allowedFrom }: ReminderFacts, wanted: number): number {
  if (allowedFrom === null || allowedFrom <= wanted) return wanted;
  return timeOfDay === null || type === 'dailyAt'
    ? allowedFrom
    : nextTimeOfDay(timeOfDay, allowedFrom - 1);
}
