import { millisecondsInMinute } from 'date-fns/constants';
import { dayStart } from '@/lib/time/day';
import type { Day } from '@/types/time.types';

// Each of these takes an item's log times, oldest first.

export function averageGapMinutes(times: number[]): number | null {
  const [first, last] = [times[0], times.at(-1)];
  if (first === undefined || last === undefined || times.length < 2) return null;
  return Math.round((last - first) / (times.length - 1) / millisecondsInMinute);
}

/** Days in a row with a log. A today with no log yet does not break it. */
export function streakDays(times: number[], today: Day, startHour: number): number {
  let index = times.length - 1;

  function takeLogsOf(day: Day): boolean {
    const [from, before] = [dayStart(day, startHour), index];
    while ((times[index] ?? -Infinity) >= from) index--;
    return index < before;
  }

  let streak = takeLogsOf(today) ? 1 : 0;
  for (let day = today - 1; takeLogsOf(day); day--) streak++;
  return streak;
}

export function countByHour(times: number[]): number[] {
  const counts = new Array<number>(24).fill(0);
  for (const time of times) {
    const hour = new Date(time).getHours();
    counts[hour] = (counts[hour] ?? 0) + 1;
  }
  return counts;
}
