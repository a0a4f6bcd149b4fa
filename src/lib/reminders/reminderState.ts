import { millisecondsInHour } from 'date-fns/constants';
import type { ItemActivity } from '@/types/item.types';
import type { Reminder, ReminderFacts, ReminderOwner, ReminderPause } from '@/types/reminder.types';
import { isPutOff, scheduleOf } from './dueTime';
import { firstAlertAt } from './rounds';

export type ReminderState =
  { kind: 'next' | 'later' | 'overdue'; at: number } | { kind: 'paused'; why: ReminderPause };

export function pauseOf(reminder: ReminderFacts): ReminderPause | null {
  if (!reminder.enabled) return 'off';
  if (reminder.pausedByPlan) return 'plan';
  const waitsForLog = isPutOff(reminder) && reminder.snoozedUntil === null;
  return reminder.obstacle ?? (waitsForLog ? 'nextLog' : null);
}

export function stateOf(reminder: ReminderFacts, now: number): ReminderState {
  const why = pauseOf(reminder);
  const schedule = scheduleOf(reminder);
  if (why || !schedule) return { kind: 'paused', why: why ?? 'noSleep' };

  const at = firstAlertAt(schedule);
  if (at <= now) return { kind: 'overdue', at: schedule.due };
  return { kind: at === schedule.snoozedUntil ? 'later' : 'next', at };
}

/** Overdue ones first, and paused ones last. */
export function sortByNextTime(reminders: ReminderFacts[], now: number): ReminderFacts[] {
  const timeOf = (reminder: ReminderFacts) => {
    const state = stateOf(reminder, now);
    return state.kind === 'paused' ? Number.MAX_VALUE : state.at;
  };
  return [...reminders].sort((a, b) => timeOf(a) - timeOf(b));
}

/**
 * What is overdue, or due within the hour and may be logged already: one for each item or group.
 * Important ones lead, then those nearest their time, so that old chores never crowd out a dose.
 */
export function dueNow(reminders: ReminderFacts[], now: number): ReminderFacts[] {
  const due = reminders
    .flatMap((reminder) => {
      const state = stateOf(reminder, now);
      if (state.kind === 'paused' || state.kind === 'later') return [];
      const isDue = state.at <= now + millisecondsInHour && (reminder.allowedFrom ?? now) <= now;
      return isDue ? { reminder, distance: Math.abs(state.at - now) } : [];
    })
    .sort(
      (a, b) =>
        Number(b.reminder.isImportant) - Number(a.reminder.isImportant) || a.distance - b.distance,
    )
    .map(({ reminder }) => reminder);
  return due.filter((reminder) => due.find((other) => hasSameOwner(reminder, other)) === reminder);
}

export function hasSameOwner(a: ReminderOwner, b: ReminderOwner): boolean {
  return a.itemId === b.itemId && a.groupId === b.groupId;
}

/** The items whose logs reset a group's reminder. */
export function resettingItems<T extends ItemActivity>(
  { groupId, resetBy }: Pick<Reminder, 'groupId' | 'resetBy'>,
  items: T[],
): T[] {
  return items.filter(
    ({ item }) => item.groupId === groupId && (resetBy?.includes(item.id) ?? true),
  );
}
