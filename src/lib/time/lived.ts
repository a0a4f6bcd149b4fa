import { millisecondsInDay, millisecondsInHour, millisecondsInMinute } from 'date-fns/constants';
import type { Day, LocalRange, LocalTime } from '@/types/time.types';

// Time as it was lived. A log keeps its offset from UTC, so its clock time and its day stay the same
// wherever the phone goes. In local times every day has 24 hours, which makes days plain arithmetic.

/** The offset that the phone's present zone has at an instant. */
export function offsetAt(at: number): number {
  return 0 - Math.round(new Date(at).getTimezoneOffset());
}

export function toLocal(at: number, offsetMin = offsetAt(at)): LocalTime {
  return at + offsetMin * millisecondsInMinute;
}

/** The instant when the phone's clock reads this. */
export function fromLocal(localAt: LocalTime): number {
  return new Date(new Date(localAt).toISOString().replace('Z', '')).getTime();
}

/** Before `startHour`, it is still the day before. */
export function livedDay(localAt: LocalTime, startHour: number): Day {
  return Math.floor((localAt - startHour * millisecondsInHour) / millisecondsInDay);
}

export function localHourOf(day: Day, hour: number): LocalTime {
  return day * millisecondsInDay + hour * millisecondsInHour;
}

export function livedRange(day: Day, startHour: number): LocalRange {
  return { from: localHourOf(day, startHour), to: localHourOf(day + 1, startHour) };
}

/** The offset of a log that was made in another zone, and null for one made in this. */
export function awayOffset({ at, offsetMin }: { at: number; offsetMin: number }): number | null {
  return offsetMin === offsetAt(at) ? null : offsetMin;
}

/** A clock that is put right moves by less than this. */
const CLOCK_SLACK_MS = 5 * millisecondsInMinute;

/** A log after this was stamped by a wrong clock, and counts for nothing until its time comes. */
export const latestTrueTime = (now: number) => now + CLOCK_SLACK_MS;
