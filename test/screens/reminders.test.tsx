import { act, screen } from '@testing-library/react-native';
import { ensureGroup } from '@/services/groups/group.service';
import { addItem } from '@/services/items/item.service';
import { logAt } from '../support/fixtures';
import { addReminder, pressLastAlert, runUntil } from '../support/reminders';
import {
  button,
  fill,
  hold,
  openApp,
  openFromMenu,
  press,
  returnToApp,
  text,
  wait,
} from '../support/screens';
import { countRows, createTestApp, launch } from '../support/testApp';
import { MINUTE } from '../support/time';

/** It is Tuesday 12:00, and the pill in the group Medicine was logged at 10:05. */
function appWithPill() {
  const app = createTestApp({ now: '2027-03-02T12:00' });
  const medicine = ensureGroup(app, { name: 'Medicine', icon: 'pill' });
  const pill = addItem(app, { name: 'Pill', groupId: medicine.id });
  logAt(app, pill, '2027-03-02T10:05');
  return { app, pill, medicine };
}

describe('the sheet', () => {
  async function openForPill() {
    await openApp(appWithPill().app);
    await hold(/^Pill/);
    await press('Add a reminder');
  }

  test('shows the next time as the interval changes', async () => {
    await openForPill();
    expect(text('Next: Tue 14:05')).toBeOnTheScreen();

    await fill('Time since the last log', '14,5');

    expect(text('Next: Wed 00:35')).toBeOnTheScreen();
  });

  test('opens the paywall for a daily reminder on the free plan', async () => {
    await openForPill();

    await press('Daily', 'radio');

    expect(text('Daily reminders are part of Pro.')).toBeOnTheScreen();
  });

  test('lists the items that reset a group’s reminder', async () => {
    await openApp(appWithPill().app);
    await press(/^Group Medicine/);

    await press('Add a reminder');

    expect(text(/^Reset by any log of: Pill\./)).toBeOnTheScreen();
  });
});

test('a tile turns overdue as the minutes pass', async () => {
  const { app, pill } = appWithPill();
  addReminder(app, pill, { minutes: 120 });
  await openApp(app);
  expect(button(/^Pill.*due in 0h 5m$/)).toBeOnTheScreen();

  await wait(app, 7 * MINUTE);

  expect(button(/^Pill.*0h 2m overdue$/)).toBeOnTheScreen();
});

test('a group’s header shows its silence, and that it is overdue', async () => {
  const { app, medicine } = appWithPill();
  addReminder(app, medicine, { minutes: 55 });

  await openApp(app);

  expect(button('Group Medicine, silent 1h 55m, 1h 0m overdue')).toBeOnTheScreen();
});

test('a hidden item’s screen says that its reminders are paused', async () => {
  const { app, pill } = appWithPill();
  addReminder(app, pill, { minutes: 240 });
  await openApp(app);
  await hold(/^Pill/);

  await press(/^Hidden/, 'switch');

  expect(text('Paused while the item is hidden')).toBeOnTheScreen();
});

describe('from a cold start', () => {
  async function startBy(action, ownerName) {
    const { app, ...owners } = appWithPill();
    addReminder(app, owners[ownerName], { minutes: 180 });
    await runUntil(app, '13:10');
    const started = launch(app.device);
    await pressLastAlert(started, action);
    await openApp(started);
    return started;
  }

  test('an item’s alert opens it with Log in reach', async () => {
    await startBy('open', 'pill');

    expect(button('Log now')).toBeOnTheScreen();
  });

  test('a group’s alert offers its items to log', async () => {
    await startBy('open', 'medicine');

    await press('Pill, 3h 5m ago');

    expect(text('Logged Pill')).toBeOnTheScreen();
  });

  test('Log can be undone', async () => {
    const app = await startBy('log', 'pill');
    expect(countRows(app, 'logs')).toBe(2);

    await press('Undo');

    expect(countRows(app, 'logs')).toBe(1);
  });
});

test('tapping an alert keeps what was typed in another form', async () => {
  const { app, pill } = appWithPill();
  addReminder(app, pill, { minutes: 180 });
  await runUntil(app, '13:10');
  await openApp(app);
  await press(/^Group Medicine/);
  await fill('Name', 'Meds');

  await act(() => pressLastAlert(app, 'open'));
  await press('Back');

  expect(screen.getByLabelText('Name')).toHaveDisplayValue('Meds');
});

test('a snoozed reminder says until when', async () => {
  const { app, pill } = appWithPill();
  addReminder(app, pill, { minutes: 180 });
  await runUntil(app, '13:10');
  await pressLastAlert(app, 'snooze');
  await openApp(app);

  await hold(/^Pill/);

  expect(text('Put off until Tue 13:20')).toBeOnTheScreen();
});

test('the Reminders screen lists them by next time', async () => {
  const { app, pill, medicine } = appWithPill();
  addReminder(app, pill, { minutes: 60, enabled: false });
  addReminder(app, pill, { minutes: 240 });
  addReminder(app, medicine, { minutes: 55 });
  await openApp(app);

  await openFromMenu('Reminders');

  const rows = screen.getAllByRole('button', { name: /^(Pill|Medicine)/ });
  expect(rows.map((row) => row.props.accessibilityLabel.split('\n')[1])).toEqual([
    'Overdue by 1h 0m',
    'Next: Tue 14:05',
    'Off',
  ]);
});

test('"Send a test" shows an alert', async () => {
  const app = createTestApp();
  await openApp(app);
  await openFromMenu('Reminders');

  await press('Send a test');
  await wait(app, 5000);

  expect(app.device.scheduler.fired).toHaveLength(1);
});

test.each([
  ['channel', /category is switched off/],
  ['exactAlarms', /“Alarms & reminders”/],
])(
  'the banner names a block of the %s, and clears on return once it is lifted',
  async (block, message) => {
    const app = createTestApp();
    app.device.scheduler.permission = block;
    await openApp(app);
    expect(text(message)).toBeOnTheScreen();

    app.device.scheduler.permission = 'granted';
    await returnToApp();

    expect(button('Fix')).toBeNull();
  },
);
