import { getMonth, summarizeDays } from '@/services/history/history.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { currentDay } from '@/services/time/day.service';
import { logAt } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { at } from '../../support/time';

test('with a filter, a month is one line a day', () => {
  const app = createTestApp({ now: '2027-03-10T12:00' });
  const migraine = addItem(app, { name: 'Migraine' });
  logAt(app, migraine, '2027-03-02T08:00', { scale: 8 });
  logAt(app, migraine, '2027-03-02T18:00', { scale: 5 });
  logAt(app, migraine, '2027-03-05T08:00');
  logAt(app, addItem(app, { name: 'Tea' }), '2027-03-03T08:00');

  const { summaries } = getMonth(app, { itemId: migraine.id }, currentDay(app));

  expect(summaries.map(({ lines }) => lines)).toEqual([
    ['Migraine 2 · worst 8/10'],
    ['Migraine 1'],
  ]);
});

test('a day has its totals by item', () => {
  const app = createTestApp();
  const bottle = addItem(app, { name: 'Bottle', unit: 'ml', usualAmount: 90 });
  [bottle, bottle, addItem(app, { name: 'Nappy' })].forEach(({ id }) => logItem(app, id));

  expect(summarizeDays(app, {}, currentDay(app), currentDay(app))[0].lines).toEqual([
    'Bottle 2 · 180 ml',
    'Nappy 1',
  ]);
});

describe('a nap from 23:00 to 01:30', () => {
  function napOverMidnight() {
    const app = createTestApp({ now: '2027-03-10T12:00' });
    const nap = addItem(app, { name: 'Nap', kind: 'duration' });
    logAt(app, nap, '2027-03-09T23:00', { endAt: at('2027-03-10T01:30') });
    return { app, nap };
  }

  test('has its time on both days, and its count on the first', () => {
    const { app, nap } = napOverMidnight();

    const { summaries } = getMonth(app, { itemId: nap.id }, currentDay(app));

    expect(summaries).toMatchObject([
      { count: 1, lines: ['Nap 1 · 1h 0m'] },
      { count: 0, lines: ['Nap · 1h 30m'] },
    ]);
  });

  test('is not in another item’s month', () => {
    const { app } = napOverMidnight();
    const tea = addItem(app, { name: 'Tea' });

    expect(getMonth(app, { itemId: tea.id }, currentDay(app)).summaries).toEqual([]);
  });
});
