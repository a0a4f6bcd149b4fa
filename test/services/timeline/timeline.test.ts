import { ensureGroup } from '@/services/groups/group.service';
import { getMonthCounts } from '@/services/history/history.service';
import { addItem } from '@/services/items/item.service';
import { logMix } from '@/services/lists/list.service';
import { logItem } from '@/services/logs/logging.service';
import { atPlace } from '@/services/places/place.service';
import { currentDay } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { addList, addPlace, logAt } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { at } from '../../support/time';

const namesFor = (app, filter) => listEntries(app, filter).map((entry) => entry.itemName);

function appWithLogs() {
  const app = createTestApp();
  const drinks = ensureGroup(app, { name: 'Drinks', icon: 'coffee' });
  const water = addItem(app, { name: 'Water', groupId: drinks.id });
  logItem(app, water.id);
  logItem(app, addItem(app, { name: 'Coffee', groupId: drinks.id }).id, { note: 'At the CAFÉ' });
  logItem(app, addItem(app, { name: 'Walk' }).id, { note: 'Later than usual, 100% rain' });
  return { app, drinks, water };
}

test('logs of equal time are neither lost nor repeated across pages', () => {
  const app = createTestApp();
  const water = addItem(app, { name: 'Water' });
  const ids = Array.from({ length: 5 }, () => logItem(app, water.id).id);

  const first = listEntries(app, {}, 3);
  const second = listEntries(app, {}, 3, first.at(-1));

  expect([...first, ...second].map((entry) => entry.id)).toEqual(ids.reverse());
});

test('the gap is to the previous log of the same item, even on another page', () => {
  const app = createTestApp();
  const water = addItem(app, { name: 'Water' });
  logAt(app, water, '2027-03-01T04:00');
  logAt(app, addItem(app, { name: 'Tea' }), '2027-03-01T05:00');
  logItem(app, water.id);

  expect(listEntries(app, {}, 1)[0].previousAt).toBe(at('2027-03-01T04:00'));
});

test('the timeline filters by item', () => {
  const { app, water } = appWithLogs();

  expect(namesFor(app, { itemId: water.id })).toEqual(['Water']);
});

test('the timeline filters by group', () => {
  const { app, drinks } = appWithLogs();

  expect(namesFor(app, { groupId: drinks.id })).toEqual(['Coffee', 'Water']);
});

test.each([
  ['a name with a typo', 'cofee', ['Coffee']],
  ['a note, whatever its case and accents', 'cafe', ['Coffee']],
  ['a word in a note, and no name that is merely like it', 'later', ['Walk']],
  ['a percent sign as itself', '%', ['Walk']],
])('search finds %s', (_, text, expected) => {
  expect(namesFor(appWithLogs().app, { text })).toEqual(expected);
});

test('a search stays inside the filter', () => {
  const { app, drinks } = appWithLogs();

  expect(namesFor(app, { groupId: drinks.id, text: 'wa' })).toEqual(['Water']);
});

test('search finds a list member in picks and in mixes', () => {
  const app = createTestApp();
  const snack = addList(app, 'Snack', ['Apple', 'Nuts']);
  logItem(app, snack.id, { memberId: snack.ids.Apple });
  logItem(app, snack.id, { memberId: snack.ids.Nuts });
  logMix(app, snack.id, { [snack.ids.Apple]: '1' });

  expect(listEntries(app, { text: 'apple' })).toHaveLength(2);
});

test('a month counts each log on its local day', () => {
  const app = createTestApp({ now: '2027-03-02T08:00' });
  const water = addItem(app, { name: 'Water' });
  ['02-28T23:59', '03-01T00:00', '03-01T23:59', '03-02T00:00'].forEach((time) =>
    logAt(app, water, `2027-${time}`),
  );

  const counts = [...getMonthCounts(app, currentDay(app)).values()];

  expect(counts.slice(0, 3)).toEqual([2, 1, 0]);
});

test.each([
  ['headache wine', 1],
  ['WINE  headache', 1],
  ['office red', 1],
  ['headache beer', 0],
])('searching "%s" takes all its words, in any order, and finds %i', (text, count) => {
  const app = createTestApp();
  const headache = addItem(app, { name: 'Headache' });
  logItem(app, headache.id, {
    note: 'after red wine',
    ...atPlace(app, addPlace(app, 'Office').id),
  });
  logItem(app, headache.id);

  expect(listEntries(app, { text })).toHaveLength(count);
});
