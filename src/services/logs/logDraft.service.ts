import { parsePage } from '@/lib/books/pages';
import { decimalToText, parseDecimal } from '@/lib/text/numbers';
import { parseNote } from '@/lib/text/text';
import { awayOffset, offsetAt } from '@/lib/time/lived';
import {
  allowedPages,
  findReading,
  getReading,
  getReadingAt,
} from '@/services/books/reading.service';
import { findItem, getItem } from '@/services/items/item.service';
import { type MixDraft, parseMix } from '@/services/lists/list.service';
import { commitWithPhotos, listPhotos } from '@/services/photos/photo.service';
import { atPlace } from '@/services/places/place.service';
import { findEntry } from '@/services/timeline/timeline.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { Log, LogDetails, LogTarget } from '@/types/log.types';
import type { PhotoDraft } from '@/types/photo.types';
import type { Coordinates } from '@/types/place.types';
import { changeLog, getLog, logItem, unitFor } from './logging.service';

/** A log as the editor holds it. One that is being added has no id. */
export interface LogDraft {
  logId: string | null;
  itemId: string;
  at: number;
  /** Set while the log is one from another zone, whose clock its times are then picked by. */
  awayOffsetMin: number | null;
  endAt: number | null;
  memberId: string | null;
  /** Null unless the log is a mix. */
  mix: MixDraft | null;
  /** Null unless the item is a paper book. */
  page: string | null;
  amount: string;
  unit: string | null;
  scale: number | null;
  note: string;
  placeId: string | null;
  /** The position that a log keeps when its place is deleted. */
  spot: Coordinates | null;
  photos: PhotoDraft[];
}

/** Null once the log or its item has been deleted. */
export function findItemOf(app: AppRuntime, target: LogTarget): Item | null {
  const owner = target.kind === 'saved' ? findEntry(app, target.logId) : target;
  return owner ? findItem(app, owner.itemId) : null;
}

export function newLogDraft(app: AppRuntime, itemId: string, at: number): LogDraft {
  const { kind, usualAmount, unit } = getItem(app, itemId);
  return {
    logId: null,
    itemId,
    at,
    awayOffsetMin: null,
    endAt: kind === 'duration' ? at : null,
    memberId: null,
    mix: null,
    page: findReading(app, itemId) ? '' : null,
    amount: decimalToText(usualAmount),
    unit,
    scale: null,
    note: '',
    placeId: null,
    spot: null,
    photos: [],
  };
}

export function getLogDraft(app: AppRuntime, logId: string): LogDraft {
  const log = getLog(app, logId);
  const parts = findEntry(app, logId)?.mix ?? [];
  const mix = parts.map(({ memberId, amount }) => [memberId, decimalToText(amount)] as const);
  return {
    logId,
    itemId: log.itemId,
    at: log.at,
    awayOffsetMin: awayOffset(log),
    endAt: log.endAt,
    memberId: log.memberId,
    mix: mix.length > 0 ? Object.fromEntries(mix) : null,
    page: log.page === null ? null : String(log.page),
    amount: decimalToText(log.amount),
    unit: unitFor(getItem(app, log.itemId), log),
    scale: log.scale,
    note: log.note ?? '',
    placeId: log.placeId,
    spot:
      log.placeId === null && log.lat !== null && log.lng !== null
        ? { lat: log.lat, lng: log.lng }
        : null,
    photos: listPhotos(app, { kind: 'log', id: logId }),
  };
}

export function saveLogDraft(app: AppRuntime, draft: LogDraft): void {
  const { logId, itemId, endAt } = draft;
  const saved = logId ? getLog(app, logId) : undefined;
  const keepsPosition = draft.placeId === saved?.placeId && (draft.placeId ?? draft.spot) !== null;
  const changes: LogDetails = {
    at: draft.at,
    offsetMin: draft.awayOffsetMin ?? offsetAt(draft.at),
    // With no end given, a duration that was stopped from its notification meanwhile stays stopped.
    ...(endAt !== null && { endAt }),
    memberId: draft.mix ? null : draft.memberId,
    mix: draft.mix ? parseMix(draft.mix) : [],
    page: parsePageOf(app, draft, saved),
    amount: parseDecimal(draft.amount, 'amount'),
    scale: draft.scale,
    note: parseNote(draft.note),
    ...(!keepsPosition && atPlace(app, draft.placeId)),
  };

  commitWithPhotos(app, draft.photos, () => {
    const log = logId ? changeLog(app, logId, changes) : logItem(app, itemId, changes);
    return { kind: 'log', id: log.id };
  });
}

function parsePageOf(app: AppRuntime, { itemId, at, page }: LogDraft, saved?: Log): number | null {
  if (page === null) return null;
  // With the page as it was, only the date can be out of order, and is refused as that.
  if (saved && page === String(saved.page)) return saved.page;
  const reading = saved ? getReading(app, itemId, saved.readNumber) : getReadingAt(app, itemId, at);
  return parsePage(page, allowedPages(app, reading, at, saved?.seq), reading);
}
