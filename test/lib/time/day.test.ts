import { dayOf, dayStart, weekStart } from '@/lib/time/day';
import { at, HOUR } from '../../support/time';

const day = (date) => dayOf(at(`${date}T12:00`), 0);

test('the day turns at local midnight', () => {
  expect(dayOf(at('2027-03-01T23:59:59'), 0)).toBe(day('2027-03-01'));
  expect(dayOf(at('2027-03-02T00:00'), 0)).toBe(day('2027-03-02'));
});

test('a day that starts at 04:00 keeps the small hours after it', () => {
  expect(dayOf(at('2027-03-02T03:59'), 4)).toBe(day('2027-03-01'));
  expect(dayOf(at('2027-03-02T04:00'), 4)).toBe(day('2027-03-02'));
});

test.each([
  ['2027-03-28', 23],
  ['2026-10-25', 25],
])('%s, when the clocks change, has %i hours', (date, hours) => {
  expect(dayStart(day(date) + 1, 0) - dayStart(day(date), 0)).toBe(hours * HOUR);
});

test.each(['2027-03-27', '2027-03-28', '2026-10-24', '2026-10-25'])(
  'with a start in the hour that is skipped or repeated, both ends of %s belong to it',
  (date) => {
    const [from, to] = [dayStart(day(date), 2), dayStart(day(date) + 1, 2)];

    expect([dayOf(from, 2), dayOf(to - 1, 2)]).toEqual([day(date), day(date)]);
  },
);

test('a week starts on the phone’s first weekday', () => {
  expect(weekStart(day('2027-03-07'), 1)).toBe(day('2027-03-01'));
  expect(weekStart(day('2027-03-07'), 0)).toBe(day('2027-03-07'));
});
