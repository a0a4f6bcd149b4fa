import { describeOutlook } from '@/lib/books/bookText';
import { logPage } from '@/services/books/book.service';
import { getReading, getReadingDetail } from '@/services/books/reading.service';
import { currentDay } from '@/services/time/day.service';
import { addPaperBook } from './fixtures';
import { createTestApp } from './testApp';

/** A book of 300 pages, with a page logged at each time in March 2027. */
export function readBook(pagesByTime) {
  const app = createTestApp({ now: '2027-03-01T00:00' });
  const book = addPaperBook(app, 'Persuasion', 300);
  const logs = Object.entries(pagesByTime).map(([time, page]) => {
    app.advanceTo(`2027-03-${time}`);
    return logPage(app, book.id, String(page));
  });
  const detail = () => getReadingDetail(app, book.id);
  const outlook = () => describeOutlook(getReading(app, book.id), currentDay(app), 0);
  return { app, book, logs, detail, outlook };
}
