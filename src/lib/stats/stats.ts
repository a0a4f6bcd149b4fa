import { millisecondsInMinute } from 'date-fns/constants';
import { livedDay, localHourOf } from '@/lib/time/lived';
import type { Day, LocalTime } from '@/types/time.types';

/** Takes instants, oldest first. */
export function averageGapMinutes(times: number[]): number | null {
  const [first, last] = [times[0], times.at(-1)];
  if (first === undefined || last === undefined || times.length < 2) return null;
  return Math.round((last - first) / (times.length - 1) / millisecondsInMinute);
}

/** Days in a row with a log, given oldest first. A today with no log yet does not break it. */
export function streakDays(times: LocalTime[], today: Day, startHour: number): number {
  let streak = 0;
  let firstDay = today;
  let countedFrom = localHourOf(today + 1, startHour);

  for (const time of [...times].reverse()) {
    if (time >= countedFrom) continue;
    const day = livedDay(time, startHour);
    if (day < firstDay - 1) break;
    streak++;
    firstDay = day;
    countedFrom = localHourOf(day, startHour);
  }
  return streak;
}

export function countByHour(times: LocalTime[]): number[] {
  const counts = new Array<number>(24).fill(0);
  for (const time of times) {
    const hour = new Date(time).getUTCHours();
    counts[hour] = (counts[hour] ?? 0) + 1;
  }
  return counts;
}
