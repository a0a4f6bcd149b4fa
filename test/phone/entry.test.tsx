import { act } from '@testing-library/react-native';
import { BackgroundTaskResult } from 'expo-background-task/build/BackgroundTask.types';
import { readFileSync } from 'node:fs';
import { Platform } from 'react-native';
import {
  button,
  heading,
  hold,
  openFromMenu,
  openTab,
  press,
  settle,
  text,
} from '../support/screens';
import { at, localTime } from '../support/time';
import { filesIn, onDisk, writeFile } from './native/disk';
import { FileSystem } from './native/files';
import { notifications } from './native/notifications';
import { gallery } from './native/pictures';
import { ExpoSQLite } from './native/sqlite';
import { registeredTasks } from './native/tasks';
import {
  killApp,
  logFirstCoffee,
  openApp,
  reinstall,
  runInBackground,
  startProcess,
} from './phone';

const BACKUP_FOLDER = Platform.select({ android: 'Download/Awhile', ios: 'app/documents/backups' });

async function reopenAt(time) {
  killApp();
  jest.setSystemTime(at(time));
  await openApp();
}

async function logCoffeeWithPhoto() {
  await logFirstCoffee();
  gallery.chosen = ['{"width":4000,"height":3000}'];
  await press('Edit');
  await press('Gallery');
  await press('Save');
}

test('a first log survives a restart, and shows how long ago it was', async () => {
  await logFirstCoffee();

  await reopenAt('2027-03-01T10:15:30');

  expect(button('Coffee, 2h 15m ago, 1 today')).toBeOnTheScreen();
});

describe('a reminder', () => {
  async function remindAfterFourHours() {
    await logFirstCoffee();
    await hold(/^Coffee/);
    await press('Add a reminder');
    await press('Save');
    return [...notifications.pending.values()][0];
  }

  function shutUntilPress(request, actionIdentifier) {
    killApp();
    jest.setSystemTime(at('2027-03-01T12:05'));
    const date = request.trigger.timestamp / Platform.select({ android: 1, ios: 1000 });
    return { actionIdentifier, notification: { date, request } };
  }

  test('reaches the system with its time', async () => {
    const { trigger } = await remindAfterFourHours();

    expect(localTime(trigger.timestamp)).toBe('2027-03-01T12:00');
  });

  test('has buttons that the system knows', async () => {
    const { content } = await remindAfterFourHours();

    const buttons = notifications.categories.get(content.categoryIdentifier);
    expect(buttons.map(({ buttonTitle }) => buttonTitle)).toEqual(['Log', 'Snooze', 'Skip']);
  });

  test('logs when its button starts the app', async () => {
    notifications.launchResponse = shutUntilPress(await remindAfterFourHours(), 'log');

    await openApp();

    expect(button('Coffee, just now, 2 today, due in 4h 0m')).toBeOnTheScreen();
  });

  if (Platform.OS === 'android') {
    test('is snoozed with no screen', async () => {
      const response = shutUntilPress(await remindAfterFourHours(), 'snooze');
      startProcess();

      await runInBackground(registeredTasks.notifications, response);

      const times = [...notifications.pending.values()].map(({ trigger }) => trigger.timestamp);
      expect(localTime(Math.min(...times))).toBe('2027-03-01T12:15');
    });
  }
});

test('the daily backup reaches its folder, and restores after a reinstall', async () => {
  await logCoffeeWithPhoto();
  await reopenAt('2027-03-02T09:00:30');
  const zip = readFileSync(onDisk(`${BACKUP_FOLDER}/awhile-2027-03-02-090030.zip`));
  killApp();
  reinstall();
  FileSystem.pickFileAsync.mockResolvedValue({ uri: writeFile('Download/kept.zip', zip) });

  await openApp();
  await press('Restore a backup');
  await press('Restore backup');
  await act(() => ExpoSQLite.backupDatabaseAsync.mock.results.at(-1).value);
  await settle();
  await press('Not now');
  await openTab('Timeline');

  expect(button('Coffee, 08:00, 1d 1h ago, 1 photo')).toBeOnTheScreen();
});

test('a purchase at the store’s price unlocks Pro, also after a restart', async () => {
  await logFirstCoffee();
  await openFromMenu('Stats');
  await press('Get Pro for €14.99 a year');
  expect(text('Pro is on')).toBeOnTheScreen();

  await reopenAt('2027-03-02T09:00');
  await openFromMenu('Stats');

  expect(heading('By day')).toBeOnTheScreen();
});

test('the background task makes the backup that is due', async () => {
  await logFirstCoffee();
  jest.setSystemTime(at('2027-03-02T03:00'));

  const result = await runInBackground(registeredTasks.background);

  expect(result).toBe(BackgroundTaskResult.Success);
  expect(filesIn(BACKUP_FOLDER)).toEqual(['awhile-2027-03-02-030000.zip']);
});

test('a photo from the gallery leaves no copy in the cache', async () => {
  await logCoffeeWithPhoto();

  expect(['app/cache/ImagePicker', 'app/cache/ImageManipulator'].flatMap(filesIn)).toEqual([]);
});

test.each(['Camera', 'ImagePicker'])('an original left in %s goes at launch', async (folder) => {
  writeFile(`app/cache/${folder}/original.jpg`, 'with a position');

  await openApp();

  expect(filesIn(`app/cache/${folder}`)).toEqual([]);
});
