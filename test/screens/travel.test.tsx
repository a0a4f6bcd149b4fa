import { addItem } from '@/services/items/item.service';
import { logAt } from '../support/fixtures';
import { button, openApp, openTab, press } from '../support/screens';
import { createTestApp } from '../support/testApp';

describe('after a flight west, a log from a date that has not begun here', () => {
  async function openItsDay() {
    const app = createTestApp({ now: '2027-02-28T22:00' });
    logAt(app, addItem(app, { name: 'Pill' }), '2027-02-28T20:00', { offsetMin: 9 * 60 });
    await openApp(app);
    await openTab('History');
    await press('Next month');
    await press('Monday, March 1, 1 log');
  }

  test('is in History, on the day that it was lived', async () => {
    await openItsDay();

    expect(button(/^Pill, 04:00 UTC\+9/)).toBeOnTheScreen();
  });

  test('does not open that day to new logs', async () => {
    await openItsDay();

    expect(button('Add a log')).toBeNull();
  });
});
