import { millisecondsInDay, millisecondsInHour } from 'date-fns/constants';
import {
  doubtScheduledAlerts,
  forgetScheduledAlert,
  recordScheduledAlert,
  selectScheduledAlerts,
} from '@/db/alert.queries';
import { selectRunningLogs } from '@/db/log.queries';
import { finishAll } from '@/lib/async/finishAll';
import { inTime } from '@/lib/async/timeout';
import { dueTimeOf, parseAlertId } from '@/lib/reminders/alertId';
import { type Alert, type Alerts, deriveAlerts, isOpen } from '@/lib/reminders/alerts';
import { nextFireTime } from '@/lib/time/timeOfDay';
import { getItem } from '@/services/items/item.service';
import { listJourneys } from '@/services/journeys/journey.service';
import { isFastLogOn, isPro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import { refreshReminderBlock } from './reminderAccess.service';
import { listReminders } from './reminderFacts.service';
import { forgetEndedStops } from './stopped.service';

/** Both systems drop an alert whose time has passed by the moment it reaches them. */
const MIN_LEAD_MS = 3000;

export function getAlerts(app: AppRuntime): Alerts {
  return deriveAlerts(
    {
      reminders: listReminders(app),
      running: selectRunningLogs(app.db).map((log) => ({
        ...log,
        name: getItem(app, log.itemId).name,
      })),
      journeys: listJourneys(app),
      pausedUntil: app.settings.getState().remindersPausedUntil,
      hidesNames: app.settings.getState().hidesNames,
      isPro: isPro(app),
      isFastLog: isFastLogOn(app),
      uses24h: app.status.getState().uses24h,
    },
    app.now(),
  );
}

/** Makes the system's alerts match the data. An alert that fails holds up no other. */
export async function syncAlerts(app: AppRuntime): Promise<void> {
  const failures: unknown[] = [];
  const carryOn = (step: Promise<void>) => step.catch((error: unknown) => failures.push(error));

  if (app.status.getState().areAlertsInDoubt) {
    doubtScheduledAlerts(app.db);
    await carryOn(refreshReminderBlock(app));
    app.status.setState({ areAlertsInDoubt: failures.length > 0 });
  }

  const alerts = getAlerts(app);
  const scheduled = selectScheduledAlerts(app.db);
  forgetEndedStops(app, alerts);

  // Cancelling comes first, because iOS has only so many places.
  await carryOn(cancelOutdated(app, alerts, [...scheduled.keys()]));
  await carryOn(
    finishAll(alerts.pending.map((alert) => send(app, alerts, alert, scheduled.get(alert.id)))),
  );
  await carryOn(tidyTray(app, alerts));
  if (failures.length > 0) throw failures[0];
}

async function cancelOutdated(
  app: AppRuntime,
  alerts: Alerts,
  scheduledIds: string[],
): Promise<void> {
  const pending = new Set(alerts.pending.map(({ id }) => id));

  // The system may be late with an alert that is due. It stays for a day, if it is still called for.
  function mayStillArrive(id: string): boolean {
    const { firesAt } = parseAlertId(id);
    const lateBy = app.now() - firesAt;
    return lateBy >= 0 && lateBy < millisecondsInDay && isOpen(alerts, id, firesAt);
  }
  const outdated = scheduledIds.filter((id) => !pending.has(id) && !mayStillArrive(id));

  await finishAll(
    outdated.map(async (id) => {
      await inTime(app.device.scheduler.cancel(id));
      forgetScheduledAlert(app.db, id);
    }),
  );
}

async function send(
  app: AppRuntime,
  alerts: Alerts,
  alert: Alert,
  lastSent?: string | null,
): Promise<void> {
  const { id, fireAt, text, actions, urgency } = alert;
  const json = JSON.stringify([fireAt, text, actions, urgency]);
  const earliest = app.now() + MIN_LEAD_MS;
  const isImminent = parseAlertId(id).firesAt < earliest;
  if (json === lastSent) return;
  // Sending an alert again just as it fires could show it twice, or not at all.
  if (lastSent !== undefined && (isImminent || mayBeRunningLate(app, alerts, alert))) return;

  // Noted first, so that the alert can be cancelled even if the app dies during the call.
  recordScheduledAlert(app.db, id, null);
  const result = await inTime(
    app.device.scheduler.schedule(id, isImminent ? earliest : fireAt, text, actions, urgency),
  );
  recordScheduledAlert(app.db, id, json);
  if (result === 'blocked') await refreshReminderBlock(app);
}

/** Without exact alarms, today's showing of a daily alert can still be on its way an hour later. */
function mayBeRunningLate(app: AppRuntime, alerts: Alerts, { id, fireAt }: Alert): boolean {
  if (app.status.getState().reminderBlock !== 'exactAlarms') return false;
  const due = nextFireTime(fireAt, app.now() - millisecondsInHour);
  return due <= app.now() && isOpen(alerts, id, due);
}

/** Leaves the latest alert of each thing that is still unanswered. */
async function tidyTray(app: AppRuntime, alerts: Alerts): Promise<void> {
  const { scheduler } = app.device;
  const shown = (await inTime(scheduler.listShown()))
    .filter(({ id }) => parseAlertId(id).source !== 'notice')
    .sort((a, b) => a.shownAt - b.shownAt);
  const latestIds = new Set(
    new Map(shown.map(({ id }) => [parseAlertId(id).subjectId, id])).values(),
  );

  const spent = shown.filter(
    ({ id, shownAt }) => !latestIds.has(id) || !isOpen(alerts, id, dueTimeOf(id, shownAt)),
  );
  await finishAll(spent.map(({ id }) => inTime(scheduler.dismiss(id))));
}
