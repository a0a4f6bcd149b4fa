import { backUpIfDue, backUpNow, isExportOverdue } from '@/services/backups/backup.service';
import { restoreBackup } from '@/services/backups/restore.service';
import { listStoredBackups } from '@/services/backups/storedBackups.service';
import { addItem, listActivity, removeItem } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import {
  appWithLogs,
  dataIn,
  everythingIn,
  flipBitInPhoto,
  lastZip,
  restore,
  zipOf,
} from '../../support/backups';
import { countRows, createTestApp } from '../../support/testApp';
import { at, DAY, HOUR, MINUTE } from '../../support/time';

const namesIn = (app) => [...app.device.backupFolder.zips.keys()];

async function backUpDaily(app, days) {
  for (let day = 0; day < days; day++) {
    await backUpIfDue(app);
    app.advance(DAY);
  }
}

test('every table is in the backup, except this phone’s own bookkeeping', async () => {
  const app = appWithLogs(1);
  const tables = app.db.getAllSync(`SELECT name FROM sqlite_schema WHERE type = 'table'`);

  const backedUp = Object.keys(dataIn(await zipOf(app)).tables);

  const leftOut = tables.map(({ name }) => name).filter((name) => !backedUp.includes(name));
  expect(leftOut).toEqual(['discardedPhotos', 'handledPresses', 'scheduledAlerts']);
});

test('a backup holds the user’s settings, and not the plan', async () => {
  const app = appWithLogs(1, { plan: 'pro' });
  app.settings.setState({ theme: 'dusk', dayStartHour: 4 });

  expect(dataIn(await zipOf(app)).settings).toEqual({
    theme: 'dusk',
    dayStartHour: 4,
    healthEnabled: false,
    superFastLog: false,
  });
});

test('an empty database is never backed up', async () => {
  const app = createTestApp();

  await backUpIfDue(app);

  expect(namesIn(app)).toEqual([]);
});

test('there is one daily backup a day', async () => {
  const app = appWithLogs(1);
  await backUpIfDue(app);
  app.advance(HOUR);

  await backUpIfDue(app);

  expect(namesIn(app)).toHaveLength(1);
});

test('the newest 7 of our own files are kept, and an unrelated zip stays', async () => {
  const app = appWithLogs(1, { now: '2026-12-27T08:00' });
  app.device.backupFolder.zips.set('awhile-holiday.zip', new Uint8Array());

  await backUpDaily(app, 9);

  const days = [
    '2026-12-29',
    '2026-12-30',
    '2026-12-31',
    '2027-01-01',
    '2027-01-02',
    '2027-01-03',
    '2027-01-04',
  ];
  expect(namesIn(app)).toEqual([
    'awhile-holiday.zip',
    ...days.map((day) => `awhile-${day}-080000.zip`),
  ]);
});

test('a failed write keeps all 7 backups and the old time', async () => {
  const app = appWithLogs(1, { now: '2027-03-01T08:00' });
  await backUpDaily(app, 7);
  jest.spyOn(app.device.backupFolder, 'add').mockRejectedValue(new Error('ENOSPC'));

  await backUpIfDue(app);

  expect(namesIn(app)).toHaveLength(7);
  expect(app.settings.getState().lastBackupAt).toBe(at('2027-03-07T08:00'));
});

test('after a failure, the daily backup waits an hour before it tries again', async () => {
  const app = appWithLogs(1, { now: '2027-03-01T08:00' });
  jest.spyOn(app.device.backupFolder, 'add').mockRejectedValueOnce(new Error('ENOSPC'));

  for (const time of ['08:00', '08:59', '09:00']) {
    app.advanceTo(`2027-03-01T${time}`);
    await backUpIfDue(app);
  }

  expect(namesIn(app)).toEqual(['awhile-2027-03-01-090000.zip']);
});

test('a single failed write, at any point, fails the backup', async () => {
  const app = appWithLogs(3);
  const { append } = app.device.files;
  const spy = jest.spyOn(app.device.files, 'append');
  await backUpNow(app);

  for (const failing of [...spy.mock.calls.keys()]) {
    let call = 0;
    spy.mockImplementation((...args) => {
      if (call++ === failing) throw new Error('ENOSPC');
      append(...args);
    });
    app.advance(HOUR);
    await expect(backUpNow(app)).rejects.toThrow('ENOSPC');
  }

  expect(namesIn(app)).toHaveLength(1);
});

test('changes made during a backup leave it as of its start', async () => {
  const app = appWithLogs(3);
  const before = everythingIn(app);
  const stop = app.status.subscribe(({ transfer }) => {
    if (transfer?.label !== 'Backing up') return;
    stop();
    removeItem(app, listActivity(app)[0].item.id);
    logItem(app, addItem(app, { name: 'Meanwhile' }).id);
  });
  const fresh = createTestApp();

  await backUpNow(app);
  await restore(fresh, lastZip(app));

  expect(countRows(app, 'logs')).toBe(1);
  expect(everythingIn(fresh)).toEqual(before);
});

test('a photo whose file is lost does not spoil the backup', async () => {
  const app = appWithLogs(3);
  app.device.files.remove(`photos/${app.device.files.list('photos')[0]}`);
  const fresh = createTestApp();

  await restore(fresh, await zipOf(app));

  expect(countRows(fresh, 'logs')).toBe(3);
});

test.each([
  ['ios', 31, true],
  ['ios', 29, false],
  ['android', 31, false],
])('on %s, after %i days with no export, one is suggested: %s', (platform, days, expected) => {
  const app = appWithLogs(1, { platform });

  app.advance(days * DAY);

  expect(isExportOverdue(app)).toBe(expected);
});

test('"Back up now" seven times keeps the 7 dailies, and the last 3 manual ones', async () => {
  const app = appWithLogs(1);
  await backUpDaily(app, 7);

  for (let tap = 0; tap < 7; tap++) {
    app.advance(MINUTE);
    await backUpNow(app);
  }

  const kinds = (await listStoredBackups(app)).map(({ kind }) => kind);
  expect(kinds).toEqual([...Array(3).fill('manual'), ...Array(7).fill('daily')]);
});

test('a manual backup does not stand in for the day’s own', async () => {
  const app = appWithLogs(1, { now: '2027-03-01T08:00' });
  await backUpNow(app);

  await backUpIfDue(app);

  expect(namesIn(app)).toContain('awhile-2027-03-01-080000.zip');
});

test('a new install never prunes the backups of the old one', async () => {
  const app = appWithLogs(1, { now: '2027-03-01T08:00' });
  app.device.backupFolder.zips.set('awhile-2027-02-01-080000.zip', new Uint8Array());

  await backUpDaily(app, 10);

  expect(namesIn(app)).toContain('awhile-2027-02-01-080000.zip');
});

test('on iOS the dailies move to the chosen folder, and 7 are kept in all', async () => {
  const app = appWithLogs(1, { platform: 'ios' });
  await backUpDaily(app, 7);

  await app.device.backupFolder.choose();
  await backUpDaily(app, 2);

  expect([app.device.files.list('backups').length, namesIn(app).length]).toEqual([5, 2]);
});

describe.each([
  ['its file', flipBitInPhoto],
  ['its stored checksum', (app) => app.db.execSync('UPDATE photos SET checksum = checksum + 1')],
])('a photo with a flipped bit in %s', (_, damage) => {
  async function backUpDamaged() {
    const app = appWithLogs(3);
    damage(app);
    await backUpIfDue(app);
    return app;
  }

  test('is reported', async () => {
    expect((await backUpDamaged()).settings.getState().photosLeftOut).toBe(1);
  });

  test('is left out of a backup that can be read in full', async () => {
    const app = await backUpDamaged();
    const confirm = jest.fn();

    await restoreBackup(app, (await listStoredBackups(app))[0], confirm);

    expect(confirm.mock.lastCall).toMatchObject([{ logs: 3, photos: 0, unreadablePhotos: 0 }]);
  });
});

test('a sound photo from before fingerprints is backed up', async () => {
  const app = appWithLogs(1);
  app.db.execSync('UPDATE photos SET fingerprint = NULL');

  expect(await backUpNow(app)).toMatchObject({ photos: 1 });
});
