import { insertBook, updateBook } from '@/db/book.queries';
import { currentPage } from '@/lib/books/pace';
import { parsePage } from '@/lib/books/pages';
import { Refusal } from '@/lib/errors/refusal';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { MAX_NAME_LENGTH, MAX_TOTAL_PAGES } from '@/lib/limits';
import { parseWholeNumber } from '@/lib/text/numbers';
import { parseOptionalText, tidy } from '@/lib/text/text';
import { commit } from '@/services/commit';
import { ensureGroup } from '@/services/groups/group.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { currentDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { GroupLook, Item } from '@/types/item.types';
import type { Log } from '@/types/log.types';
import type { Day } from '@/types/time.types';
import { allowedPages, getReading } from './reading.service';

const BOOKS_GROUP: GroupLook = { name: 'Books', icon: ITEM_KINDS.book.icon, color: 'blue' };

export interface BookDraft {
  name: string;
  author: string;
  format: 'pages' | 'percent' | 'audio';
  totalPages: string;
  /** The page that the reader is on, if any. It becomes the first log. */
  page: string;
}

export function addBook(app: AppRuntime, { name, format, ...draft }: BookDraft): Item {
  const isAudio = format === 'audio';
  const isPercent = format === 'percent';

  return commit(app, () => {
    const icon = isAudio ? 'headphones' : ITEM_KINDS.book.icon;
    const item = addItem(app, {
      kind: 'book',
      name,
      icon,
      groupId: ensureGroup(app, BOOKS_GROUP).id,
    });
    insertBook(app.db, {
      itemId: item.id,
      author: parseAuthor(draft.author),
      isAudio,
      isPercent,
      totalPages: isAudio ? null : parseTotalPages(isPercent ? '100' : draft.totalPages),
      readNumber: 1,
      startedAt: app.now(),
    });
    const hasBegun = !isAudio && Number(draft.page) !== 0;
    if (hasBegun) updateBook(app.db, item.id, { startedAt: logPage(app, item.id, draft.page).at });
    return item;
  });
}

export function logPage(app: AppRuntime, itemId: string, text: string, routineId?: string): Log {
  const reading = getReading(app, itemId);
  const page = parsePage(text, allowedPages(app, reading, app.now()), reading);
  return logItem(app, itemId, { page, routineId });
}

export function changeTotalPages(app: AppRuntime, itemId: string, text: string): void {
  const totalPages = parseTotalPages(text);
  const page = currentPage(getReading(app, itemId));
  if (totalPages < page) {
    throw new Refusal(`You’re on page ${page}, so the total can’t be lower.`, 'totalPages');
  }
  commit(app, () => updateBook(app.db, itemId, { totalPages }));
}

export function changeAuthor(app: AppRuntime, itemId: string, text: string): void {
  commit(app, () => updateBook(app.db, itemId, { author: parseAuthor(text) }));
}

export function setFinishBy(app: AppRuntime, itemId: string, finishBy: Day | null): void {
  if (finishBy !== null && finishBy < currentDay(app))
    throw new Refusal('Pick today or a later day.', 'at');
  commit(app, () => updateBook(app.db, itemId, { finishBy }));
}

const parseAuthor = (text: string) => parseOptionalText(tidy(text), MAX_NAME_LENGTH, 'author');

function parseTotalPages(text: string): number {
  return parseWholeNumber(text, 1, MAX_TOTAL_PAGES, 'totalPages');
}
