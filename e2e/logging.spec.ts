import { expect } from '@playwright/test';
import { control, drag, openSample, tap, test } from './preview';

test('a first log takes four taps, and is still there after a reload', async ({ page }) => {
  await page.goto('/');

  await tap(page, 'Continue', 'Not now', 'Log your first thing', /^Coffee/);
  await expect(page.getByText('Logged Coffee')).toBeVisible();
  await expect(page.getByText('Logged Coffee')).toBeHidden();
  await page.reload();

  await expect(control(page, /^Coffee, just now/)).toBeVisible();
});

test('a swiped row can be edited', async ({ page }) => {
  await openSample(page, 'month');
  await control(page, 'Timeline', 'tab').click();

  await drag(page, page.getByRole('button', { name: /since previous/ }).first(), { dx: -150 });
  await tap(page, 'Edit');

  await expect(control(page, 'Edit log', 'heading')).toBeVisible();
});

test('a routine’s steps can be dragged into another order', async ({ page }) => {
  await openSample(page, 'month');
  await control(page, /^Morning/).click({ delay: 900 });
  await tap(page, 'Routine details', 'Edit routine');

  await drag(page, page.getByTestId('drag-handle').first(), { dy: 170 });
  await tap(page, 'Save', 'Choose steps');

  await expect(page.getByRole('checkbox')).toContainText(['Stretch', 'Make the bed', 'Vitamins']);
});

test('a bounce does not press the toast that comes up under the finger', async ({ page }) => {
  await openSample(page, 'month');
  const tile = control(page, /^Water plants/);
  await tile.evaluate((element) => element.scrollIntoView({ block: 'end' }));

  await tile.dblclick({ delay: 60, position: { x: 50, y: 80 } });

  await expect(tile).toHaveAccessibleName(/just now/);
});

test('a bounce on Stop does not log the tile that was behind it', async ({ page }) => {
  await openSample(page, 'month');
  await tap(page, /^Walk the dog/);
  await control(page, /^Laundry/).evaluate((element) => element.scrollIntoView({ block: 'end' }));

  await tap(page, 'Stop Walk the dog');
  await page.mouse.down();
  await page.mouse.up();

  await expect(page.getByRole('status')).toBeHidden();
  await expect(control(page, /^Laundry/)).toHaveAccessibleName(/0 today/);
});

test('scrolling far down a decade loses and repeats no row', async ({ page }) => {
  await page.clock.setFixedTime('2027-02-20T12:00Z');
  await openSample(page, 'decade');
  await control(page, 'Timeline', 'tab').click();

  const labels = await scrollThroughRows(page, 500);

  // Each row names the gap to its item's next row, so a lost or doubled one breaks the chain.
  const rows = labels.map((label) => label.split(', '));
  const minutes = (text) => text.match(/\d+/g).reduce((hours, rest) => hours * 60 + Number(rest));
  const broken = rows.filter(([name, clock, , gap], index) => {
    const next = rows.slice(index + 1).find(([other]) => other === name);
    return next && !/\dd/.test(gap) && (minutes(next[1]) + minutes(gap)) % 1440 !== minutes(clock);
  });
  expect(broken).toEqual([]);
});

/** The timeline's labels from the top, joined up from one screenful to the next. */
async function scrollThroughRows(page, count) {
  const rows = page.getByRole('button', { name: /since previous/ });
  const labels = [];
  await rows.first().hover();
  while (labels.length < count) {
    const inView = await rows.evaluateAll(async (elements) => {
      await new Promise((resolve) => requestIdleCallback(resolve));
      const topOf = (row) => row.getBoundingClientRect().top;
      const shown = elements
        .filter((row) => topOf(row) > 100 && topOf(row) < 750)
        .sort((a, b) => topOf(a) - topOf(b));
      const texts = shown.map((row) => row.ariaLabel);
      shown.at(-1).scrollIntoView();
      return texts;
    });
    labels.push(...inView.slice(inView.indexOf(labels.at(-1)) + 1));
  }
  return labels;
}
