import { addItem } from '@/services/items/item.service';
import { getLog, logItem } from '@/services/logs/logging.service';
import { findHere, searchAddress } from '@/services/places/locate.service';
import { atPlace, getLogPins, listPlaceVisits, removePlace } from '@/services/places/place.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { HOME } from '../../fakes/locator';
import { addPlace, editLog } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

const metresNorth = (metres) => ({ lat: HOME.lat + metres / 111_195 });
const metresEast = (metres) => ({ lng: HOME.lng + metres / 67_631 });
const never = () => new Promise(() => {});

beforeEach(() => jest.useFakeTimers());

describe('"Log here"', () => {
  test('takes the nearest pinned place within its radius', async () => {
    const app = createTestApp();
    addPlace(app, 'Far', metresNorth(90));
    addPlace(app, 'Near', metresNorth(60));
    addPlace(app, 'Nearer, but small', { ...metresNorth(30), radiusM: 25 });
    addPlace(app, 'Nearest, but not pinned', { pinned: false });

    expect((await findHere(app)).place.name).toBe('Near');
  });

  test('takes a place 60 m to the east before one 70 m to the north', async () => {
    const app = createTestApp();
    addPlace(app, 'North', metresNorth(70));
    addPlace(app, 'East', metresEast(60));

    expect((await findHere(app)).place.name).toBe('East');
  });

  test('matches a radius of 100 m on a fix that is good to 100 m', async () => {
    const app = createTestApp();
    addPlace(app, 'Home', { radiusM: 100 });
    app.device.locator.fix.accuracyM = 100;

    expect((await findHere(app)).place).toMatchObject({ name: 'Home' });
  });

  test('is not sure of a place on a fix that is coarser than its radius', async () => {
    const app = createTestApp();
    addPlace(app, 'Home', { radiusM: 100 });
    app.device.locator.fix.accuracyM = 101;

    expect(await findHere(app)).toMatchObject({ place: { name: 'Home' }, isSure: false });
  });

  test('says so when location is denied', async () => {
    const app = createTestApp();
    app.device.locator.isAllowed = false;

    expect(await findHere(app)).toBe('denied');
  });

  test('waits for a fix that takes 9.9 seconds', async () => {
    const app = createTestApp();
    const { locator } = app.device;
    locator.getFix = () => new Promise((resolve) => setTimeout(resolve, 9900, locator.fix));

    const outcome = findHere(app);
    await jest.advanceTimersByTimeAsync(9900);

    expect(await outcome).toMatchObject({ fix: locator.fix });
  });

  test('gives up after 10 seconds', async () => {
    const app = createTestApp();
    app.device.locator.getFix = never;

    const outcome = findHere(app);
    await jest.advanceTimersByTimeAsync(10_000);

    expect(await outcome).toBe('notFound');
  });
});

test.each([
  ['offline', (device) => device.network.setOnline(false)],
  ['refused', (device) => (device.addressSearch.search = () => Promise.reject(new Error('403')))],
  ['silent for 8 seconds', (device) => (device.addressSearch.search = never)],
])('an address search that is %s says "Map unavailable offline"', async (_, breakSearch) => {
  const app = createTestApp();
  breakSearch(app.device);

  const outcome = searchAddress(app, 'Main Street').catch((error) => error.message);
  await jest.advanceTimersByTimeAsync(8000);

  expect(await outcome).toBe('Map unavailable offline');
});

function twoLogsAtHome() {
  const app = createTestApp();
  const coffee = addItem(app, { name: 'Coffee' });
  const home = addPlace(app, 'Home');
  [home.id, home.id, null].forEach((placeId) => logItem(app, coffee.id, atPlace(app, placeId)));
  return { app, home };
}

test('a place’s visits are its logs', () => {
  expect(listPlaceVisits(twoLogsAtHome().app)).toMatchObject([{ visits: 2 }]);
});

test('the map of logs has no pin for a place without any', () => {
  const { app } = twoLogsAtHome();
  addPlace(app, 'Gym', metresNorth(500));

  expect(getLogPins(app).map(({ label }) => label)).toEqual(['Home · 2']);
});

test('the logs of a deleted place stay, under a pin of their own', () => {
  const { app, home } = twoLogsAtHome();

  removePlace(app, home.id);

  expect(listEntries(app, getLogPins(app)[0].filter)).toHaveLength(2);
});

test('a second place of the same name is pointed out', () => {
  const app = createTestApp();
  addPlace(app, 'Gym');

  expect(() => addPlace(app, ' gym')).toThrow('already have a place called “Gym”');
});

test.each([
  [{ note: 'Legs' }, HOME.lat],
  [{ spot: null }, null],
])('after its place is deleted, a log edited with %j has the latitude %s', (changes, lat) => {
  const app = createTestApp();
  const gym = addPlace(app, 'Gym');
  const log = logItem(app, addItem(app, { name: 'Workout' }).id, atPlace(app, gym.id));
  removePlace(app, gym.id);

  editLog(app, log, changes);

  expect(getLog(app, log.id).lat).toBe(lat);
});
