import { millisecondsInMinute } from 'date-fns/constants';
import { dayOf, dayStart } from '@/lib/time/day';
import type { Day } from '@/types/time.types';

// Each of these takes an item's log times, oldest first.

export function averageGapMinutes(times: number[]): number | null {
  const [first, last] = [times[0], times.at(-1)];
  if (first === undefined || last === undefined || times.length < 2) return null;
  return Math.round((last - first) / (times.length - 1) / millisecondsInMinute);
}

/** Days in a row with a log. A today with no log yet does not break it. */
export function streakDays(times: number[], today: Day, startHour: number): number {
  let streak = 0;
  let firstDay = today;
  let countedFrom = dayStart(today + 1, startHour);

  for (const time of [...times].reverse()) {
    if (time >= countedFrom) continue;
    const day = dayOf(time, startHour);
    if (day < firstDay - 1) break;
    streak++;
    firstDay = day;
    countedFrom = dayStart(day, startHour);
  }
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
