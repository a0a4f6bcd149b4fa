import { addItem } from '@/services/items/item.service';
import { openApp, openTab, press, text } from '../support/screens';
import { countRows, createTestApp } from '../support/testApp';

test('in airplane mode, logging works and the map shows the offline message', async () => {
  const app = createTestApp({ plan: 'pro' });
  app.device.network.setOnline(false);
  addItem(app, { name: 'Coffee' });
  await openApp(app);

  await press(/^Coffee/);
  await openTab('Map');

  expect(countRows(app, 'logs')).toBe(1);
  expect(text('Map unavailable offline')).toBeOnTheScreen();
});
