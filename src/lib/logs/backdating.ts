import { addDays } from 'date-fns/addDays';
import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { dayOf, dayStart } from '@/lib/time/day';

export interface Backdate {
  label: string;
  at: number;
}

const MINUTES_AGO = { '5m ago': 5, '15m ago': 15, '30m ago': 30, '1h ago': 60, '2h ago': 120 };
const MORNING_HOUR = 8;

/** Each counts back from the moment it is pressed. */
export const JUST_BEFORE = Object.entries(MINUTES_AGO).map(([label, minutes]) => ({
  label,
  ms: minutesToMilliseconds(minutes),
}));

/** Those of this morning, noon and yesterday that have passed. */
export function earlierMoments(now: number, startHour: number): Backdate[] {
  const today = dayOf(now, startHour);
  const moments = [
    { label: 'This morning', at: dayStart(today, MORNING_HOUR) },
    { label: 'Noon', at: dayStart(today, 12) },
    { label: 'Yesterday', at: addDays(now, -1).getTime() },
  ];
  return moments.filter(({ at }) => at < now);
}
