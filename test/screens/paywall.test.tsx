import { addItem } from '@/services/items/item.service';
import { heading, openApp, openFromMenu, press, text } from '../support/screens';
import { createTestApp } from '../support/testApp';

test('buying Pro for a sixth item goes on to log it', async () => {
  const app = createTestApp();
  [...'ABCDE'].forEach((name) => addItem(app, { name }));
  await openApp(app);
  await press('Quick Log');
  await press(/^Ibuprofen/);

  await press(/^Get Pro/);

  expect(text('Logged Ibuprofen')).toBeOnTheScreen();
});

test.each([
  [/^Get Pro/, true],
  ['Close', false],
])('after %s on the paywall for Stats, Stats is open: %s', async (answer, isOpen) => {
  await openApp(createTestApp());
  await openFromMenu('Stats');

  await press(answer);

  expect(heading('Stats') !== null).toBe(isOpen);
});

test('buying Pro for a theme goes on to choose it', async () => {
  const app = createTestApp();
  await openApp(app);
  await openFromMenu('Settings');
  await press(/^Forest/, 'radio');

  await press(/^Get Pro/);

  expect(app.settings.getState().theme).toBe('forest');
});

test('with Pro, Plan opens the store’s page', async () => {
  const app = createTestApp({ plan: 'pro' });
  const openLink = jest.spyOn(app.device, 'openLink');
  await openApp(app);
  await openFromMenu('Settings');

  await press(/^Plan/);

  expect(openLink).toHaveBeenCalledWith(expect.stringContaining('/account/subscriptions'));
});
