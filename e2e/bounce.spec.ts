import { expect } from '@playwright/test';
import { control, doubleTap, drag, openSample, scrollToTile, tap, test } from './preview';

const scrollToBottom = (locator) =>
  locator.evaluate((element) => element.scrollIntoView({ block: 'end' }));

test('a double tap does not press the toast that comes up under the finger', async ({ page }) => {
  await openSample(page, 'month');
  const tile = control(page, /^Water plants/);
  await scrollToTile(page, /^Water plants/);
  await scrollToBottom(tile);

  await doubleTap(page, tile);

  await expect(tile).toHaveAccessibleName(/just now, 1 today/);
});

test('a double tap on Stop does not log the tile that was behind it', async ({ page }) => {
  await openSample(page, 'month');
  await scrollToTile(page, /^Walk the dog/);
  await tap(page, /^Walk the dog/);
  await scrollToBottom(control(page, /^Laundry/));

  await doubleTap(page, control(page, 'Stop Walk the dog'));

  await expect(control(page, /^Laundry/)).toHaveAccessibleName(/0 today/);
});

test('a double tap on the plus only opens Quick Log', async ({ page }) => {
  await page.goto('/');
  await tap(page, 'Continue', 'Not now');

  await doubleTap(page, control(page, 'Quick Log'));

  await expect(control(page, 'Quick Log', 'heading')).toBeVisible();
});

test('a double tap on Continue leaves the reminders question open', async ({ page }) => {
  await page.goto('/');

  await doubleTap(page, control(page, 'Continue'));

  await expect(control(page, 'Allow reminders')).toBeVisible();
});

test('a double tap on a row’s bin leaves the question open', async ({ page }) => {
  await openSample(page, 'month');
  await control(page, 'Timeline', 'tab').click();
  await drag(page, page.getByRole('button', { name: /since previous/ }).nth(2), { dx: -150 });

  await doubleTap(page, control(page, 'Delete'));

  await expect(control(page, 'Delete log')).toBeVisible();
});

test('a hold is no tap, and the next tap is', async ({ page }) => {
  await openSample(page, 'month');
  await control(page, /^Ibuprofen/).click({ delay: 900 });

  await tap(page, 'Back', /^Ibuprofen/);

  await expect(control(page, /^Ibuprofen/)).toHaveAccessibleName(/just now, 1 today/);
});
