import { undoImport } from '@/services/imports/import.service';
import { pickImportFile } from '@/services/imports/importPlan.service';
import { addItem } from '@/services/items/item.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { importAll } from '../../support/imports';
import { addReminder, firedAt, runUntil } from '../../support/reminders';
import { countRows, createTestApp, fillDisk } from '../../support/testApp';
import { at } from '../../support/time';

const TEA = 'Date,What\n2026-05-01,tea\n2026-05-02,Tea';

test('logs join the item of their name, without its usual amount', async () => {
  const app = createTestApp();
  const { id: itemId } = addItem(app, { name: 'Tea', usualAmount: 250 });

  await importAll(app, TEA);

  expect(listEntries(app)).toMatchObject([
    { itemId, amount: null },
    { itemId, amount: null },
  ]);
});

test('an import that fails halfway adds nothing', async () => {
  const app = createTestApp();
  fillDisk(app, 1);

  await expect(importAll(app, TEA)).rejects.toThrow('disk is full');

  expect([countRows(app, 'items'), countRows(app, 'logs')]).toEqual([0, 0]);
});

test('an import can be undone, also on a fresh install', async () => {
  const app = createTestApp();

  await undoImport(app, await importAll(app, TEA));

  expect(countRows(app, 'items')).toBe(0);
});

test('an import sets off no reminder', async () => {
  const app = createTestApp({ now: '2027-03-01T12:00' });
  addReminder(app, addItem(app, { name: 'Tea' }), { minutes: 60 });

  await importAll(app, TEA);
  await runUntil(app, '23:00');

  expect(firedAt(app)).toEqual([]);
});

test('a duration that overlaps another of its item is reported', async () => {
  const file =
    'activity name,time started,time ended\nRun,2026-05-01 10:00,2026-05-01 11:00\nRun,2026-05-01 10:30,2026-05-01 12:00';

  expect(await importAll(createTestApp(), file)).toMatchObject({ added: 1, refused: [{ row: 3 }] });
});

test.each([
  '24 Dec 2026',
  'December 24, 2026',
  'Thu, 24-Dec-26',
  '24/12/26',
  '12/24/2026',
  '2026/12/24',
  '20261224',
  '46380',
])('the date "%s" is read', async (date) => {
  const app = createTestApp();

  await importAll(app, `DATE\tTIME\tWHAT\n${date}\t6:05 pm\tTea`);

  expect(listEntries(app)).toMatchObject([{ at: at('2026-12-24T18:05') }]);
});

test.each([
  ['2026-02-30,Tea', '“2026-02-30” isn’t a date.'],
  ['2031-01-01,Tea', 'It is in the future.'],
  ['2026-01-01,Tea,5', 'It has more cells than the header.'],
])('the row "%s" is reported: %s', async (row, cause) => {
  expect(await importAll(createTestApp(), `Date,What\n${row}`)).toMatchObject({
    problems: [{ row: 2, cause }],
  });
});

test.each([
  ['dateOrder', 'Date,What\n03/04/2026,Tea'],
  ['decimalMark', 'Date;What;Amount\n2026-01-01;Tea;1,250'],
  ['columns', 'Datum,Was\n2026-01-01,Tee'],
])('the user is asked about %s', async (about, file) => {
  expect(await importAll(createTestApp(), file)).toMatchObject({ about });
});

test('another number in the sheet settles what "1.250" is', async () => {
  const app = createTestApp();

  await importAll(app, 'Date;What;Amount\n2026-01-01;Tea;0,5\n2026-01-02;Tea;1.250');

  expect(listEntries(app).map(({ amount }) => amount)).toEqual([1250, 0.5]);
});

test.each([
  ['250 ml', { amount: 250, unit: 'ml', note: null }],
  ['１．５', { amount: 1.5, note: null }],
  ['about 2', { amount: null, note: 'about 2' }],
])('the amount "%s" gives %j', async (cell, log) => {
  const app = createTestApp();

  await importAll(app, `Date,What,Amount\n2026-01-01,Tea,${cell}`);

  expect(listEntries(app)).toMatchObject([log]);
});

test('text that is not UTF-8 is refused, saying how to save it', async () => {
  await expect(
    importAll(createTestApp(), Buffer.from('Date,What\n2026-01-01,Müsli', 'latin1')),
  ).rejects.toThrow('CSV UTF-8');
});

test('a file over 50 MB is refused before it is read', async () => {
  const app = createTestApp();
  app.device.files.pick = async () => ({ size: 50_000_001 });

  await expect(pickImportFile(app)).rejects.toThrow('over 50 MB');
});
