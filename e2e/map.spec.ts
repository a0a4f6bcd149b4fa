import { expect } from '@playwright/test';
import { control, openSample, tap, test } from './preview';

const mapOf = (page) => page.frameLocator('iframe').first();

async function openPlaces(page) {
  await openSample(page, 'month');
  await tap(page, 'Menu', /^Places/);
}

/** The first place of a fresh install, dropped on the map of the world. */
async function addPlace(page, name) {
  await page.goto('/');
  await tap(page, 'Continue', 'Not now', 'Menu', /^Places/);
  await mapOf(page).locator('.leaflet-tile-loaded').first().waitFor();
  await mapOf(page).locator('#map').click();
  await control(page, 'Name', 'textbox').fill(name);
  await tap(page, 'Save place');
}

test('a place whose name is markup shows as that text, and a tap on it opens the place', async ({
  page,
}) => {
  const name = '</script><b>x';
  await addPlace(page, name);

  await mapOf(page).getByText(name, { exact: true }).click();

  await expect(control(page, 'Edit place', 'heading')).toBeVisible();
});

test('the map frames a new pin', async ({ page }) => {
  await addPlace(page, 'Home');

  await expect(mapOf(page).locator('img[src*="/16/"]').first()).toBeAttached();
});

test('close pins gather into one with their total', async ({ page }) => {
  await openPlaces(page);

  await expect(async () => {
    await mapOf(page).getByRole('button', { name: 'Zoom out' }).click();
    await expect(mapOf(page).locator('.gathered')).toHaveText([/^\d{3}$/], { timeout: 700 });
  }).toPass();
});

test('a double tap on the map drops no pin', async ({ page }) => {
  await openPlaces(page);

  await mapOf(page)
    .locator('#map')
    .dblclick({ position: { x: 300, y: 200 } });
  await page.waitForTimeout(1000);

  await expect(control(page, 'New place', 'heading')).toBeHidden();
});
