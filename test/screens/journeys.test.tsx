import { fireEvent, screen } from '@testing-library/react-native';
import { addEntry, addJourney } from '../support/fixtures';
import { pressLastAlert, runUntil } from '../support/reminders';
import { button, fill, heading, openApp, openFromMenu, press, text } from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';

test('a new journey takes an entry with severity, note and photo', async () => {
  await openApp(createTestApp({ now: '2027-03-01T08:00', plan: 'pro' }));
  await openFromMenu('Journeys');
  await press('Start a journey');
  await fill('Title', 'Rash');
  await press('Save');

  await press('Add an entry');
  fireEvent(screen.getByLabelText('Severity'), 'valueChange', 7);
  await fill('Note', 'Itchy');
  await press('Gallery');
  await press('Save');

  expect(button('7/10 · Mon 08:00, Itchy')).toBeOnTheScreen();
  expect(button('View photo of Mon 08:00')).toBeOnTheScreen();
});

test('the chart’s axis has the entry’s own time', async () => {
  const app = createTestApp({ now: '2027-03-01T08:00', plan: 'pro' });
  addEntry(app, addJourney(app, 'Rash'));
  await openApp(app);
  await openFromMenu('Journeys');

  await press(/^Rash/);

  expect(text('Mon 08:00')).toBeOnTheScreen();
});

test('an entry can be deleted', async () => {
  const app = createTestApp({ plan: 'pro' });
  addEntry(app, addJourney(app, 'Rash'));
  await openApp(app);
  await openFromMenu('Journeys');
  await press(/^Rash/);

  await press(/^5\/10/);
  await press('Delete entry');
  await press('Delete');

  expect(countRows(app, 'journeyEntries')).toBe(0);
});

test('tapping a check-in opens the journey', async () => {
  const app = createTestApp({ plan: 'pro' });
  addJourney(app, 'Rash');
  await runUntil(app, '2027-03-03T00:00');

  await pressLastAlert(app, 'open');
  await openApp(app);

  expect(heading('Rash')).toBeOnTheScreen();
});
