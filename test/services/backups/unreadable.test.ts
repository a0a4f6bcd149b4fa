import { strFromU8, strToU8, unzipSync, zipSync } from 'fflate';
import { pageEntry } from '@/lib/backups/backupFormat';
import { readDirectory, readEntry } from '@/lib/backups/zipReader';
import { sum } from '@/lib/collections';
import { listActivity } from '@/services/items/item.service';
import {
  appWithLogs,
  everythingIn,
  restore,
  runOutOfSpaceIn,
  withEditedData,
  withoutPhotos,
  zipOf,
} from '../../support/backups';
import { addReminder } from '../../support/reminders';
import { countRows, createTestApp, launch } from '../../support/testApp';

const editing = (edit) => (zip) => withEditedData(zip, edit);
const setting = (table, values) => editing((data) => Object.assign(data.tables[table][0], values));

const flippingByteIn = (text) => (zip) => {
  const copy = Buffer.from(zip);
  copy[copy.indexOf(text)] ^= 1;
  return copy;
};

/** Zips it again, and changes a field of the directory's record for the last entry, the manifest. */
const claiming = (field, value) => (zip) => {
  const [offset, length] = { flags: [8, 2], method: [10, 2], size: [24, 4] }[field];
  const copy = Buffer.from(zipSync(unzipSync(zip)));
  copy.writeUIntLE(value, copy.lastIndexOf('PK\x01\x02') + offset, length);
  return copy;
};

function savingAsLatin1(zip) {
  const files = unzipSync(setting('items', { name: 'Café' })(zip));
  const page = pageEntry('items', 1);
  return zipSync({ ...files, [page]: Buffer.from(strFromU8(files[page]), 'latin1') });
}

function soundZip() {
  const app = appWithLogs(3);
  addReminder(app, listActivity(app)[0].item, { minutes: 60 });
  return zipOf(app);
}

const NOT_ALLOWED = 'doesn’t allow';

test.each([
  ['half written', (zip) => zip.slice(0, zip.length / 2), 'end is missing'],
  ['empty', () => new Uint8Array(), 'isn’t a zip'],
  ['a text file', () => strToU8('Shopping list: milk, eggs and bread'), 'isn’t a zip'],
  ['some other zip', () => zipSync({ 'notes.txt': strToU8('hello') }), 'isn’t an Awhile backup'],
  ['locked with a password', claiming('flags', 1), 'password'],
  ['compressed with LZMA', claiming('method', 14), 'unsupported kind of zip'],
  ['a Zip64', claiming('size', 0xffffffff), 'unsupported kind of zip'],
  ['larger than it claims', claiming('size', 10), 'damaged'],
  ['a byte off in its records', flippingByteIn('Item of 3'), 'damaged'],
  ['without a table', editing((data) => delete data.tables.places), 'damaged'],
  ['of version 0', editing((data) => (data.version = 0)), 'damaged'],
  ['of the wrong shape', setting('logs', { at: 'noon' }), NOT_ALLOWED],
  ['pointing at no item', setting('logs', { itemId: 'gone' }), NOT_ALLOWED],
  ['naming SQL as a column', setting('items', { 'id) --': 1 }), 'damaged'],
  ['saved as Latin-1', savingAsLatin1, 'UTF-8'],
  ['a book without pages', setting('items', { kind: 'book' }), NOT_ALLOWED],
  ['holding a log at 1e18', setting('logs', { at: 1e18 }), NOT_ALLOWED],
  ['holding an amount of 1e999', setting('logs', { amount: '1e999' }), NOT_ALLOWED],
  ['holding a reminder of 1e12 minutes', setting('reminders', { minutes: 1e12 }), NOT_ALLOWED],
  ['holding an empty name', setting('items', { name: '' }), NOT_ALLOWED],
  ['holding a 5 MB name', setting('items', { name: 'x'.repeat(5e6) }), NOT_ALLOWED],
])(
  'a backup that is %s is refused with its cause, and the 10 logs stay',
  async (_, damage, cause) => {
    const app = appWithLogs(10);
    const before = everythingIn(app);

    await expect(restore(app, damage(await soundZip()))).rejects.toMatchObject({
      message: "This backup can't be read",
      reason: expect.stringContaining(cause),
    });
    expect(everythingIn(app)).toEqual(before);
  },
);

test.each([
  ['past the limit', claiming('size', 200_000_001), 'at most 200 MB'],
  ['from a newer version', editing((data) => (data.version += 1)), 'Update the app'],
])('a backup that is %s says so', async (_, change, message) => {
  await expect(restore(createTestApp(), change(await soundZip()))).rejects.toThrow(message);
});

test('a failed write is not blamed on the backup', async () => {
  const app = createTestApp();
  runOutOfSpaceIn(app, 'photos');

  await expect(restore(app, await soundZip())).rejects.toThrow('ENOSPC');
});

test('an entry that inflates past its declared size is not read further', async () => {
  const bomb = zipSync({ zeros: new Uint8Array(30_000_000) });
  const read = jest.fn((offset, length) => bomb.subarray(offset, offset + length));
  const zip = { size: bomb.length, read };
  const [entry] = readDirectory(zip);
  read.mockClear();

  await expect(readEntry(zip, { ...entry, size: 100 })).rejects.toThrow();

  expect(sum(read.mock.calls.map(([, length]) => length))).toBeLessThan(entry.storedSize / 5);
});

test.each([
  ['damaged', flippingByteIn('a photo')],
  ['missing', withoutPhotos],
])('with its photo %s, the rest of a backup can be restored', async (_, damage) => {
  const app = createTestApp();

  await restore(app, damage(await soundZip()));

  expect([countRows(app, 'logs'), countRows(app, 'photos')]).toEqual([3, 0]);
});

test('an unknown theme in a backup falls back to the default', async () => {
  const app = createTestApp();

  await restore(app, editing((data) => (data.settings.theme = 'neon'))(await soundZip()));

  expect(app.settings.getState().theme).toBe('system');
});

test('an unknown theme in the stored settings falls back to the default', () => {
  const app = createTestApp();
  app.settings.setState({ theme: 'constructor' });

  expect(launch(app.device).settings.getState().theme).toBe('system');
});
