import { keepAsEarlierRead, restoreEarlierRead, updateBook } from '@/db/book.queries';
import { Refusal } from '@/lib/errors/refusal';
import { toLocal } from '@/lib/time/lived';
import { commit } from '@/services/commit';
import { rejoinRoutines } from '@/services/routines/lineup.service';
import type { AppRuntime } from '@/types/app.types';
import type { Ending } from '@/types/book.types';
import { listReads } from './reading.service';

// Ending a read and taking it up again. None of this makes a log, so no pace changes.

const UNMARKED = { markedAs: null, markedAt: null };

export function endRead(app: AppRuntime, itemId: string, markedAs: Ending): void {
  commit(app, () => updateBook(app.db, itemId, { markedAs, markedAt: toLocal(app.now()) }));
}

export function resumeRead(app: AppRuntime, itemId: string): void {
  commit(app, () => {
    rejoinRoutines(app, itemId);
    updateBook(app.db, itemId, UNMARKED);
  });
}

/** The old read keeps its logs, its total and how it ended. */
export function readAgain(app: AppRuntime, itemId: string): void {
  const readNumber = (listReads(app, itemId).at(-1)?.readNumber ?? 0) + 1;
  commit(app, () => {
    rejoinRoutines(app, itemId);
    keepAsEarlierRead(app.db, itemId);
    updateBook(app.db, itemId, { ...UNMARKED, finishBy: null, readNumber });
  });
}

export function undoReadAgain(app: AppRuntime, itemId: string): void {
  const [present, previous] = listReads(app, itemId).reverse();
  if (present?.latest) throw new Refusal('The new read already has a page logged.');
  if (previous) commit(app, () => restoreEarlierRead(app.db, previous));
}
