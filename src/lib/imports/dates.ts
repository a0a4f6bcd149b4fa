import { minutesToMilliseconds } from 'date-fns/minutesToMilliseconds';
import { Refusal } from '@/lib/errors/refusal';
import { fromLocal } from '@/lib/time/lived';
import type { ImportAnswers, ImportedLog } from '@/types/import.types';
import type { LocalTime } from '@/types/time.types';
import { NeedsAnswer } from './table';

const MONTHS =
  'january february march april may june july august september october november december'.split(
    ' ',
  );
const NOON = '12:00';
const WEEKDAY = /^(mon|tue|wed|thu|fri|sat|sun)[a-z]*[.,]?\s+/;

const YEAR_FIRST = /^(\d{4})(?:[-/.](\d\d?)[-/.](\d\d?)|(\d\d)(\d\d))$/;
/** With dashes, a short year could as well come first. */
const YEAR_LAST = /^(\d\d?)[-/.] ?(\d\d?)(?:[-/.] ?(\d{4})|[/.](\d\d))(?!\d)/;
/** A spreadsheet's own count of days, as a cell gives it that has lost its format. */
const SERIAL = /^[3-5]\d{4}([.,]\d+)?$/;
const DATE_THEN_TIME = /^(.+?)(?:t|,?\s+(?:at\s+)?)(\d\d?:\d\d.*)$/;
const TIME =
  /^(\d\d?)(?:[:.](\d\d)(?::(\d\d(?:[.,]\d+)?))?|(?=\s*[ap]))\s*(?:([ap])\.?m\.?)?\s*(z|utc|[+-]\d\d:?\d\d)?$/;

export type Moment = Pick<ImportedLog, 'at' | 'offsetMin'>;

/** Reads the dates of a column, each with its time in it or beside it. With none, that is noon. */
export function momentReader(column: string[], answers: ImportAnswers) {
  const isDayFirst = answers.isDayFirst ?? findDateOrder(column);

  return (dateText: string, timeText = ''): Moment => {
    if (SERIAL.test(dateText)) return readSerial(Number(dateText.replace(',', '.')), timeText);
    const [, date = dateText.toLowerCase(), ownTime] =
      DATE_THEN_TIME.exec(dateText.toLowerCase()) ?? [];
    const midnight = readDate(date.replace(WEEKDAY, ''), isDayFirst);
    if (midnight === null)
      throw new Refusal(dateText ? `“${dateText}” isn’t a date.` : 'It has no date.');
    return atTime(midnight, timeText || ownTime || NOON);
  };
}

/** Asks, unless the column settles it or it makes no difference. */
function findDateOrder(column: string[]): boolean {
  const dates = column.flatMap((text) => {
    const [example, first, second] = YEAR_LAST.exec(text.toLowerCase().replace(WEEKDAY, '')) ?? [];
    return example ? { example, first: Number(first), second: Number(second) } : [];
  });
  const hasDayFirst = dates.some(({ first }) => first > 12);
  const hasMonthFirst = dates.some(({ second }) => second > 12);
  const twoWays = dates.find(
    ({ first, second }) => first !== second && Math.max(first, second) <= 12,
  );
  if (twoWays && hasDayFirst === hasMonthFirst)
    throw new NeedsAnswer({ about: 'dateOrder', example: twoWays.example });
  return hasDayFirst;
}

function readSerial(days: number, timeText: string): Moment {
  const localAt = Date.UTC(1899, 11, 30) + Math.round(days * 86_400) * 1000;
  return Number.isInteger(days) ? atTime(localAt, timeText || NOON) : { at: fromLocal(localAt) };
}

function readDate(text: string, isDayFirst: boolean): LocalTime | null {
  const [year = NaN, month = NaN, day = NaN] = partsOf(text, isDayFirst).map(Number);
  const date = new Date(Date.UTC(year < 100 ? 2000 + year : year, month - 1, day));
  return date.getUTCMonth() === month - 1 && date.getUTCDate() === day ? date.getTime() : null;
}

/** Year, month and day. */
function partsOf(text: string, isDayFirst: boolean): (string | number | undefined)[] {
  const yearFirst = YEAR_FIRST.exec(text);
  if (yearFirst) return yearFirst.slice(1).filter(Boolean);

  const [whole, first, second, year, shortYear] = YEAR_LAST.exec(text) ?? [];
  if (whole === text)
    return isDayFirst ? [year ?? shortYear, second, first] : [year ?? shortYear, first, second];

  const [word = '?'] = /[a-z]{3,}/.exec(text) ?? [];
  const [one, other, extra] = text.match(/\d+/g) ?? [];
  const month = MONTHS.findIndex((name) => name.startsWith(word)) + 1;
  if (extra) return [];
  return one?.length === 4 ? [one, month, other] : [other, month, one];
}

function atTime(midnight: LocalTime, text: string): Moment {
  const [whole, hours, minutes = '0', seconds = '0', half, zone] =
    TIME.exec(text.toLowerCase()) ?? [];
  if (
    !whole ||
    Number(hours) > (half ? 12 : 23) ||
    Number(minutes) > 59 ||
    parseInt(seconds, 10) > 59
  ) {
    throw new Refusal(`“${text}” isn’t a time.`);
  }
  const hour = half ? (Number(hours) % 12) + (half === 'p' ? 12 : 0) : Number(hours);
  const localAt =
    midnight +
    Math.round(((hour * 60 + Number(minutes)) * 60 + Number(seconds.replace(',', '.'))) * 1000);

  if (!zone) return { at: fromLocal(localAt) };
  // UTC says when it was, but not where.
  if (zone === 'z' || zone === 'utc') return { at: localAt };
  const offsetMin = Number(zone.slice(0, 3)) * 60 + Number(`${zone[0]}${zone.slice(-2)}`);
  return { at: localAt - minutesToMilliseconds(offsetMin), offsetMin };
}

/** "1:05:09", also past 24 hours or without the leading zeros. Null for anything else. */
export function readLength(text: string): number | null {
  const [whole, hours, minutes, seconds] = /^(\d+):(\d+):(\d+)$/.exec(text) ?? [];
  return whole ? ((Number(hours) * 60 + Number(minutes)) * 60 + Number(seconds)) * 1000 : null;
}
