import { listActivity } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { setHidesNames } from '@/services/privacy/lock.service';
import { fillSample, itemNamed } from '../../../dev/sample/sample';
import { addReminder, runUntil } from '../../support/reminders';
import { createTestApp } from '../../support/testApp';

test('with names hidden, none is left in a pending alert, the tray or the widget', async () => {
  const app = createTestApp({ now: '2027-03-01T08:00', plan: 'pro' });
  fillSample(app, { days: 7 });
  addReminder(app, itemNamed(app, 'Morning'), { minutes: 60 });
  logItem(app, itemNamed(app, 'Walk the dog').id);
  await runUntil(app, '12:30');
  const show = jest.spyOn(app.device.widgets, 'show');

  await setHidesNames(app, true);
  await app.settled();

  const { pending, tray } = app.device.scheduler;
  const outside = JSON.stringify([[...pending.values()], [...tray.values()], show.mock.lastCall]);
  const names = [
    ...listActivity(app).map(({ item }) => item.name),
    'Pets',
    'Bruised knee',
    'With breakfast',
  ];
  expect(outside).toContain('Reminder');
  expect(names.filter((name) => outside.includes(name))).toEqual([]);
});
