import { logItem } from '@/services/logs/logging.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { addMorning } from '../support/fixtures';
import { openApp, press } from '../support/screens';
import { createTestApp } from '../support/testApp';

test('a routine of 3 with 1 logged today makes exactly 2 logs, and Undo removes both', async () => {
  const app = createTestApp();
  logItem(app, addMorning(app).pill.id);
  const loggedNames = () => listEntries(app).map((entry) => entry.itemName);
  await openApp(app);

  await press('Morning, 2 to go, 1/3 today');
  expect(loggedNames()).toEqual(['Teeth', 'Water', 'Pill']);

  await press('Undo');
  expect(loggedNames()).toEqual(['Pill']);
});
