import { nextFireTime, nextTimeOfDay, splitTimeOfDay } from '@/lib/time/timeOfDay';
import type { AlertActions, AlertText, FireAt, Urgency } from '@/types/scheduler.types';
import { alertId, parseAlertId } from './alertId';
import { type AlertInput, type Asker, listAskers } from './askers';
import { firstAlertAt, upcomingTimes } from './rounds';

/** iOS keeps 64 pending requests, and does not say which it drops. */
export const MAX_PENDING = 60;

export interface Alert {
  id: string;
  fireAt: FireAt;
  text: AlertText;
  actions: AlertActions;
  urgency: Urgency;
}

export interface Alerts {
  /** What the system should have waiting. */
  pending: Alert[];
  /** By subject: the time from which its alerts are unanswered. */
  openSince: Map<string, number>;
  /** How many things got no place at all. */
  leftOut: number;
}

/** The one place that decides which alerts there should be. */
export function deriveAlerts(input: AlertInput, now: number): Alerts {
  const askers = listAskers(input);
  // Everything's next alert gets a place before anything's second.
  const wanted = askers
    .flatMap((asker) =>
      fireTimes(asker, now).map((fireAt, rank) => ({
        asker,
        fireAt,
        rank,
        at: nextFireTime(fireAt, now),
      })),
    )
    .sort((a, b) => a.rank - b.rank || a.at - b.at);

  return {
    pending: wanted
      .slice(0, MAX_PENDING)
      .map(({ asker, fireAt, at }) => toAlert(asker, fireAt, at)),
    openSince: new Map(askers.map((asker) => [asker.subjectId, openSince(asker)])),
    leftOut: wanted.slice(MAX_PENDING).filter(({ rank }) => rank === 0).length,
  };
}

/** Whether the data still calls for an alert that has come, or should have come, at `at`. */
export function isOpen({ openSince }: Alerts, id: string, at: number): boolean {
  return at >= (openSince.get(parseAlertId(id).subjectId) ?? Infinity);
}

function openSince({ schedule, answeredAt }: Asker): number {
  return Math.max(firstAlertAt(schedule), answeredAt === null ? 0 : answeredAt + 1);
}

/**
 * The system's own daily alert needs no app, but cannot leave out its next showing. So single
 * alerts stand in for it while that one is not wanted.
 */
function fireTimes({ schedule, dailyAt }: Asker, now: number): FireAt[] {
  const times = upcomingTimes(schedule, now);
  if (!dailyAt) return times;
  const next = nextTimeOfDay(dailyAt, now);
  return times.includes(next)
    ? [...times.filter((at) => at < next), splitTimeOfDay(dailyAt)]
    : times;
}

function toAlert(
  { source, subjectId, textAt, actions, urgency }: Asker,
  fireAt: FireAt,
  at: number,
): Alert {
  return { id: alertId(source, subjectId, fireAt), fireAt, text: textAt(at), actions, urgency };
}
