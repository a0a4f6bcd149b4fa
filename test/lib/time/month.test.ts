import { dayOf } from '@/lib/time/day';
import { shiftByMonths, weeksOfMonth } from '@/lib/time/month';
import { at } from '../../support/time';

const day = (date) => dayOf(at(`${date}T12:00`), 0);

test.each([
  ['Monday', 7, 1],
  ['Sunday', 1, 0],
])('with weeks from %s, August 2027 begins in column %i', (_, column, firstWeekday) => {
  const [firstWeek] = weeksOfMonth(day('2027-08-15'), firstWeekday);

  expect(firstWeek.indexOf(day('2027-08-01')) + 1).toBe(column);
});

test('a month before March 31 is the last of February', () => {
  expect(shiftByMonths(day('2027-03-31'), -1)).toBe(day('2027-02-28'));
});
