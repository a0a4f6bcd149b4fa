import { selectMembers } from '@/db/list.queries';
import { CATALOG } from '@/lib/items/catalog';
import { suggestIcon } from '@/lib/items/catalogPicks';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { findByName, parseName, parseNote } from '@/lib/text/text';
import { addBook } from '@/services/books/book.service';
import { readAgain } from '@/services/books/ending.service';
import { findReading } from '@/services/books/reading.service';
import { groupIdOf } from '@/services/groups/group.service';
import { addItem } from '@/services/items/item.service';
import { listMemberDrafts, setMembers } from '@/services/lists/list.service';
import { logItem } from '@/services/logs/logging.service';
import { listPlaces, savePlace, toPlaceDraft } from '@/services/places/place.service';
import type { AppRuntime } from '@/types/app.types';
import type { ImportedLog } from '@/types/import.types';
import type { Item } from '@/types/item.types';
import type { Coordinates } from '@/types/place.types';
import type { PlannedItem } from './importPlan.service';

// Turns the names in a file into items, members and places, and its rows into logs.

/** What the file does not say comes from the catalog, if that knows the name. */
export function createItem(app: AppRuntime, { name, kind, logs: [first] }: PlannedItem): Item {
  if (kind === 'book') {
    return addBook(app, {
      name,
      author: '',
      format: first?.page ? 'percent' : 'audio',
      totalPages: '',
      page: '',
    });
  }
  const groupName = first?.group ?? findByName(CATALOG, name)?.group?.name ?? '';
  const known = findByName(
    CATALOG.flatMap(({ group }) => group ?? []),
    groupName,
  );
  return addItem(app, {
    name,
    kind,
    icon: suggestIcon(name) ?? ITEM_KINDS[kind].icon,
    groupId:
      groupName === ''
        ? null
        : groupIdOf(app, known ?? { name: groupName, icon: 'folder', color: 'teal' }),
    unit: first?.unit || null,
    hidden: first?.hidden ?? false,
  });
}

export function saveImportedLog(app: AppRuntime, item: Item, log: ImportedLog): void {
  const { at, offsetMin, scale, page, lat = null, lng = null } = log;
  const reading = page ? findReading(app, item.id) : null;
  const startsReread =
    reading?.latest && at > reading.latest.at && (log.readNumber ?? 1) > reading.readNumber;
  if (startsReread) readAgain(app, item.id);
  // A row that is no duration gives one no length. Only our own file has one that is running.
  const isMoment = item.kind === 'duration' && log.kind !== 'duration';

  logItem(app, item.id, {
    at,
    offsetMin,
    scale,
    page,
    endAt: isMoment ? at : log.endAt,
    amount: log.amount ?? null,
    unit: log.unit || item.unit,
    note: parseNote(log.note ?? ''),
    memberId: log.member ? memberNamed(app, item, log.member) : null,
    mix: log.mix?.map(({ name, amount }) => ({ memberId: memberNamed(app, item, name), amount })),
    ...(lat !== null &&
      lng !== null && {
        lat,
        lng,
        placeId: log.place ? placeNamed(app, log.place, { lat, lng }) : null,
      }),
  });
}

function memberNamed(app: AppRuntime, list: Item, name: string): string {
  const known = findByName(selectMembers(app.db, list.id), name);
  if (known) return known.id;
  const members = listMemberDrafts(app, list.id);
  setMembers(app, list.id, [...members, { memberId: null, name: parseName(name) }]);
  return memberNamed(app, list, name);
}

function placeNamed(app: AppRuntime, name: string, spot: Coordinates): string {
  return (findByName(listPlaces(app), name) ?? savePlace(app, toPlaceDraft({ name, ...spot }))).id;
}
