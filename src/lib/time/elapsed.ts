import { millisecondsInMinute } from 'date-fns/constants';
import { latestTrueTime } from './lived';
import { twoDigits } from './timeOfDay';

const wholeMinutes = (ms: number) => Math.floor(ms / millisecondsInMinute);

/** "2h 15m" under a day, and "1d 0h" from then on. */
export function formatMinutes(minutes: number): string {
  const hours = Math.floor(minutes / 60);
  return hours < 24 ? `${hours}h ${minutes % 60}m` : `${Math.floor(hours / 24)}d ${hours % 24}h`;
}

export function formatElapsed(since: number, now: number): string {
  return formatMinutes(Math.max(0, wholeMinutes(now - since)));
}

export function formatAgo(at: number, now: number): string {
  if (at > latestTrueTime(now)) return 'in the future';
  return now - at < millisecondsInMinute ? 'just now' : `${formatElapsed(at, now)} ago`;
}

/** Drops the seconds of both times first, so that the gap agrees with the clock times shown. */
export function formatGap(one: number, other: number): string {
  return formatMinutes(Math.abs(wholeMinutes(other) - wholeMinutes(one)));
}

/** A running timer, such as "1:02:03". */
export function formatTimer(since: number, now: number): string {
  const seconds = Math.max(0, Math.floor((now - since) / 1000));
  return `${Math.floor(seconds / 3600)}:${twoDigits((seconds / 60) % 60)}:${twoDigits(seconds % 60)}`;
}
