import type { LogRecord } from '@/types/log.types';
import { Refusal } from './errors';

type Times = Pick<LogRecord, 'at' | 'endAt'>;

export function checkNotInFuture(times: Partial<Times>, now: number): void {
  for (const field of ['at', 'endAt'] as const) {
    if ((times[field] ?? now) > now) {
      throw new Refusal('That time is in the future. Pick an earlier one.', field);
    }
  }
}

export function checkEndsAfterStart({ at, endAt }: Times): void {
  if (endAt !== null && endAt < at)
    throw new Refusal('The end can’t be before the start.', 'endAt');
}
