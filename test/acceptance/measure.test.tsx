import { addItem } from '@/services/items/item.service';
import { logAt } from '../support/fixtures';
import { openApp, openTab, press, text } from '../support/screens';
import { createTestApp } from '../support/testApp';

test('measuring between logs at 08:00 and 10:15 shows "2h 15m"', async () => {
  const app = createTestApp({ now: '2027-03-01T12:00' });
  logAt(app, addItem(app, { name: 'Coffee' }), '2027-03-01T08:00');
  logAt(app, addItem(app, { name: 'Walk' }), '2027-03-01T10:15');
  await openApp(app);
  await openTab('Timeline');

  await press('Measure');
  await press(/^Coffee, 08:00/);
  await press(/^Walk, 10:15/);

  expect(text('2h 15m')).toBeOnTheScreen();
});
