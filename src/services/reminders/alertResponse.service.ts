import { selectLog } from '@/db/log.queries';
import { parseAlertId } from '@/lib/reminders/alertId';
import { SNOOZE_MS } from '@/lib/reminders/later';
import { commitOnce } from '@/services/commit';
import { findItemState, logsInOneTap } from '@/services/items/itemState.service';
import { stopDuration } from '@/services/logs/duration.service';
import { changeLog, logItem } from '@/services/logs/logging.service';
import { isFastLogOn } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { ScreenRequest } from '@/types/reminder.types';
import type { AlertResponse } from '@/types/scheduler.types';
import { putOffReminder, skipReminder } from './putOff.service';
import { findReminder } from './reminder.service';

type Action = AlertResponse['action'];

/**
 * Does what the press asks, once however often it is delivered, and says what screens should do.
 */
export function respondToAlert(
  app: AppRuntime,
  { alertId, shownAt, action }: AlertResponse,
): ScreenRequest | null {
  const { source, subjectId } = parseAlertId(alertId);

  return commitOnce(app, `${alertId}/${shownAt}/${action}`, () => {
    if (source === 'reminder') return respondToReminder(app, subjectId, action);
    if (source === 'running') return respondToStillRunning(app, subjectId, action);
    return source === 'journey' ? { kind: 'openJourney', id: subjectId } : null;
  });
}

function respondToReminder(app: AppRuntime, id: string, action: Action): ScreenRequest | null {
  if (action === 'snooze') putOffReminder(app, id, app.now() + SNOOZE_MS);
  if (action === 'skip') skipReminder(app, id);
  if (action === 'snooze' || action === 'skip') return null;

  const { itemId, groupId } = findReminder(app, id) ?? {};
  if (groupId) return { kind: 'pickFromGroup', id };
  if (!itemId) return null;
  return action === 'open' ? { kind: 'openItem', id: itemId } : logFromAlert(app, itemId);
}

function logFromAlert(app: AppRuntime, itemId: string): ScreenRequest | null {
  const activity = findItemState(app, itemId);
  if (!activity || activity.runningSince !== null) return { kind: 'openToday' };
  if (!logsInOneTap(activity)) return { kind: 'tapItem', id: itemId };

  const log = logItem(app, itemId);
  const staysShut = isFastLogOn(app) && app.device.platform === 'android';
  return staysShut ? null : { kind: 'announceLog', id: log.id };
}

function respondToStillRunning(
  app: AppRuntime,
  logId: string,
  action: Action,
): ScreenRequest | null {
  const log = selectLog(app.db, logId);
  if (action === 'open') return { kind: 'openToday' };
  if (log?.state !== 'running') return null;

  if (action === 'stop') stopDuration(app, log);
  else changeLog(app, logId, { keptAt: app.now() });
  return null;
}
