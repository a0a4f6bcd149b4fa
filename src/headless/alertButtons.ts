import { whenWritable } from '@/services/backups/transfer.service';
import { respondToAlert } from '@/services/reminders/alertResponse.service';
import { notifyNotSaved } from '@/services/reminders/notice.service';
import type { AppRuntime } from '@/types/app.types';

export function handleAlertButtons(app: AppRuntime): void {
  app.device.scheduler.onResponse(async (response) => {
    try {
      const screenRequest = await whenWritable(app, () => respondToAlert(app, response));
      if (screenRequest) app.status.setState({ screenRequest });
    } catch (error) {
      // The alert stays in the tray, to be pressed again.
      return notifyNotSaved(app, error);
    }
    // With no screen, the system ends the app as soon as this resolves.
    await Promise.all([app.device.scheduler.dismiss(response.alertId), app.settled()]);
  });
}
