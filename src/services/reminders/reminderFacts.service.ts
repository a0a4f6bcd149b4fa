import { selectTimesIn } from '@/db/activity.queries';
import { selectReminders } from '@/db/reminder.queries';
import { finishedAt } from '@/lib/books/pace';
import { byLatestLog, latest } from '@/lib/collections';
import { PRO_REMINDERS } from '@/lib/pro/features';
import type { ReminderFacts } from '@/lib/reminders/reminderTimes';
import { recentSleep } from '@/lib/sleep/sessions';
import { dayStart, LATEST_DAY_START_HOUR } from '@/lib/time/day';
import { toLocal } from '@/lib/time/lived';
import { listGroups } from '@/services/groups/group.service';
import { listItemStates, logsInOneTap } from '@/services/items/itemState.service';
import { isPro } from '@/services/pro/plan.service';
import { dayLived, rangeOfDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Group, ItemState } from '@/types/item.types';
import type { Reminder } from '@/types/reminder.types';

/** A caller that has already read the items and groups hands them in. */
export function listReminders(
  app: AppRuntime,
  items?: ItemState[],
  groups?: Group[],
): ReminderFacts[] {
  const reminders = selectReminders(app.db);
  return reminders.length > 0 ? withFacts(app, reminders, items, groups) : [];
}

export function withFacts(
  app: AppRuntime,
  reminders: Reminder[],
  items = listItemStates(app),
  groups = listGroups(app),
): ReminderFacts[] {
  const sleep = recentSleep(app.status.getState().lastSleep, app.now());

  return reminders.flatMap((reminder) => {
    const own = items.find(({ item }) => item.id === reminder.itemId);
    const owner = own?.item ?? groups.find(({ id }) => id === reminder.groupId);
    const watched = own ? [own] : items.filter(({ item }) => item.groupId === reminder.groupId);
    if (!owner) return [];

    return {
      ...reminder,
      name: owner.name,
      icon: owner.icon,
      pausedByPlan: reminder.type in PRO_REMINDERS && !isPro(app),
      pausedByItem: own ? pauseOfItem(own) : null,
      logsInOneTap: own ? logsInOneTap(own) : false,
      lastAt: latest(watched.map(({ lastAt }) => lastAt)),
      lastOffsetMin: [...watched].sort(byLatestLog)[0]?.lastOffsetMin ?? null,
      lastSavedAt: latest(watched.map(({ lastSavedAt }) => lastSavedAt)),
      goalMet: own && reminder.restAtGoal ? findGoalMet(app, own) : null,
      awakeSince: sleep?.end ?? null,
    };
  });
}

function pauseOfItem({ item, reading }: ItemState): ReminderFacts['pausedByItem'] {
  if (item.hidden) return 'hidden';
  return reading && finishedAt(reading) !== null ? 'finished' : null;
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
    ? { firstAt: Math.min(...times), nightEndsAt: dayStart(day + 1, LATEST_DAY_START_HOUR) }
    : null;
}
