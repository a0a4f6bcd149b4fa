import { selectRunningLog, updateLog } from '@/db/log.queries';
import { Refusal } from '@/lib/errors/refusal';
import { commit } from '@/services/commit';
import type { AppRuntime } from '@/types/app.types';
import type { Log, LogRecord } from '@/types/log.types';
import { changeLog, getLog } from './logging.service';

export function findRunningLog(app: AppRuntime, itemId: string): LogRecord | null {
  return selectRunningLog(app.db, itemId);
}

export function stopDuration(app: AppRuntime, running: LogRecord): Log {
  // Stop has to work even if the phone's clock was set back since the start.
  const endAt = Math.max(app.now(), running.at);
  commit(app, () => updateLog(app.db, running.id, { state: 'done', endAt }));
  return getLog(app, running.id);
}

export function resumeDuration(app: AppRuntime, logId: string): Log {
  if (findRunningLog(app, getLog(app, logId).itemId)) {
    throw new Refusal('It has been started again since. Stop that one first.');
  }
  return changeLog(app, logId, { endAt: null });
}
