import { hoursToMilliseconds } from 'date-fns/hoursToMilliseconds';
import type { Day } from '@/types/time.types';
import { dateOf, dayOf } from './day';
import { timeOfDayAt } from './timeOfDay';

// Picking what was already shown changes nothing, which keeps the seconds, and keeps a time in the
// hour that repeats when the clocks go back.

export function withPickedDate(at: number, picked: Date): number {
  if (dayOf(at, 0) === dayOf(picked.getTime(), 0)) return at;
  return new Date(at).setFullYear(picked.getFullYear(), picked.getMonth(), picked.getDate());
}

/** Stays in the user's day, except that a time over 12 hours ahead means the one that has passed. */
export function withPickedTime(at: number, picked: Date, now: number, startHour: number): number {
  if (timeOfDayAt(at) === timeOfDayAt(picked.getTime())) return at;

  const timeOn = (day: Day) => dateOf(day).setHours(picked.getHours(), picked.getMinutes());
  const date = dayOf(at, startHour) + (picked.getHours() < startHour ? 1 : 0);
  const meansLastNight = at <= now && timeOn(date) - now > hoursToMilliseconds(12);
  return timeOn(meansLastNight ? date - 1 : date);
}
