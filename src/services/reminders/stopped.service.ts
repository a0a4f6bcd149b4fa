import { selectReminders } from '@/db/reminder.queries';
import type { Alerts } from '@/lib/reminders/alerts';
import { pauseOf } from '@/lib/reminders/reminderState';
import { listJourneys } from '@/services/journeys/journey.service';
import { isPro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { ReminderPause } from '@/types/reminder.types';
import { listReminders } from './reminderFacts.service';

// A reminder that stops as a side effect of something else is pointed out once.

const SIDE_EFFECTS: ReminderPause[] = ['plan', 'hidden', 'sleepOff', 'noItems'];

interface Stop {
  id: string;
  name: string;
  why: ReminderPause;
}

export function listNewStops(app: AppRuntime): Stop[] {
  const reminders = listReminders(app).flatMap((reminder): Stop[] => {
    const why = pauseOf(reminder);
    return why && SIDE_EFFECTS.includes(why) ? [{ id: reminder.id, name: reminder.name, why }] : [];
  });
  const checkIns = listJourneys(app)
    .filter(({ status }) => status === 'active' && !isPro(app))
    .map(({ id, title }): Stop => ({ id, name: title, why: 'plan' }));

  const { knownStops } = app.settings.getState();
  return [...reminders, ...checkIns].filter(({ id }) => !knownStops.includes(id));
}

export function acknowledgeStops(app: AppRuntime): void {
  const ids = listNewStops(app).map(({ id }) => id);
  app.settings.setState(({ knownStops }) => ({ knownStops: [...knownStops, ...ids] }));
}

/** So that one that runs again, and then stops again, is pointed out again. */
export function forgetEndedStops(app: AppRuntime, { openSince }: Alerts): void {
  const { knownStops } = app.settings.getState();
  const stillStopped = knownStops.filter((id) => !openSince.has(id));
  if (stillStopped.length < knownStops.length) app.settings.setState({ knownStops: stillStopped });
}

/** How many reminders hiding these items stops. */
export function countRemindersOf(app: AppRuntime, itemIds: string[]): number {
  return selectReminders(app.db).filter(
    ({ enabled, itemId }) => enabled && itemId !== null && itemIds.includes(itemId),
  ).length;
}

export function countAwakeReminders(app: AppRuntime): number {
  return selectReminders(app.db).filter(({ enabled, type }) => enabled && type === 'awake').length;
}
