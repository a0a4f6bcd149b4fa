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
