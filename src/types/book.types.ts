import type { LocalTime } from './time.types';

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
  localAt: LocalTime;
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
