import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { addAndLog, findMatches, undoAddAndLog } from '@/services/quickLog/quickLog.service';
import { countRows, createTestApp } from '../../support/testApp';
import { MINUTE } from '../../support/time';

const ownNames = (matches) => matches.own.map(({ item }) => item.name);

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
