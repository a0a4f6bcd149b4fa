import { addItem, changeItem } from '@/services/items/item.service';
import { getLog, logItem } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import { logAt, tileText } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

/** At 02:30, after doses at 14:00, 18:30 and 22:30. */
function afterThreeDoses(limit) {
  const app = createTestApp({ now: '2027-03-02T02:30' });
  const pill = addItem(app, { name: 'Ibuprofen', unit: 'mg', usualAmount: 400, ...limit });
  const logs = ['14:00', '18:30', '22:30'].map((time) => logAt(app, pill, `2027-03-01T${time}`));
  return { app, pill, logs };
}

test('the tile shows what is used of the limit, and when the next dose fits', () => {
  const { app } = afterThreeDoses({ maxAmount: 1200 });

  expect(tileText(app, 'Ibuprofen')).toMatchObject({
    tally: '1200/1200 mg',
    nextFit: 'next 14:00',
  });
});

test('a limit in logs reaches over midnight too', () => {
  const { app } = afterThreeDoses({ maxLogs: 3 });

  expect(tileText(app, 'Ibuprofen')).toMatchObject({ tally: '3/3 in 24h', nextFit: 'next 14:00' });
});

test('the dose that reaches the limit is not marked', () => {
  expect(afterThreeDoses({ maxAmount: 1200 }).logs[2].overLimit).toBe(false);
});

test('a dose over the limit is saved and marked', () => {
  const { app, pill } = afterThreeDoses({ maxAmount: 1200 });

  expect(logItem(app, pill.id)).toMatchObject({ amount: 400, overLimit: true });
});

test('a dose fits again when the first is 24 hours old', () => {
  const { app, pill } = afterThreeDoses({ maxAmount: 1200 });
  app.advanceTo('2027-03-02T14:00');

  expect(tileText(app, 'Ibuprofen')).toMatchObject({ tally: '800/1200 mg', nextFit: null });
  expect(logItem(app, pill.id).overLimit).toBe(false);
});

test('deleting an earlier dose lifts the mark', () => {
  const { app, pill, logs } = afterThreeDoses({ maxAmount: 1200 });
  const fourth = logItem(app, pill.id);

  removeLogs(app, [logs[0].id]);

  expect(getLog(app, fourth.id).overLimit).toBe(false);
});

test('a new limit marks no old log', () => {
  const { app, pill, logs } = afterThreeDoses({});

  changeItem(app, pill.id, { maxLogs: 1 });

  expect(getLog(app, logs[2].id).overLimit).toBe(false);
});

test('0.1 and 0.2 fit into a limit of 0.3', () => {
  const app = createTestApp();
  const drops = addItem(app, { name: 'Drops', maxAmount: 0.3 });
  logItem(app, drops.id, { amount: 0.1 });

  expect(logItem(app, drops.id, { amount: 0.2 }).overLimit).toBe(false);
});

test('a log from before the usual amount was set counts as one usual dose', () => {
  const { app, pill } = afterThreeDoses({ usualAmount: null });

  changeItem(app, pill.id, { usualAmount: 400, maxAmount: 1200 });

  expect(tileText(app, 'Ibuprofen').tally).toBe('1200/1200 mg');
  expect(logItem(app, pill.id).overLimit).toBe(true);
});
