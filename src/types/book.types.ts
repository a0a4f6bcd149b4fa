import type { Day, LocalTime } from './time.types';

export type Ending = 'finished' | 'stopped';

/** A book, with the read that is under way or was the last. */
export interface Book {
  itemId: string;
  author: string | null;
  isAudio: boolean;
  /** Such a book has 100 "pages". */
  isPercent: boolean;
  startedAt: number;
  /** From 1. */
  readNumber: number;
  /** Null for an audiobook. */
  totalPages: number | null;
  finishBy: Day | null;
  /** Set when the user ended the read, rather than its last page. */
  markedAs: Ending | null;
  markedAt: LocalTime | null;
}

export interface PageMark {
  page: number;
  at: number;
  localAt: LocalTime;
}

export interface ReadEnd {
  how: Ending;
  localAt: LocalTime;
  isMarked: boolean;
}

/** How far one read of a book has come. */
export interface Read extends Pick<
  Book,
  'itemId' | 'author' | 'isPercent' | 'readNumber' | 'totalPages' | 'finishBy'
> {
  /** Both are null before the first page is logged. */
  first: PageMark | null;
  latest: PageMark | null;
  /** Where the reader was when today began, or when the book was added. */
  pageBeforeToday: number;
  end: ReadEnd | null;
}

/** A read that is counted in pages or percent. */
export interface Reading extends Read {
  totalPages: number;
}
