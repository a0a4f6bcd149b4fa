import type { Day } from './time.types';

export interface Book {
  itemId: string;
  /** Null for an audiobook. */
  totalPages: number | null;
  isAudio: boolean;
  /** The read under way, from 1. */
  readNumber: number;
  startedAt: number;
}

export interface PageMark {
  page: number;
  at: number;
}

/** How far one read of a paper book has come. */
export interface Reading {
  itemId: string;
  readNumber: number;
  totalPages: number;
  /** Both are null before the first page is logged. */
  first: PageMark | null;
  latest: PageMark | null;
}

export interface Pace {
  pagesRead: number;
  /** Calendar days from the first page log to the latest, at least 1. */
  days: number;
  pagesPerDay: number;
  daysLeft: number;
  finishDay: Day;
  /** True while every log is of the same day. */
  isEarlyEstimate: boolean;
}
