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

    // The sample, and so what is on screen, depends on the hour. Taps keep their true times, which
    // Playwright's clock would replace with the time when they are handled.
    const context = page.context();
    await context.addInitScript(() => {
      window.trueTime = Object.getOwnPropertyDescriptor(Event.prototype, 'timeStamp');
    });
    await page.clock.setSystemTime('2027-02-20T12:00Z');
    await context.addInitScript(() => {
      Object.defineProperty(Event.prototype, 'timeStamp', window.trueTime);
    });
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

/** Pauses after each tap, so that the next is not taken for a bounce. */
export async function tap(page, ...names) {
  for (const name of names) {
    await control(page, name).click();
    await page.waitForTimeout(500);
  }
}

/** Two taps, with time between them for something else to appear under the finger. */
export async function doubleTap(page, locator) {
  await locator.hover();
  const { x, y, width, height } = await locator.boundingBox();
  const spot = { x: x + width / 2, y: y + height * 0.7, button: 'left', clickCount: 1 };
  const devTools = await page.context().newCDPSession(page);

  // The taps carry their own times, as a phone's do, however slowly this machine draws.
  const start = Date.now() / 1000;
  for (const timestamp of [start, start + 0.3]) {
    for (const type of ['mousePressed', 'mouseReleased']) {
      await devTools.send('Input.dispatchMouseEvent', { ...spot, type, timestamp });
    }
    await page.waitForTimeout(400);
  }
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

/** Today mounts only the tiles in view. */
export async function scrollToTile(page, name) {
  await page.mouse.move(100, 300);
  await expect(async () => {
    await page.mouse.wheel(0, 300);
    await expect(control(page, name)).toBeAttached({ timeout: 500 });
  }).toPass();
}
