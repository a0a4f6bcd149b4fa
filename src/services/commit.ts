import { claimPress, isPressClaimed } from '@/db/press.queries';
import type { AppRuntime } from '@/types/app.types';
import { forgetSharedReads } from './sharedReads';

/** Makes the screens in view read again, at the present time. */
export function refreshScreens(app: AppRuntime): void {
  app.clock.setState(app.now());
  app.revision.setState((revision) => revision + 1);
}

/** Call it after the records, the settings or the last sleep have changed. */
export function markChanged(app: AppRuntime): void {
  forgetSharedReads(app);
  refreshScreens(app);
  app.requestFollowUps();
}

/**
 * The one write path: runs `write` in a synchronous transaction, then announces the change.
 * A commit inside another joins it, so services combine into all-or-nothing actions.
 */
export function commit<T>(app: AppRuntime, write: () => T): T {
  if (app.db.isInTransactionSync()) return write();

  let result!: T;
  app.db.withTransactionSync(() => {
    result = write();
  });
  markChanged(app);
  return result;
}

/**
 * Commits a press from outside the app, which the system can deliver twice. Null the second time.
 */
export function commitOnce<T>(app: AppRuntime, pressId: string, write: () => T): T | null {
  if (isPressClaimed(app.db, pressId)) return null;
  return commit(app, () => {
    claimPress(app.db, pressId);
    return write();
  });
}
