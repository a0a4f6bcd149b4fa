import { addItem } from '@/services/items/item.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { button, fill, hold, openApp, pick, press, text, wait } from '../support/screens';
import { createTestApp } from '../support/testApp';
import { at, localTime, MINUTE } from '../support/time';

const times = (app) => listEntries(app).map((entry) => localTime(entry.at));

async function openWithPill(now) {
  const app = createTestApp({ now });
  addItem(app, { name: 'Pill' });
  await openApp(app);
  return app;
}

test.each([
  ['2h ago', '2027-03-02T13:00'],
  [/^This morning/, '2027-03-02T08:00'],
  [/^Noon/, '2027-03-02T12:00'],
  [/^Yesterday/, '2027-03-01T15:00'],
])('at 15:00, Log earlier with %s logs at %s', async (choice, time) => {
  const app = await openWithPill('2027-03-02T15:00');
  await hold(/^Pill/);

  await press('Log earlier');
  await press(choice);

  expect(times(app)).toEqual([time]);
});

test('noon is not offered in the morning', async () => {
  await openWithPill('2027-03-02T09:00');
  await press(/^Pill/);

  await press('Earlier');

  expect(button(/^Noon/)).toBeNull();
});

test('at 01:30, picking 23:30 means last night', async () => {
  const app = await openWithPill('2027-03-02T01:30');
  await press(/^Pill/);
  await press('Earlier');

  await pick(/^When time/, '2027-03-02T23:30');
  await press('Use this time');

  expect(times(app)).toEqual(['2027-03-01T23:30']);
});

test('a log can still be undone after Earlier', async () => {
  const app = await openWithPill('2027-03-02T09:00');
  await press(/^Pill/);
  await press('Earlier');
  await wait(app, MINUTE);
  await press('5m ago');

  await press('Undo');

  expect(times(app)).toEqual([]);
});

test('Last done enters September’s dentist visit, and logs none today', async () => {
  const app = createTestApp({ now: '2027-03-02T09:00' });
  await openApp(app);
  await press('Quick Log');
  await fill('What do you want to log?', 'Dentist');

  await press(/^Last done.*Dentist/);
  await pick(/^When date/, '2026-09-14T00:00');
  await press('Use this time');

  expect(times(app)).toEqual(['2026-09-14T09:00']);
});

describe('a duration entered with Last done', () => {
  async function enterNap() {
    const app = createTestApp({ now: '2027-03-02T15:00' });
    await openApp(app);
    await press('Quick Log');
    await press('Last done: Nap');
    await press('2h ago');
    return app;
  }

  test('is not said to have started', async () => {
    await enterNap();

    expect(text('Logged Nap')).toBeOnTheScreen();
  });

  test('gains no length when Earlier moves it', async () => {
    const app = await enterNap();

    await press('Earlier');
    await press('Noon');

    const noon = at('2027-03-02T12:00');
    expect(listEntries(app)).toMatchObject([{ at: noon, endAt: noon }]);
  });
});
