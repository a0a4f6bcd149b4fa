import { selectRunningLog, updateLog } from '@/db/log.queries';
import { Refusal } from '@/lib/errors/refusal';
import { commit } from '@/services/commit';
import type { AppRuntime } from '@/types/app.types';
import type { Log, LogRecord } from '@/types/log.types';
import { changeLog, getLog } from './logging.service';
import type { PutBack } from './removal.service';

export function findRunningLog(app: AppRuntime, itemId: string): LogRecord | null {
  return selectRunningLog(app.db, itemId);
}

export function stopDuration(app: AppRuntime, running: LogRecord): Log {
  // Stop has to work even if the phone's clock was set back since the start.
  const endAt = Math.max(app.now(), running.at);
  commit(app, () => updateLog(app.db, running.id, { state: 'done', endAt }));
  return getLog(app, running.id);
}

/** Undoes a stop. */
export function resumeDuration(app: AppRuntime, logId: string): PutBack {
  const { itemId, endAt } = getLog(app, logId);
  if (findRunningLog(app, itemId)) {
    throw new Refusal('It has been started again since. Stop that one first.');
  }
  changeLog(app, logId, { endAt: null });
  return () => changeLog(app, logId, { endAt });
}
