import { insertBook, updateReadNumber, updateTotalPages } from '@/db/book.queries';
import { currentPage } from '@/lib/books/pace';
import { parsePage } from '@/lib/books/pages';
import { Refusal } from '@/lib/errors/refusal';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { MAX_TOTAL_PAGES } from '@/lib/limits';
import { parseWholeNumber } from '@/lib/text/numbers';
import { commit } from '@/services/commit';
import { ensureGroup } from '@/services/groups/group.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { rejoinRoutines } from '@/services/routines/lineup.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { Log } from '@/types/log.types';
import { allowedPages, getReading } from './reading.service';

const BOOKS_GROUP = { name: 'Books', icon: ITEM_KINDS.book.icon };

export interface BookDraft {
  name: string;
  isAudio: boolean;
  totalPages: string;
  /** The page that the reader is on, if any. It becomes the first log. */
  page: string;
}

export function addBook(app: AppRuntime, draft: BookDraft): Item {
  const { name, isAudio } = draft;
  return commit(app, () => {
    const icon = isAudio ? 'headphones' : ITEM_KINDS.book.icon;
    const item = addItem(app, {
      kind: 'book',
      name,
      icon,
      groupId: ensureGroup(app, BOOKS_GROUP).id,
    });
    const totalPages = isAudio ? null : parseTotalPages(draft.totalPages);
    insertBook(app.db, {
      itemId: item.id,
      totalPages,
      isAudio,
      readNumber: 1,
      startedAt: app.now(),
    });

    const hasBegun = !isAudio && Number(draft.page) !== 0;
    if (hasBegun) logPage(app, item.id, draft.page);
    return item;
  });
}

export function logPage(app: AppRuntime, itemId: string, text: string, routineId?: string): Log {
  const reading = getReading(app, itemId);
  const page = parsePage(text, allowedPages(app, reading, app.now()));
  return logItem(app, itemId, { page, routineId });
}

export function changeTotalPages(app: AppRuntime, itemId: string, text: string): void {
  const totalPages = parseTotalPages(text);
  const page = currentPage(getReading(app, itemId));
  if (totalPages < page) {
    throw new Refusal(`You’re on page ${page}, so the total can’t be lower.`, 'totalPages');
  }
  commit(app, () => updateTotalPages(app.db, itemId, totalPages));
}

/** Starts a fresh read. The logs of the old one stay. */
export function readAgain(app: AppRuntime, itemId: string): void {
  const { readNumber } = getReading(app, itemId);
  commit(app, () => {
    rejoinRoutines(app, itemId);
    updateReadNumber(app.db, itemId, readNumber + 1);
  });
}

export function undoReadAgain(app: AppRuntime, itemId: string): void {
  const { readNumber, latest } = getReading(app, itemId);
  if (latest) throw new Refusal('The new read already has a page logged.');
  commit(app, () => updateReadNumber(app.db, itemId, readNumber - 1));
}

function parseTotalPages(text: string): number {
  return parseWholeNumber(text, 1, MAX_TOTAL_PAGES, 'totalPages');
}
