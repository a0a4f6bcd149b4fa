import { addItem } from '@/services/items/item.service';
import { resumeDuration, stopDuration } from '@/services/logs/duration.service';
import { logItem } from '@/services/logs/logging.service';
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
