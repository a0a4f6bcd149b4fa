import { searchItems } from '@/services/items/item.service';
import { button, openApp, openFromMenu, press, text } from '../support/screens';
import { createTestApp } from '../support/testApp';

async function choose(file) {
  const app = createTestApp();
  app.device.files.pick = async () => ({
    size: file.length,
    copyTo: async (path) => app.device.files.append(path, Buffer.from(file)),
  });
  await openApp(app);
  await openFromMenu('Settings');
  await press(/^Import/);
  await press('Choose a file');
  return app;
}

test('a date that reads two ways is asked about, and the preview follows the answer', async () => {
  await choose('Date,What\n03/04/2026,Tea\n04/05/2026,');

  await press('Apr 3, 2026');

  expect(text(/^From Apr 3, 2026 to Apr 3, 2026/)).toBeOnTheScreen();
  expect(text('It has no name.')).toBeOnTheScreen();
});

test('the user says which column is which', async () => {
  await choose('Datum,Was\n2026-01-01,Tee');

  await press(/^Datum/);
  await press('The date', 'radio');
  await press(/^Was/);
  await press('What was logged', 'radio');
  await press('Continue');

  expect(button('Import 1 log')).toBeEnabled();
});

test('on the free plan, the ticked items take the free slots', async () => {
  const app = await choose('Date,A,B,C,D,E,F\n2026-01-01,x,x,x,x,x,x');

  await press(/^A,/, 'checkbox');
  await press(/^F,/, 'checkbox');
  await press('Import 5 logs');

  expect(searchItems(app, '').map(({ item }) => item.name)).toEqual([...'BCDEF']);
});
