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
