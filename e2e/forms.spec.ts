import { expect } from '@playwright/test';
import { control, openSample, tap, test } from './preview';

test('each refused Save brings its message into view', async ({ page }) => {
  await page.setViewportSize({ width: 360, height: 640 });
  await openSample(page, 'month');
  await tap(page, /^Tea/, 'Edit', /^When date/);
  await page.getByLabel('Pick a date').fill('2027-02-25');

  for (let time = 0; time < 2; time++) {
    await control(page, 'Delete').scrollIntoViewIfNeeded();
    await expect(page.getByText(/in the future/)).not.toBeInViewport();
    await tap(page, 'Save');
    await expect(page.getByText(/in the future/)).toBeInViewport();
  }
});

test('a tap beside a sheet with changes asks first', async ({ page }) => {
  await openSample(page, 'month');
  await tap(page, /^Persuasion/, '+5');

  await page.mouse.click(200, 100);

  await expect(control(page, 'Keep editing')).toBeVisible();
});
