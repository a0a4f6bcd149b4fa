import { selectTimesIn } from '@/db/activity.queries';
import { selectReminders } from '@/db/reminder.queries';
import { byLatestLog, latest } from '@/lib/collections';
import { allowedFrom } from '@/lib/logs/limit';
import { PRO_REMINDERS } from '@/lib/pro/features';
import { dueNow, resettingItems } from '@/lib/reminders/reminderState';
import { stepNames } from '@/lib/routines/routineText';
import { isDone } from '@/lib/routines/steps';
import { recentSleep } from '@/lib/sleep/sessions';
import { toLocal } from '@/lib/time/lived';
import { listGroups } from '@/services/groups/group.service';
import { listItemStates, logsInOneTap } from '@/services/items/itemState.service';
import { isPro } from '@/services/pro/plan.service';
import { findLastCompletion } from '@/services/routines/routineHistory.service';
import { getSteps } from '@/services/routines/step.service';
import { sharedRead } from '@/services/sharedReads';
import { currentDay, dayLived, endOfDay, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item, ItemState } from '@/types/item.types';
import type { Reminder, ReminderFacts, ReminderPause } from '@/types/reminder.types';

export const listReminders = sharedRead((app) => withFacts(app, selectReminders(app.db)));

export const listDue = (app: AppRuntime) => dueNow(listReminders(app), app.now());

export function findReminderFacts(app: AppRuntime, id: string): ReminderFacts | undefined {
  return listReminders(app).find((reminder) => reminder.id === id);
}

export function withFacts(app: AppRuntime, reminders: Reminder[]): ReminderFacts[] {
  const items = listItemStates(app);
  const groups = listGroups(app);
  const sleep = recentSleep(app.status.getState().lastSleep, app.now());
  const states = new Map<string | null, ItemState>(items.map((state) => [state.item.id, state]));

  return reminders.flatMap((reminder) => {
    const own = states.get(reminder.itemId);
    const group = groups.find(({ id }) => id === (own?.item ?? reminder).groupId);
    const owner = own?.item ?? group;
    if (!owner) return [];
    const watched = own ? [own] : resettingItems(reminder, items).sort(byLatestLog);
    const mindsGoal = reminder.restAtGoal || reminder.type === 'dailyAt';

    const facts: ReminderFacts = Object.assign(reminder, {
      name: owner.name,
      icon: owner.icon,
      color: group?.color,
      pausedByPlan: reminder.type in PRO_REMINDERS && !isPro(app),
      obstacle: own ? obstacleOfItem(app, reminder, own) : obstacleOfGroup(reminder, watched),
      pausedUntil: app.settings.getState().remindersPausedUntil,
      logsInOneTap: own ? logsInOneTap(own) : false,
      lastAt: watched[0]?.lastAt ?? null,
      lastOffsetMin: watched[0]?.lastOffsetMin ?? null,
      lastSavedAt: latest(watched.map(({ lastSavedAt }) => lastSavedAt)),
      allowedFrom: own ? allowedFrom(own) : null,
      goalMet: own && mindsGoal ? findGoalMet(app, own) : null,
      awakeSince: sleep?.end ?? null,
      steps: null,
    });
    return own?.item.kind === 'routine'
      ? Object.assign(facts, factsOfRoutine(app, own.item))
      : facts;
  });
}

function obstacleOfItem(
  app: AppRuntime,
  { type }: Reminder,
  { item, end, runningSince }: ItemState,
): ReminderPause | null {
  if (item.hidden) return 'hidden';
  if (end) return 'finished';
  if (type === 'awake' && !app.settings.getState().healthEnabled) return 'sleepOff';
  return type === 'afterLast' && runningSince !== null ? 'running' : null;
}

function obstacleOfGroup({ resetBy }: Reminder, watched: ItemState[]): ReminderPause | null {
  return resetBy && watched.length === 0 ? 'noItems' : null;
}

/** Judged on the day of the latest log rather than today, so that a rest holds over midnight. */
function findGoalMet(
  app: AppRuntime,
  { item, lastAt, lastOffsetMin }: ItemState,
): ReminderFacts['goalMet'] {
  if (lastAt === null || lastOffsetMin === null || item.goalPerDay === null) return null;
  const day = dayLived(app, toLocal(lastAt, lastOffsetMin));
  const times = selectTimesIn(app.db, item.id, rangeOfDay(app, day));
  return times.length >= item.goalPerDay
    ? { firstAt: Math.min(...times), dayEndsAt: endOfDay(app, day) }
    : null;
}

/** Being complete is a routine's log and its goal, at which it always rests. */
function factsOfRoutine(app: AppRuntime, routine: Item): Partial<ReminderFacts> {
  const today = currentDay(app);
  const steps = getSteps(app, routine.id);
  const last = findLastCompletion(app, routine);
  return {
    ...(steps.length === 0 && { obstacle: 'noItems' }),
    lastAt: last && last.at,
    lastOffsetMin: last && last.offsetMin,
    lastSavedAt: last && last.createdAt,
    restAtGoal: true,
    goalMet: last && { firstAt: last.at, dayEndsAt: endOfDay(app, dayLived(app, last.localAt)) },
    steps: {
      all: stepNames(steps),
      left: stepNames(steps.filter((step) => !isDone(step))),
      dayEndsAt: endOfDay(app, today),
    },
  };
}
