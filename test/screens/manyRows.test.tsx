import { screen } from '@testing-library/react-native';
import { ensureGroup } from '@/services/groups/group.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { addAudiobook, addEntry, addJourney, addPaperBook, addPlace } from '../support/fixtures';
import { addReminder } from '../support/reminders';
import { button, openApp, openFromMenu, press, settle } from '../support/screens';
import { createTestApp } from '../support/testApp';
import { HOUR } from '../support/time';

const times = (count, add) =>
  Array.from({ length: count }, (_, index) => add(`No. ${index}`, index));

const addItems = (app, count) => times(count, (name) => addItem(app, { name }));

function addToGroup(app, count) {
  const { id } = ensureGroup(app, { name: 'Long', icon: 'folder', color: 'teal' });
  times(count, (name) => addItem(app, { name, groupId: id }));
}

function addPlacesToAskFor(app, count) {
  addItem(app, { name: 'Coffee', askWhere: true });
  times(count, (name) => addPlace(app, name));
}

function addPages(app, count) {
  const { id } = addPaperBook(app, 'Long', 5000);
  times(count, (_, index) =>
    logItem(app, id, { page: index + 1, at: app.now() - (count - index) * HOUR }),
  );
}

function addEntries(app, count) {
  const journey = addJourney(app, 'Long');
  times(count, () => addEntry(app, journey));
}

test.each([
  ['Today', addItems, []],
  ['My items', addItems, ['Menu', /^My items/]],
  ['Places', (app, count) => times(count, (name) => addPlace(app, name)), ['Menu', /^Places/]],
  ['Books', (app, count) => times(count, (name) => addAudiobook(app, name)), ['Menu', /^Books/]],
  [
    'Reminders',
    (app, count) => addItems(app, count).map((item) => addReminder(app, item, { minutes: 600 })),
    ['Menu', /^Reminders/],
  ],
  ['a book', addPages, ['Menu', /^Books/, /^Long/]],
  ['a journey', addEntries, ['Menu', /^Journeys/, /^Long/]],
  ['a group', addToGroup, ['Group Long']],
  ['the item picker', addItems, ['Menu', /^Reminders/, 'Add a reminder']],
  ['the place picker', addPlacesToAskFor, [/^Coffee/]],
])('%s mounts at most 1.5 times as much at ten times the rows', async (_, addRows, path) => {
  async function mountedWith(count) {
    const app = createTestApp({ plan: 'pro' });
    addRows(app, count);
    await openApp(app);
    for (const name of path) await press(name);
    await settle();
    const mounted = screen.UNSAFE_root.findAll(() => true).length;
    screen.unmount();
    return mounted;
  }

  expect((await mountedWith(400)) / (await mountedWith(40))).toBeLessThanOrEqual(1.5);
});

test('the last of 40 items is reached through Show more', async () => {
  const app = createTestApp({ plan: 'pro' });
  addItems(app, 40);
  await openApp(app);
  await openFromMenu('Reminders');
  await press('Add a reminder');

  await press('Show 10 more');

  expect(button(/^No. 9,/)).toBeOnTheScreen();
});
