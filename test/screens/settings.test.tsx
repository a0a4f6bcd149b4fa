import { Uniwind } from 'uniwind';
import { searchSettings } from '@/screens/app/settings/settingsList';
import { addItem } from '@/services/items/item.service';
import {
  fill,
  heading,
  openApp,
  openFromMenu,
  openSettings,
  openTab,
  press,
  returnToApp,
  text,
} from '../support/screens';
import { createTestApp } from '../support/testApp';

test.each([
  ['bakup', 'Back up now'],
  ['thme', 'Theme'],
  ['notifcations', 'Notifications'],
])('searching "%s" finds %s, and leaves other rows out', async (query, title) => {
  await openSettings();

  await fill('Search settings', query);

  expect(text(title)).toBeOnTheScreen();
  expect(text('Plan')).toBeNull();
});

test('a row works in place in the results', async () => {
  const app = await openSettings();
  await fill('Search settings', 'midnigt');

  await press('My day starts at, Midnight');
  await press('04:00', 'radio');

  expect(app.settings.getState().dayStartHour).toBe(4);
});

test('the plan shows the slots in use', async () => {
  const app = createTestApp();
  [...'abcd'].forEach((name) => addItem(app, { name }));

  await openSettings(app);

  expect(text('Free · 4 of 5 slots')).toBeOnTheScreen();
});

test('a Pro theme falls back when Pro ends, and returns with it', async () => {
  const app = await openSettings(createTestApp({ plan: 'pro' }));
  await press('Dusk', 'radio');
  const themes = [Uniwind.currentTheme];

  for (const plan of ['free', 'pro']) {
    app.device.billing.status = plan;
    await returnToApp();
    themes.push(Uniwind.currentTheme);
  }

  expect(themes).toEqual(['dusk', 'dark', 'dusk']);
});

describe('the paywall', () => {
  test.each([
    ['Stats are part of Pro.', () => openFromMenu('Stats')],
    ['Journeys are part of Pro.', () => openFromMenu('Journeys')],
    ['The map of your logs is part of Pro.', () => openTab('Map')],
  ])('says why it opened: %s', async (reason, open) => {
    await openApp(createTestApp());

    await open();

    expect(text(reason)).toBeOnTheScreen();
  });

  test('unlocks the feature after a purchase at the store’s price', async () => {
    await openApp(createTestApp());
    await openFromMenu('Stats');

    await press('Get Pro for $14.99 a year');

    expect(heading('Stats')).toBeOnTheScreen();
  });

  test('links to the privacy page', async () => {
    await openApp(createTestApp());
    await openFromMenu('Stats');

    await press('Privacy');

    expect(heading('Your logs stay here')).toBeOnTheScreen();
  });

  test('links to Apple’s standard terms on iOS', async () => {
    const app = createTestApp({ platform: 'ios' });
    const openLink = jest.spyOn(app.device, 'openLink');
    await openApp(app);
    await openFromMenu('Stats');

    await press('Terms of use');

    expect(openLink).toHaveBeenCalledWith(expect.stringMatching(/apple\.com.*stdeula/));
  });

  test('says when a purchase is pending', async () => {
    const app = createTestApp();
    app.device.billing.purchaseResult = 'pending';
    await openApp(app);
    await openFromMenu('Stats');

    await press(/^Get Pro/);

    expect(text(/waiting for approval/)).toBeOnTheScreen();
  });
});

test.each([
  ['restore purchase', 'Plan'],
  ['cancel subscription', 'Plan'],
  ['notification settings', 'Notifications'],
  ['forest', 'Theme'],
  ['bckp', 'Back up now'],
])('searching for "%s" finds %s first', (query, title) => {
  expect(searchSettings(query)[0].title).toBe(title);
});
