import { claimPress, isPressClaimed } from '@/db/press.queries';
import type { AppRuntime } from '@/types/app.types';

/** Makes the screens in view read again, and starts the follow-ups. */
export function markChanged(app: AppRuntime): void {
  app.changes.setState((count) => count + 1);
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
