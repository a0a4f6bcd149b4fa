import { describeTarget } from '@/lib/books/bookText';
import { targetOf } from '@/lib/books/pace';
import { logPage, setFinishBy } from '@/services/books/book.service';
import { getReading } from '@/services/books/reading.service';
import { currentDay } from '@/services/time/day.service';
import { addPaperBook } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { DAY } from '../../support/time';

/** 300 pages, at 80 when 9 February begins, to finish by the 19th. */
function onThe9th() {
  const app = createTestApp({ now: '2027-02-05T20:00' });
  const book = addPaperBook(app, 'Persuasion', 300, '20');
  app.advanceTo('2027-02-08T20:00');
  logPage(app, book.id, '80');
  app.advanceTo('2027-02-09T08:00');
  setFinishBy(app, book.id, currentDay(app) + 10);
  return { app, book, target: () => describeTarget(getReading(app, book.id), currentDay(app), 0) };
}

test('it takes 20 pages a day, and page 100 today', () => {
  expect(onThe9th().target()).toMatchObject({
    today: 'Reach page 100 today',
    outlook: '20 pages a day · on track',
  });
});

test('today’s page holds still while the user reads toward it', () => {
  const { app, book, target } = onThe9th();

  logPage(app, book.id, '90');

  expect(target().today).toBe('Reach page 100 today');
});

test('after two idle days, the same pace is behind', () => {
  const { app, target } = onThe9th();

  app.advance(2 * DAY);

  expect(target().outlook).toBe('25 pages a day · behind');
});

test('a date that has passed says so, with no pace', () => {
  const { app, target } = onThe9th();

  app.advanceTo('2027-02-20T08:00');

  expect(target()).toMatchObject({ today: 'Feb 19 has passed', outlook: null });
});

test('a book added today at page 80 counts from there', () => {
  const app = createTestApp();
  const book = addPaperBook(app, 'Persuasion', 300, '80');

  setFinishBy(app, book.id, currentDay(app) + 10);

  expect(targetOf(getReading(app, book.id), currentDay(app)).pageToday).toBe(100);
});
