import { describeEnd } from '@/lib/books/bookText';
import { changeTotalPages, logPage } from '@/services/books/book.service';
import { endRead, readAgain, resumeRead } from '@/services/books/ending.service';
import { listReads } from '@/services/books/reading.service';
import { getShelf } from '@/services/books/shelf.service';
import { getLog } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import { currentDay } from '@/services/time/day.service';
import { getToday } from '@/services/today/today.service';
import { readBook } from '../../support/books';
import { addAudiobook, addPaperBook, editLog } from '../../support/fixtures';
import { addReminder, nextAlert } from '../../support/reminders';
import { countRows, createTestApp } from '../../support/testApp';
import { at } from '../../support/time';

describe('a book stopped at 120 of 300', () => {
  function stop() {
    const stopped = readBook({ '01T20:00': 20, '06T20:00': 120 });
    endRead(stopped.app, stopped.book.id, 'stopped');
    return stopped;
  }

  test('is under Stopped, and not among the year’s books', () => {
    expect(getShelf(stop().app)).toMatchObject({
      reading: [],
      stopped: [{ read: { latest: { page: 120 } } }],
      years: [],
    });
  });

  test('leaves Today', () => {
    expect(getToday(stop().app).sections).toEqual([]);
  });

  test('ends its reminders', async () => {
    const { app, book } = stop();
    addReminder(app, book, { minutes: 60 });

    expect(await nextAlert(app)).toBeNull();
  });

  test('resumes at 120, with the same pace', () => {
    const { app, book, detail } = stop();

    resumeRead(app, book.id);

    expect(detail()).toMatchObject({
      reading: { latest: { page: 120 }, end: null },
      pace: { pagesPerDay: 20 },
    });
  });
});

test('marking an audiobook finished shelves it, and makes no log', () => {
  const app = createTestApp();

  endRead(app, addAudiobook(app, 'Emma').id, 'finished');

  expect(getShelf(app).years).toMatchObject([{ year: 2027, pages: 0 }]);
  expect(countRows(app, 'logs')).toBe(0);
});

describe('a book finished on 31 December, and again in a shorter edition on 5 January', () => {
  function readTwice() {
    const app = createTestApp({ now: '2026-12-31T22:00' });
    const book = addPaperBook(app, 'Emma', 400);
    const firstEnd = logPage(app, book.id, '400');
    readAgain(app, book.id);
    changeTotalPages(app, book.id, '350');
    app.advanceTo('2027-01-02T20:00');
    logPage(app, book.id, '100');
    app.advanceTo('2027-01-05T20:00');
    logPage(app, book.id, '350');
    return { app, book, firstEnd };
  }

  test('counts in each year, with that read’s pages', () => {
    expect(getShelf(readTwice().app).years).toMatchObject([
      { year: 2027, pages: 350 },
      { year: 2026, pages: 400 },
    ]);
  });

  test('can still have its first read edited', () => {
    const { app, firstEnd } = readTwice();

    editLog(app, firstEnd, { page: '399' });

    expect(getLog(app, firstEnd.id).page).toBe(399);
  });

  test('cannot have an entry moved into the other read', () => {
    const { app, firstEnd } = readTwice();

    expect(() => editLog(app, firstEnd, { at: at('2027-01-03T12:00') })).toThrow('another read');
  });

  test('does not call an emptied read finished', () => {
    const { app, book, firstEnd } = readTwice();

    removeLogs(app, [firstEnd.id]);

    expect(describeEnd(listReads(app, book.id)[0], currentDay(app), 0)).toBe('No entries');
  });
});
