import { test as base, expect } from '@playwright/test';

const BLANK_TILE = '<svg xmlns="http://www.w3.org/2000/svg" width="256" height="256"/>';

/** A page that reaches nothing outside this machine, and whose console has to stay clean. */
export const test = base.extend({
  page: async ({ page }, run) => {
    const complaints = [];
    page.on('pageerror', (error) => complaints.push(error.message));
    page.on('console', (message) => message.type() === 'error' && complaints.push(message.text()));
    await page.route(/^https:/, (route) =>
      route.fulfill({ contentType: 'image/svg+xml', body: BLANK_TILE }),
    );

    // The sample, and so what is on screen, depends on the hour.
    await page.clock.setSystemTime('2027-02-20T12:00Z');
    await run(page);

    expect(complaints).toEqual([]);
  },
});

/** Gesture handlers attach a few frames after their view is drawn. */
async function waitForGestures(page) {
  for (let frame = 0; frame < 10; frame++) {
    await page.evaluate(() => new Promise(requestAnimationFrame));
  }
}

export async function openSample(page, sample) {
  await page.goto(`/?sample=${sample}`);
  await control(page, 'Today', 'tab').waitFor();
  await waitForGestures(page);
}

export const control = (page, name, role = 'button') =>
  page.getByRole(role, { name, exact: true }).last();

export async function tap(page, ...names) {
  for (const name of names) await control(page, name).click();
}

export async function drag(page, locator, { dx = 0, dy = 0 }) {
  await locator.waitFor();
  await waitForGestures(page);
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  await page.mouse.down();
  // Gestures are followed frame by frame, so the pointer has to take its time.
  for (let step = 0; step <= 20; step++) {
    await page.waitForTimeout(step === 0 ? 200 : 30);
    await page.mouse.move(x + width / 2 + (dx * step) / 20, y + height / 2 + (dy * step) / 20);
  }
  await page.mouse.up();
}
