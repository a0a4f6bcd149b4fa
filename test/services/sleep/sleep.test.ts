import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { listNewStops } from '@/services/reminders/stopped.service';
import { connectSleep, disconnectSleep, refreshSleep } from '@/services/sleep/sleep.service';
import { addReminder, firedTimes, runUntil } from '../../support/reminders';
import { createTestApp, launch } from '../../support/testApp';
import { at } from '../../support/time';

const NIGHT = { start: at('2027-02-28T23:00'), end: at('2027-03-01T06:30') };

async function appWithSleep() {
  const app = createTestApp({ now: '2027-03-01T08:00', plan: 'pro' });
  app.device.sleep.sessions = [
    NIGHT,
    { start: at('2027-02-28T14:00'), end: at('2027-02-28T15:00') },
  ];
  await connectSleep(app);
  return app;
}

const sleepAfterRestart = (app) => launch(app.device).status.getState().lastSleep;

test('the last session is still known after a restart', async () => {
  expect(sleepAfterRestart(await appWithSleep())).toEqual(NIGHT);
});

test('a nap does not replace the night', async () => {
  const app = await appWithSleep();
  const nap = { start: at('2027-03-01T07:35'), end: at('2027-03-01T07:45') };
  app.device.sleep.sessions.push(nap);

  await refreshSleep(app);

  expect(sleepAfterRestart(app)).toEqual(NIGHT);
});

test('at 08:00, a session that ends at 09:00 does not count yet', async () => {
  const app = await appWithSleep();
  app.device.sleep.sessions.push({ start: at('2027-03-01T07:35'), end: at('2027-03-01T09:00') });

  await refreshSleep(app);

  expect(sleepAfterRestart(app)).toEqual(NIGHT);
});

test('the last session stays when the health store does not answer', async () => {
  const app = await appWithSleep();
  app.device.sleep.readSessions = () => Promise.reject(new Error('The phone is locked'));

  await refreshSleep(app);

  expect(sleepAfterRestart(app)).toEqual(NIGHT);
});

test('taking back the permission clears the cache', async () => {
  const app = await appWithSleep();
  app.device.sleep.isAllowed = false;

  await refreshSleep(app);

  expect(sleepAfterRestart(app)).toBeNull();
});

test('switching sleep off clears the cache', async () => {
  const app = await appWithSleep();

  await disconnectSleep(app);

  expect(sleepAfterRestart(app)).toBeNull();
});

test('an awake reminder counts from the end of the last sleep, and a log ends its repeats', async () => {
  const app = await appWithSleep();
  const lunch = addItem(app, { name: 'Lunch' });
  addReminder(app, lunch, { type: 'awake', minutes: 5 * 60, repeatMin: 10 });
  await runUntil(app, '11:45');

  logItem(app, lunch.id);
  await runUntil(app, '23:00');

  expect(firedTimes(app)).toEqual(['11:30', '11:40']);
});

test('switching Sleep off is reported as stopping an awake reminder', async () => {
  const app = await appWithSleep();
  addReminder(app, addItem(app, { name: 'Pill' }), { type: 'awake', minutes: 600 });

  await disconnectSleep(app);

  expect(listNewStops(app)).toMatchObject([{ name: 'Pill', why: 'sleepOff' }]);
});
