import { addItem } from '@/services/items/item.service';
import { resumeDuration, stopDuration } from '@/services/logs/duration.service';
import { logItem } from '@/services/logs/logging.service';
import { logAt, tileText } from '../../support/fixtures';
import { addReminder, firedTimes, runUntil } from '../../support/reminders';
import { createTestApp } from '../../support/testApp';
import { at } from '../../support/time';

function startNap() {
  const app = createTestApp({ now: '2027-03-01T13:00' });
  const nap = addItem(app, { name: 'Nap', kind: 'duration' });
  return { app, nap, log: logItem(app, nap.id) };
}

test('after the clock was set back, a duration stops with no length', () => {
  const { app, log } = startNap();
  app.advanceTo('2027-03-01T12:00');

  expect(stopDuration(app, log)).toMatchObject({ state: 'done', endAt: at('2027-03-01T13:00') });
});

test('a stop cannot be undone once the duration has been started again', () => {
  const { app, nap, log } = startNap();
  stopDuration(app, log);
  logItem(app, nap.id);

  expect(() => resumeDuration(app, log.id)).toThrow('started again');
});

test('a duration cannot overlap its own earlier run', () => {
  const { app, nap, log } = startNap();
  app.advanceTo('2027-03-01T14:00');
  stopDuration(app, log);

  expect(() => logAt(app, nap, '2027-03-01T13:45')).toThrow('overlap the Nap that began Mon 13:00');
});

test('a duration can start when its earlier run ended', () => {
  const { app, nap, log } = startNap();
  app.advanceTo('2027-03-01T14:00');
  stopDuration(app, log);
  app.advanceTo('2027-03-01T14:30');

  expect(logAt(app, nap, '2027-03-01T14:00').state).toBe('running');
});

describe('a sleep from 00:00 to 08:00', () => {
  function sleepWith(settings) {
    const app = createTestApp({ now: '2027-03-01T08:30' });
    const sleep = addItem(app, { name: 'Sleep', kind: 'duration', ...settings });
    logAt(app, sleep, '2027-03-01T00:00', { endAt: at('2027-03-01T08:00') });
    return { app, sleep };
  }

  test('counts from its end', () => {
    expect(tileText(sleepWith({}).app, 'Sleep').elapsed).toBe('0h 30m ago');
  });

  test('counts from its start where the item says so', () => {
    expect(tileText(sleepWith({ countsFrom: 'start' }).app, 'Sleep').elapsed).toBe('8h 30m ago');
  });

  test('starts its cooldown at its end', () => {
    const { app, sleep } = sleepWith({ cooldownMin: 60 });

    expect(logItem(app, sleep.id).early).toBe(true);
  });

  test('starts its reminder at its end', async () => {
    const { app, sleep } = sleepWith({});
    addReminder(app, sleep, { minutes: 120 });

    await runUntil(app, '10:00');

    expect(firedTimes(app)).toEqual(['10:00']);
  });
});
