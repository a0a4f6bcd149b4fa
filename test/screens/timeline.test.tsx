import { addItem } from '@/services/items/item.service';
import { logAt } from '../support/fixtures';
import { button, fill, heading, openApp, openTab, press } from '../support/screens';
import { createTestApp } from '../support/testApp';

async function open(tab) {
  const app = createTestApp({ now: '2027-03-02T12:30' });
  const coffee = addItem(app, { name: 'Coffee' });
  logAt(app, addItem(app, { name: 'Walk' }), '2027-03-01T18:00');
  logAt(app, coffee, '2027-03-02T06:35');
  logAt(app, coffee, '2027-03-02T10:15');
  await openApp(app);
  await openTab(tab);
}

test('a row has the clock time, the elapsed time and the gap to the previous log', async () => {
  await open('Timeline');

  expect(button('Coffee, 10:15, 2h 15m ago, +3h 40m since previous')).toBeOnTheScreen();
});

test('an item’s first log has no gap', async () => {
  await open('Timeline');

  expect(button('Coffee, 06:35, 5h 55m ago')).toBeOnTheScreen();
});

test('rows stand under the heading of their day', async () => {
  await open('Timeline');

  expect(heading('Yesterday')).toBeOnTheScreen();
});

test('a filter leaves only that item’s logs', async () => {
  await open('Timeline');

  await press('Filter by item or group');
  await press(/^Walk/);

  expect(button(/^Walk, 18:00/)).toBeOnTheScreen();
  expect(button(/^Coffee/)).toBeNull();
});

test('a search with no match says so', async () => {
  await open('Timeline');

  await fill('Search names and notes', 'zebra');

  expect(heading('Nothing found')).toBeOnTheScreen();
});

test('tapping a day in History shows its logs', async () => {
  await open('History');

  await press('Monday, March 1, 1 log');

  expect(button(/^Walk, 18:00/)).toBeOnTheScreen();
});

test('a forgotten log can be added to a day of an earlier month', async () => {
  await open('History');
  await press('Previous month');
  await press(/February 14/);

  await press('Add a log');
  await press(/^Walk/);
  await press('Save');

  expect(button('Sunday, February 14, 1 log')).toBeOnTheScreen();
});
