import { Refusal } from '@/lib/errors/refusal';
import { MAX_MINUTES } from '@/lib/limits';
import { parseDecimal } from '@/lib/text/numbers';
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

/** In the largest unit that needs no fraction. */
export function toIntervalDraft(minutes: number | null): IntervalDraft {
  if (minutes === null) return { amount: '', unit: 'hour' };
  const larger = ['month', 'week', 'day', 'hour'] as const;
  const unit = larger.find((candidate) => minutes % MINUTES_IN[candidate] === 0) ?? 'minute';
  return { amount: String(minutes / MINUTES_IN[unit]), unit };
}

/** "90 minutes", "2 weeks". */
export function formatInterval(minutes: number): string {
  const { amount, unit } = toIntervalDraft(minutes);
  return countOf(Number(amount), unit);
}
