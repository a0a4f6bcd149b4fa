import { addItem } from '@/services/items/item.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { button, heading, openApp, press, text, wait } from '../support/screens';
import { createTestApp } from '../support/testApp';

const logged = (app) => listEntries(app).map((entry) => entry.itemName);

async function tapThree({ apartMs = 700 } = {}) {
  const app = createTestApp();
  const names = ['Coffee', 'Breakfast', 'Vitamins'];
  names.forEach((name) => addItem(app, { name }));
  await openApp(app);
  for (const name of names) {
    await wait(app, apartMs);
    await press(new RegExp(`^${name}`));
  }
  return app;
}

test('Undo says what it removed, and names the next', async () => {
  await tapThree();

  await press('Undo');

  expect(text('Removed Vitamins')).toBeOnTheScreen();
  expect(text('Next to undo: Breakfast')).toBeOnTheScreen();
});

test('Undo steps back through a burst', async () => {
  const app = await tapThree();

  await press('Undo');
  await press('Undo');

  expect(logged(app)).toEqual(['Coffee']);
});

test('an Undo can be taken back', async () => {
  const app = await tapThree();
  await press('Undo');

  await press('Put back');

  expect(logged(app)).toEqual(['Vitamins', 'Breakfast', 'Coffee']);
});

test('Undo does not reach a log whose toast had gone', async () => {
  await tapThree({ apartMs: 6000 });

  await press('Undo');

  expect(button('Undo')).toBeDisabled();
});

test('Edit on a burst lists its logs', async () => {
  await tapThree();

  await press('Edit');

  expect(heading('Just logged')).toBeOnTheScreen();
  expect(button('Coffee, 08:00, just now')).toBeOnTheScreen();
});

test('Earlier moves only the latest log of a burst', async () => {
  await tapThree();

  await press('Earlier');
  await press('15m ago');

  expect(button(/^Vitamins, 0h 15m ago/)).toBeOnTheScreen();
  expect(button(/^Breakfast, just now/)).toBeOnTheScreen();
});
