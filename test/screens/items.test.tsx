import { ensureGroup } from '@/services/groups/group.service';
import { addItem, getItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { addList, logAt } from '../support/fixtures';
import {
  button,
  fill,
  heading,
  hold,
  openApp,
  openFromMenu,
  press,
  text,
} from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';

async function openWithDrinks() {
  const app = createTestApp({ now: '2027-03-01T12:00' });
  const groupId = ensureGroup(app, { name: 'Drinks', icon: 'coffee' }).id;
  const [coffee, espresso] = ['Coffee', 'Espresso'].map((name) => addItem(app, { name, groupId }));
  logAt(app, espresso, '2027-03-01T07:00');
  logAt(app, espresso, '2027-03-01T08:00');
  await openApp(app);
  return { app, coffee, espresso };
}

test('holding a tile opens the item, where its cooldown and goal are set', async () => {
  const { app, coffee } = await openWithDrinks();

  await hold(/^Coffee/);
  await press('Cooldown, None');
  await fill('Cooldown between logs', '1,5');
  await press('Save');
  await press('Goal, None');
  await fill('Goal per day', '3');
  await press('Save');

  expect(getItem(app, coffee.id)).toMatchObject({ cooldownMin: 90, goalPerDay: 3 });
});

test.each([
  [{ goalPerDay: 1 }, true],
  [{}, false],
])('an item with %j shows a streak: %s', async (settings, isShown) => {
  const app = createTestApp();
  logItem(app, addItem(app, { name: 'Floss', ...settings }).id);
  await openApp(app);

  await hold(/^Floss/);

  expect(text('Streak') !== null).toBe(isShown);
});

test('deleting an item says how many logs go', async () => {
  await openWithDrinks();
  await hold(/^Espresso/);

  await press('Delete item');

  expect(text(/deletes its 2 logs/)).toBeOnTheScreen();
});

test('a deleted item’s screen closes', async () => {
  await openWithDrinks();
  await hold(/^Espresso/);

  await press('Delete item');
  await press('Delete');

  expect(heading('Today')).toBeOnTheScreen();
  expect(button(/^Espresso/)).toBeNull();
});

test('a group’s header opens the group, where it can be renamed', async () => {
  await openWithDrinks();

  await press('Group Drinks');
  await fill('Name', 'Caffeine');
  await press('Save');
  await press('Back');

  expect(button(/^Group Caffeine/)).toBeOnTheScreen();
});

test('a new list is created with its members, and logs nothing', async () => {
  const app = createTestApp();
  await openApp(app);
  await press('Quick Log');

  await press('New list');
  await fill('Name', 'Snack');
  await fill('Member 1', 'Apple');
  await press('Save');

  expect(button('Snack, no logs yet, 0 today')).toBeOnTheScreen();
  expect(countRows(app, 'listMembers')).toBe(1);
});

test('a group made in a form that is discarded is not kept', async () => {
  const app = createTestApp();
  await openApp(app);
  await press('Quick Log');
  await press('New list');
  await press('Group, No group');
  await fill('New group', 'Treats');
  await press('Create group');

  await press('Back');
  await press('Discard');

  expect(countRows(app, 'groups')).toBe(0);
});

test('a sixth member opens the paywall on the free plan', async () => {
  const app = createTestApp();
  addList(app, 'Letters', [...'abcde']);
  await openApp(app);
  await press(/^Letters/);
  await press('Edit list');
  await press(/^Members/);

  await press('Add a member');

  expect(text('A free list holds 5 members.')).toBeOnTheScreen();
});

describe('My items', () => {
  async function selectBoth() {
    const opened = await openWithDrinks();
    await openFromMenu('My items');
    await press(/^Coffee/, 'checkbox');
    await press(/^Espresso/, 'checkbox');
    return opened;
  }

  test('hides many items at once, and goes on listing them', async () => {
    await selectBoth();

    await press('Hide');

    expect(text('Drinks · no logs yet · Hidden')).toBeOnTheScreen();
    expect(text('Drinks · 4h 0m ago · Hidden')).toBeOnTheScreen();
  });

  test('moves many items to a new group', async () => {
    await selectBoth();

    await press('Move to group');
    await fill('New group', 'Caffeine');
    await press('Create group');
    await press('Caffeine');

    expect([button(/^Coffee/), button(/^Espresso/)]).not.toContain(null);
  });

  test('merges after confirming the counts', async () => {
    const { app } = await selectBoth();

    await press('Merge');
    await press('Coffee', 'radio');
    expect(text(/2 logs will move to Coffee, and 1 other item/)).toBeOnTheScreen();
    await press('Merge items');

    expect([countRows(app, 'items'), countRows(app, 'logs')]).toEqual([1, 2]);
  });
});
