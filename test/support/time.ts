import { format } from 'date-fns/format';

export const MINUTE = 60_000;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** The instant of an ISO time. Without an offset it is Berlin time. */
export const at = (time: string) => new Date(time).getTime();

export const localTime = (instant: number) => format(instant, "yyyy-MM-dd'T'HH:mm");
