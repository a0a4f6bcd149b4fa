import { button, heading, openApp, press } from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';

test('finishing onboarding on a fresh install leads to an empty Today', async () => {
  const app = createTestApp({ onboarded: false });
  await openApp(app);

  await press('Dark', 'radio');
  await press('Continue');
  await press('Allow reminders');

  expect(heading('Today')).toBeOnTheScreen();
  expect(button('Log your first thing')).toBeOnTheScreen();
  expect(countRows(app, 'items')).toBe(0);
});
