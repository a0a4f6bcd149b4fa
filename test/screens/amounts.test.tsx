import { addItem } from '@/services/items/item.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { logAt } from '../support/fixtures';
import { fill, heading, hold, openApp, press, text } from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';

async function tapItemThatAsks(asks) {
  const app = createTestApp();
  const bottle = addItem(app, { name: 'Bottle', unit: 'ml', asks });
  logAt(app, bottle, '2027-03-01T05:00', { amount: 90 });
  await openApp(app);
  await press(/^Bottle/);
  return app;
}

test('the log is saved before its amount is asked for', async () => {
  const app = await tapItemThatAsks('amount');

  expect(heading('How much?')).toBeOnTheScreen();
  expect(countRows(app, 'logs')).toBe(2);
});

test('a recent amount is one more tap', async () => {
  await tapItemThatAsks('amount');

  await press('90 ml');

  expect(text('2 · 180 ml')).toBeOnTheScreen();
});

test('another amount can be typed', async () => {
  await tapItemThatAsks('amount');

  await fill('Amount (ml)', '62,5');
  await press('Save');

  expect(text('2 · 152.5 ml')).toBeOnTheScreen();
});

test('the question can be skipped', async () => {
  await tapItemThatAsks('amount');

  await press('Skip');

  expect(text('2 · 90 ml')).toBeOnTheScreen();
});

test('an item can ask for 1 to 10', async () => {
  const app = await tapItemThatAsks('scale');

  await press('7');

  expect(listEntries(app)[0].scale).toBe(7);
});

test('a usual amount and a limit are set on the item', async () => {
  const app = createTestApp();
  addItem(app, { name: 'Ibuprofen', unit: 'mg' });
  await openApp(app);
  await hold(/^Ibuprofen/);
  await press(/^Amount and limit/);

  await press('Logs a usual amount', 'radio');
  await fill('Usual amount', '400');
  await fill('Most in 24 hours', '1200');
  await press('1200 mg', 'radio');
  await press('Save');
  await press('Log now');

  expect(text('Limit: 400/1200 mg')).toBeOnTheScreen();
});

test('a limit of 60 is not taken for 60 logs without asking', async () => {
  const app = createTestApp();
  addItem(app, { name: 'Stimulant', unit: 'mg', usualAmount: 10 });
  await openApp(app);
  await hold(/^Stimulant/);
  await press(/^Amount and limit/);

  await fill('Most in 24 hours', '60');
  await press('Save');

  expect(text(/^Is that a number of logs, or an amount/)).toBeOnTheScreen();
});
