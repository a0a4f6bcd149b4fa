import { act, screen } from '@testing-library/react-native';
import { pillLoggedAt, pressLastAlert, runUntil } from '../support/reminders';
import {
  button,
  fill,
  heading,
  leaveApp,
  openApp,
  openFromMenu,
  press,
  returnToApp,
  text,
  wait,
} from '../support/screens';
import { countRows, createTestApp, launch } from '../support/testApp';
import { MINUTE } from '../support/time';

function lockedApp() {
  const { app } = pillLoggedAt('2027-03-01T08:00', { minutes: 60 });
  app.settings.setState({ lock: 'on' });
  return launch(app.device);
}

test('someone else sees nothing at launch', async () => {
  const app = lockedApp();
  app.device.lock.isOwner = false;

  await openApp(app);

  expect(heading('Awhile is locked')).toBeOnTheScreen();
  expect(text('Pill')).toBeNull();
});

test.each([
  [59, false],
  [60, true],
])('after %i seconds away, it is locked: %s', async (seconds, isLocked) => {
  const app = lockedApp();
  await openApp(app);
  app.device.lock.isOwner = false;

  await leaveApp(app, seconds * 1000);
  await returnToApp();

  expect(button('Unlock') !== null).toBe(isLocked);
});

test('a prompt that is called off does not ask again by itself', async () => {
  const app = lockedApp();
  const verify = jest.spyOn(app.device.lock, 'verify').mockResolvedValue(false);
  await openApp(app);

  await returnToApp();

  expect(verify).toHaveBeenCalledTimes(1);
});

test('a long trip to another app loses no form', async () => {
  const app = lockedApp();
  await openApp(app);
  await press(/^Pill/);
  await press('Edit');
  await fill('Note', 'With food');

  await leaveApp(app, 10 * MINUTE);
  await returnToApp();

  expect(screen.getByLabelText('Note')).toHaveDisplayValue('With food');
});

test('an alert’s Log works while locked, and its toast waits for the unlock', async () => {
  const app = lockedApp();
  app.device.lock.isOwner = false;
  await openApp(app);
  await runUntil(app, '09:00');

  await act(() => pressLastAlert(app, 'log'));
  await wait(app, 10_000);
  expect(countRows(app, 'logs')).toBe(2);
  app.device.lock.isOwner = true;
  await press('Unlock');

  expect(text('Logged Pill')).toBeOnTheScreen();
});

test('with the phone’s lock removed, the app opens and says so', async () => {
  const app = lockedApp();
  app.device.lock.hasPasscode = false;

  await openApp(app);

  expect(text('Awhile is no longer locked')).toBeOnTheScreen();
});

test('switching the lock on hides the app switcher’s picture', async () => {
  const app = createTestApp();
  await openApp(app);
  await openFromMenu('Settings');

  await press(/^Lock Awhile/, 'switch');

  expect(app.device.lock.isHiddenInSwitcher).toBe(true);
});
