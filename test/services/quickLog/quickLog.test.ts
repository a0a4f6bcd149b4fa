import { addItem, getItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { addAndLog, findMatches, undoAddAndLog } from '@/services/quickLog/quickLog.service';
import { addList } from '../../support/fixtures';
import { countRows, createTestApp } from '../../support/testApp';
import { MINUTE } from '../../support/time';

const ownNames = (matches) => matches.own.map(({ name }) => name);

test('before any typing, the latest logged items come first', () => {
  const app = createTestApp();
  logItem(app, addItem(app, { name: 'Tea' }).id);
  app.advance(MINUTE);
  logItem(app, addItem(app, { name: 'Walk' }).id);

  expect(ownNames(findMatches(app, ''))).toEqual(['Walk', 'Tea']);
});

test('a name that the user has is offered neither from the catalog nor as new', () => {
  const app = createTestApp();
  addItem(app, { name: 'Coffee' });

  expect(findMatches(app, ' coffee ')).toMatchObject({ catalog: [], custom: null });
});

test('before any typing, a hidden item is not offered', () => {
  const app = createTestApp();
  logItem(app, addItem(app, { name: 'Coffee', hidden: true }).id);

  expect(ownNames(findMatches(app, ''))).toEqual([]);
});

test('a hidden item is still found by name', () => {
  const app = createTestApp();
  addItem(app, { name: 'Coffee', hidden: true });

  expect(ownNames(findMatches(app, 'cofee'))).toEqual(['Coffee']);
});

test.each([`o'brien`, '100%', '☕'])('a name full of signs is found by %s', (query) => {
  const app = createTestApp();
  addItem(app, { name: `O'Brien's "100%" ☕` });

  expect(ownNames(findMatches(app, query))).toEqual([`O'Brien's "100%" ☕`]);
});

test('a list’s member is found, and no twin of it is offered', () => {
  const app = createTestApp();
  addList(app, 'Painkillers', ['Ibuprofen', 'Aspirin']);

  expect(findMatches(app, 'ibuprofen')).toMatchObject({
    own: [{ source: 'member', name: 'Ibuprofen' }],
    catalog: [],
    custom: null,
  });
});

test.each([
  ['ibuprofen', 'Ibuprofin'],
  ['walk the dog', 'Dog walk'],
])('"%s" finds the user’s own %s', (query, name) => {
  const app = createTestApp();
  addItem(app, { name });

  expect(ownNames(findMatches(app, query))).toEqual([name]);
});

test.each([
  ['pill', 'Paid bills'],
  ['sleep', 'Sweets'],
  ['gym', 'Gaming'],
  ['nappy', 'Happy'],
  ['filter', 'Litter box'],
])('"%s" is a word that the catalog knows, and no misspelling of %s', (query, lookalike) => {
  const names = findMatches(createTestApp(), query).catalog.map(({ name }) => name);

  expect(names).not.toEqual([]);
  expect(names).not.toContain(lookalike);
});

test('the name of a catalog group finds its entries', () => {
  expect(findMatches(createTestApp(), 'drinks').catalog).toContainEqual(
    expect.objectContaining({ name: 'Coffee' }),
  );
});

test('a catalog entry brings its unit, and no dose', () => {
  const app = createTestApp();

  const { log } = addAndLog(app, findMatches(app, 'ibuprofen').catalog[0]);

  expect(getItem(app, log.itemId)).toMatchObject({
    unit: 'mg',
    usualAmount: null,
    maxAmount: null,
  });
});

test('unknown text is offered as a new item', () => {
  expect(findMatches(createTestApp(), ' Fed the  sourdough ').custom.name).toBe(
    'Fed the sourdough',
  );
});

test('undoing a first log removes its item and the group made for it', () => {
  const app = createTestApp();
  const first = addAndLog(app, findMatches(app, 'coffee').catalog[0]);

  undoAddAndLog(app, first);

  expect([countRows(app, 'items'), countRows(app, 'groups')]).toEqual([0, 0]);
});

test('undoing a first log keeps a group that was there before', () => {
  const app = createTestApp();
  addAndLog(app, findMatches(app, 'tea').catalog[0]);
  const first = addAndLog(app, findMatches(app, 'coffee').catalog[0]);

  undoAddAndLog(app, first);

  expect(countRows(app, 'groups')).toBe(1);
});

test('undoing a first log keeps an item that has been logged again', () => {
  const app = createTestApp();
  const first = addAndLog(app, findMatches(app, 'coffee').catalog[0]);
  logItem(app, first.log.itemId);

  undoAddAndLog(app, first);

  expect([countRows(app, 'items'), countRows(app, 'logs')]).toEqual([1, 1]);
});

test('an undone first log is put back with its item and group', () => {
  const app = createTestApp();
  const putBack = undoAddAndLog(app, addAndLog(app, findMatches(app, 'coffee').catalog[0]));

  putBack();

  expect(['groups', 'items', 'logs'].map((table) => countRows(app, table))).toEqual([1, 1, 1]);
});
