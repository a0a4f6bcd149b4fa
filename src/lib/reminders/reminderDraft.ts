import { Refusal } from '@/lib/errors/refusal';
import { MAX_REMINDER_TEXT_LENGTH, MAX_REPEAT_MINUTES } from '@/lib/limits';
import { parseWholeNumber } from '@/lib/text/numbers';
import { parseOptionalText } from '@/lib/text/text';
import { type IntervalDraft, parseInterval, toIntervalDraft } from '@/lib/time/interval';
import type { ReminderSettings, ReminderType } from '@/types/reminder.types';

/** A reminder as its sheet holds it. A choice that is switched off keeps its values. */
export interface ReminderDraft {
  type: ReminderType;
  enabled: boolean;
  interval: IntervalDraft;
  timeOfDay: string;
  repeats: boolean;
  repeatMin: string;
  isQuiet: boolean;
  quietFrom: string;
  quietTo: string;
  restAtGoal: boolean;
  text: string;
}

/** Whatever `settings` lacks gets the value that a new reminder starts with. */
export function toReminderDraft(
  settings: Partial<ReminderSettings> & { type: ReminderType },
): ReminderDraft {
  return {
    type: settings.type,
    enabled: settings.enabled ?? true,
    interval: toIntervalDraft(settings.minutes ?? 4 * 60),
    timeOfDay: settings.timeOfDay ?? '09:00',
    repeats: Boolean(settings.repeatMin),
    repeatMin: String(settings.repeatMin ?? 10),
    isQuiet: Boolean(settings.quietFrom),
    quietFrom: settings.quietFrom ?? '22:00',
    quietTo: settings.quietTo ?? '07:00',
    restAtGoal: settings.restAtGoal ?? false,
    text: settings.text ?? '',
  };
}

export function parseReminderDraft(draft: ReminderDraft): ReminderSettings {
  const isDaily = draft.type === 'dailyAt';
  const isQuiet = draft.isQuiet && !isDaily;
  const repeats = draft.repeats && !isDaily;
  if (isQuiet && draft.quietFrom === draft.quietTo) {
    throw new Refusal('Quiet hours can’t start and end at the same time.', 'quietTo');
  }

  return {
    type: draft.type,
    enabled: draft.enabled,
    minutes: isDaily ? null : parseInterval(draft.interval, 'interval'),
    timeOfDay: isDaily ? draft.timeOfDay : null,
    repeatMin: repeats
      ? parseWholeNumber(draft.repeatMin, 1, MAX_REPEAT_MINUTES, 'repeatMin')
      : null,
    quietFrom: isQuiet ? draft.quietFrom : null,
    quietTo: isQuiet ? draft.quietTo : null,
    restAtGoal: draft.restAtGoal && draft.type === 'afterLast',
    text: parseOptionalText(draft.text, MAX_REMINDER_TEXT_LENGTH, 'text'),
  };
}
