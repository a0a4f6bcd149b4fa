import { Refusal } from '@/lib/errors/refusal';
import { MAX_REMINDER_TEXT_LENGTH, MAX_REPEAT_MINUTES } from '@/lib/limits';
import { parseWholeNumber } from '@/lib/text/numbers';
import { parseOptionalText } from '@/lib/text/text';
import {
  type IntervalDraft,
  MINUTES_IN,
  parseInterval,
  toIntervalDraft,
} from '@/lib/time/interval';
import type { ReminderSettings, ReminderType } from '@/types/reminder.types';
import { MORNING } from './rounds';

/** A reminder as its sheet holds it. A choice that is switched off keeps its values. */
export interface ReminderDraft {
  type: ReminderType;
  enabled: boolean;
  interval: IntervalDraft;
  /** For a long interval: whether it arrives at `timeOfDay`, or to the minute. */
  hasTimeOfDay: boolean;
  timeOfDay: string;
  keepsAsking: boolean;
  isImportant: boolean;
  repeats: boolean;
  repeatMin: string;
  isQuiet: boolean;
  quietFrom: string;
  quietTo: string;
  restAtGoal: boolean;
  resetBy: string[] | null;
  text: string;
}

/** From three days, an interval can arrive at a time of day. */
export const isLongInterval = (minutes?: number | null) => (minutes ?? 0) >= 3 * MINUTES_IN.day;

/** Whatever `settings` lacks gets the value that a new reminder starts with. */
export function toReminderDraft(
  settings: Partial<ReminderSettings> & { type: ReminderType },
): ReminderDraft {
  return {
    type: settings.type,
    enabled: settings.enabled ?? true,
    interval: toIntervalDraft(settings.minutes ?? 4 * 60, settings.intervalUnit),
    hasTimeOfDay: settings.timeOfDay !== null || !isLongInterval(settings.minutes),
    timeOfDay: settings.timeOfDay ?? MORNING,
    keepsAsking: settings.keepsAsking ?? true,
    isImportant: settings.isImportant ?? false,
    repeats: Boolean(settings.repeatMin),
    repeatMin: String(settings.repeatMin ?? 10),
    isQuiet: Boolean(settings.quietFrom),
    quietFrom: settings.quietFrom ?? '22:00',
    quietTo: settings.quietTo ?? '07:00',
    restAtGoal: settings.restAtGoal ?? false,
    resetBy: settings.resetBy ?? null,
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
  if (draft.resetBy?.length === 0) throw new Refusal('Tick at least one item.', 'resetBy');
  const minutes = isDaily ? null : parseInterval(draft.interval, 'interval');

  return {
    type: draft.type,
    enabled: draft.enabled,
    minutes,
    intervalUnit: isDaily ? null : draft.interval.unit,
    timeOfDay: isDaily || (draft.hasTimeOfDay && isLongInterval(minutes)) ? draft.timeOfDay : null,
    keepsAsking: draft.keepsAsking || isDaily,
    isImportant: draft.isImportant,
    repeatMin: repeats
      ? parseWholeNumber(draft.repeatMin, 1, MAX_REPEAT_MINUTES, 'repeatMin')
      : null,
    quietFrom: isQuiet ? draft.quietFrom : null,
    quietTo: isQuiet ? draft.quietTo : null,
    restAtGoal: draft.restAtGoal && draft.type === 'afterLast',
    resetBy: draft.resetBy,
    text: parseOptionalText(draft.text, MAX_REMINDER_TEXT_LENGTH, 'text'),
  };
}
