import { updateMember } from '@/db/list.queries';
import { ProRequired } from '@/lib/errors/refusal';
import { describeDetails } from '@/lib/logs/logText';
import { addItem, findItem } from '@/services/items/item.service';
import { mergeItems } from '@/services/items/merge.service';
import { listMembers, logMix, setMembers } from '@/services/lists/list.service';
import { logItem } from '@/services/logs/logging.service';
import { getSteps } from '@/services/routines/step.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { addList, addMorning, logAt } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

test('the target takes the logs and keeps its own settings, and the source is deleted', () => {
  const app = createTestApp();
  const coffee = addItem(app, { name: 'Coffee', goalPerDay: 2 });
  const espresso = addItem(app, { name: 'Espresso', goalPerDay: 5, cooldownMin: 30 });
  logItem(app, espresso.id);

  mergeItems(app, coffee.id, [espresso.id]);

  expect(listEntries(app)).toMatchObject([{ itemName: 'Coffee' }]);
  expect([findItem(app, coffee.id), findItem(app, espresso.id)]).toEqual([coffee, null]);
});

test('routine steps follow to the target, without duplicates', () => {
  const app = createTestApp();
  const { morning, water, teeth } = addMorning(app);
  const rinse = addItem(app, { name: 'Rinse' });

  mergeItems(app, rinse.id, [water.id, teeth.id]);

  expect(getSteps(app, morning).map(({ item }) => item.name)).toEqual(['Rinse', 'Pill']);
});

test('a duration that is running runs on in the target', () => {
  const app = createTestApp();
  const [nap, doze] = ['Nap', 'Doze'].map((name) => addItem(app, { name, kind: 'duration' }));
  logItem(app, doze.id);

  mergeItems(app, nap.id, [doze.id]);

  expect(listEntries(app)).toMatchObject([{ itemName: 'Nap', state: 'running' }]);
});

describe('merged lists', () => {
  function mergeFruitIntoSnack() {
    const app = createTestApp();
    const snack = addList(app, 'Snack', ['Apple', 'Nuts']);
    const fruit = addList(app, 'Fruit', ['apple', 'Pear']);
    logItem(app, fruit.id, { memberId: fruit.ids.apple });
    logMix(app, fruit.id, { [fruit.ids.apple]: '1', [fruit.ids.Pear]: '2' });
    mergeItems(app, snack.id, [fruit.id]);
    return { app, snack };
  }

  test('unite their members by name', () => {
    const { app, snack } = mergeFruitIntoSnack();

    expect(listMembers(app, snack.id).map(({ name }) => name)).toEqual(['Apple', 'Nuts', 'Pear']);
  });

  test('keep old picks and mixes readable', () => {
    const { app } = mergeFruitIntoSnack();

    expect(listEntries(app).map(describeDetails)).toEqual(['Apple × 1, Pear × 2', 'Apple']);
  });

  test('keep a member that only one of them had removed', () => {
    const app = createTestApp();
    const snack = addList(app, 'Snack', ['Apple']);
    const fruit = addList(app, 'Fruit', ['Apple', 'Pear']);
    setMembers(app, fruit.id, [{ memberId: fruit.ids.Pear, name: 'Pear' }]);

    mergeItems(app, snack.id, [fruit.id]);

    expect(listMembers(app, snack.id).map(({ name }) => name)).toEqual(['Apple', 'Pear']);
  });

  test('need Pro to grow to 6 members', () => {
    const app = createTestApp();
    const first = addList(app, 'First', [...'abc']);
    const second = addList(app, 'Second', [...'def']);

    expect(() => mergeItems(app, first.id, [second.id])).toThrow(ProRequired);
  });

  test('need no Pro when a list of 7 gains no member', () => {
    const app = createTestApp({ plan: 'pro' });
    const long = addList(app, 'Long', [...'abcdefg']);
    const short = addList(app, 'Short', [...'ab']);
    app.settings.setState({ isPro: false });

    mergeItems(app, long.id, [short.id]);

    expect(findItem(app, short.id)).toBeNull();
  });
});

test.each([
  [{ kind: 'item' }, { kind: 'duration' }, 'A (item) and B (duration) are different kinds.'],
  [{ kind: 'routine' }, { kind: 'routine' }, 'Books and routines can’t be merged.'],
  [{ kind: 'duration' }, { kind: 'duration' }, 'A and B are running. Stop all but one first.'],
])('merging %j with %j is refused: %s', (first, second, message) => {
  const app = createTestApp();
  const [a, b] = [addItem(app, { name: 'A', ...first }), addItem(app, { name: 'B', ...second })];
  [a, b].filter(({ kind }) => kind === 'duration').forEach((item) => logItem(app, item.id));

  expect(() => mergeItems(app, a.id, [b.id])).toThrow(message);
});

test('merged logs keep their own units', () => {
  const app = createTestApp();
  const water = addItem(app, { name: 'Water', unit: 'ml', usualAmount: 250 });
  const tap = addItem(app, { name: 'Tap water', unit: 'cups', usualAmount: 2 });
  [water, tap].forEach(({ id }) => logItem(app, id));

  mergeItems(app, water.id, [tap.id]);

  expect(listEntries(app).map(describeDetails)).toEqual(['2 cups', '250 ml']);
});

test('moved logs follow the target’s cooldown', () => {
  const app = createTestApp({ now: '2027-03-01T18:00' });
  const coffee = addItem(app, { name: 'Coffee', cooldownMin: 120 });
  const espresso = addItem(app, { name: 'Espresso', cooldownMin: 720 });
  logAt(app, coffee, '2027-03-01T08:00');
  logAt(app, espresso, '2027-03-01T17:00');

  mergeItems(app, coffee.id, [espresso.id]);

  expect(listEntries(app)[0].early).toBe(false);
});

test('a mix of two members with one name merges into one part', () => {
  const app = createTestApp();
  const fruit = addList(app, 'Fruit', ['Apple', 'Pear']);
  logMix(app, fruit.id, { [fruit.ids.Apple]: '1', [fruit.ids.Pear]: '2' });
  updateMember(app.db, fruit.ids.Pear, { name: 'Apple' });

  mergeItems(app, addList(app, 'Snack', ['Apple']).id, [fruit.id]);

  expect(listEntries(app).map(describeDetails)).toEqual(['Apple × 3']);
});
