import { AccessibilityInfo } from 'react-native';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { button, hold, openApp, press, returnToApp, text, wait } from '../support/screens';
import { countRows, createTestApp, fillDisk } from '../support/testApp';
import { HOUR, MINUTE } from '../support/time';

async function openWithCoffee(options?) {
  const app = createTestApp(options);
  addItem(app, { name: 'Coffee' });
  await openApp(app);
  return app;
}

test('one tap logs the item, and its tile says so', async () => {
  await openWithCoffee();

  await press(/^Coffee/);

  expect(text('Logged Coffee')).toBeOnTheScreen();
  expect(button('Coffee, just now, 1 today')).toBeOnTheScreen();
});

test('a log gives a haptic', async () => {
  const app = await openWithCoffee();
  const haptic = jest.spyOn(app.device, 'haptic');

  await press(/^Coffee/);

  expect(haptic).toHaveBeenCalledTimes(1);
});

test('Undo removes the log', async () => {
  const app = await openWithCoffee();
  await press(/^Coffee/);

  await press('Undo');

  expect(countRows(app, 'logs')).toBe(0);
});

test('the toast stays for 5 seconds', async () => {
  const app = await openWithCoffee();
  await press(/^Coffee/);

  await wait(app, 4500);
  expect(button('Undo')).toBeOnTheScreen();
  await wait(app, 500);
  expect(button('Undo')).toBeNull();
});

test('the toast stays longer where the accessibility timeout asks', async () => {
  jest.mocked(AccessibilityInfo.getRecommendedTimeoutMillis).mockResolvedValue(30_000);
  const app = await openWithCoffee();
  await press(/^Coffee/);

  await wait(app, 29_000);

  expect(button('Undo')).toBeOnTheScreen();
});

test('an old Undo does not come back when an unrelated sheet closes', async () => {
  const app = await openWithCoffee();
  await press(/^Coffee/);
  await press('Map', 'tab');
  await wait(app, MINUTE);

  await press('Close');

  expect(button('Undo')).toBeNull();
});

test('a write that fails is reported, with no success toast', async () => {
  const app = await openWithCoffee();
  fillDisk(app);

  await press(/^Coffee/);

  expect(text('That wasn’t saved')).toBeOnTheScreen();
  expect(text('Logged Coffee')).toBeNull();
});

test('elapsed time moves on with the minutes', async () => {
  const app = await openWithCoffee();
  await press(/^Coffee/);

  await wait(app, 5 * MINUTE);

  expect(button(/^Coffee, 0h 5m ago/)).toBeOnTheScreen();
});

test('elapsed time catches up on resume', async () => {
  const app = await openWithCoffee();
  await press(/^Coffee/);

  app.advance(2 * HOUR + 15 * MINUTE);
  await returnToApp();

  expect(button(/^Coffee, 2h 15m ago/)).toBeOnTheScreen();
});

test('the count starts again when the day turns', async () => {
  const app = createTestApp({ now: '2027-03-01T23:59' });
  logItem(app, addItem(app, { name: 'Coffee' }).id);
  await openApp(app);

  await wait(app, MINUTE);

  expect(button('Coffee, 0h 1m ago, 0 today')).toBeOnTheScreen();
});

test('the hint about holding goes once a tile has been held', async () => {
  await openWithCoffee();
  expect(text(/Hold it to open it/)).toBeOnTheScreen();

  await hold(/^Coffee/);
  await press('Back');

  expect(text(/Hold it to open it/)).toBeNull();
});
