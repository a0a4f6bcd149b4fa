import { describeOutlook } from '@/lib/books/bookText';
import { currentPage } from '@/lib/books/pace';
import { describeDetails } from '@/lib/logs/logText';
import { addBook, changeTotalPages, logPage } from '@/services/books/book.service';
import { readAgain, undoReadAgain } from '@/services/books/ending.service';
import {
  getListening,
  getReading,
  getReadingDetail,
  listReads,
} from '@/services/books/reading.service';
import { getShelf } from '@/services/books/shelf.service';
import { addItem } from '@/services/items/item.service';
import { newLogDraft, saveLogDraft } from '@/services/logs/logDraft.service';
import { moveLogs } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import { currentDay } from '@/services/time/day.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { getToday } from '@/services/today/today.service';
import { readBook } from '../../support/books';
import { addAudiobook, addPaperBook, editLog, logAt } from '../../support/fixtures';
import { countRows, createTestApp } from '../../support/testApp';
import { at, DAY } from '../../support/time';

describe('pace', () => {
  test('counts calendar days, whatever the hours', () => {
    const { detail } = readBook({ '01T23:00': 20, '04T07:00': 80 });

    expect(detail().pace).toMatchObject({ pagesPerDay: 20, daysLeft: 11 });
  });

  test('counts from the page that the book was begun at', () => {
    const app = createTestApp();
    const book = addPaperBook(app, 'Emma', 400, '150');
    app.advance(2 * DAY);

    logPage(app, book.id, '190');

    expect(getReadingDetail(app, book.id).pace).toMatchObject({ pagesPerDay: 20, daysLeft: 11 });
  });

  test('follows the day’s start', () => {
    const { app, detail } = readBook({ '01T22:00': 20, '04T01:00': 80 });

    app.settings.setState({ dayStartHour: 4 });

    expect(detail().pace.pagesPerDay).toBe(30);
  });

  test('rounds 11.25 days left up to 12', () => {
    const { detail } = readBook({ '01T20:00': 15, '04T20:00': 75 });

    expect(detail().pace).toMatchObject({ pagesPerDay: 20, daysLeft: 12 });
  });

  test('follows an edit at once', async () => {
    const { app, logs, detail } = readBook({ '01T20:00': 10, '02T20:00': 40, '03T20:00': 60 });

    editLog(app, logs[2], { page: '70' });

    expect(describeDetails(listEntries(app)[0])).toBe('Page 70 · +30');
    expect(detail().pace).toMatchObject({ pagesPerDay: 30, daysLeft: 8 });
  });

  test('gives a finish date that slips while the book lies idle', () => {
    const { app, outlook } = readBook({ '01T20:00': 20, '04T20:00': 80 });
    expect(outlook()).toBe('20 pages/day · 11 days left, to about Mar 15');

    app.advance(5 * DAY);

    expect(outlook()).toMatch(/about Mar 20$/);
  });

  test('gives no date after a week without a log', () => {
    const { app, outlook } = readBook({ '01T20:00': 20, '04T20:00': 80 });

    app.advance(7 * DAY);

    expect(outlook()).toBe('20 pages/day · 11 days once you resume');
  });

  test('of 10% on day 0 and 40% on day 5 is 6% a day, and 10 days', () => {
    const app = createTestApp();
    const book = addBook(app, {
      name: 'Emma',
      author: '',
      format: 'percent',
      totalPages: '',
      page: '10',
    });
    app.advance(5 * DAY);

    logPage(app, book.id, '40 %');

    expect(describeOutlook(getReading(app, book.id), currentDay(app), 0)).toMatch(
      /^6% a day · 10 days left/,
    );
  });

  test('is an early estimate with only one day’s logs', () => {
    expect(readBook({ '01T08:00': 20, '01T20:00': 90 }).outlook()).toMatch(
      /about Mar 4 · early estimate$/,
    );
  });

  test('is unknown again when one of two entries is deleted', () => {
    const { app, logs, outlook } = readBook({ '01T20:00': 20, '04T20:00': 80 });

    removeLogs(app, [logs[0].id]);

    expect(outlook()).toBe('Not enough data');
  });

  test('charts each day’s pages, and none for the first log', () => {
    const { detail } = readBook({ '01T20:00': 20, '03T08:00': 30, '03T20:00': 55 });

    expect(
      detail()
        .pagesByDay.slice(-3)
        .map(({ count }) => count),
    ).toEqual([0, 0, 35]);
  });
});

describe('a page', () => {
  test('may have spaces around it', () => {
    const { app, book } = readBook({});

    expect(logPage(app, book.id, ' 120 ').page).toBe(120);
  });

  test.each(['12.5', '-3', 'abc', '', '10', '301'])(
    'of "%s" is refused, naming the range',
    (text) => {
      const { app, book } = readBook({ '01T20:00': 10 });

      expect(() => logPage(app, book.id, text)).toThrow('Enter a page from 11 to 300.');
    },
  );

  test('of 0 on a new book adds no log', () => {
    const app = createTestApp();

    addPaperBook(app, 'Emma', 400, '0');

    expect(countRows(app, 'logs')).toBe(0);
  });

  test('beyond a new book’s end creates no book', () => {
    const app = createTestApp();

    expect(() => addPaperBook(app, 'Emma', 400, '401')).toThrow('from 1 to 400');
    expect(countRows(app, 'items')).toBe(0);
  });

  test('that is edited has to stay between its neighbours', async () => {
    const { app, logs } = readBook({ '01T20:00': 10, '02T20:00': 40, '03T20:00': 60 });

    expect(() => editLog(app, logs[1], { page: '60' })).toThrow('from 11 to 59');
  });

  test('that is added to an earlier day has to fit there', async () => {
    const { app, book } = readBook({ '01T20:00': 10, '03T20:00': 60 });
    const draft = { ...newLogDraft(app, book.id, at('2027-03-02T12:00')), page: '70' };

    expect(() => saveLogDraft(app, draft)).toThrow('from 11 to 59');
  });

  test('whose date is edited out of order is refused on the date', () => {
    const { app, logs } = readBook({ '02T20:00': 10, '03T20:00': 40 });

    expect(() => editLog(app, logs[1], { at: at('2027-03-01T20:00') })).toThrow(
      expect.objectContaining({ field: 'at' }),
    );
  });

  test('cannot be moved to before a lower one', () => {
    const { app, logs } = readBook({ '01T20:00': 10, '01T20:10': 40 });

    expect(() => moveLogs(app, [logs[1].id], at('2027-03-01T19:55'))).toThrow('out of order');
  });
});

test('the total cannot go below the current page', () => {
  const { app, book } = readBook({ '01T20:00': 80 });

  expect(() => changeTotalPages(app, book.id, '79')).toThrow('You’re on page 80');
});

test('lowering the total to the current page finishes the book', () => {
  const { app, book, outlook } = readBook({ '01T20:00': 20, '04T20:00': 280 });

  changeTotalPages(app, book.id, '280');

  expect(outlook()).toBe('Finished Mar 4, in 3 days');
});

test('a book on page 299 of 300 is not finished', () => {
  expect(getShelf(readBook({ '01T20:00': 299 }).app).years).toEqual([]);
});

describe('the last page', () => {
  const finish = () => readBook({ '01T20:00': 20, '13T20:00': 300 });

  test('finishes the book, with the days it took', () => {
    expect(finish().outlook()).toBe('Finished Mar 13, in 12 days');
  });

  test('can be logged from page 299', () => {
    const { app, book } = readBook({ '01T20:00': 299 });

    expect(logPage(app, book.id, '300').page).toBe(300);
  });

  test('takes the book off Today the next day', () => {
    const { app } = finish();
    expect(getToday(app).sections).toHaveLength(1);

    app.advanceTo('2027-03-14T00:00');

    expect(getToday(app).sections).toEqual([]);
  });

  test('keeps a forgotten page in the old read, after a fresh one has begun', async () => {
    const { app, book, detail } = finish();
    readAgain(app, book.id);

    saveLogDraft(app, { ...newLogDraft(app, book.id, at('2027-03-05T12:00')), page: '60' });

    expect([countRows(app, 'logs'), detail().marks.length]).toEqual([3, 0]);
  });

  test('can be undone', () => {
    const { app, logs } = finish();

    removeLogs(app, [logs[1].id]);

    expect(getShelf(app).years).toEqual([]);
  });

  test('can be followed by a fresh read, which keeps the old one', () => {
    const { app, book } = finish();

    readAgain(app, book.id);
    logPage(app, book.id, '5');

    expect(listReads(app, book.id).map(currentPage)).toEqual([300, 5]);
  });
});

describe('undoing "Read again"', () => {
  test('brings back the finished read', () => {
    const { app, book, outlook } = readBook({ '01T20:00': 20, '13T20:00': 300 });
    readAgain(app, book.id);

    undoReadAgain(app, book.id);

    expect(outlook()).toBe('Finished Mar 13, in 12 days');
  });

  test('is refused once the fresh read has a page', () => {
    const { app, book } = readBook({ '01T20:00': 300 });
    readAgain(app, book.id);
    logPage(app, book.id, '5');

    expect(() => undoReadAgain(app, book.id)).toThrow('already has a page logged');
  });
});

test('books are listed by soonest finish, and those without a pace last', () => {
  const app = createTestApp();
  addAudiobook(app, 'Audio');
  const books = [addPaperBook(app, 'Long', 900, '10'), addPaperBook(app, 'Short', 90, '10')];
  books.forEach((book) => logPage(app, book.id, '30'));

  expect(getShelf(app).reading.map(({ book }) => book.item.name)).toEqual([
    'Short',
    'Long',
    'Audio',
  ]);
});

test('an audiobook counts the days on which it was listened to', () => {
  const app = createTestApp({ now: '2027-03-05T12:00' });
  const book = addAudiobook(app, 'Emma');
  ['01T08:00', '01T18:00', '04T08:00'].forEach((time) => logAt(app, book, `2027-03-${time}`));

  expect(getListening(app, book.id).days).toBe(2);
});

test('a paper book, its audiobook and a plain item can share a title', () => {
  const app = createTestApp();

  addPaperBook(app, 'Emma', 400);
  addAudiobook(app, 'Emma');
  addItem(app, { name: 'Emma' });

  expect(countRows(app, 'items')).toBe(3);
});
