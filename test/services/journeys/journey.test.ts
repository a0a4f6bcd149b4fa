import { ProRequired } from '@/lib/errors/refusal';
import {
  closeJourney,
  newEntryDraft,
  removeJourney,
  reopenJourney,
} from '@/services/journeys/journey.service';
import { addEntry, addJourney, newPhoto } from '../../support/fixtures';
import { firedAt, nextAlert, runUntil } from '../../support/reminders';
import { createTestApp } from '../../support/testApp';
import { at, DAY } from '../../support/time';

async function startJourney() {
  const app = createTestApp({ now: '2027-03-01T08:00', plan: 'pro' });
  const rash = addJourney(app, 'Rash');
  await app.settled();
  return { app, rash };
}

test('a journey needs Pro', () => {
  expect(() => addJourney(createTestApp(), 'Rash')).toThrow(ProRequired);
});

test('a journey takes no new entry once Pro has ended', async () => {
  const { app, rash } = await startJourney();

  app.settings.setState({ isPro: false });

  expect(() => addEntry(app, rash)).toThrow(ProRequired);
});

test('at 08:00, an entry for 09:00 is refused', async () => {
  const { app, rash } = await startJourney();

  expect(() => addEntry(app, rash, { at: at('2027-03-01T09:00') })).toThrow('future');
});

test('after severities of 8 and then 3, a new entry starts at 3', async () => {
  const { app, rash } = await startJourney();
  addEntry(app, rash, { severity: 8 });
  await runUntil(app, '19:00');
  addEntry(app, rash, { severity: 3 });

  expect(newEntryDraft(app, rash).severity).toBe(3);
});

test('the check-in counts from the last entry', async () => {
  const { app, rash } = await startJourney();
  await runUntil(app, '19:00');

  addEntry(app, rash);

  expect(await nextAlert(app)).toBe('2027-03-02T19:00');
});

test.each([
  ['closing the journey', closeJourney],
  ['losing Pro', (app) => app.settings.setState({ isPro: false })],
])('%s stops the check-in', async (_, stop) => {
  const { app, rash } = await startJourney();

  stop(app, rash);
  await runUntil(app, '2027-03-09T00:00');

  expect(firedAt(app)).toEqual([]);
});

test('a reopened journey checks in again', async () => {
  const { app, rash } = await startJourney();
  addEntry(app, rash);
  closeJourney(app, rash);
  await runUntil(app, '2027-03-05T12:00');

  reopenJourney(app, rash);

  expect(await nextAlert(app)).toBe('2027-03-06T12:00');
});

test('reopening a journey needs Pro', async () => {
  const { app, rash } = await startJourney();
  closeJourney(app, rash);
  app.settings.setState({ isPro: false });

  expect(() => reopenJourney(app, rash)).toThrow(ProRequired);
});

test('deleting a journey deletes its photos’ files', async () => {
  const { app, rash } = await startJourney();
  addEntry(app, rash, { photos: [newPhoto()] });

  removeJourney(app, rash);
  await app.settled();

  expect(app.device.files.list('photos')).toEqual([]);
});

test('an entry from before the start is refused', async () => {
  const { app, rash } = await startJourney();

  expect(() => addEntry(app, rash, { at: app.now() - 365 * DAY })).toThrow(
    'before its journey’s start',
  );
});
