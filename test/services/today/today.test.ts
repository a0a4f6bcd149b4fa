import { describeTile } from '@/lib/today/tileText';
import { addItem } from '@/services/items/item.service';
import { getToday } from '@/services/today/today.service';
import { logAt } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';

test('a goal of 2 is still met at 3 logs', () => {
  const app = createTestApp({ now: '2027-03-01T12:00' });
  const water = addItem(app, { name: 'Water', goalPerDay: 2 });
  ['08', '09', '10'].forEach((hour) => logAt(app, water, `2027-03-01T${hour}:00`));

  const [tile] = getToday(app).sections[0].tiles;

  expect(describeTile(tile, app.now())).toMatchObject({ count: '3/2', isMet: true });
});
