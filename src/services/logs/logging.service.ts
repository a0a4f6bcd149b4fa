import { deleteLogs, insertLog, selectLog, updateLog } from '@/db/log.queries';
import { Refusal } from '@/lib/errors/refusal';
import { checkEndsAfterStart, checkNotInFuture } from '@/lib/logs/logTimes';
import { checkPageOrder } from '@/services/books/reading.service';
import { commit } from '@/services/commit';
import { getItem } from '@/services/items/item.service';
import type { AppRuntime } from '@/types/app.types';
import type { Log, LogChanges } from '@/types/log.types';

export function getLog(app: AppRuntime, id: string): Log {
  const log = selectLog(app.db, id);
  if (!log) throw new Refusal('That log has been deleted.');
  return log;
}

/** Every log is made here, whatever was pressed. Logging a duration without an end starts it. */
export function logItem(app: AppRuntime, itemId: string, details: LogChanges = {}): Log {
  const item = getItem(app, itemId);
  const id = app.device.newId();
  const now = app.now();
  const { at = now, endAt = null } = details;
  checkNotInFuture({ at, endAt }, now);
  checkEndsAfterStart({ at, endAt });

  return commit(app, () => {
    insertLog(app.db, {
      ...details,
      id,
      itemId,
      at,
      state: item.kind === 'duration' && endAt === null ? 'running' : 'done',
      cooldownMin: item.cooldownMin,
      createdAt: now,
    });
    return getLog(app, id);
  });
}

export function changeLog(app: AppRuntime, id: string, changes: LogChanges): Log {
  const changed = { ...getLog(app, id), ...changes };
  checkNotInFuture({ at: changes.at, endAt: changes.endAt }, app.now());
  checkEndsAfterStart(changed);
  checkPageOrder(app, changed);

  return commit(app, () => {
    updateLog(app.db, id, changes);
    return getLog(app, id);
  });
}

export function moveLogs(app: AppRuntime, ids: string[], at: number): Log[] {
  return commit(app, () => ids.map((id) => changeLog(app, id, { at })));
}

export function removeLogs(app: AppRuntime, ids: string[]): void {
  commit(app, () => deleteLogs(app.db, ids));
}
