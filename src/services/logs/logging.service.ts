import { replaceMixParts } from '@/db/list.queries';
import { deleteLogs, insertLog, selectLog, updateLog } from '@/db/log.queries';
import { Refusal } from '@/lib/errors/refusal';
import { checkEndsAfterStart, checkNotInFuture } from '@/lib/logs/logTimes';
import { getReadingAt } from '@/services/books/reading.service';
import { commit } from '@/services/commit';
import { getItem } from '@/services/items/item.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { Log, LogDetails, MixPart } from '@/types/log.types';
import { checkNewLog, checkSavedLog } from './logRules.service';

export function getLog(app: AppRuntime, id: string): Log {
  const log = selectLog(app.db, id);
  if (!log) throw new Refusal('That log has been deleted.');
  return log;
}

/** Every log is made here, whatever was pressed. Logging a duration without an end starts it. */
export function logItem(app: AppRuntime, itemId: string, details: LogDetails = {}): Log {
  const item = getItem(app, itemId);
  const id = app.device.newId();
  const now = app.now();
  const { at = now, endAt = null, page = null, mix, ...columns } = details;
  checkNotInFuture({ at, endAt }, now);
  checkEndsAfterStart({ at, endAt });
  checkNewLog(app, item, details);

  return commit(app, () => {
    insertLog(app.db, {
      ...columns,
      id,
      itemId,
      at,
      endAt,
      state: stateFor(item, endAt),
      page,
      readNumber: page === null ? null : getReadingAt(app, itemId, at).readNumber,
      cooldownMin: item.cooldownMin,
      createdAt: now,
    });
    return finishSaving(app, item, id, mix);
  });
}

export function changeLog(app: AppRuntime, id: string, { mix, ...changes }: LogDetails): Log {
  const changed = { ...getLog(app, id), ...changes };
  const item = getItem(app, changed.itemId);
  checkNotInFuture({ at: changes.at, endAt: changes.endAt }, app.now());
  checkEndsAfterStart(changed);

  return commit(app, () => {
    updateLog(app.db, id, { ...changes, state: stateFor(item, changed.endAt) });
    return finishSaving(app, item, id, mix);
  });
}

function stateFor(item: Item, endAt: number | null): Log['state'] {
  return item.kind === 'duration' && endAt === null ? 'running' : 'done';
}

function finishSaving(app: AppRuntime, item: Item, id: string, mix: MixPart[] | undefined): Log {
  const log = getLog(app, id);
  checkSavedLog(app, item, log, mix);
  if (mix) replaceMixParts(app.db, log, mix);
  return log;
}

export function moveLogs(app: AppRuntime, ids: string[], at: number): Log[] {
  return commit(app, () => ids.map((id) => changeLog(app, id, { at })));
}

export function removeLogs(app: AppRuntime, ids: string[]): void {
  commit(app, () => deleteLogs(app.db, ids));
}
