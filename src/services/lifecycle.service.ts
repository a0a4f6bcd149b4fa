import type { AppRuntime } from '@/types/app.types';
import { backUpIfDue } from './backup.service';
import { refreshPlan } from './billing.service';
import { markChanged } from './commit';
import { currentDay, dayAt } from './day.service';
import { rebuildAlerts } from './reminderAccess.service';
import { refreshSleep } from './sleep.service';

/** The minute's tick. It runs no query unless the day has turned. */
export function tick(app: AppRuntime): void {
  if (dayAt(app, app.clock.getState()) === currentDay(app)) app.clock.setState(app.now());
  else markChanged(app);
}

/** Runs on launch only: a resume may be the return from the gallery, with a picture to take in. */
export async function clearUp(app: AppRuntime): Promise<void> {
  app.device.pictures.deleteLeftovers();
}

/** Runs on launch and on every resume. */
export async function wake(app: AppRuntime): Promise<void> {
  app.status.setState(app.device.calendarStyle());
  await Promise.all([catchUp(app), refreshPlan(app), refreshSleep(app)]);
  await app.settled();
}

/** The part of waking that the background task does too: the due backup, and every alert afresh. */
export async function catchUp(app: AppRuntime): Promise<void> {
  rebuildAlerts(app);
  await backUpIfDue(app);
  await app.settled();
}
