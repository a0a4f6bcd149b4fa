import { millisecondsInMinute } from 'date-fns/constants';
import type { AppRuntime } from '@/types/app.types';

type Read<T> = (app: AppRuntime) => T;

const kept = new WeakMap<AppRuntime, { minute: number; values: Map<Read<unknown>, unknown> }>();

/**
 * For a read that the screens, the reminders and the widget all need after a change. They share one
 * result, which none may alter, until the data or the minute changes.
 */
export function sharedRead<T>(read: Read<T>): Read<T> {
  return (app) => {
    if (app.db.isInTransactionSync()) return read(app);

    const minute = Math.floor(app.now() / millisecondsInMinute);
    const last = kept.get(app);
    const values = last?.minute === minute ? last.values : new Map<Read<unknown>, unknown>();
    kept.set(app, { minute, values });
    if (!values.has(read)) values.set(read, read(app));
    return values.get(read) as T;
  };
}

export function forgetSharedReads(app: AppRuntime): void {
  kept.delete(app);
}
