import { describeTile } from '@/lib/today/tileText';
import { addBook } from '@/services/books/book.service';
import { addItem } from '@/services/items/item.service';
import { newEntryDraft, saveJourney, saveJourneyEntry } from '@/services/journeys/journey.service';
import { listMembers, setMembers } from '@/services/lists/list.service';
import { getLogDraft, saveLogDraft } from '@/services/logs/logDraft.service';
import { logItem } from '@/services/logs/logging.service';
import { savePlace, toPlaceDraft } from '@/services/places/place.service';
import {
  newRoutineDraft,
  ownStep,
  saveRoutineDraft,
} from '@/services/routines/routineDraft.service';
import { getToday } from '@/services/today/today.service';
import { HOME } from '../fakes/locator';
import { at } from './time';

// Shorthands over the real services.

export function logAt(app, item, time, details = {}) {
  return logItem(app, item.id, { at: at(time), ...details });
}

export function editLog(app, log, changes) {
  return saveLogDraft(app, { ...getLogDraft(app, log.id), ...changes });
}

export const newPhoto = (name = 'rash') => ({
  photoId: null,
  uri: `data:image/jpeg;base64,${btoa(name)}`,
});

/** The list, with its members' ids by name in `ids`. */
export function addList(app, name, memberNames) {
  const list = addItem(app, { name, kind: 'list' });
  setMembers(
    app,
    list.id,
    memberNames.map((member) => ({ memberId: null, name: member })),
  );
  const ids = listMembers(app, list.id).map((member) => [member.name, member.id]);
  return { ...list, ids: Object.fromEntries(ids) };
}

export function addPaperBook(app, name, totalPages, page = '') {
  return addBook(app, { name, author: '', format: 'pages', totalPages: String(totalPages), page });
}

export const addAudiobook = (app, name) =>
  addBook(app, { name, author: '', format: 'audio', totalPages: '', page: '' });

/** Returns the routine's id. */
export function addRoutine(app, name, items) {
  const steps = items.map((item) => ownStep(app, item));
  return saveRoutineDraft(app, { ...newRoutineDraft(name), steps });
}

/** The routine "Morning", of three plain items. */
export function addMorning(app) {
  const [water, pill, teeth] = ['Water', 'Pill', 'Teeth'].map((name) => addItem(app, { name }));
  return { morning: addRoutine(app, 'Morning', [water, pill, teeth]), water, pill, teeth };
}

/** By default, where the fake phone is. */
export const addPlace = (app, name, details = {}) =>
  savePlace(app, toPlaceDraft({ name, ...HOME, ...details }));

/** A journey with a check-in every 24 hours. Returns its id. */
export const addJourney = (app, title) =>
  saveJourney(app, { journeyId: null, title, startedAt: app.now(), checkInHours: '24' });

export const addEntry = (app, journeyId, details = {}) =>
  saveJourneyEntry(app, { ...newEntryDraft(app, journeyId), ...details });

/** All that an item's tile says now. */
export function tileText(app, name) {
  const tiles = getToday(app).sections.flatMap((section) => section.tiles);
  return describeTile(
    tiles.find(({ item }) => item.name === name),
    app.now(),
    true,
  );
}
