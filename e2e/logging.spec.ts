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

test('scrolling far down a decade loses and repeats no row', async ({ page }) => {
  await openSample(page, 'decade');
  await control(page, 'Timeline', 'tab').click();

  const labels = await scrollThroughRows(page, 400);

  // Each row names the gap to its item's next row, so a lost or doubled one breaks the chain.
  const rows = labels.map((label) => label.split(', '));
  const minutes = (text) => text.match(/\d+/g).reduce((hours, rest) => hours * 60 + Number(rest));
  const broken = rows.filter(([name, clock, , gap], index) => {
    const next = rows.slice(index + 1).find(([other]) => other === name);
    return next && !/\dd/.test(gap) && (minutes(next[1]) + minutes(gap)) % 1440 !== minutes(clock);
  });
  expect(broken).toEqual([]);
});

/** The timeline's labels from the top. It waits for each row, however slowly the list draws. */
async function scrollThroughRows(page, count) {
  const rows = page.getByRole('button', { name: /since previous/ });
  const labels = [];
  let row = await rows.first().elementHandle();
  while (labels.length < count) {
    labels.push(await row.getAttribute('aria-label'));
    await row.scrollIntoViewIfNeeded();
    row = await page.waitForFunction(findRowBelow, row);
  }
  return labels;
}

/** A day's heading fits between two neighbours, but a row that is not drawn yet does not. */
function findRowBelow(row) {
  const widestGap = 60;
  const { bottom } = row.getBoundingClientRect();
  return [...document.querySelectorAll('[aria-selected][aria-label*=" ago"]')].find((other) => {
    const gap = other.getBoundingClientRect().top - bottom;
    return gap >= 0 && gap < widestGap;
  });
}
