import { format } from 'date-fns/format';
import type { Day } from '@/types/time.types';
import { dateOf, dayOf } from './day';

export function formatClock(at: number, uses24h: boolean): string {
  return format(at, uses24h ? 'HH:mm' : 'h:mm a');
}

export function formatHour(hour: number, uses24h: boolean): string {
  return formatClock(new Date(2000, 0, 1, hour).getTime(), uses24h);
}

/** "Mar 9", with the year when it is not this one. */
export function formatDate(day: Day, today: Day): string {
  const date = dateOf(day);
  return format(date, date.getFullYear() === dateOf(today).getFullYear() ? 'MMM d' : 'MMM d, yyyy');
}

/** "Today", "Yesterday" or "Tue, Mar 9". */
export function formatDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === today - 1) return 'Yesterday';
  return formatWeekdayDate(day, today);
}

export function formatWeekdayDate(day: Day, today: Day): string {
  return `${format(dateOf(day), 'EEE')}, ${formatDate(day, today)}`;
}

/** "Tue 14:05" within a week of `now`, and "Mar 9, 14:05" beyond. */
export function formatMoment(at: number, now: number, uses24h: boolean): string {
  const day = dayOf(at, 0);
  const today = dayOf(now, 0);
  const date = Math.abs(day - today) < 7 ? format(at, 'EEE') : `${formatDate(day, today)},`;
  return `${date} ${formatClock(at, uses24h)}`;
}
