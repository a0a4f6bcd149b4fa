import type { Day, TimeRange, Weekday } from '@/types/time.types';
import { livedDay, toLocal } from './lived';

// What a local day is. `startHour` is the user's "My day starts at".

export const LATEST_DAY_START_HOUR = 6;

/** The day of an instant in the phone's present zone. A log's own day is its `livedDay`. */
export function dayOf(at: number, startHour: number): Day {
  return livedDay(toLocal(at), startHour);
}

export function dayStart(day: Day, startHour: number): number {
  return new Date(1970, 0, 1 + day, startHour).getTime();
}

/** The day as a `Date`, for formatting and calendar arithmetic. */
export function dateOf(day: Day): Date {
  return new Date(dayStart(day, 0));
}

export function daysFrom(first: Day, count: number): Day[] {
  return Array.from({ length: count }, (_, index) => first + index);
}

export function daysUpTo(last: Day, count: number): Day[] {
  return daysFrom(last - count + 1, count);
}

export function weekStart(day: Day, firstWeekday: Weekday): Day {
  return day - ((dateOf(day).getDay() - firstWeekday + 7) % 7);
}

/** Every time that the app can hold: the years 0 to 9999. */
export const ALL_TIME: TimeRange = { from: Date.parse('0000-01-01'), to: Date.parse('9999-12-31') };
