import { addItem, removeItem } from '@/services/items/item.service';
import { wake } from '@/services/lifecycle/lifecycle.service';
import { logItem } from '@/services/logs/logging.service';
import { atPlace } from '@/services/places/place.service';
import { connectSleep } from '@/services/sleep/sleep.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { addList, addPlace, logAt } from '../support/fixtures';
import { addReminder, firedTimes, runUntil } from '../support/reminders';
import { createTestApp } from '../support/testApp';
import { at } from '../support/time';

/** What the widget shows at a time, with the app shut from now on. */
async function widgetAt(app, time) {
  await app.settled();
  return app.device.widgets.timeline.findLast(({ from }) => from <= at(time));
}

function fourCoffees(plan = 'pro') {
  const app = createTestApp({ now: '2027-03-01T12:00', plan });
  app.settings.setState({ superFastLog: true });
  const coffee = addItem(app, { name: 'Coffee', cooldownMin: 120 });
  const secrets = { note: 'Secret note', ...atPlace(app, addPlace(app, 'Secret place').id) };
  ['08', '09', '10', '11'].forEach((hour) => logAt(app, coffee, `2027-03-01T${hour}:00`, secrets));
  return { app, coffee };
}

test('the widget shows today’s count and the latest three logs, by clock time', async () => {
  expect(await widgetAt(fourCoffees().app, '2027-03-01T23:59')).toMatchObject({
    count: 4,
    latest: ['11:00', '10:00', '09:00'].map((when) => ({ name: 'Coffee', when })),
  });
});

test('with the app shut, the count is 0 once the day has turned', async () => {
  expect((await widgetAt(fourCoffees().app, '2027-03-02T00:00')).count).toBe(0);
});

test('the widget follows the day’s start', async () => {
  const { app } = fourCoffees();

  app.settings.setState({ dayStartHour: 4 });

  expect((await widgetAt(app, '2027-03-02T03:59')).count).toBe(4);
});

test('the widget gets no notes or places', async () => {
  expect(JSON.stringify(await widgetAt(fourCoffees().app, '2027-03-01T12:00'))).not.toMatch(
    'Secret',
  );
});

test('sleep shows for a day after it ended', async () => {
  const { app } = fourCoffees();
  app.device.sleep.sessions = [{ start: at('2027-02-28T23:00'), end: at('2027-03-01T06:30') }];

  await connectSleep(app);

  expect((await widgetAt(app, '2027-03-02T06:29')).sleep.awakeSince).toBe('Awake since 06:30');
  expect((await widgetAt(app, '2027-03-02T06:30')).sleep).toBeUndefined();
});

test('the buttons are the Now card’s plain items', async () => {
  const { app, coffee } = fourCoffees();
  const snack = addList(app, 'Snack', ['Apple']);

  logItem(app, snack.id, { memberId: snack.ids.Apple });

  expect((await widgetAt(app, '2027-03-01T12:00')).buttons).toEqual([
    { itemId: coffee.id, name: 'Coffee' },
  ]);
});

test.each([
  ['pro', true],
  ['free', false],
])('on %s, the buttons log by themselves: %s', async (plan, expected) => {
  expect((await widgetAt(fourCoffees(plan).app, '2027-03-01T12:00')).buttonsLog).toBe(expected);
});

test('on Pro with Super Fast Log off, the buttons do not log by themselves', async () => {
  const { app } = fourCoffees();

  app.settings.setState({ superFastLog: false });

  expect((await widgetAt(app, '2027-03-01T12:00')).buttonsLog).toBe(false);
});

test('the same press imported twice makes one log, at the time of the press', async () => {
  const app = createTestApp({ now: '2027-03-01T12:00' });
  const press = { itemId: addItem(app, { name: 'Coffee' }).id, at: at('2027-03-01T11:30') };

  for (const queue of [[press], [press]]) {
    app.device.widgets.queue = queue;
    await wake(app);
  }

  expect(listEntries(app)).toMatchObject([press]);
});

test('a second press within half a second is a bounce', async () => {
  const app = createTestApp();
  const itemId = addItem(app, { name: 'Coffee' }).id;
  app.device.widgets.queue = [2000, 1800, 1000].map((ago) => ({ itemId, at: app.now() - ago }));

  await wake(app);

  expect(listEntries(app).map((log) => app.now() - log.at)).toEqual([1000, 2000]);
});

test('a press for a deleted item does not hold up the next one', async () => {
  const app = createTestApp();
  const [tea, coffee] = ['Tea', 'Coffee'].map((name) => addItem(app, { name }));
  removeItem(app, tea.id);
  app.device.widgets.queue = [tea, coffee].map(({ id }) => ({ itemId: id, at: app.now() }));

  await wake(app);

  expect(listEntries(app)).toMatchObject([{ itemName: 'Coffee' }]);
});

test('a press at 12:30 is logged at 12:00 if the clock was set back to then', async () => {
  const app = createTestApp({ now: '2027-03-01T12:00' });
  const itemId = addItem(app, { name: 'Coffee' }).id;
  app.device.widgets.queue = [{ itemId, at: at('2027-03-01T12:30') }];

  await wake(app);

  expect(listEntries(app)).toMatchObject([{ at: at('2027-03-01T12:00') }]);
});

test('a press keeps to the cooldown', async () => {
  const { app, coffee } = fourCoffees();

  await app.device.widgets.wake({ itemId: coffee.id, at: app.now() });

  expect(listEntries(app)[0]).toMatchObject({ at: app.now(), early: true });
});

test('a press moves the item’s reminder', async () => {
  const { app, coffee } = fourCoffees();
  addReminder(app, coffee, { minutes: 180 });

  await app.device.widgets.wake({ itemId: coffee.id, at: app.now() });
  await runUntil(app, '23:00');

  expect(firedTimes(app)).toEqual(['15:00']);
});
