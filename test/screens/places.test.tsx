import { act, fireEvent, screen } from '@testing-library/react-native';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { atPlace } from '@/services/places/place.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { addPlace, addRoutine } from '../support/fixtures';
import {
  button,
  fill,
  heading,
  openApp,
  openFromMenu,
  openTab,
  press,
  settle,
  text,
  wait,
} from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';
import { MINUTE } from '../support/time';

const placeNames = (app) => listEntries(app).map((entry) => entry.placeName);
async function mapSays(event) {
  fireEvent(screen.getByTestId('web-page'), 'message', JSON.stringify(event));
  await settle();
}

describe('"Also ask where"', () => {
  async function tapCoffee(prepare = (_app) => {}) {
    const app = createTestApp();
    addItem(app, { name: 'Coffee', askWhere: true });
    prepare(app);
    await openApp(app);
    await press(/^Coffee/);
    return app;
  }

  test('saves the log before it asks', async () => {
    const app = await tapCoffee();

    expect(heading('Where?')).toBeOnTheScreen();
    expect(countRows(app, 'logs')).toBe(1);
  });

  test('still offers Undo when it is dismissed a minute later', async () => {
    const app = await tapCoffee();
    await wait(app, MINUTE);

    await press('Close');

    expect(button('Undo')).toBeOnTheScreen();
  });

  test('takes the pinned place that the user is at', async () => {
    const app = await tapCoffee((fresh) => addPlace(fresh, 'Home'));

    await press('Log here');

    expect(placeNames(app)).toEqual(['Home']);
  });

  test('asks "Is it Gym?" on a rough fix, and the toast names the place', async () => {
    const app = await tapCoffee((fresh) => addPlace(fresh, 'Gym'));
    app.device.locator.fix.accuracyM = 120;

    await press('Log here');
    await press('Is it Gym?');

    expect([text('Logged Coffee'), text('Gym')]).not.toContain(null);
  });

  test('still offers Undo when a place is picked after "Log here" failed', async () => {
    const app = await tapCoffee((fresh) => addPlace(fresh, 'Home'));
    app.device.locator.getFix = () => Promise.reject(new Error('No signal'));
    await press('Log here');

    await press('Home');

    expect(button('Undo')).toBeOnTheScreen();
  });

  test('offers a new place anywhere else', async () => {
    const app = await tapCoffee();

    await press('Log here');
    await press('New place here');
    await fill('Name', 'Bakery');
    await press('Save place');

    expect(placeNames(app)).toEqual(['Bakery']);
  });

  test('says why there is no "Log here" when location is denied', async () => {
    await tapCoffee((fresh) => (fresh.device.locator.isAllowed = false));

    expect(text(/needs location/)).toBeOnTheScreen();
  });

  test('asks once for a routine, and places only the steps that ask', async () => {
    const app = createTestApp();
    const steps = [true, false, true].map((askWhere, index) =>
      addItem(app, { name: `Step ${index}`, askWhere }),
    );
    addRoutine(app, 'Morning', steps);
    addPlace(app, 'Home');
    await openApp(app);

    await press(/^Morning/);
    await press('Home');

    expect(placeNames(app)).toEqual(['Home', null, 'Home']);
  });
});

test('a pin dropped on the Places map becomes a place', async () => {
  await openApp(createTestApp());
  await openFromMenu('Places');

  await mapSays({ type: 'drop', lat: 52.5, lng: 13.4 });
  await fill('Name', 'Park');
  await press('Save place');

  expect(button('Park, 0 visits')).toBeOnTheScreen();
});

describe('the Map tab', () => {
  async function openMap() {
    const app = createTestApp({ plan: 'pro' });
    logItem(app, addItem(app, { name: 'Coffee' }).id, atPlace(app, addPlace(app, 'Home').id));
    await openApp(app);
    await openTab('Map');
    return app;
  }

  test('opens a pin’s logs', async () => {
    await openMap();
    await mapSays({ type: 'ready' });
    const [pin] = JSON.parse(screen.getByTestId('web-page').props.message).pins;

    await mapSays({ type: 'pin', id: pin.id });

    expect(
      await screen.findByRole('button', { name: 'Coffee, 08:00, just now, Home' }),
    ).toBeOnTheScreen();
  });

  test('gives up when no tile has come in 8 seconds', async () => {
    const app = await openMap();

    await wait(app, 8000);

    expect(text('Map unavailable offline')).toBeOnTheScreen();
  });

  test('recovers when the network does', async () => {
    const app = await openMap();

    await act(async () => app.device.network.setOnline(false));
    await act(async () => app.device.network.setOnline(true));

    expect(screen.getByTestId('web-page')).toBeOnTheScreen();
  });
});
