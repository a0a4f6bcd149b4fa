import { formatAgo, formatGap, formatTimer } from '@/lib/time/elapsed';
import { at, DAY, HOUR, MINUTE } from '../../support/time';

test.each([
  [0, 'just now'],
  [MINUTE - 1, 'just now'],
  [MINUTE, '0h 1m ago'],
  [2 * HOUR + 15 * MINUTE, '2h 15m ago'],
  [DAY - 1, '23h 59m ago'],
  [DAY, '1d 0h ago'],
  [400 * DAY + 5 * HOUR, '400d 5h ago'],
])('%i ms after a log reads "%s"', (elapsed, expected) => {
  expect(formatAgo(0, elapsed)).toBe(expected);
});

test('a log just ahead of a clock that was put right reads "just now"', () => {
  expect(formatAgo(2 * MINUTE, 0)).toBe('just now');
});

test('a log well ahead of the clock says so', () => {
  expect(formatAgo(HOUR, 0)).toBe('in the future');
});

test('a gap agrees with the clock times shown', () => {
  expect(formatGap(at('2027-03-01T08:00:50'), at('2027-03-01T10:15:10'))).toBe('2h 15m');
});

test('a gap within one minute is "0h 0m"', () => {
  expect(formatGap(at('2027-03-01T08:00:05'), at('2027-03-01T08:00:55'))).toBe('0h 0m');
});

test('a gap is real time across the change to summer time', () => {
  expect(formatGap(at('2027-03-27T22:00'), at('2027-03-28T08:00'))).toBe('9h 0m');
});

test('a timer shows hours, minutes and seconds', () => {
  expect(formatTimer(0, 26 * HOUR + 2 * MINUTE + 3000)).toBe('26:02:03');
});
