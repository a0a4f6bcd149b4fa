import { addItem } from '@/services/items/item.service';
import { getLog } from '@/services/logs/logging.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { logAt } from '../support/fixtures';
import {
  button,
  fill,
  heading,
  hold,
  openApp,
  openTab,
  pick,
  press,
  text,
} from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';
import { at } from '../support/time';

jest.mock('expo-camera', () => ({ useCameraPermissions: () => [{ granted: false }] }));

async function openEditor() {
  const app = createTestApp({ now: '2027-03-01T12:00' });
  logAt(app, addItem(app, { name: 'Water', unit: 'l' }), '2027-03-01T10:00');
  await openApp(app);
  await openTab('Timeline');
  await hold(/^Water/);
  return app;
}

test('a saved amount and note show on the row', async () => {
  await openEditor();

  await fill('Amount (l)', '0,5');
  await fill('Note', 'With lemon');
  await press('Save');

  expect(button('Water, 10:00, 2h 0m ago, 0.5 l, With lemon')).toBeOnTheScreen();
});

test('picking another date keeps the time', async () => {
  await openEditor();

  await pick(/^When date/, '2027-02-28T00:00');
  await press('Save');

  expect(button('Water, 10:00, 1d 2h ago')).toBeOnTheScreen();
});

test('a future time is refused with a message', async () => {
  await openEditor();

  await pick(/^When time/, '2027-03-01T12:30');
  await press('Save');

  expect(text('That time is in the future. Pick an earlier one.')).toBeOnTheScreen();
});

test('the message goes once the time is put right', async () => {
  await openEditor();
  await pick(/^When time/, '2027-03-01T12:30');
  await press('Save');

  await press('5m ago');

  expect(text(/in the future/)).toBeNull();
});

test('an amount that is no number is refused with a message', async () => {
  await openEditor();

  await fill('Amount (l)', '1,2,3');
  await press('Save');

  expect(text('Enter a number, such as 2 or 0.5.')).toBeOnTheScreen();
});

test('Delete removes the log only after confirmation', async () => {
  const app = await openEditor();

  await press('Delete');
  expect(countRows(app, 'logs')).toBe(1);
  await press('Delete log');
  expect(countRows(app, 'logs')).toBe(0);
});

test('deleting a log can be undone, photo and all', async () => {
  await openEditor();
  await press('Gallery');
  await press('Save');
  await hold(/^Water/);
  await press('Delete');
  await press('Delete log');

  await press('Undo');

  expect(button(/^Water.*1 photo$/)).toBeOnTheScreen();
});

test('leaving with unsaved changes asks first', async () => {
  await openEditor();
  await fill('Note', 'With lemon');

  await press('Back');
  await press('Keep editing');

  expect(heading('Edit log')).toBeOnTheScreen();
});

test('a photo from the gallery is saved with the log', async () => {
  await openEditor();

  await press('Gallery');
  await press('Save');

  expect(button(/^Water.*1 photo$/)).toBeOnTheScreen();
});

test('a denied camera says how to allow it', async () => {
  await openEditor();

  await press('Camera');

  expect(text(/phone’s settings and allow Camera/)).toBeOnTheScreen();
});

test('editing only the end, across the change to winter time, leaves the start untouched', async () => {
  const start = '2026-10-25T02:10+02:00';
  const app = createTestApp({ now: '2026-10-25T09:00' });
  const sleep = addItem(app, { name: 'Sleep', kind: 'duration' });
  const log = logAt(app, sleep, start, { endAt: at('2026-10-25T04:00+01:00') });
  await openApp(app);
  await openTab('Timeline');
  await hold(/^Sleep/);

  await pick(/^End time/, '2026-10-25T05:00+01:00');
  await press('Save');

  expect(text('Lasted 3h 50m')).toBeOnTheScreen();
  expect(getLog(app, log.id).at).toBe(at(start));
});

test('another start date moves the whole of a duration', async () => {
  const app = createTestApp({ now: '2027-03-04T15:00' });
  const nap = addItem(app, { name: 'Nap', kind: 'duration' });
  logAt(app, nap, '2027-03-04T13:00', { endAt: at('2027-03-04T13:30') });
  await openApp(app);
  await openTab('Timeline');
  await hold(/^Nap/);

  await pick(/^Start date/, '2027-03-01T00:00');
  await press('Save');

  expect(listEntries(app)).toMatchObject([
    { at: at('2027-03-01T13:00'), endAt: at('2027-03-01T13:30') },
  ]);
});
