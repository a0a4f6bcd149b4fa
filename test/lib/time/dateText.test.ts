import { writesDayFirst } from '@/device/dateOrder';
import {
  formatClock,
  formatDate,
  formatDay,
  formatMoment,
  setDateOrder,
} from '@/lib/time/dateText';
import { dayOf } from '@/lib/time/day';
import { at } from '../../support/time';

test.each([
  ['00:05', true, '00:05'],
  ['17:40', true, '17:40'],
  ['00:05', false, '12:05 AM'],
  ['17:40', false, '5:40 PM'],
])('%s with the 24-hour setting %s reads "%s"', (time, uses24h, expected) => {
  expect(formatClock(at(`2027-03-01T${time}`), uses24h)).toBe(expected);
});

test.each([
  [0, 'Today'],
  [1, 'Yesterday'],
  [2, 'Sat, Feb 27'],
  [60, 'Thu, Dec 31, 2026'],
])('%i days before 2027-03-01 is headed "%s"', (daysBack, expected) => {
  const today = dayOf(at('2027-03-01T08:00'), 0);

  expect(formatDay(today - daysBack, today)).toBe(expected);
});

test.each([
  ['2027-03-02T14:05', 'Tue 14:05'],
  ['2027-03-08T14:05', 'Mar 8, 14:05'],
])('seen from Monday 2027-03-01, %s reads "%s"', (time, expected) => {
  expect(formatMoment(at(time), at('2027-03-01T08:00'), true)).toBe(expected);
});

test.each([
  ['de-DE', '9 Mar'],
  ['ar-EG', '9 Mar'],
  ['ja-JP', 'Mar 9'],
  ['en-US', 'Mar 9'],
])('a phone in %s reads %s', (languageTag, expected) => {
  const day = dayOf(at('2027-03-09T12:00'), 0);

  setDateOrder(writesDayFirst(languageTag));

  expect(formatDate(day, day)).toBe(expected);
});
