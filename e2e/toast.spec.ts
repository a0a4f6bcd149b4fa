import { expect } from '@playwright/test';
import { control, drag, openSample, scrollToTile, tap, test } from './preview';

test.use({ viewport: { width: 360, height: 740 } });

test('a tile takes a tap while the toast is up', async ({ page }) => {
  await openSample(page, 'month');

  await tap(page, /^Coffee/, /^Tea/, 'Undo');

  await expect(page.getByText('Next to undo: Coffee')).toBeVisible();
});

test('the toast can be swiped away', async ({ page }) => {
  await openSample(page, 'month');
  await tap(page, /^Coffee/);

  await drag(page, page.getByText('Logged Coffee'), { dy: 100 });

  await expect(control(page, 'Undo')).toBeHidden({ timeout: 1500 });
});

test('stopping one duration leaves the other’s Stop where it was', async ({ page }) => {
  await openSample(page, 'month');
  await scrollToTile(page, /^Walk the dog/);
  await tap(page, /^Walk the dog/, 'Quick Log', /^Nap/);
  const before = await control(page, 'Stop Walk the dog').boundingBox();

  await tap(page, 'Stop Nap');

  expect(await control(page, 'Stop Walk the dog').boundingBox()).toEqual(before);
});
