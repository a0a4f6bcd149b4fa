import { inTime } from '@/lib/async/timeout';
import { alertId } from '@/lib/reminders/alertId';
import { recordError } from '@/services/errors/errorLog.service';
import type { AppRuntime } from '@/types/app.types';
import type { AlertText } from '@/types/scheduler.types';

// One-off notifications, which follow from no data, so `deriveAlerts` knows nothing of them.

export const NOTICE_DELAY_SECONDS = 5;

function sendNotice(app: AppRuntime, text: AlertText) {
  const fireAt = app.now() + NOTICE_DELAY_SECONDS * 1000;
  return inTime(
    app.device.scheduler.schedule(alertId('notice', 'latest', 0), fireAt, text, 'none'),
  );
}

export function sendTestAlert(app: AppRuntime): Promise<'scheduled' | 'blocked'> {
  return sendNotice(app, { title: 'Awhile', body: 'This is how a reminder arrives.' });
}

/** For a press outside the app, where there is no screen to report a failed write. */
export async function notifyNotSaved(app: AppRuntime, error: unknown): Promise<void> {
  recordError(app, 'A press outside the app wasn’t saved', error);
  await sendNotice(app, { title: 'That wasn’t saved', body: 'Open Awhile and try again.' });
}
