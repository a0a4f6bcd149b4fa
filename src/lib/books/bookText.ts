import { countOf, joinParts } from '@/lib/text/text';
import { formatDate } from '@/lib/time/dateText';
import { livedDay } from '@/lib/time/lived';
import type { Read, Reading } from '@/types/book.types';
import type { Day } from '@/types/time.types';
import { currentPage, daysBetween, type Pace, paceOf, targetOf } from './pace';

type Measure = Pick<Read, 'isPercent'>;

/** "60 pages" or "20%". */
export const formatExtent = (count: number, { isPercent }: Measure) =>
  isPercent ? `${count}%` : countOf(count, 'page');

/** "page 80" or "40%". */
export const formatPosition = (page: number, { isPercent }: Measure) =>
  isPercent ? `${page}%` : `page ${page}`;

export const pageLabel = ({ isPercent }: Measure) => (isPercent ? 'Percent' : 'Page');

/** "80/300" or "40%". */
export function formatPages(reading: Reading): string {
  return `${currentPage(reading)}${reading.isPercent ? '%' : `/${reading.totalPages}`}`;
}

/** To one decimal. A very slow pace keeps a digit, and never reads as 0. */
export function formatPace({ pagesPerDay }: Pace, measure: Measure): string {
  const rounded = pagesPerDay < 0.1 ? pagesPerDay.toPrecision(1) : pagesPerDay.toFixed(1);
  return `${formatExtent(Number(rounded), measure)}${measure.isPercent ? ' a day' : '/day'}`;
}

/** How a read that is over came to its end: "Finished Mar 13, in 12 days". */
export function describeEnd(read: Read, today: Day, startHour: number): string {
  const { end, first, latest } = read;
  const where = latest && `at ${formatPosition(latest.page, read)}`;
  if (!end) return where ? `Left ${where}` : 'No entries';

  const date = formatDate(livedDay(end.localAt, startHour), today);
  if (end.how === 'stopped') return joinParts([`Stopped ${date}`, where], ', ');
  const days = first && `in ${countOf(daysBetween(first.localAt, end.localAt, startHour), 'day')}`;
  return joinParts([`Finished ${date}`, days], ', ');
}

/** "20 pages/day · 11 days left, to about Mar 15", "Not enough data", or how the read ended. */
export function describeOutlook(reading: Reading, today: Day, startHour: number): string {
  if (reading.end) return describeEnd(reading, today, startHour);
  const pace = paceOf(reading, today, startHour);
  if (!pace) return 'Not enough data';

  const days = countOf(pace.daysLeft, 'day');
  const ahead =
    pace.finishDay === null
      ? `${days} once you resume`
      : `${days} left, to about ${formatDate(pace.finishDay, today)}`;
  return joinParts([formatPace(pace, reading), ahead, pace.isEarlyEstimate && 'early estimate']);
}

/** The words for the day that the user wants to finish by. Null without one. */
export function describeTarget(reading: Reading, today: Day, startHour: number) {
  const { finishBy, end } = reading;
  if (finishBy === null || end) return null;
  const target = targetOf(reading, today);
  const date = formatDate(finishBy, today);
  const title = `Finish by ${date}`;
  if (!target) return { title, today: `${date} has passed`, outlook: null, isBehind: true };

  const pace = paceOf(reading, today, startHour);
  const isBehind =
    pace !== null &&
    pace.pagesPerDay * (finishBy - today + 1) < reading.totalPages - reading.pageBeforeToday;
  const page = formatPosition(target.pageToday, reading);
  return {
    title,
    today:
      currentPage(reading) < target.pageToday ? `Reach ${page} today` : `Today’s ${page} is done`,
    outlook: joinParts([
      `${formatExtent(target.pagesPerDay, reading)} a day`,
      pace && (isBehind ? 'behind' : 'on track'),
    ]),
    isBehind,
  };
}

export function explainPace(reading: Reading, pace: Pace): string {
  const read = `${formatExtent(pace.pagesRead, reading)} in ${countOf(pace.days, 'day')}`;
  const remaining = formatExtent(reading.totalPages - currentPage(reading), reading);
  const working = `You read ${read}. At that pace, ${remaining} more will take ${countOf(pace.daysLeft, 'day')}.`;
  return pace.isEarlyEstimate ? `An early estimate. ${working}` : working;
}
