import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import type { FireAt } from '@/types/scheduler.types';
import type { Day, LocalTime } from '@/types/time.types';
import { localHourOf } from './lived';

// A time of day is stored as "HH:mm", which sorts as text, and follows the phone's zone.

export const twoDigits = (value: number) => String(Math.floor(value)).padStart(2, '0');

export function timeOfDayAt(at: number): string {
  const time = new Date(at);
  return `${twoDigits(time.getHours())}:${twoDigits(time.getMinutes())}`;
}

export function splitTimeOfDay(timeOfDay: string): { hour: number; minute: number } {
  return { hour: Number(timeOfDay.slice(0, 2)), minute: Number(timeOfDay.slice(3)) };
}

/** For a daily time, the first moment after `after` when the clock reads it. */
export function nextFireTime(fireAt: FireAt, after: number): number {
  if (typeof fireAt === 'number') return fireAt;
  const today = new Date(after).setHours(fireAt.hour, fireAt.minute, 0, 0);
  return today > after ? today : new Date(after).setHours(24 + fireAt.hour, fireAt.minute, 0, 0);
}

export function nextTimeOfDay(timeOfDay: string, after: number): number {
  return nextFireTime(splitTimeOfDay(timeOfDay), after);
}

/**
 * An instant with this clock time, for showing or picking it. The clocks do not change that day.
 */
export function exampleOfTimeOfDay(timeOfDay: string): number {
  return nextTimeOfDay(timeOfDay, new Date(2024, 0, 20).getTime());
}

/** A time of day within the user's day, whose small hours lie on the next date. */
export function localTimeIn(day: Day, timeOfDay: string, startHour: number): LocalTime {
  const { hour, minute } = splitTimeOfDay(timeOfDay);
  return localHourOf(hour < startHour ? day + 1 : day, hour) + minutesToMilliseconds(minute);
}
