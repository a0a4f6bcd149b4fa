import { withPickedTime } from '@/lib/time/picking';
import { at, localTime } from '../../support/time';

const picking = (clock, { shown, now = shown, startHour = 0 }) =>
  localTime(withPickedTime(at(shown), new Date(`2000-01-01T${clock}`), at(now), startHour));

test('at 01:30, 23:30 means last night', () => {
  expect(picking('23:30', { shown: '2027-03-02T01:30' })).toBe('2027-03-01T23:30');
});

test('a time a little ahead stays today, to be refused', () => {
  expect(picking('12:30', { shown: '2027-03-02T12:00' })).toBe('2027-03-02T12:30');
});

test('in a day that starts at 04:00, 02:00 is the night after it', () => {
  expect(
    picking('02:00', { shown: '2027-02-20T12:00', now: '2027-03-02T12:00', startHour: 4 }),
  ).toBe('2027-02-21T02:00');
});
