import { updateReminder } from '@/db/reminder.queries';
import { Refusal } from '@/lib/errors/refusal';
import { skipOf } from '@/lib/reminders/later';
import { dayOf, dayStart } from '@/lib/time/day';
import { commit } from '@/services/commit';
import type { AppRuntime } from '@/types/app.types';
import type { Reminder } from '@/types/reminder.types';
import { findReminder } from './reminder.service';
import { withFacts } from './reminderFacts.service';

// The answers to a reminder that make no log. One that has been deleted meanwhile needs none.

/** With no time, it waits for the next log. */
export function putOffReminder(app: AppRuntime, id: string, snoozedUntil: number | null): void {
  answer(app, id, { snoozedAt: app.now(), snoozedUntil });
}

export function cancelPutOff(app: AppRuntime, id: string): void {
  answer(app, id, { snoozedAt: null, snoozedUntil: null });
}

export function skipReminder(app: AppRuntime, id: string): void {
  const saved = findReminder(app, id);
  const reminder = saved && withFacts(app, [saved])[0];
  if (reminder) answer(app, id, skipOf(reminder, app.now()));
}

function answer(app: AppRuntime, id: string, changes: Partial<Reminder>): void {
  const reminder = findReminder(app, id);
  if (reminder) commit(app, () => updateReminder(app.db, { ...reminder, ...changes }));
}

/** Until the start of the date that `at` falls on. */
export function pauseAllReminders(app: AppRuntime, at: number): void {
  const remindersPausedUntil = dayStart(dayOf(at, 0), 0);
  if (remindersPausedUntil <= app.now()) throw new Refusal('Pick a day after today.', 'at');
  app.settings.setState({ remindersPausedUntil });
}

export function resumeAllReminders(app: AppRuntime): void {
  app.settings.setState({ remindersPausedUntil: null });
}
