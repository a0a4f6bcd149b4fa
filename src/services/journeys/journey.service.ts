import {
  deleteJourney,
  deleteJourneyEntry,
  insertJourney,
  insertJourneyEntry,
  selectJourneyEntries,
  selectJourneys,
  updateJourney,
  updateJourneyEntry,
} from '@/db/journey.queries';
import { Refusal } from '@/lib/errors/refusal';
import { MAX_CHECK_IN_HOURS } from '@/lib/limits';
import { checkNotInFuture } from '@/lib/logs/logTimes';
import { parseWholeNumber } from '@/lib/text/numbers';
import { parseName, parseNote } from '@/lib/text/text';
import { dayOf } from '@/lib/time/day';
import { commit } from '@/services/commit';
import { commitWithPhotos, listPhotos } from '@/services/photos/photo.service';
import { requirePro } from '@/services/pro/plan.service';
import type { AppRuntime } from '@/types/app.types';
import type { JourneyActivity, JourneyEntry } from '@/types/journey.types';
import type { PhotoDraft } from '@/types/photo.types';

/** A new journey has no id. */
export interface JourneyDraft {
  journeyId: string | null;
  title: string;
  startedAt: number;
  checkInHours: string;
}

/** A new entry has no id. */
export interface EntryDraft extends Pick<JourneyEntry, 'journeyId' | 'at' | 'severity'> {
  entryId: string | null;
  note: string;
  photos: PhotoDraft[];
}

export function listJourneys(app: AppRuntime): JourneyActivity[] {
  return selectJourneys(app.db);
}

/** Returns the journey's id. */
export function saveJourney(
  app: AppRuntime,
  { journeyId, startedAt, ...draft }: JourneyDraft,
): string {
  requirePro(app, 'journeys');
  checkNotInFuture({ startedAt }, app.now());
  if (journeyId)
    checkStartsFirst(startedAt, selectJourneyEntries(app.db, journeyId)[0]?.at, 'startedAt');
  const id = journeyId ?? app.device.newId();
  const fields = {
    startedAt,
    title: parseName(draft.title, 'title'),
    checkInHours: parseWholeNumber(draft.checkInHours, 1, MAX_CHECK_IN_HOURS, 'checkInHours'),
  };

  commit(app, () => {
    if (journeyId) updateJourney(app.db, id, fields);
    else insertJourney(app.db, { id, ...fields, status: 'active', openedAt: app.now() });
  });
  return id;
}

export function closeJourney(app: AppRuntime, id: string): void {
  commit(app, () => updateJourney(app.db, id, { status: 'closed' }));
}

export function reopenJourney(app: AppRuntime, id: string): void {
  requirePro(app, 'journeys');
  commit(app, () => updateJourney(app.db, id, { status: 'active', openedAt: app.now() }));
}

export function removeJourney(app: AppRuntime, id: string): void {
  commit(app, () => deleteJourney(app.db, id));
}

/** Oldest first, each ready to be edited. */
export function listJourneyEntries(app: AppRuntime, journeyId: string): EntryDraft[] {
  return selectJourneyEntries(app.db, journeyId).map(({ id, note, ...entry }) => ({
    ...entry,
    entryId: id,
    note: note ?? '',
    photos: listPhotos(app, { kind: 'journeyEntry', id }),
  }));
}

/** It starts at the last entry's severity, since most days differ little. */
export function newEntryDraft(app: AppRuntime, journeyId: string): EntryDraft {
  const severity = selectJourneyEntries(app.db, journeyId).at(-1)?.severity ?? 5;
  return { entryId: null, journeyId, at: app.now(), severity, note: '', photos: [] };
}

export function saveJourneyEntry(app: AppRuntime, { entryId, photos, ...draft }: EntryDraft): void {
  requirePro(app, 'journeys');
  checkNotInFuture({ at: draft.at }, app.now());
  checkStartsFirst(
    listJourneys(app).find(({ id }) => id === draft.journeyId)?.startedAt,
    draft.at,
    'at',
  );
  const entry = { ...draft, id: entryId ?? app.device.newId(), note: parseNote(draft.note) };

  commitWithPhotos(app, photos, () => {
    if (entryId) updateJourneyEntry(app.db, entry);
    else insertJourneyEntry(app.db, entry);
    return { kind: 'journeyEntry', id: entry.id };
  });
}

export function removeJourneyEntry(app: AppRuntime, id: string): void {
  commit(app, () => deleteJourneyEntry(app.db, id));
}

function checkStartsFirst(
  startedAt: number | undefined,
  entryAt: number | undefined,
  field: string,
): void {
  if (startedAt !== undefined && entryAt !== undefined && dayOf(entryAt, 0) < dayOf(startedAt, 0)) {
    throw new Refusal('An entry can’t be from before its journey’s start.', field);
  }
}
