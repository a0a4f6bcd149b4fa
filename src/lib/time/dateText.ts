import { format } from 'date-fns/format';
import { enGB } from 'date-fns/locale/en-GB';
import { enUS } from 'date-fns/locale/en-US';
import { setDefaultOptions } from 'date-fns/setDefaultOptions';
import type { Day } from '@/types/time.types';
import { dateOf, dayOf } from './day';
import { livedDay, offsetAt, toLocal } from './lived';
import { twoDigits } from './timeOfDay';

/** The clock time where `offsetMin` holds, with the zone if that is not the phone's. */
export function formatClock(at: number, uses24h: boolean, offsetMin = offsetAt(at)): string {
  const local = new Date(toLocal(at, offsetMin));
  const [hour, minutes] = [local.getUTCHours(), twoDigits(local.getUTCMinutes())];
  const clock = uses24h
    ? `${twoDigits(hour)}:${minutes}`
    : `${hour % 12 || 12}:${minutes} ${hour < 12 ? 'AM' : 'PM'}`;
  return offsetMin === offsetAt(at) ? clock : `${clock} ${formatZone(offsetMin)}`;
}

/** "+05:30". */
function formatOffset(offsetMin: number): string {
  const minutes = Math.abs(offsetMin);
  return `${offsetMin < 0 ? '-' : '+'}${twoDigits(minutes / 60)}:${twoDigits(minutes % 60)}`;
}

/** "UTC+1", "UTC+5:30". */
export function formatZone(offsetMin: number): string {
  return `UTC${formatOffset(offsetMin).replace(/^(.)0/, '$1').replace(':00', '')}`;
}

/** "2027-02-09T07:30:00+01:00". */
export function formatIso(at: number, offsetMin: number): string {
  return (
    new Date(toLocal(at, offsetMin)).toISOString().slice(0, -'.000Z'.length) +
    formatOffset(offsetMin)
  );
}

export function formatHour(hour: number, uses24h: boolean): string {
  return formatClock(new Date(2000, 0, 1, hour).getTime(), uses24h);
}

/** Every date that is written from now on follows this order. */
export function setDateOrder(isDayFirst: boolean): void {
  setDefaultOptions({ locale: isDayFirst ? enGB : enUS });
}

/** "Mar 9" or "9 Mar", with the year when it is not this one. */
export function formatDate(day: Day, today: Day, pattern = 'PP'): string {
  const date = dateOf(day);
  const withYear = format(date, pattern);
  return date.getFullYear() === dateOf(today).getFullYear()
    ? withYear.replace(/,? \d+$/, '')
    : withYear;
}

/** "Today", "Yesterday" or "Tue, Mar 9". */
export function formatDay(day: Day, today: Day): string {
  if (day === today) return 'Today';
  if (day === today - 1) return 'Yesterday';
  return formatWeekdayDate(day, today);
}

export function formatWeekdayDate(day: Day, today: Day): string {
  return formatDate(day, today, 'EEE, PP');
}

/** "Tue 14:05" within a week of `now`, and "Mar 9, 14:05" beyond. */
export function formatMoment(
  at: number,
  now: number,
  uses24h: boolean,
  offsetMin = offsetAt(at),
): string {
  const day = livedDay(toLocal(at, offsetMin), 0);
  if (Math.abs(day - dayOf(now, 0)) >= 7) return formatDateTime(at, now, uses24h, offsetMin);
  return `${format(dateOf(day), 'EEE')} ${formatClock(at, uses24h, offsetMin)}`;
}

/** "Mar 9, 14:05". */
export function formatDateTime(
  at: number,
  now: number,
  uses24h: boolean,
  offsetMin = offsetAt(at),
): string {
  const day = livedDay(toLocal(at, offsetMin), 0);
  return `${formatDate(day, dayOf(now, 0))}, ${formatClock(at, uses24h, offsetMin)}`;
}
