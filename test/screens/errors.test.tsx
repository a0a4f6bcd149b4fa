import { strFromU8 } from 'fflate';
import { addItem } from '@/services/items/item.service';
import { button, openApp, openFromMenu, openTab, press, text } from '../support/screens';
import { createTestApp } from '../support/testApp';

async function failTestReminder() {
  const app = createTestApp();
  jest.spyOn(app.device.scheduler, 'schedule').mockRejectedValue(new Error('Alarm limit reached'));
  await openApp(app);
  await openFromMenu('Reminders');
  await press('Send a test');
  return app;
}

test('a failure says what failed, and does not blame space', async () => {
  await failTestReminder();

  expect(text('The test wasn’t sent')).toBeOnTheScreen();
  expect(text(/space/)).toBeNull();
});

test('Settings shares the cause of a failure', async () => {
  const app = await failTestReminder();
  await press('Back');
  await press(/^Settings/);

  await press(/^Error log/);

  expect(strFromU8(app.device.files.shared[0].bytes)).toContain('Alarm limit reached');
});

test('a screen that fails leaves the rest of the app reachable', async () => {
  const app = createTestApp();
  addItem(app, { name: 'Coffee' });
  await openApp(app);
  jest.mocked(console.error).mockImplementationOnce(() => {});
  app.db.execSync('ALTER TABLE places RENAME COLUMN name TO lost');
  await openTab('Timeline');
  expect(text('This couldn’t be shown')).toBeOnTheScreen();
  jest.mocked(console.error).mockClear();

  await openTab('Today');
  await press(/^Coffee/);

  expect(button('Coffee, just now, 1 today')).toBeOnTheScreen();
});
