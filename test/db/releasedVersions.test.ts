import { readFileSync } from 'node:fs';
import { BACKUP_TABLES } from '@/db/backup.queries';
import { getShelf } from '@/services/books/shelf.service';
import { exportCsv } from '@/services/exports/export.service';
import { getItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { itemNamed } from '../../dev/sample/sample';
import { restore } from '../support/backups';
import { createTestApp, createTestDatabases, openTestDatabase } from '../support/testApp';
import { at } from '../support/time';

// Both files were written by release 1.0.0, from the same data, with a row in every table.
const readFixture = (name) => new Uint8Array(readFileSync(`test/fixtures/${name}`));
const rowsOf = (db, table) => db.getAllSync(`SELECT * FROM ${table} ORDER BY rowid`);
const releasedRows = (table) => rowsOf(openTestDatabase(readFixture('database-v1.db')), table);
const RELEASED_TABLES = BACKUP_TABLES.filter(
  (table) => !['formerSteps', 'earlierReads'].includes(table),
);
const upgradedApp = () => createTestApp({ database: readFixture('database-v1.db'), plan: 'pro' });

describe('a database of version 1', () => {
  test.each([...RELEASED_TABLES, 'discardedPhotos', 'handledPresses'])('keeps its %s', (table) => {
    const rows = rowsOf(upgradedApp().db, table);

    expect(rows).not.toEqual([]);
    expect(rows).toMatchObject(releasedRows(table));
  });

  test('still knows the alerts that it has to cancel', () => {
    const ids = (rows) => rows.map(({ id }) => id).sort();

    expect(ids(rowsOf(upgradedApp().db, 'scheduledAlerts'))).toEqual(
      ids(releasedRows('scheduledAlerts')),
    );
  });

  test('gives its logs the phone’s zone', () => {
    const offsets = rowsOf(upgradedApp().db, 'logs').map((log) => log.offsetMin);

    expect(new Set(offsets)).toEqual(new Set([60]));
  });

  test('gives each amount the unit that its item has', () => {
    const app = upgradedApp();
    const measured = rowsOf(app.db, 'logs').filter((log) => log.amount !== null);

    expect(measured).not.toEqual([]);
    expect(measured.map((log) => log.unit)).toEqual(
      measured.map((log) => getItem(app, log.itemId).unit),
    );
  });

  test('still counts its durations from their start', () => {
    const durations = rowsOf(upgradedApp().db, 'items').filter((item) => item.kind === 'duration');

    expect(new Set(durations.map((item) => item.countsFrom))).toEqual(new Set(['start']));
  });

  test('has reminders that keep asking', () => {
    expect(new Set(listReminders(upgradedApp()).map(({ keepsAsking }) => keepsAsking))).toEqual(
      new Set([true]),
    );
  });

  test('keeps the earlier read of a book that was being read again', () => {
    const released = createTestDatabases(readFixture('database-v1.db'));
    released
      .openDatabase()
      .runSync(
        'UPDATE books SET readNumber = readNumber + 1, totalPages = 50 WHERE totalPages = 120',
      );

    const app = createTestApp({ database: released.exportBytes() });

    expect(getShelf(app).years).toMatchObject([{ year: 2027, pages: 120 }]);
  });

  test('exports a CSV whose columns keep their names and order', async () => {
    const app = upgradedApp();

    await exportCsv(app);

    expect(Buffer.from(app.device.files.shared[0].bytes).toString()).toContain(
      '\uFEFFtime,item,kind,group,member,mix,end,running,amount,unit,scale,page,read,early,note,place,latitude,longitude,photos,saved,id,',
    );
  });

  test('takes a new log, which counts from the old ones', () => {
    const app = upgradedApp();

    const log = logItem(app, itemNamed(app, 'Ibuprofen').id);

    expect(log).toMatchObject({ previousAt: at('2027-03-01T07:55'), early: true });
  });
});

test.each(BACKUP_TABLES)(
  'a backup of version 1 gives the same %s as its database',
  async (table) => {
    const app = createTestApp();
    const records = ({ db }) => rowsOf(db, table).map(({ fileName, fingerprint, ...row }) => row);

    await restore(app, readFixture('backup-v1.zip'));

    expect(records(app)).toEqual(records(upgradedApp()));
  },
);
