import { expect } from '@playwright/test';
import { control, openSample, tap, test } from './preview';

test('an exported backup restores on a fresh install, photos included', async ({ page }) => {
  await openSample(page, 'month');
  await tap(page, 'Menu', /^Settings/);
  await expect(page.getByText(/Last backup/)).toBeVisible();
  const [download] = await Promise.all([
    page.waitForEvent('download'),
    tap(page, /^Export backup/),
  ]);

  const devTools = await page.context().newCDPSession(page);
  const { origin } = new URL(page.url());
  await page.goto('about:blank');
  await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'all' });
  await page.goto('/');
  const [chooser] = await Promise.all([
    page.waitForEvent('filechooser'),
    tap(page, 'Restore a backup'),
  ]);
  await chooser.setFiles(await download.path());
  await tap(page, 'Restore backup', 'Not now', 'Menu', /^Journeys/, /^Get Pro/, /^Bruised knee/);

  await expect(control(page, /^View photo/).locator('img')).toHaveJSProperty('naturalWidth', 400);
});
