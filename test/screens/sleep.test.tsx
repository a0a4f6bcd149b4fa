import { openApp, press, text } from '../support/screens';
import { createTestApp } from '../support/testApp';
import { at } from '../support/time';

function appWithNight(now) {
  const app = createTestApp({ now });
  app.settings.setState({ healthEnabled: true });
  app.device.sleep.sessions = [{ start: at('2027-02-28T23:00'), end: at('2027-03-01T06:30') }];
  return app;
}

test('Today shows the time awake, and how long the sleep was', async () => {
  await openApp(appWithNight('2027-03-01T08:00'));

  expect(text('Awake for 1h 30m')).toBeOnTheScreen();
  expect(text('Slept 7h 30m')).toBeOnTheScreen();
});

test('a session that ended over a day ago shows "No recent sleep"', async () => {
  await openApp(appWithNight('2027-03-02T22:30'));

  expect(text('No recent sleep')).toBeOnTheScreen();
});

test('with permission missing, "Connect sleep" asks for it', async () => {
  const app = appWithNight('2027-03-01T08:00');
  app.device.sleep.isAllowed = false;
  await openApp(app);

  await press(/^Connect sleep/);

  expect(text('Awake for 1h 30m')).toBeOnTheScreen();
});
