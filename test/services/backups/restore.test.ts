import { strToU8, unzipSync, zipSync } from 'fflate';
import { listStoredBackups, restoreBackup } from '@/services/backups/restore.service';
import { addItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { fillSample } from '../../../dev/sample/sample';
import {
  appWithLogs,
  everythingIn,
  PHOTO,
  restore,
  withEditedData,
  withoutPhotos,
  zipOf,
} from '../../support/backups';
import { addReminder, firedTimes, runUntil } from '../../support/reminders';
import { createTestApp, fillDisk } from '../../support/testApp';
import { MINUTE } from '../../support/time';

function flipByteIn(text) {
  return (zip) =>
    zip.map((byte, index) => (index === Buffer.from(zip).indexOf(text) ? byte ^ 1 : byte));
}

const editing = (edit) => (zip) => withEditedData(zip, edit);

/** Makes the directory claim that the last entry, the JSON, inflates to this size. */
const claimingSize = (size) => (zip) => {
  const copy = Buffer.from(zipSync(unzipSync(zip)));
  copy.writeUInt32LE(size, copy.lastIndexOf('PK\x01\x02') + 24);
  return copy;
};

test('a sample with every feature comes back whole, on the free plan too', async () => {
  const app = createTestApp();
  fillSample(app, { days: 20 });
  const fresh = createTestApp({ plan: 'free' });

  await restore(fresh, await zipOf(app));

  expect(everythingIn(fresh)).toEqual(everythingIn(app));
});

test.each([
  [
    'compressed, in a folder, with __MACOSX',
    (files) => ({ 'My backup': files, '__MACOSX/My backup/._awhile.json': strToU8('x') }),
  ],
  [
    'with backslashes',
    (files) =>
      Object.fromEntries(
        Object.entries(files).map(([name, bytes]) => [name.replace('/', '\\'), bytes]),
      ),
  ],
])('a backup that was zipped again, %s, restores the same', async (_, rearrange) => {
  const [app, fresh] = [appWithLogs(3), createTestApp()];

  await restore(fresh, zipSync(rearrange(unzipSync(await zipOf(app)))));

  expect(everythingIn(fresh)).toEqual(everythingIn(app));
});

const UNREADABLE = "This backup can't be read";

test.each([
  ['half written', (zip) => zip.slice(0, zip.length / 2), UNREADABLE],
  ['empty', () => new Uint8Array(), UNREADABLE],
  ['some other zip', () => zipSync({ 'notes.txt': strToU8('hello') }), UNREADABLE],
  ['a byte off in the JSON', flipByteIn('Item of 3'), UNREADABLE],
  ['a byte off in a photo', flipByteIn('a photo'), UNREADABLE],
  ['without its photo', withoutPhotos, UNREADABLE],
  ['without a table', editing((data) => delete data.tables.places), UNREADABLE],
  ['of the wrong shape', editing((data) => (data.tables.logs[0].at = 'noon')), UNREADABLE],
  ['pointing at no item', editing((data) => (data.tables.logs[0].itemId = 'gone')), UNREADABLE],
  ['a book without pages', editing((data) => (data.tables.items[0].kind = 'book')), UNREADABLE],
  ['larger than it claims', claimingSize(10), UNREADABLE],
  ['past the limit', claimingSize(200_000_001), 'at most 200 MB'],
  ['from a newer version', editing((data) => (data.version += 1)), 'Update the app'],
])('a backup that is %s is refused, and the 10 logs stay', async (_, damage, message) => {
  const app = appWithLogs(10);
  const before = everythingIn(app);

  await expect(restore(app, damage(await zipOf(appWithLogs(3))))).rejects.toThrow(message);
  expect(everythingIn(app)).toEqual(before);
});

test('a file over 4 GB is refused before it is copied', async () => {
  const app = createTestApp();
  const copyTo = jest.fn();
  app.device.files.pick = async () => ({ size: 4_000_000_001, copyTo });

  await expect(restore(app, null)).rejects.toThrow('at most 4 GB');
  expect(copyTo).not.toHaveBeenCalled();
});

test('a restore that is called off changes nothing', async () => {
  const app = appWithLogs(10);
  const before = everythingIn(app);

  await restore(app, await zipOf(appWithLogs(3)), false);

  expect(everythingIn(app)).toEqual(before);
});

test('a restore that fails midway changes nothing, photos included', async () => {
  const app = appWithLogs(10);
  const before = everythingIn(app);
  fillDisk(app, 0);

  await expect(restore(app, await zipOf(appWithLogs(3)))).rejects.toThrow('disk is full');
  await app.settled();

  expect(everythingIn(app)).toEqual(before);
});

test('the safety copy leads back to the data from before', async () => {
  const app = appWithLogs(10);
  const before = everythingIn(app);
  await restore(app, await zipOf(appWithLogs(3)));
  app.advance(MINUTE);

  const [safetyCopy] = await listStoredBackups(app);
  await restoreBackup(app, safetyCopy, async () => true);

  expect(everythingIn(app)).toEqual(before);
});

test('a photo named to escape its folder is stored under a name of our own', async () => {
  const edited = withEditedData(
    await zipOf(appWithLogs(1)),
    (data) => (data.tables.photos[0].fileName = '../awhile.db'),
  );
  const fresh = createTestApp();

  await restore(fresh, zipSync({ ...unzipSync(edited), 'photos/../awhile.db': PHOTO }));

  expect(fresh.device.files.list('photos')).toEqual([expect.stringMatching(/^[\da-f-]{36}\.jpg$/)]);
});

test('restored notes can be searched', async () => {
  const [app, fresh] = [createTestApp(), createTestApp()];
  logItem(app, addItem(app, { name: 'Walk' }).id, { note: 'To the CAFÉ' });

  await restore(fresh, await zipOf(app));

  expect(listEntries(fresh, { text: 'cafe' })).toHaveLength(1);
});

test('the backup’s reminders replace the ones that were set', async () => {
  const [app, other] = [
    createTestApp({ now: '2027-03-01T08:00' }),
    createTestApp({ now: '2027-03-01T08:00' }),
  ];
  addReminder(app, addItem(app, { name: 'Pill' }), { minutes: 60 });
  addReminder(other, addItem(other, { name: 'Water' }), { minutes: 120 });

  await restore(other, await zipOf(app));
  await runUntil(other, '23:00');

  expect(firedTimes(other)).toEqual(['09:00']);
});

test('a setting that an older backup lacks takes its default', async () => {
  const app = appWithLogs(1);
  app.settings.setState({ dayStartHour: 4 });

  await restore(
    app,
    withEditedData(await zipOf(app), (data) => delete data.settings.dayStartHour),
  );

  expect(app.settings.getState().dayStartHour).toBe(0);
});
