import { screen } from '@testing-library/react-native';
import { addItem } from '@/services/items/item.service';
import { addList } from '../support/fixtures';
import { heading, hold, openApp, openTab, press, touch } from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';

async function openWithTiles() {
  const app = createTestApp();
  addItem(app, { name: 'Coffee' });
  addList(app, 'Snack', ['Apple']);
  await openApp(app);
  return app;
}

test.each([
  [499, 1],
  [500, 2],
])('two taps on a tile %i ms apart make %i log(s)', async (ms, logs) => {
  const app = await openWithTiles();

  await touch(/^Coffee/, { ms: 0 });
  await touch(/^Coffee/, { ms });

  expect(countRows(app, 'logs')).toBe(logs);
});

test('a second touch does nothing to what has appeared at that spot', async () => {
  const app = await openWithTiles();

  await touch('Quick Log', { x: 195, y: 800, ms: 0 });
  await touch(/^Ibuprofen/, { x: 200, y: 790, ms: 200 });

  expect(countRows(app, 'logs')).toBe(0);
});

test('a far tile works 0.3 s after a pick', async () => {
  const app = await openWithTiles();
  await press(/^Snack/);

  await touch(/^Apple/, { y: 700, ms: 0 });
  await touch(/^Coffee/, { y: 200, ms: 300 });

  expect(countRows(app, 'logs')).toBe(2);
});

test('a stepper repeats freely', async () => {
  await openWithTiles();
  await hold(/^Snack/);

  for (const ms of [0, 150, 300]) await touch('More Apple', { ms });

  expect(screen.getByLabelText('Amount of Apple')).toHaveDisplayValue('3');
});

test('a month arrow repeats freely', async () => {
  await openWithTiles();
  await openTab('History');

  for (const ms of [0, 150]) await touch('Previous month', { ms });

  expect(heading('January 2027')).toBeOnTheScreen();
});
