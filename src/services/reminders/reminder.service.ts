import {
  deleteReminder,
  insertReminder,
  selectReminders,
  updateReminder,
} from '@/db/reminder.queries';
import { Refusal } from '@/lib/errors/refusal';
import { PRO_REMINDERS } from '@/lib/pro/features';
import { parseReminderDraft, type ReminderDraft } from '@/lib/reminders/reminderDraft';
import { commit } from '@/services/commit';
import { requirePro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { Reminder, ReminderFacts, ReminderOwner } from '@/types/reminder.types';
import { withFacts } from './reminderFacts.service';

/** Whose reminder it is, and its id unless it is new. */
export type ReminderTarget = ReminderOwner & { id?: string };

export function findReminder(app: AppRuntime, id: string | undefined): Reminder | undefined {
  return selectReminders(app.db).find((reminder) => reminder.id === id);
}

/** Returns the reminder's id. What was set with Pro can stay as it is on the free plan. */
export function saveReminder(
  app: AppRuntime,
  target: ReminderTarget,
  draft: ReminderDraft,
): string {
  const saved = findReminder(app, target.id);
  const reminder = applyDraft(app, target, draft);
  const proKind = PRO_REMINDERS[reminder.type];
  if (proKind && reminder.type !== saved?.type) requirePro(app, proKind);
  if (reminder.text !== null && reminder.text !== saved?.text) requirePro(app, 'reminderText');

  commit(app, () =>
    saved ? updateReminder(app.db, saved.id, reminder) : insertReminder(app.db, reminder),
  );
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

export function snoozeReminder(app: AppRuntime, id: string): void {
  commit(app, () => updateReminder(app.db, id, { snoozedAt: app.now() }));
}

export function removeReminder(app: AppRuntime, id: string): void {
  commit(app, () => deleteReminder(app.db, id));
}

function applyDraft(
  app: AppRuntime,
  { id, itemId, groupId }: ReminderTarget,
  draft: ReminderDraft,
): Reminder {
  const saved = findReminder(app, id);
  return {
    itemId,
    groupId,
    ...parseReminderDraft(draft),
    id: saved?.id ?? app.device.newId(),
    enabledAt: saved?.enabled ? saved.enabledAt : app.now(),
    snoozedAt: saved?.snoozedAt ?? null,
  };
}
