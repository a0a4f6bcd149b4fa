/** A local calendar date, counted in days from 1970-01-01. Instants are epoch milliseconds. */
export type Day = number;

/** The instants from `from` up to, but not including, `to`. */
export interface TimeRange {
  from: number;
  to: number;
}

/** What the clock read somewhere, as the epoch milliseconds of that reading in UTC. */
export type LocalTime = number;

/** The same as a TimeRange, in local times. */
export type LocalRange = TimeRange;

/** 0 is Sunday, as in `Date`. */
export type Weekday = 0 | 1 | 2 | 3 | 4 | 5 | 6;

/** How the phone is set to show times and weeks. */
export interface CalendarStyle {
  uses24h: boolean;
  firstWeekday: Weekday;
}
