import { updateBook } from '@/db/book.queries';
import { getNumber, updateRow } from '@/db/sql';
import { CATALOG } from '@/lib/items/catalog';
import { toReminderDraft } from '@/lib/reminders/reminderDraft';
import { findByName } from '@/lib/text/text';
import { dayStart } from '@/lib/time/day';
import { addBook, type BookDraft, setFinishBy } from '@/services/books/book.service';
import { endRead } from '@/services/books/ending.service';
import { commit } from '@/services/commit';
import { findGroup, groupIdOf } from '@/services/groups/group.service';
import { addItem, listActivity } from '@/services/items/item.service';
import { newEntryDraft, saveJourney, saveJourneyEntry } from '@/services/journeys/journey.service';
import { listMembers, logMix, setMembers } from '@/services/lists/list.service';
import { logItem, moveLogs } from '@/services/logs/logging.service';
import { atPlace, savePlace, toPlaceDraft } from '@/services/places/place.service';
import { saveReminder } from '@/services/reminders/reminder.service';
import {
  newRoutineDraft,
  ownStep,
  saveRoutineDraft,
} from '@/services/routines/routineDraft.service';
import { getSharingDraft, saveSharing } from '@/services/routines/sharing.service';
import { currentDay } from '@/services/time/day.service';
import type { AppRuntime } from '@/types/app.types';
import type { Item } from '@/types/item.types';
import type { Place } from '@/types/place.types';
import { type Habit, HABITS, MORNING_STEPS, PLACES } from './habits';
import { type CreatedHabit, type HistorySize, writeHistory } from './history';

/** Fills an empty app, on Pro, with every feature and a history that ends now. */
export function fillSample(app: AppRuntime, size: HistorySize): void {
  app.settings.setState({ onboarded: true, isPro: true, healthEnabled: true });
  commit(app, () => {
    const places = PLACES.map((place) => savePlace(app, toPlaceDraft(place)));
    const habits = HABITS.map((habit) => createHabit(app, habit, places));
    addMix(app);
    addRoutines(app);
    addBooks(app);
    addReminders(app);
    const loggedSoFar = getNumber(app.db, 'SELECT count(*) FROM logs') ?? 0;
    writeHistory(app, habits, { ...size, logs: size.logs && size.logs - loggedSoFar });
  });
  addJourney(app);
}

export function itemNamed(app: AppRuntime, name: string): Item {
  const found = listActivity(app).find(({ item }) => item.name === name);
  if (!found) throw new Error(`The sample has no ${name}.`);
  return found.item;
}

function daysAgo(app: AppRuntime, days: number, hour: number): number {
  return Math.min(app.now(), dayStart(currentDay(app) - days, hour));
}

function createHabit(app: AppRuntime, habit: Habit, places: Place[]): CreatedHabit {
  const group = CATALOG.find((entry) => entry.group?.name === habit.group)?.group;
  const item = addItem(app, {
    icon: findByName(CATALOG, habit.item.name)?.icon,
    groupId: groupIdOf(app, group ?? null),
    ...habit.item,
  });
  if (habit.members) {
    setMembers(
      app,
      item.id,
      habit.members.map((name) => ({ memberId: null, name })),
    );
  }
  return {
    ...habit,
    item,
    memberIds: listMembers(app, item.id).map(({ id }) => id),
    whereabouts: places
      .filter(({ name }) => habit.places?.includes(name))
      .map(({ id }) => atPlace(app, id)),
  };
}

function addMix(app: AppRuntime): void {
  const snack = itemNamed(app, 'Snack');
  const amounts = listMembers(app, snack.id)
    .slice(0, 2)
    .map(({ id }, index) => [id, `${index + 1}`]);
  moveLogs(app, [logMix(app, snack.id, Object.fromEntries(amounts)).id], daysAgo(app, 1, 17));
}

function addRoutines(app: AppRuntime): void {
  function add(name: string, icon: string, stepNames: string[]): string {
    const steps = stepNames.map((step) => ownStep(app, itemNamed(app, step)));
    const group = findGroup(app, itemNamed(app, 'Stretch').groupId);
    return saveRoutineDraft(app, { ...newRoutineDraft(name), icon, group, steps });
  }
  const morning = add('Morning', 'sunrise', MORNING_STEPS);
  const evening = add('Evening', 'moon-star', ['Stretch', 'Tea']);
  saveSharing(app, evening, {
    ...getSharingDraft(app, evening),
    sharing: { [itemNamed(app, 'Stretch').id]: 'each' },
  });

  [morning, evening].forEach((id) =>
    updateRow(app.db, 'items', id, { createdAt: daysAgo(app, 23, 7) }),
  );
  logItem(app, itemNamed(app, 'Vitamins').id, { at: daysAgo(app, 0, 7) });
}

function addBooks(app: AppRuntime): void {
  function read(
    book: Pick<BookDraft, 'name' | 'author' | 'format'>,
    total: string,
    pagesByDaysAgo: Record<number, number | null>,
  ): string {
    const { id } = addBook(app, { ...book, totalPages: total, page: '' });
    updateBook(app.db, id, { startedAt: daysAgo(app, 30, 8) });
    for (const [days, page] of Object.entries(pagesByDaysAgo)) {
      logItem(app, id, { at: daysAgo(app, Number(days), 8), page });
    }
    return id;
  }

  read({ name: 'The Time Machine', author: 'H. G. Wells', format: 'pages' }, '120', {
    20: 14,
    18: 40,
    17: 52,
    14: 95,
    12: 120,
  });
  const loan = read({ name: 'Persuasion', author: 'Jane Austen', format: 'pages' }, '300', {
    3: 20,
    0: 80,
  });
  setFinishBy(app, loan, currentDay(app) + 13);
  read({ name: 'Treasure Island', author: '', format: 'audio' }, '', {
    9: null,
    6: null,
    5: null,
    2: null,
    1: null,
  });
  endRead(
    app,
    read({ name: 'Moby-Dick', author: 'Herman Melville', format: 'percent' }, '', {
      26: 4,
      22: 15,
    }),
    'stopped',
  );
}

function addReminders(app: AppRuntime): void {
  const of = (name: string) => ({
    reminderId: null,
    itemId: itemNamed(app, name).id,
    groupId: null,
  });
  const pets = { reminderId: null, itemId: null, groupId: itemNamed(app, 'Feed the dog').groupId };
  const quiet = { quietFrom: '22:00', quietTo: '07:00' };

  saveReminder(
    app,
    of('ADHD meds'),
    toReminderDraft({ type: 'afterLast', minutes: 300, repeatMin: 10, restAtGoal: true }),
  );
  saveReminder(app, pets, toReminderDraft({ type: 'groupSilence', minutes: 480, ...quiet }));
  saveReminder(app, of('Vitamins'), toReminderDraft({ type: 'dailyAt', text: 'With breakfast' }));
  saveReminder(app, of('Water plants'), toReminderDraft({ type: 'afterLast', minutes: 24 * 60 }));
  saveReminder(app, of('Evening'), toReminderDraft({ type: 'dailyAt', timeOfDay: '21:30' }));
  saveReminder(app, of('Brush teeth'), toReminderDraft({ type: 'awake', minutes: 960 }));
}

function addJourney(app: AppRuntime): void {
  const journeyId = saveJourney(app, {
    journeyId: null,
    title: 'Bruised knee',
    startedAt: daysAgo(app, 12, 18),
    checkInHours: '48',
  });
  const entries = [
    [12, 8, 'Slipped on the stairs'],
    [11, 9, ''],
    [10, 7, 'Ice helps'],
    [7, 5, ''],
    [5, 6, 'Walked too far'],
    [1, 2, 'Nearly gone'],
  ] as const;
  for (const [days, severity, note] of entries) {
    saveJourneyEntry(app, {
      ...newEntryDraft(app, journeyId),
      at: daysAgo(app, days, 19),
      severity,
      note,
    });
  }
}
