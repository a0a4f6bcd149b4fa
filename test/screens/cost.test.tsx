import { screen } from '@testing-library/react-native';
import { TileFace } from '@/screens/app/today/components/TileFace';
import { fillSample } from '../../dev/sample/sample';
import { openApp, openTab, press, settle, wait } from '../support/screens';
import { createTestApp, launch } from '../support/testApp';
import { MINUTE } from '../support/time';

async function sampleApp(days = 7) {
  const app = createTestApp({ now: '2027-03-01T14:10', plan: 'pro' });
  fillSample(app, { days });
  app.settings.setState({ lastBackupAt: app.now() });
  await app.settled();
  return app;
}

/** The props of each tile's face. Only a redraw of the tile makes a new object. */
const drawings = () => screen.UNSAFE_getAllByType(TileFace).map((face) => face.props);

test('a tap redraws no other tile', async () => {
  await openApp(await sampleApp());
  const before = drawings();

  await press(/^Coffee/);

  const redrawn = drawings().filter((props, index) => index in before && props !== before[index]);
  expect(redrawn.map(({ tile }) => tile.item.name)).toEqual(['Coffee']);
});

test('the minute’s tick runs no query', async () => {
  const app = await sampleApp();
  await openApp(app);
  const queries = [jest.spyOn(app.db, 'getAllSync'), jest.spyOn(app.db, 'getFirstSync')];

  await wait(app, 3 * MINUTE);

  expect(app.clock.getState()).toBe(app.now());
  expect(queries.flatMap((spy) => spy.mock.calls)).toEqual([]);
});

test('start-up reads no more rows after two years than after three months', async () => {
  async function rowsReadAtStart(days) {
    const app = await sampleApp(days);
    const query = jest.spyOn(app.db, 'getAllSync');
    await openApp(app);
    screen.unmount();
    return query.mock.results.flatMap(({ value }) => value).length;
  }

  expect(await rowsReadAtStart(730)).toBe(await rowsReadAtStart(90));
});

const activityReads = (spy) =>
  spy.mock.calls.filter(([sql]) => sql.includes('AS todayCount')).length;

test('start-up reads the items’ activity once', async () => {
  const before = await sampleApp();
  await openApp(before);
  await wait(before, 1000);
  screen.unmount();
  const app = launch(before.device);
  const query = jest.spyOn(app.db, 'getAllSync');

  await openApp(app);

  expect(activityReads(query)).toBe(1);
});

test('a tap and its follow-ups read the items’ activity once', async () => {
  const app = await sampleApp();
  await openApp(app);
  const query = jest.spyOn(app.db, 'getAllSync');

  await press(/^Coffee/);

  expect(activityReads(query)).toBe(1);
});

test('the minute’s tick redraws no tile while Today is out of view', async () => {
  const app = await sampleApp();
  await openApp(app);
  await openTab('History');
  await settle();
  const [before] = drawings();

  await wait(app, 3 * MINUTE);

  expect(drawings()[0]).toBe(before);
});
