import { ScrollView } from 'react-native';
import { addItem } from '@/services/items/item.service';
import { logAt } from '../support/fixtures';
import { addReminder } from '../support/reminders';
import {
  button,
  heading,
  hold,
  openApp,
  openFromMenu,
  pick,
  press,
  returnToApp,
  text,
} from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';

/** At noon, with each item last logged at 07:00. */
async function openWithReminders(names, settings = { minutes: 240 }, itemSettings = {}) {
  const app = createTestApp({ now: '2027-03-01T12:00', plan: 'pro' });
  for (const name of names) {
    const item = addItem(app, { name, ...itemSettings });
    logAt(app, item, '2027-03-01T07:00');
    addReminder(app, item, settings);
  }
  app.advance(1000);
  await openApp(app);
  return app;
}

describe('Due', () => {
  test('keeps a logged row in its place, as done', async () => {
    await openWithReminders(['Pill']);

    await press('Log Pill');

    expect(text('Done')).toBeOnTheScreen();
    expect(button('Log Pill')).toBeNull();
  });

  test('offers Log again after an Undo', async () => {
    await openWithReminders(['Pill']);
    await press('Log Pill');

    await press('Undo');

    expect(button('Log Pill')).toBeOnTheScreen();
  });

  test.each([
    ['is scrolled into view when the user comes back', 240, 1],
    ['leaves Today where it was when it has nothing', 600, 0],
  ])('%s', async (_, minutes, scrolls) => {
    await openWithReminders(['Pill'], { minutes });
    const scrollTo = jest.mocked(ScrollView.prototype.scrollTo).mockClear();

    await returnToApp();

    expect(scrollTo).toHaveBeenCalledTimes(scrolls);
  });

  test('has what is due within the hour', async () => {
    await openWithReminders(['Pill'], { minutes: 330 });

    expect(button('Log Pill')).toBeOnTheScreen();
  });

  test('offers no dose that would be early', async () => {
    await openWithReminders(['Pill'], { minutes: 240 }, { cooldownMin: 330 });

    expect(heading('Due')).toBeNull();
  });

  test('shows three, and leads to the rest', async () => {
    await openWithReminders(['A', 'B', 'C', 'D', 'E']);

    await press('2 more');

    expect(heading('Reminders')).toBeOnTheScreen();
  });

  test('puts a reminder off with Later', async () => {
    await openWithReminders(['Pill']);

    await press('Later: Pill');
    await press('In an hour');

    expect(text('Put off until Mon 13:00')).toBeOnTheScreen();
  });

  test('refuses a date that has passed', async () => {
    await openWithReminders(['Pill']);
    await press('Later: Pill');
    await press('On a date');

    await pick(/^Ask again date/, '2027-02-20T00:00');
    await press('Use this time');

    expect(text(/^Pick a time after now/)).toBeOnTheScreen();
  });

  test('asks before it drops a date that was picked', async () => {
    await openWithReminders(['Pill']);
    await press('Later: Pill');
    await press('On a date');
    await pick(/^Ask again date/, '2027-03-20T00:00');

    await press('Close');

    expect(text('Discard your changes?')).toBeOnTheScreen();
  });
});

test('a pause of all reminders shows on Today', async () => {
  await openWithReminders(['Pill']);
  await openFromMenu('Reminders');

  await press(/^Pause all/);
  await pick(/^Until date/, '2027-03-10T00:00');
  await press('Pause');
  await press('Back');
  await press('Back');

  expect(text('Until Wed, Mar 10')).toBeOnTheScreen();
});

test('Reminders can add one', async () => {
  const app = await openWithReminders(['Pill']);
  await openFromMenu('Reminders');

  await press('Add a reminder');
  await press(/^Pill/);
  await press('Save');

  expect(countRows(app, 'reminders')).toBe(2);
});

describe('when Pro ends', () => {
  async function changePlan(app, plan) {
    app.device.billing.status = plan;
    await returnToApp();
  }

  test('Today says which reminders have stopped', async () => {
    await changePlan(await openWithReminders(['Pill'], { type: 'dailyAt' }), 'free');

    expect(text('Pill: Paused until Pro is back')).toBeOnTheScreen();
  });

  test('for the second time, Today says so again', async () => {
    const app = await openWithReminders(['Pill'], { type: 'dailyAt' });
    await changePlan(app, 'free');
    await press('OK');
    await changePlan(app, 'pro');

    await changePlan(app, 'free');

    expect(text('1 reminder has stopped')).toBeOnTheScreen();
  });
});

test('the Hidden switch says that it stops the reminder', async () => {
  await openWithReminders(['Pill']);

  await hold(/^Pill/);

  expect(text(/1 reminder stops while it is hidden/)).toBeOnTheScreen();
});
