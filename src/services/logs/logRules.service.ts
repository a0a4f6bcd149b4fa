import { isWithinOtherRead } from '@/db/book.queries';
import { selectMembers } from '@/db/list.queries';
import { selectOverlappingRun, selectRunningLog } from '@/db/log.queries';
import { formatExtent, formatPosition } from '@/lib/books/bookText';
import { isInRange } from '@/lib/books/pages';
import { Refusal } from '@/lib/errors/refusal';
import { formatMoment } from '@/lib/time/dateText';
import { allowedPages, findReading, getReading } from '@/services/books/reading.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { Log, LogDetails, MixPart } from '@/types/log.types';

type NewLog = Pick<LogDetails, 'memberId' | 'mix' | 'endAt' | 'page'>;

/** What a log of each kind has to come with. */
export function checkNewLog(app: AppRuntime, item: Item, log: NewLog): void {
  const { memberId = null, mix = [], endAt = null, page = null } = log;
  if (item.kind === 'routine') throw new Refusal('A routine is logged through its steps.');
  if (item.kind === 'list' && memberId === null && mix.length === 0) {
    throw new Refusal('Choose which one it was.', 'memberId');
  }
  if (item.kind === 'book' && page === null && findReading(app, item.id)) {
    throw new Refusal('Enter the page.', 'page');
  }
  if (item.kind === 'duration' && endAt === null && selectRunningLog(app.db, item.id)) {
    throw new Refusal(`${item.name} is already running.`);
  }
}

/** What holds for every log, new or changed. It runs before the transaction commits. */
export function checkSavedLog(app: AppRuntime, item: Item, log: Log, mix: MixPart[] = []): void {
  if (log.endAt !== null && item.kind !== 'duration')
    throw new Refusal('Only a duration has an end.');
  if (log.page !== null) checkPage(app, log, log.page);

  const memberIds = mix.map((part) => part.memberId);
  if (log.memberId !== null) memberIds.push(log.memberId);
  const isMember = (id: string) =>
    selectMembers(app.db, item.id).some((member) => member.id === id);
  if (!memberIds.every(isMember)) throw new Refusal(`That isn’t in ${item.name}.`, 'memberId');
}

function checkPage(app: AppRuntime, log: Log, page: number): void {
  const reading = getReading(app, log.itemId, log.readNumber);
  const { end, totalPages } = reading;
  if (page > totalPages)
    throw new Refusal(`The book has ${formatExtent(totalPages, reading)}.`, 'page');
  if (isWithinOtherRead(app.db, log))
    throw new Refusal('That time belongs to another read of this book.', 'at');
  if (end?.isMarked && log.localAt > end.localAt)
    throw new Refusal(`By then you had ${end.how} the book. Resume it first.`, 'at');
  if (!isInRange(page, allowedPages(app, reading, log.at, log.seq))) {
    throw new Refusal(
      `At that time, ${formatPosition(page, reading)} would be out of order.`,
      'at',
    );
  }
}

export function checkNoOverlap(app: AppRuntime, item: Item, log: Log): void {
  const other =
    item.kind === 'duration' && selectOverlappingRun(app.db, log, log.endAt ?? app.now());
  if (!other) return;
  const when = formatMoment(other.at, app.now(), app.status.getState().uses24h, other.offsetMin);
  throw new Refusal(`That would overlap the ${item.name} that began ${when}.`, 'at');
}
