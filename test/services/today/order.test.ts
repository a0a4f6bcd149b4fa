import { ensureGroup } from '@/services/groups/group.service';
import { addItem } from '@/services/items/item.service';
import { moveGroup, orderItems } from '@/services/today/order.service';
import { getToday } from '@/services/today/today.service';
import { addMorning } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

const shown = (app) =>
  getToday(app).sections.flatMap(({ tiles }) => tiles.map(({ item }) => item.name));
const addGroup = (app, name) => ensureGroup(app, { name, icon: 'folder', color: 'teal' }).id;

test('a group moves on Today even past an empty one', () => {
  const app = createTestApp();
  const [drinks, , pets] = ['Drinks', 'Empty', 'Pets'].map((name) => addGroup(app, name));
  addItem(app, { name: 'Tea', groupId: drinks });
  addItem(app, { name: 'Walk', groupId: pets });

  moveGroup(app, pets, -1);

  expect(shown(app)).toEqual(['Walk', 'Tea']);
});

test('items keep the order they are given, and a new one comes last', () => {
  const app = createTestApp();
  const [tea, coffee] = ['Tea', 'Coffee'].map((name) => addItem(app, { name }));

  orderItems(app, [coffee, tea]);
  addItem(app, { name: 'Milk' });

  expect(shown(app)).toEqual(['Coffee', 'Tea', 'Milk']);
});

test('a routine without a group comes first', () => {
  const app = createTestApp();

  addMorning(app);

  expect(shown(app)[0]).toBe('Morning');
});
