import { strFromU8 } from 'fflate';
import { addItem, removeItem } from '@/services/items/item.service';
import { getLog, logItem } from '@/services/logs/logging.service';
import { removeLogs } from '@/services/logs/removal.service';
import { draftPhoto } from '@/services/photos/photo.service';
import { editLog, newPhoto } from '../../support/fixtures';
import { createTestApp } from '../../support/testApp';
import { HOUR } from '../../support/time';

function appWithLog(kind = 'item') {
  const app = createTestApp();
  return { app, log: logItem(app, addItem(app, { name: 'Thing', kind }).id) };
}

test('an amount typed with a comma survives reopening and saving', async () => {
  const { app, log } = appWithLog();
  editLog(app, log, { amount: '0,5' });

  editLog(app, log, {});

  expect(getLog(app, log.id).amount).toBe(0.5);
});

test('an end before the start is refused', async () => {
  const { app, log } = appWithLog('duration');

  expect(() => editLog(app, log, { endAt: log.at - HOUR })).toThrow('before the start');
});

test('giving a running duration an end stops it', async () => {
  const { app, log } = appWithLog('duration');

  editLog(app, log, { endAt: log.at });

  expect(getLog(app, log.id).state).toBe('done');
});

test('a photo is kept shrunk, in the app’s own storage', async () => {
  const { app, log } = appWithLog();

  editLog(app, log, { photos: [await draftPhoto(app, 'file:///gallery/rash.jpg')] });

  const [name] = app.device.files.list('photos');
  expect(strFromU8(app.device.files.read(`photos/${name}`))).toBe(
    'shrunk file:///gallery/rash.jpg',
  );
});

test.each([
  ['it is taken off its log', (app, log) => editLog(app, log, { photos: [] })],
  ['its log is deleted', (app, log) => removeLogs(app, [log.id])],
  ['its item is deleted', (app, log) => removeItem(app, log.itemId)],
])('a photo’s file goes when %s', async (_, remove) => {
  const { app, log } = appWithLog();
  editLog(app, log, { photos: [newPhoto()] });

  await remove(app, log);
  await app.settled();

  expect(app.device.files.list('photos')).toEqual([]);
});

test('a save that is refused leaves no photo file behind', async () => {
  const { app, log } = appWithLog();

  const save = () => editLog(app, log, { at: log.at + HOUR, photos: [newPhoto()] });

  expect(save).toThrow('in the future');
  expect(app.device.files.list('photos')).toEqual([]);
});
