import { addMonths } from 'date-fns/addMonths';
import { getDaysInMonth } from 'date-fns/getDaysInMonth';
import { chunk } from '@/lib/collections';
import type { Day, Weekday } from '@/types/time.types';
import { dateOf, dayOf, daysFrom, weekStart } from './day';

export function daysOfMonth(dayInMonth: Day): Day[] {
  return daysFrom(firstOfMonth(dayInMonth), getDaysInMonth(dateOf(dayInMonth)));
}

export function firstOfMonth(day: Day): Day {
  return day - dateOf(day).getDate() + 1;
}

export function shiftByMonths(day: Day, months: number): Day {
  return dayOf(addMonths(dateOf(day), months).getTime(), 0);
}

/** The whole weeks that a month touches. They begin and end with days of the months beside it. */
export function weeksOfMonth(dayInMonth: Day, firstWeekday: Weekday): Day[][] {
  const first = firstOfMonth(dayInMonth);
  const start = weekStart(first, firstWeekday);
  const weeks = Math.ceil((first - start + getDaysInMonth(dateOf(first))) / 7);
  return chunk(daysFrom(start, weeks * 7), 7);
}
