import { countOf } from '@/lib/text/text';
import { formatDate } from '@/lib/time/dateText';
import type { Reading } from '@/types/book.types';
import type { Day } from '@/types/time.types';
import { currentPage, daysOfReading, finishedAt, type Pace, paceOf } from './pace';

export const formatPages = (reading: Reading) => `${currentPage(reading)}/${reading.totalPages}`;

/** To one decimal. A very slow pace keeps a digit, and never reads as 0. */
export function formatPace({ pagesPerDay }: Pace): string {
  const rounded = pagesPerDay < 0.1 ? pagesPerDay.toPrecision(1) : pagesPerDay.toFixed(1);
  return `${countOf(Number(rounded), 'page')}/day`;
}

export function describeFinish(reading: Reading, startHour: number): string {
  return `Finished in ${countOf(daysOfReading(reading, startHour), 'day')}`;
}

/** "Finish by Mar 15", "Finished in 12 days" or "Not enough data". */
export function describeOutlook(reading: Reading, today: Day, startHour: number): string {
  if (finishedAt(reading) !== null) return describeFinish(reading, startHour);
  const pace = paceOf(reading, today, startHour);
  if (!pace) return 'Not enough data';
  const finish = `Finish by ${formatDate(pace.finishDay, today)}`;
  return pace.isEarlyEstimate ? `${finish} (early estimate)` : finish;
}

export function explainPace(reading: Reading, pace: Pace): string {
  const read = `${countOf(pace.pagesRead, 'page')} in ${countOf(pace.days, 'day')}`;
  const remaining = countOf(reading.totalPages - currentPage(reading), 'page');
  const working = `You read ${read}. At that pace, ${remaining} more will take ${countOf(pace.daysLeft, 'day')}.`;
  return pace.isEarlyEstimate ? `An early estimate. ${working}` : working;
}
