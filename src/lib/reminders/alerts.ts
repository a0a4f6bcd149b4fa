import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import { latest } from '@/lib/collections';
import { nextCheckIn } from '@/lib/journeys/checkIn';
import { joinParts } from '@/lib/text/text';
import { formatMoment } from '@/lib/time/dateText';
import { nextFireTime, splitTimeOfDay } from '@/lib/time/timeOfDay';
import type { JourneyActivity } from '@/types/journey.types';
import type { AlertActions, AlertText, FireAt } from '@/types/scheduler.types';
import { alertId, type AlertSource } from './alertId';
import { describeLastLog } from './reminderText';
import { alertTimes, pauseOf, type ReminderFacts } from './reminderTimes';

/** iOS keeps 64 pending requests, and does not say which it drops. */
const MAX_PENDING = 60;
const STILL_RUNNING_AFTER = hoursToMilliseconds(4);

export interface Alert {
  id: string;
  fireAt: FireAt;
  text: AlertText;
  actions: AlertActions;
  /** 0 for a first alert, and from 1 for its repeats. */
  repeat: number;
  /** A copy in the tray from before this time has been dealt with. */
  answeredAt: number | null;
}

export interface AlertInput {
  reminders: ReminderFacts[];
  running: { id: string; name: string; at: number; keptAt: number | null }[];
  journeys: JourneyActivity[];
  isPro: boolean;
  isFastLog: boolean;
  uses24h: boolean;
}

export interface Alerts {
  /** What the system should have waiting. */
  pending: Alert[];
  /** Every alert that the data calls for, including those whose time has come. */
  current: Alert[];
}

/** The one place that decides which alerts there should be. */
export function deriveAlerts(input: AlertInput, now: number): Alerts {
  const current = [
    ...input.reminders.flatMap((reminder) => reminderAlerts(reminder, input)),
    ...input.running.map((log) => stillRunningAlert(log, input)),
    ...input.journeys.filter(({ status }) => input.isPro && status === 'active').map(checkInAlert),
  ];
  const pending = current
    .filter((alert) => nextFireTime(alert.fireAt, now) > now)
    .sort(byNeed)
    .slice(0, MAX_PENDING);
  return { pending, current };
}

/** The order in which alerts get the system's places: dailies, first alerts, then repeats. */
function byNeed(a: Alert, b: Alert): number {
  const timeOf = ({ fireAt }: Alert) => (typeof fireAt === 'number' ? fireAt : 0);
  return a.repeat - b.repeat || timeOf(a) - timeOf(b);
}

function timed(source: AlertSource, subjectId: string, fireAt: FireAt) {
  return { id: alertId(source, subjectId, fireAt), fireAt, repeat: 0, answeredAt: null };
}

function reminderAlerts(
  reminder: ReminderFacts,
  { isPro, isFastLog, uses24h }: AlertInput,
): Alert[] {
  if (pauseOf(reminder)) return [];
  const logButton = isFastLog && reminder.logsInOneTap ? 'fastLog' : 'log';

  function alertAt(fireAt: FireAt, repeat: number): Alert {
    const lastLog = describeLastLog(reminder, typeof fireAt === 'number' ? fireAt : null, uses24h);
    return {
      ...timed('reminder', reminder.id, fireAt),
      repeat,
      text: { title: reminder.name, body: joinParts([isPro && reminder.text, lastLog], '\n') },
      actions: reminder.itemId === null ? 'snooze' : logButton,
      answeredAt: latest([reminder.lastSavedAt, reminder.snoozedAt]),
    };
  }

  const daily = reminder.timeOfDay === null ? [] : [alertAt(splitTimeOfDay(reminder.timeOfDay), 0)];
  return [...daily, ...alertTimes(reminder).map(alertAt)];
}

function stillRunningAlert(log: AlertInput['running'][number], { uses24h }: AlertInput): Alert {
  const fireAt = Math.max(log.at, log.keptAt ?? log.at) + STILL_RUNNING_AFTER;
  const body = `${log.name} started ${formatMoment(log.at, fireAt, uses24h)}`;
  return {
    ...timed('running', log.id, fireAt),
    text: { title: 'Still running?', body },
    actions: 'stop',
  };
}

function checkInAlert(journey: JourneyActivity): Alert {
  const text = { title: journey.title, body: 'Time for a check-in. How is it now?' };
  return { ...timed('journey', journey.id, nextCheckIn(journey)), text, actions: 'none' };
}
