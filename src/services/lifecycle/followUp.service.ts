import { hasOwnData } from '@/services/backups/recovery.service';
import { recordError } from '@/services/errors/errorLog.service';
import { deleteDiscardedPhotos } from '@/services/photos/photoFiles.service';
import { syncAlerts } from '@/services/reminders/alertSync.service';
import { syncWidgets } from '@/services/widgets/widget.service';
import type { AppRuntime, FollowUp } from '@/types/app.types';

const FOLLOW_UPS: [FollowUp, (app: AppRuntime) => Promise<void> | void][] = [
  ['reminders', syncAlerts],
  ['widgets', syncWidgets],
  ['photos', deleteDiscardedPhotos],
];

/**
 * Brings everything outside the database up to date with it. The change is already saved, so a
 * failure loses nothing: Today reports it, and the next change tries again.
 */
export async function runFollowUps(app: AppRuntime): Promise<void> {
  // An import asks for them again when its transaction has ended.
  if (!hasOwnData(app) || app.db.isInTransactionSync()) return;
  const failedFollowUps: FollowUp[] = [];
  await Promise.all(
    FOLLOW_UPS.map(async ([name, run]) => {
      try {
        await run(app);
      } catch (error) {
        recordError(app, `Updating ${name} failed`, error);
        failedFollowUps.push(name);
      }
    }),
  );
  app.status.setState({ failedFollowUps });
}
