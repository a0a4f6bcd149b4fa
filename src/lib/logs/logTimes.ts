import { format } from 'date-fns/format';
import { Refusal } from '@/lib/errors/refusal';
import type { LogRecord } from '@/types/log.types';

/** Takes the times by the names of their form fields. */
export function checkNotInFuture(
  times: Record<string, number | null | undefined>,
  now: number,
): void {
  for (const [field, time] of Object.entries(times)) {
    if ((time ?? now) > now) {
      throw new Refusal('That time is in the future. Pick an earlier one.', field);
    }
  }
}

export function checkEndsAfterStart({ at, endAt }: Pick<LogRecord, 'at' | 'endAt'>): void {
  if (endAt !== null && endAt < at) {
    throw new Refusal('The end can’t be before the start.', 'endAt');
  }
}

/**
 * `at` with the picked date or time. Picking what was already shown changes nothing, which keeps
 * the seconds, and keeps a time in the hour that repeats when the clocks go back.
 */
export function withPicked(at: number, part: 'date' | 'time', picked: Date): number {
  const shown = part === 'date' ? 'yyyy-MM-dd' : 'HH:mm';
  if (format(at, shown) === format(picked, shown)) return at;
  return part === 'date'
    ? new Date(at).setFullYear(picked.getFullYear(), picked.getMonth(), picked.getDate())
    : new Date(at).setHours(picked.getHours(), picked.getMinutes(), 0, 0);
}
