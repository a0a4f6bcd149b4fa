import {
  deleteReminder,
  insertReminder,
  selectReminders,
  updateReminder,
} from '@/db/reminder.queries';
import { Refusal } from '@/lib/errors/refusal';
import { PRO_REMINDERS } from '@/lib/pro/features';
import {
  parseReminderDraft,
  type ReminderDraft,
  toReminderDraft,
} from '@/lib/reminders/reminderDraft';
import { commit } from '@/services/commit';
import { findGroup } from '@/services/groups/group.service';
import { findItem } from '@/services/items/item.service';
import { requirePro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { Group, Item } from '@/types/item.types';
import type {
  Reminder,
  ReminderFacts,
  ReminderOwner,
  ReminderSettings,
} from '@/types/reminder.types';
import { withFacts } from './reminderFacts.service';

/** Whose reminder it is, and its id unless it is new. */
export type ReminderTarget = ReminderOwner & { reminderId: string | null };

export function findReminder(app: AppRuntime, id: string | null): Reminder | undefined {
  return selectReminders(app.db).find((reminder) => reminder.id === id);
}

export function getReminderDraft(app: AppRuntime, target: ReminderTarget): ReminderDraft {
  const saved = findReminder(app, target.reminderId);
  return toReminderDraft(saved ?? { type: target.itemId === null ? 'groupSilence' : 'afterLast' });
}

/** Null once the reminder, or its item or group, has been deleted. */
export function findReminderOwner(app: AppRuntime, target: ReminderTarget): Item | Group | null {
  if (target.reminderId !== null && !findReminder(app, target.reminderId)) return null;
  return findItem(app, target.itemId) ?? findGroup(app, target.groupId);
}

/** Returns the reminder's id. What was set with Pro can stay as it is on the free plan. */
export function saveReminder(
  app: AppRuntime,
  target: ReminderTarget,
  draft: ReminderDraft,
): string {
  const saved = findReminder(app, target.reminderId);
  const reminder = applyDraft(app, target, draft);
  const proKind = PRO_REMINDERS[reminder.type];
  if (proKind && reminder.type !== saved?.type) requirePro(app, proKind);
  if (reminder.text !== null && reminder.text !== saved?.text) requirePro(app, 'reminderText');

  commit(app, () => (saved ? updateReminder(app.db, reminder) : insertReminder(app.db, reminder)));
  return reminder.id;
}

/**
 * The reminder as it would be if the draft were saved now. Undefined while the draft breaks a rule.
 */
export function previewReminder(
  app: AppRuntime,
  target: ReminderTarget,
  draft: ReminderDraft,
): ReminderFacts | undefined {
  try {
    return withFacts(app, [applyDraft(app, target, draft)])[0];
  } catch (error) {
    if (error instanceof Refusal) return undefined;
    throw error;
  }
}

export function removeReminder(app: AppRuntime, id: string): void {
  commit(app, () => deleteReminder(app.db, id));
}

function applyDraft(
  app: AppRuntime,
  { reminderId, itemId, groupId }: ReminderTarget,
  draft: ReminderDraft,
): Reminder {
  const saved = findReminder(app, reminderId);
  const settings = parseReminderDraft(draft);
  if (saved && goesOn(saved, settings)) return { ...saved, ...settings };
  return {
    itemId,
    groupId,
    ...settings,
    id: saved?.id ?? app.device.newId(),
    enabledAt: app.now(),
    snoozedAt: null,
    snoozedUntil: null,
    skippedAt: null,
  };
}

/** Otherwise it starts afresh, so that a daily time that is moved back has not been missed. */
function goesOn(saved: Reminder, { type, timeOfDay }: ReminderSettings): boolean {
  return (
    saved.enabled && saved.type === type && (type !== 'dailyAt' || saved.timeOfDay === timeOfDay)
  );
}
