import { insertLog } from '@/db/log.queries';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { createTestApp } from '../support/testApp';

test('an item cannot have two running logs', () => {
  const app = createTestApp();
  const nap = addItem(app, { name: 'Nap', kind: 'duration' });
  const log = { itemId: nap.id, at: 0, createdAt: 0, state: 'running' };
  insertLog(app.db, { ...log, id: 'first' });

  expect(() => insertLog(app.db, { ...log, id: 'second' })).toThrow('UNIQUE constraint failed');
});

test.each([0, 11])('a scale of %i is refused', (scale) => {
  const app = createTestApp();
  const mood = addItem(app, { name: 'Mood' });

  expect(() => logItem(app, mood.id, { scale })).toThrow('CHECK constraint failed');
});

test('a log cannot point at a place that does not exist', () => {
  const app = createTestApp();
  const coffee = addItem(app, { name: 'Coffee' });

  expect(() => logItem(app, coffee.id, { placeId: 'nowhere' })).toThrow('FOREIGN KEY');
});
