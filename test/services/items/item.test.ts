import { ProRequired } from '@/lib/errors/refusal';
import { ensureGroup, removeGroup } from '@/services/groups/group.service';
import { addItem, changeItem, getItem, removeItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { countRows, createTestApp } from '../../support/testApp';

function appWithFullSlots(plan = 'free') {
  const app = createTestApp({ plan });
  addItem(app, { name: 'Coffee' });
  addItem(app, { name: 'Water' });
  addItem(app, { name: 'Tea', hidden: true });
  addItem(app, { name: 'Snack', kind: 'list' });
  addItem(app, { name: 'Nap', kind: 'duration' });
  return app;
}

test.each(['item', 'list', 'duration'])('a sixth slot, for a new %s, needs Pro', (kind) => {
  expect(() => addItem(appWithFullSlots(), { name: 'Sixth', kind })).toThrow(ProRequired);
});

test.each(['routine', 'book'])('a %s needs no slot', (kind) => {
  expect(addItem(appWithFullSlots(), { name: 'Sixth', kind }).kind).toBe(kind);
});

test.each(['routine', 'book'])('five %ss leave room for an item', (kind) => {
  const app = createTestApp();
  [...'abcde'].forEach((name) => addItem(app, { name, kind }));

  expect(addItem(app, { name: 'Coffee' }).name).toBe('Coffee');
});

test('Pro has no slot limit', () => {
  expect(addItem(appWithFullSlots('pro'), { name: 'Sixth' }).name).toBe('Sixth');
});

test('a second item of the same name is refused, whatever its case or spaces', () => {
  const app = createTestApp();
  addItem(app, { name: 'Coffee' });

  expect(() => addItem(app, { name: ' coffee ' })).toThrow('You already have “Coffee”.');
});

test('an item can change the case of its own name', () => {
  const app = createTestApp();
  const { id } = addItem(app, { name: 'coffee' });

  changeItem(app, id, { name: 'Coffee' });

  expect(getItem(app, id).name).toBe('Coffee');
});

test.each([
  ['  ', 'Give it a name.'],
  ['x'.repeat(81), 'Use at most 80 characters. This has 81.'],
])('the name "%s" is refused', (name, message) => {
  expect(() => addItem(createTestApp(), { name })).toThrow(message);
});

test('deleting an item deletes its logs and no others', () => {
  const app = createTestApp();
  const coffee = logItem(app, addItem(app, { name: 'Coffee' }).id);
  logItem(app, addItem(app, { name: 'Tea' }).id);

  removeItem(app, coffee.itemId);

  expect(countRows(app, 'logs')).toBe(1);
});

test('deleting a group keeps its items', () => {
  const app = createTestApp();
  const drinks = ensureGroup(app, { name: 'Drinks', icon: 'coffee' });
  const coffee = addItem(app, { name: 'Coffee', groupId: drinks.id });

  removeGroup(app, drinks.id);

  expect(getItem(app, coffee.id).groupId).toBeNull();
});

test('names that differ in an accent are different names', () => {
  const app = createTestApp();
  addItem(app, { name: 'Sữa' });

  expect(addItem(app, { name: 'Sửa' }).name).toBe('Sửa');
});

test('a name of invisible characters is refused', () => {
  expect(() => addItem(createTestApp(), { name: '\u200b\u3164' })).toThrow('Give it a name.');
});
