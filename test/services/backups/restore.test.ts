import { strToU8, unzipSync, zipSync } from 'fflate';
import { restoreBackup } from '@/services/backups/restore.service';
import { listStoredBackups } from '@/services/backups/storedBackups.service';
import { addItem, listActivity } from '@/services/items/item.service';
import { logItem } from '@/services/logs/logging.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { fillSample } from '../../../dev/sample/sample';
import {
  appWithLogs,
  everythingIn,
  PHOTO,
  restore,
  withEditedData,
  zipOf,
} from '../../support/backups';
import { addReminder, firedTimes, runUntil } from '../../support/reminders';
import { countRows, createTestApp } from '../../support/testApp';
import { MINUTE } from '../../support/time';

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
  const staging = app.device.openStaging();
  app.device.openStaging = () => ({
    ...staging,
    copyToMain: () => Promise.reject(new Error('disk is full')),
  });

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

async function restoreInTurn(app, logCounts) {
  for (const count of logCounts) {
    app.advance(MINUTE);
    await restore(app, await zipOf(appWithLogs(count)));
  }
  return (await listStoredBackups(app)).map(({ counts }) => counts.logs);
}

test('after two wrong restores, the newest logs are still in a safety copy', async () => {
  expect(await restoreInTurn(appWithLogs(10), [1, 2])).toEqual([1, 10]);
});

test('the last 3 safety copies are kept', async () => {
  expect(await restoreInTurn(appWithLogs(10), [1, 2, 3, 4])).toEqual([3, 2, 1]);
});

describe('a widget press', () => {
  async function pressDuring(label, app, zip) {
    const press = { itemId: listActivity(app)[0].item.id, at: app.now() + MINUTE };
    app.advance(MINUTE);
    let pressed;
    const pressOnce = () => {
      if (app.status.getState().transfer?.label === label)
        pressed ??= app.device.widgets.wake(press);
    };
    app.status.subscribe(pressOnce);

    await restore(app, zip);
    await pressed;
  }

  test.each(['Keeping a safety copy', 'Restoring'])(
    'during "%s" is in the restored data',
    async (label) => {
      const app = appWithLogs(3);

      await pressDuring(label, app, await zipOf(app));

      expect(countRows(app, 'logs')).toBe(4);
    },
  );

  test('for an item that the backup lacks is in the safety copy', async () => {
    const app = appWithLogs(3);

    await pressDuring('Keeping a safety copy', app, await zipOf(appWithLogs(1)));

    expect(await listStoredBackups(app)).toMatchObject([{ counts: { logs: 4 } }]);
  });
});
