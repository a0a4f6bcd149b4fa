import { finishAll } from '@/lib/async/finishAll';
import { backUpIfDue } from '@/services/backups/backup.service';
import { refreshScreens } from '@/services/commit';
import { recordError } from '@/services/errors/errorLog.service';
import { refreshPlan } from '@/services/pro/billing.service';
import { rebuildAlerts } from '@/services/reminders/reminderAccess.service';
import { refreshSleep } from '@/services/sleep/sleep.service';
import { currentDay, dayAt } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';

/** The minute's tick. It runs no query unless the day has turned. */
export function tick(app: AppRuntime): void {
  if (dayAt(app, app.clock.getState()) === currentDay(app)) {
    app.clock.setState(app.now());
  } else {
    refreshScreens(app);
    app.requestFollowUps();
  }
}

/** Runs on launch only: a resume may be the return from the gallery, with a picture to take in. */
export function clearUp(app: AppRuntime): void {
  try {
    app.device.pictures.deleteLeftovers();
  } catch (error) {
    recordError(app, 'Deleting cached pictures failed', error);
  }
}

/** Runs on launch and on every resume. */
export async function wake(app: AppRuntime): Promise<void> {
  // Hermes keeps the zone that it started in.
  const hasMoved = app.device.timeZone() !== app.zoneAtStart;
  if (hasMoved && !app.status.getState().transfer) return app.device.restart();

  app.status.setState(app.device.calendarStyle());
  refreshScreens(app);
  await finishAll([catchUp(app), refreshPlan(app), refreshSleep(app)]).catch((error: unknown) =>
    recordError(app, 'Catching up failed', error),
  );
  await app.settled();
}

/** The part of waking that the background task does too: the due backup, and every alert afresh. */
export async function catchUp(app: AppRuntime): Promise<void> {
  rebuildAlerts(app);
  await backUpIfDue(app);
  await app.settled();
}
