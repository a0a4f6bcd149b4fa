import { screen } from '@testing-library/react-native';
import { addItem } from '@/services/items/item.service';
import { appWithLogs, flipBitInPhoto, withoutPhotos, zipOf } from '../support/backups';
import {
  button,
  heading,
  openApp,
  openFromMenu,
  openSettings,
  press,
  returnToApp,
  text,
} from '../support/screens';
import { countRows, createTestApp, launch } from '../support/testApp';
import { DAY } from '../support/time';

test('a restore shows the backup’s date and counts before it asks', async () => {
  await openSettings(appWithLogs(3, { now: '2027-02-14T09:30' }));

  await press(/^Earlier backups/);
  await press(/Daily.1 item, 3 logs and 1 photo/s);

  expect(text(/^From Feb 14, 2027, 09:30, with 1 item, 3 logs and 1 photo/)).toBeOnTheScreen();
});

test('Restore says when a file cannot be read', async () => {
  const app = await openSettings();
  app.device.files.picked = new Uint8Array(100);

  await press(/^Restore/);

  expect(text("This backup can't be read")).toBeOnTheScreen();
  expect(text(/isn’t a zip file/)).toBeOnTheScreen();
});

test('a failed daily backup shows on Today until a retry works', async () => {
  const app = appWithLogs(1, { platform: 'android' });
  jest.spyOn(app.device.backupFolder, 'add').mockRejectedValueOnce(new Error('ENOSPC'));
  await openApp(app);
  expect(text('The backup failed')).toBeOnTheScreen();

  await press('Retry');

  expect(button('Retry')).toBeNull();
});

test('"Back up now" confirms, with what it saved', async () => {
  await openSettings(appWithLogs(3));

  await press(/^Back up now/);

  expect(text('1 item, 3 logs and 1 photo')).toBeOnTheScreen();
});

test('a restore covers the whole app', async () => {
  const app = await openSettings(appWithLogs(3));
  app.device.files.pick = () => new Promise(() => {});

  await press(/^Restore/);

  expect(screen.queryAllByRole('button')).toEqual([]);
});

test('a backup without its photo says so, and changes nothing until the user agrees', async () => {
  const zip = withoutPhotos(await zipOf(appWithLogs(3)));
  const app = await openSettings(appWithLogs(10));
  app.device.files.picked = zip;

  await press(/^Restore/);

  expect(text("This backup can't be read in full")).toBeOnTheScreen();
  expect(text(/^1 photo is damaged or missing/)).toBeOnTheScreen();
  expect(countRows(app, 'logs')).toBe(10);
});

test('Today says when a damaged photo was left out', async () => {
  const app = appWithLogs(1);
  flipBitInPhoto(app);

  await openApp(app);

  expect(text('1 damaged photo was left out of the backup')).toBeOnTheScreen();
});

test('an item with an unknown icon still has its tile', async () => {
  const app = createTestApp();
  addItem(app, { name: 'Tea', icon: 'constructor' });

  await openApp(app);

  expect(button(/^Tea/)).toBeOnTheScreen();
});

test.each(['Choose a folder', 'Not now'])(
  'on iOS, Today asks for a folder once: %s',
  async (answer) => {
    await openApp(appWithLogs(1, { platform: 'ios' }));

    await press(answer);
    await returnToApp();

    expect(button('Choose a folder')).toBeNull();
  },
);

describe('the day after a backup', () => {
  async function reopenAfter(harm) {
    const app = appWithLogs(3);
    await openApp(app);
    screen.unmount();
    harm(app.db);
    app.advance(DAY);
    await openApp(launch(app.device));
  }

  async function restoreDaily() {
    await press(/Daily/);
    await press('Restore backup');
  }

  test.each([
    ['Your logs are missing', (db) => db.closeSync()],
    ['Awhile can’t open your data', (db) => db.execSync('PRAGMA user_version = 99')],
  ])('"%s" leads back to it', async (title, harm) => {
    await reopenAfter(harm);
    expect(heading(title)).toBeOnTheScreen();

    await restoreDaily();

    expect(text('Item of 3')).toBeOnTheScreen();
  });

  test('Today tells of damaged data, and leads back to it', async () => {
    await reopenAfter((db) => db.execSync('UPDATE logs SET amount = 1e300'));
    await press('Restore');

    await restoreDaily();

    expect(text('Your data is damaged')).toBeNull();
    expect(heading('Today')).toBeOnTheScreen();
  });

  test('damaged data can be restored over from Settings too', async () => {
    await reopenAfter((db) => db.execSync('UPDATE logs SET amount = 1e300'));
    await openFromMenu('Settings');
    await press(/^Earlier backups/);

    await restoreDaily();

    expect(heading('Today')).toBeOnTheScreen();
  });

  test('missing logs can be left behind', async () => {
    await reopenAfter((db) => db.closeSync());

    await press('Start afresh');

    expect(button('Log your first thing')).toBeOnTheScreen();
  });
});
