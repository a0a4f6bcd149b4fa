import { replaceMixParts } from '@/db/list.queries';
import { insertLog, selectLog, updateLog } from '@/db/log.queries';
import { Refusal } from '@/lib/errors/refusal';
import { checkEndsAfterStart, checkNotInFuture } from '@/lib/logs/logTimes';
import { awayOffset, offsetAt } from '@/lib/time/lived';
import { getReadingAt } from '@/services/books/reading.service';
import { commit } from '@/services/commit';
import { getItem } from '@/services/items/item.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { Log, LogChanges, LogDetails, LogRecord, MixPart } from '@/types/log.types';
import { checkNewLog, checkNoOverlap, checkSavedLog } from './logRules.service';

export function getLog(app: AppRuntime, id: string): Log {
  const log = selectLog(app.db, id);
  if (!log) throw new Refusal('That log has been deleted.');
  return log;
}

/** Every log is made here, whatever was pressed. Logging a duration without an end starts it. */
export function logItem(
  app: AppRuntime,
  itemId: string,
  details: LogDetails & Pick<LogChanges, 'unit'> = {},
): Log {
  const item = getItem(app, itemId);
  const id = app.device.newId();
  const now = app.now();
  const { at = now, endAt = null, page = null, unit = item.unit, mix, ...columns } = details;
  const { amount = mix?.length ? null : item.usualAmount, offsetMin = offsetAt(at) } = details;
  checkNotInFuture({ at, endAt }, now);
  checkEndsAfterStart({ at, endAt });
  checkNewLog(app, item, details);

  return commit(app, () => {
    insertLog(app.db, {
      ...columns,
      id,
      itemId,
      at,
      offsetMin,
      amount,
      unit: amount !== null || mix?.length ? unit : null,
      endAt,
      state: stateFor(item, endAt),
      page,
      readNumber: page === null ? null : getReadingAt(app, itemId, at).readNumber,
      cooldownMin: item.cooldownMin,
      countsFrom: item.countsFrom,
      maxLogs: item.maxLogs,
      maxAmount: item.maxAmount,
      createdAt: now,
    });
    const log = finishSaving(app, item, id, mix);
    // A tap starts a duration whatever a wrong clock has done to its last run.
    if (at < now) checkNoOverlap(app, item, log);
    return log;
  });
}

/** For something that was done before it was added. A duration gets no length, and does not run. */
export function logAsDone(app: AppRuntime, item: Item, at: number): Log {
  return logItem(app, item.id, { at, endAt: item.kind === 'duration' ? at : null });
}

export function changeLog(app: AppRuntime, id: string, { mix, ...changes }: LogDetails): Log {
  const saved = getLog(app, id);
  const changed = { ...saved, ...changes };
  const item = getItem(app, saved.itemId);
  const { offsetMin = awayOffset(saved) ?? offsetAt(changed.at) } = changes;
  checkNotInFuture({ at: changes.at, endAt: changes.endAt }, app.now());
  checkEndsAfterStart(changed);

  return commit(app, () => {
    const isMeasured = changed.amount !== null || mix?.length;
    updateLog(app.db, id, {
      ...changes,
      offsetMin,
      state: stateFor(item, changed.endAt),
      unit: isMeasured ? unitFor(item, saved) : saved.unit,
    });
    const log = finishSaving(app, item, id, mix);
    if (log.at !== saved.at || log.endAt !== saved.endAt) checkNoOverlap(app, item, log);
    return log;
  });
}

/** A log keeps the unit that it was measured in. One that never was takes the item's present unit. */
export function unitFor(item: Item, log: LogRecord): string | null {
  return log.amount === null && log.unit === null ? item.unit : log.unit;
}

function stateFor(item: Item, endAt: number | null): Log['state'] {
  return item.kind === 'duration' && endAt === null ? 'running' : 'done';
}

export function finishSaving(
  app: AppRuntime,
  item: Item,
  id: string,
  mix: MixPart[] | undefined,
): Log {
  const log = getLog(app, id);
  checkSavedLog(app, item, log, mix);
  if (mix) replaceMixParts(app.db, log, mix);
  return log;
}

/** Moves the logs whole, so that a finished duration keeps its length, or moves only their ends. */
export function moveLogs(
  app: AppRuntime,
  ids: string[],
  to: number,
  moves: 'at' | 'endAt' = 'at',
): Log[] {
  function move(id: string): Log {
    if (moves === 'endAt') return changeLog(app, id, { endAt: to });
    const { at, endAt } = getLog(app, id);
    return changeLog(app, id, { at: to, endAt: endAt === null ? null : to + endAt - at });
  }
  return commit(app, () => ids.map(move));
}
