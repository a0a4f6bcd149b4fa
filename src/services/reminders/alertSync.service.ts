import { millisecondsInHour } from 'date-fns/constants';
import {
  doubtScheduledAlerts,
  forgetScheduledAlert,
  recordScheduledAlert,
  selectScheduledAlerts,
} from '@/db/alert.queries';
import { selectRunningLogs } from '@/db/log.queries';
import { isAtOrAfter } from '@/lib/collections';
import { parseAlertId } from '@/lib/reminders/alertId';
import { type Alert, type Alerts, deriveAlerts } from '@/lib/reminders/alerts';
import { nextFireTime } from '@/lib/time/timeOfDay';
import { getItem } from '@/services/items/item.service';
import { listJourneys } from '@/services/journeys/journey.service';
import { isFastLogOn, isPro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import { refreshReminderBlock } from './reminderAccess.service';
import { listReminders } from './reminderFacts.service';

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
      isPro: isPro(app),
      isFastLog: isFastLogOn(app),
      uses24h: app.status.getState().uses24h,
    },
    app.now(),
  );
}

/** Makes the system's alerts match the data, touching only what differs. */
export async function syncAlerts(app: AppRuntime): Promise<void> {
  if (app.status.getState().areAlertsInDoubt) {
    await refreshReminderBlock(app);
    doubtScheduledAlerts(app.db);
    app.status.setState({ areAlertsInDoubt: false });
  }

  const alerts = getAlerts(app);
  const scheduled = selectScheduledAlerts(app.db);

  await cancelOutdated(app, alerts, [...scheduled.keys()]);
  for (const alert of alerts.pending) await send(app, alert, scheduled.get(alert.id));
  await clearAnsweredFromTray(app, alerts);
}

async function cancelOutdated(
  app: AppRuntime,
  alerts: Alerts,
  scheduledIds: string[],
): Promise<void> {
  const pending = new Set(alerts.pending.map(({ id }) => id));
  const current = new Set(alerts.current.map(({ id }) => id));

  for (const id of scheduledIds) {
    // The system may be late with an alert that is due. It stays for as long as it is called for.
    const mayStillArrive = current.has(id) && parseAlertId(id).firesAt <= app.now();
    if (pending.has(id) || mayStillArrive) continue;
    await app.device.scheduler.cancel(id);
    forgetScheduledAlert(app.db, id);
  }
}

async function send(app: AppRuntime, alert: Alert, lastSent?: string | null): Promise<void> {
  const { id, fireAt, text, actions } = alert;
  const json = JSON.stringify([fireAt, text, actions]);
  const earliest = app.now() + MIN_LEAD_MS;
  const isImminent = parseAlertId(id).firesAt < earliest;
  if (json === lastSent) return;
  // Sending an alert again just as it fires could show it twice, or not at all.
  if (lastSent !== undefined && (isImminent || mayBeRunningLate(app, alert))) return;

  // Noted first, so that the alert can be cancelled even if the app dies during the call.
  recordScheduledAlert(app.db, id, null);
  const result = await app.device.scheduler.schedule(
    id,
    isImminent ? earliest : fireAt,
    text,
    actions,
  );
  recordScheduledAlert(app.db, id, json);
  if (result === 'blocked') await refreshReminderBlock(app);
}

/** Without exact alarms, today's showing of a daily alert can still be on its way an hour later. */
function mayBeRunningLate(app: AppRuntime, { fireAt, answeredAt }: Alert): boolean {
  if (app.status.getState().reminderBlock !== 'exactAlarms') return false;
  const due = nextFireTime(fireAt, app.now() - millisecondsInHour);
  return due <= app.now() && !isAtOrAfter(answeredAt, due);
}

async function clearAnsweredFromTray(app: AppRuntime, alerts: Alerts): Promise<void> {
  for (const { id, shownAt } of await app.device.scheduler.listShown()) {
    const alert = alerts.current.find((candidate) => candidate.id === id);
    const isAnswered = !alert || isAtOrAfter(alert.answeredAt, shownAt);
    if (isAnswered && parseAlertId(id).source !== 'notice') await app.device.scheduler.dismiss(id);
  }
}
