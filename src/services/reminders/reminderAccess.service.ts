import { inTime } from '@/lib/async/timeout';
import type { AppRuntime } from '@/types/app.types';
import type { ReminderBlock } from '@/types/scheduler.types';

export async function refreshReminderBlock(app: AppRuntime): Promise<void> {
  const state = await inTime(app.device.scheduler.permissionState());
  app.status.setState({ reminderBlock: state === 'granted' ? null : state });
}

/**
 * Has every pending alert scheduled afresh. A force stop or a permission change erases alarms that
 * the system goes on listing, so there is no telling which are left.
 */
export function rebuildAlerts(app: AppRuntime): void {
  app.status.setState({ areAlertsInDoubt: true });
  app.requestFollowUps();
}

/** For a database that knows nothing of the alerts that the system holds. */
export async function replaceAlerts(app: AppRuntime): Promise<void> {
  await inTime(app.device.scheduler.cancelAll()).finally(() => rebuildAlerts(app));
}

/** Asks if the system still lets us, and otherwise opens the page where the block is lifted. */
export async function fixReminderBlock(app: AppRuntime, block: ReminderBlock): Promise<void> {
  const { scheduler } = app.device;
  if (block === 'notifications') await scheduler.requestPermission();
  if ((await scheduler.permissionState()) === block) await scheduler.openSettings(block);
  rebuildAlerts(app);
}
