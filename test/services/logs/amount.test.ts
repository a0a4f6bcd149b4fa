import { describeTotals } from '@/lib/logs/amountText';
import { describeDetails } from '@/lib/logs/logText';
import { daysUpTo } from '@/lib/time/day';
import { addItem, changeItem } from '@/services/items/item.service';
import { getTotals } from '@/services/logs/amount.service';
import { logItem } from '@/services/logs/logging.service';
import { currentDay } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { editLog, logAt, tileText } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { at } from '../../support/time';

test('a log records its item’s usual amount', () => {
  const app = createTestApp();
  const water = addItem(app, { name: 'Water', unit: 'ml', usualAmount: 250 });

  expect(logItem(app, water.id)).toMatchObject({ amount: 250, unit: 'ml' });
});

test('a tile adds up today’s amounts', () => {
  const app = createTestApp();
  const bottle = addItem(app, { name: 'Bottle', unit: 'ml' });
  logAt(app, bottle, '2027-02-28T23:00', { amount: 100 });
  [90, 120, 60].forEach((amount) => logItem(app, bottle.id, { amount }));

  expect(tileText(app, 'Bottle').tally).toBe('3 · 270 ml');
});

describe('after an item’s unit has changed', () => {
  function changeToGlasses() {
    const app = createTestApp();
    const water = addItem(app, { name: 'Water', unit: 'ml' });
    const log = logAt(app, water, '2027-03-01T07:00', { amount: 250 });
    changeItem(app, water.id, { unit: 'glasses' });
    return { app, water, log };
  }

  test('an old log keeps its unit, also through an edit', () => {
    const { app, log } = changeToGlasses();

    editLog(app, log, { amount: '300' });

    expect(listEntries(app).map(describeDetails)).toEqual(['300 ml']);
  });

  test('the total keeps the units apart', () => {
    const { app, water } = changeToGlasses();

    logItem(app, water.id, { amount: 2 });

    expect(tileText(app, 'Water').tally).toBe('2 · 250 ml + 2 glasses');
  });
});

describe('a nap from 23:00 to 01:30', () => {
  function napOverMidnight() {
    const app = createTestApp({ now: '2027-03-02T08:00' });
    const nap = addItem(app, { name: 'Nap', kind: 'duration' });
    logAt(app, nap, '2027-03-01T23:00', { endAt: at('2027-03-02T01:30') });
    return { app, nap };
  }

  test('adds 1h 0m to the first day and 1h 30m to the second', () => {
    const { app, nap } = napOverMidnight();

    const totals = daysUpTo(currentDay(app), 2).map((day) => getTotals(app, day).get(nap.id));

    expect(totals.map(describeTotals)).toEqual(['1h 0m', '1h 30m']);
  });

  test('is not counted again on the second day', () => {
    expect(tileText(napOverMidnight().app, 'Nap').count).toBe('0');
  });
});
