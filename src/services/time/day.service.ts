import { dayOf, dayStart } from '@/lib/time/day';
import { livedDay, livedRange } from '@/lib/time/lived';
import type { AppRuntime } from '@/types/app.types';
import type { Day, LocalRange, LocalTime } from '@/types/time.types';

// lib/time, with the user's "My day starts at" filled in.

export function dayStartHour(app: AppRuntime): number {
  return app.settings.getState().dayStartHour;
}

export function dayAt(app: AppRuntime, at: number): Day {
  return dayOf(at, dayStartHour(app));
}

export function currentDay(app: AppRuntime): Day {
  return dayAt(app, app.now());
}

export function rangeOfDay(app: AppRuntime, day: Day): LocalRange {
  return livedRange(day, dayStartHour(app));
}

/** Both days included. */
export function rangeOfDays(app: AppRuntime, first: Day, last: Day): LocalRange {
  return { from: rangeOfDay(app, first).from, to: rangeOfDay(app, last).to };
}

export function dayLived(app: AppRuntime, localAt: LocalTime): Day {
  return livedDay(localAt, dayStartHour(app));
}

/** The instant at which a day turns, in the phone's present zone. */
export function endOfDay(app: AppRuntime, day: Day): number {
  return dayStart(day + 1, dayStartHour(app));
}
