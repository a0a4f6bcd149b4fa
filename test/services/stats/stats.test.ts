import { addItem } from '@/services/items/item.service';
import { getCharts, getCountsByHour, getSummary } from '@/services/stats/stats.service';
import { logAt } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { at } from '../../support/time';

/** As seen on Wednesday 2027-03-10 at noon. */
function statsOf(times) {
  const app = createTestApp({ now: '2027-03-10T12:00' });
  const item = addItem(app, { name: 'Coffee' });
  times.forEach((time) => logAt(app, item, `2027-03-${time}`));
  return {
    ...getSummary(app, item.id),
    ...getCharts(app, item, 'count'),
    byHour: getCountsByHour(app, item.id),
  };
}

test.each([
  ['counts today when it has a log', ['09T08:00', '10T08:00', '10T09:00'], 2],
  ['is not broken by a today with no log yet', ['08T08:00', '09T08:00'], 2],
  ['stops at a day without a log', ['06T08:00', '07T08:00', '09T08:00'], 1],
  ['is over when yesterday had none', ['08T08:00'], 0],
])('a streak %s', (_, times, expected) => {
  expect(statsOf(times).streak).toBe(expected);
});

test('when the day starts at 04:00, a log at 01:00 keeps up the streak of the day before', () => {
  const app = createTestApp({ now: '2027-03-10T12:00' });
  app.settings.setState({ dayStartHour: 4 });
  const pill = addItem(app, { name: 'Pill' });
  ['08T22:00', '10T01:00', '10T08:00'].forEach((time) => logAt(app, pill, `2027-03-${time}`));

  expect(getSummary(app, pill.id).streak).toBe(3);
});

test('the average gap of logs at 06:00, 07:00 and 11:00 is 150 minutes', () => {
  expect(statsOf(['10T06:00', '10T07:00', '10T11:00']).averageGapMin).toBe(150);
});

test.each([[[]], [['10T06:00']]])('the logs %j have no average gap', (times) => {
  expect(statsOf(times).averageGapMin).toBeNull();
});

test('weeks are counted from the phone’s first weekday', () => {
  const { byWeek } = statsOf(['07T23:00', '08T01:00', '10T08:00']);

  expect(byWeek.periods.slice(-2).map((week) => week.value)).toEqual([1, 2]);
});

test('where weeks start on Sunday, last Sunday’s log is in this week', () => {
  const app = createTestApp({ now: '2027-03-10T12:00' });
  app.status.setState({ firstWeekday: 0 });
  const coffee = addItem(app, { name: 'Coffee' });
  logAt(app, coffee, '2027-03-07T08:00');

  expect(getCharts(app, coffee, 'count').byWeek.periods.at(-1).value).toBe(1);
});

test('a day with 1 coffee and 2 teas counts 1 for Coffee', () => {
  const app = createTestApp({ now: '2027-03-10T12:00' });
  const [coffee, tea] = ['Coffee', 'Tea'].map((name) => addItem(app, { name }));
  [coffee, tea, tea].forEach((item) => logAt(app, item, '2027-03-10T08:00'));

  expect(getCharts(app, coffee, 'count').byDay.periods.at(-1).value).toBe(1);
});

test('the histogram counts local hours', () => {
  expect(statsOf(['09T08:00', '10T08:59', '10T09:00']).byHour.slice(7, 10)).toEqual([0, 2, 1]);
});

test('the average leaves out the days before the first log', () => {
  expect(statsOf(['09T08:00', '09T09:00', '10T08:00']).byDay.average).toBe(1.5);
});

test.each([
  ['amount', 30],
  ['time', 1.5],
  ['score', 6],
])('the chart of %s has %d for today', (measure, value) => {
  const app = createTestApp({ now: '2027-03-10T12:00' });
  const feed = addItem(app, { name: 'Feed', kind: 'duration' });
  logAt(app, feed, '2027-03-09T23:00', { endAt: at('2027-03-10T00:30'), amount: 5, scale: 1 });
  logAt(app, feed, '2027-03-10T03:00', { endAt: at('2027-03-10T03:30'), amount: 10, scale: 4 });
  logAt(app, feed, '2027-03-10T06:00', { endAt: at('2027-03-10T06:30'), amount: 20, scale: 8 });

  expect(getCharts(app, feed, measure).byDay.periods.at(-1).value).toBe(value);
});
