import { whenWritable } from '@/services/backups/transfer.service';
import { notifyNotSaved } from '@/services/reminders/notice.service';
import { logWidgetPress } from '@/services/widgets/widget.service';
import type { AppRuntime } from '@/types/app.types';

export function handleWidgetTaps(app: AppRuntime): void {
  app.device.widgets.onWake(async (press) => {
    try {
      if (press) await whenWritable(app, () => logWidgetPress(app, press));
    } catch (error) {
      await notifyNotSaved(app, error);
    }
    app.requestFollowUps();
    await app.settled();
  });
}
