import { dayOf, dayRange } from '@/lib/time/day';
import type { AppRuntime } from '@/types/app.types';
import type { Day, TimeRange } from '@/types/time.types';

// lib/day, with the user's "My day starts at" filled in.

export function dayStartHour(app: AppRuntime): number {
  return app.settings.getState().dayStartHour;
}

export function dayAt(app: AppRuntime, at: number): Day {
  return dayOf(at, dayStartHour(app));
}

export function currentDay(app: AppRuntime): Day {
  return dayAt(app, app.now());
}

export function rangeOfDay(app: AppRuntime, day: Day): TimeRange {
  return dayRange(day, dayStartHour(app));
}
