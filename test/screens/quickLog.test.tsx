import { screen } from '@testing-library/react-native';
import { addItem } from '@/services/items/item.service';
import { button, fill, openApp, press, text } from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';

const FIELD = 'What do you want to log?';

test('the field has focus', async () => {
  await openApp(createTestApp());

  await press('Quick Log');

  expect(screen.getByLabelText(FIELD)).toHaveProp('autoFocus', true);
});

test('a first log needs no typing, and lands on Today in its catalog group', async () => {
  await openApp(createTestApp());

  await press('Log your first thing');
  await press(/^Coffee/);

  expect(text('Drinks')).toBeOnTheScreen();
  expect(button('Coffee, just now, 1 today')).toBeOnTheScreen();
});

test('undoing the log that created an item leaves Today empty again', async () => {
  await openApp(createTestApp());
  await press('Quick Log');
  await press(/^Coffee/);

  await press('Undo');

  expect(button('Log your first thing')).toBeOnTheScreen();
});

test('a name with quotes, a percent sign and an emoji is created and shown unchanged', async () => {
  const name = `O'Brien's "100%" ☕`;
  await openApp(createTestApp());
  await press('Quick Log');

  await fill(FIELD, name);
  await press(`Create “${name}”`);

  expect(button(`${name}, just now, 1 today`)).toBeOnTheScreen();
});

test('typing " coffee " logs the Coffee that is there', async () => {
  const app = createTestApp();
  addItem(app, { name: 'Coffee' });
  await openApp(app);
  await press('Quick Log');

  await fill(FIELD, ' coffee ');
  await press(/coffee/i);

  expect([countRows(app, 'items'), countRows(app, 'logs')]).toEqual([1, 1]);
});
