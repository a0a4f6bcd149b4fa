import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { checkInSchedule } from '@/lib/journeys/checkIn';
import { joinParts } from '@/lib/text/text';
import { formatClock, formatWeekdayDate } from '@/lib/time/dateText';
import { dayOf } from '@/lib/time/day';
import { livedDay, offsetAt, toLocal } from '@/lib/time/lived';
import type { JourneyActivity } from '@/types/journey.types';
import type { LogRecord } from '@/types/log.types';
import type { ReminderFacts } from '@/types/reminder.types';
import type { AlertActions, AlertText, Urgency } from '@/types/scheduler.types';
import type { AlertSource } from './alertId';
import { scheduleOf } from './dueTime';
import { pauseOf } from './reminderState';
import { type Schedule, turnOfInterval } from './rounds';

// Everything that sends alerts, in one shape.

const STILL_RUNNING_AFTER_MIN = 4 * 60;

export interface Asker {
  source: AlertSource;
  subjectId: string;
  schedule: Schedule;
  /** Set where the system could repeat it by itself each day. */
  dailyAt?: string;
  /** When it was last answered. An alert from before that has been dealt with. */
  answeredAt: number | null;
  textAt(at: number): AlertText;
  actions: AlertActions;
  urgency: Urgency;
}

export interface AlertInput {
  reminders: ReminderFacts[];
  running: (LogRecord & { name: string })[];
  journeys: JourneyActivity[];
  pausedUntil: number | null;
  isPro: boolean;
  isFastLog: boolean;
  hidesNames: boolean;
  uses24h: boolean;
}

export function listAskers(named: AlertInput): Asker[] {
  const input = named.hidesNames ? withoutNames(named) : named;
  const journeys = input.journeys.filter(({ status }) => input.isPro && status === 'active');
  return [
    ...input.reminders.flatMap((reminder) => reminderAsker(reminder, input) ?? []),
    ...input.running.map((log) => stillRunningAsker(log, input)),
    ...journeys.map((journey) => checkInAsker(journey, input)),
  ];
}

function withoutNames(input: AlertInput): AlertInput {
  const someSteps = { all: 'some steps', left: 'some steps', dayEndsAt: 0 };
  return {
    ...input,
    reminders: input.reminders.map((reminder) => ({
      ...reminder,
      name: 'Reminder',
      text: null,
      steps: reminder.steps && someSteps,
    })),
    running: input.running.map((log) => ({ ...log, name: 'It' })),
    journeys: input.journeys.map((journey) => ({ ...journey, title: 'Check-in' })),
  };
}

/** With its date, since an alert can lie in the tray for days: "Mon, Mar 1 at 09:00". */
function formatForTray(
  at: number,
  { due }: Schedule,
  uses24h: boolean,
  offsetMin = offsetAt(at),
): string {
  const date = formatWeekdayDate(livedDay(toLocal(at, offsetMin), 0), dayOf(due, 0));
  return `${date} at ${formatClock(at, uses24h, offsetMin)}`;
}

function reminderAsker(
  reminder: ReminderFacts,
  { isPro, isFastLog, uses24h }: AlertInput,
): Asker | null {
  const { type, timeOfDay, steps } = reminder;
  const schedule = scheduleOf(reminder);
  if (!schedule || pauseOf(reminder)) return null;

  // Worded once, and only for a reminder that gets a place.
  let lastLog: string | undefined;
  // The system would go on repeating today's words.
  const canRepeat = type === 'dailyAt' && steps?.left === steps?.all;

  return {
    source: 'reminder',
    subjectId: reminder.id,
    schedule,
    dailyAt: canRepeat && timeOfDay ? timeOfDay : undefined,
    answeredAt: reminder.lastSavedAt,
    textAt(at) {
      const news = steps
        ? `Left: ${at < steps.dayEndsAt ? steps.left : steps.all}`
        : (lastLog ??= describeLastLog(reminder, schedule, uses24h));
      return { title: reminder.name, body: joinParts([isPro && reminder.text, news], '\n') };
    },
    actions: actionsOf(reminder, isFastLog),
    urgency: reminder.isImportant ? 'important' : 'normal',
  };
}

function describeLastLog(
  { lastAt, lastOffsetMin }: ReminderFacts,
  schedule: Schedule,
  uses24h: boolean,
): string {
  if (lastAt === null || lastOffsetMin === null) return 'Not logged yet';
  return `Last logged ${formatForTray(lastAt, schedule, uses24h, lastOffsetMin)}`;
}

function actionsOf(
  { itemId, steps, logsInOneTap }: ReminderFacts,
  isFastLog: boolean,
): AlertActions {
  if (itemId === null) return 'snooze';
  if (steps) return 'logRest';
  return isFastLog && logsInOneTap ? 'fastLog' : 'log';
}

function stillRunningAsker(log: AlertInput['running'][number], { uses24h }: AlertInput): Asker {
  const schedule = {
    due: Math.max(log.at, log.keptAt ?? log.at) + minutesToMilliseconds(STILL_RUNNING_AFTER_MIN),
    turn: turnOfInterval(STILL_RUNNING_AFTER_MIN),
    keepsAsking: true,
  };
  const body = `${log.name} started ${formatForTray(log.at, schedule, uses24h, log.offsetMin)}`;
  return {
    source: 'running',
    subjectId: log.id,
    schedule,
    answeredAt: log.keptAt,
    textAt: () => ({ title: 'Still running?', body }),
    actions: 'stop',
    urgency: 'normal',
  };
}

function checkInAsker(journey: JourneyActivity, { pausedUntil, uses24h }: AlertInput): Asker {
  const { id, title, lastEntryAt } = journey;
  const schedule = checkInSchedule(journey, pausedUntil);
  const lastEntry =
    lastEntryAt === null
      ? 'No entry yet'
      : `Last entry ${formatForTray(lastEntryAt, schedule, uses24h)}`;
  return {
    source: 'journey',
    subjectId: id,
    schedule,
    answeredAt: lastEntryAt,
    textAt: () => ({ title, body: `How is it now?\n${lastEntry}` }),
    actions: 'none',
    urgency: 'normal',
  };
}
