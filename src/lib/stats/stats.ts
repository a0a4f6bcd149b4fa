import type { LocalTime } from '@/types/time.types';

export function countByHour(times: LocalTime[]): number[] {
  const counts = new Array<number>(24).fill(0);
  for (const time of times) {
    const hour = new Date(time).getUTCHours();
    counts[hour] = (counts[hour] ?? 0) + 1;
  }
  return counts;
}
