import { Refusal } from '@/lib/errors/refusal';
import { MAX_MINUTES } from '@/lib/limits';
import { decimalToText, parseDecimal } from '@/lib/text/numbers';
import { countOf } from '@/lib/text/text';

export const MINUTES_IN = { minute: 1, hour: 60, day: 1440, week: 7 * 1440, month: 30 * 1440 };

export type IntervalUnit = keyof typeof MINUTES_IN;

/** A length of time as a form holds it. */
export interface IntervalDraft {
  amount: string;
  unit: IntervalUnit;
}

/** In whole minutes. Null when nothing was typed. */
export function parseOptionalInterval(
  { amount, unit }: IntervalDraft,
  field: string,
): number | null {
  const count = parseDecimal(amount, field);
  const minutes = Math.round((count ?? 0) * MINUTES_IN[unit]);
  if (minutes > MAX_MINUTES) throw new Refusal('Enter at most 60 months.', field);
  return minutes || null;
}

export function parseInterval(draft: IntervalDraft, field: string): number {
  const minutes = parseOptionalInterval(draft, field);
  if (minutes === null) throw new Refusal('Enter at least 1 minute.', field);
  return minutes;
}

/** The largest unit that needs no fraction, except that 150 minutes are 2.5 hours. */
function fittingUnit(minutes: number): IntervalUnit {
  const whole = (['month', 'week', 'day'] as const).find(
    (unit) => minutes % MINUTES_IN[unit] === 0,
  );
  return whole ?? (minutes >= 60 && minutes % 15 === 0 ? 'hour' : 'minute');
}

export function toIntervalDraft(
  minutes: number | null,
  typedIn?: IntervalUnit | null,
): IntervalDraft {
  if (minutes === null) return { amount: '', unit: 'hour' };
  const unit = typedIn ?? fittingUnit(minutes);
  return { amount: decimalToText(Number((minutes / MINUTES_IN[unit]).toFixed(5))), unit };
}

/** "45 minutes", "2 weeks". */
export function formatInterval(minutes: number, typedIn?: IntervalUnit | null): string {
  const { amount, unit } = toIntervalDraft(minutes, typedIn);
  return countOf(Number(amount), unit);
}
