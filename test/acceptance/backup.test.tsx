import { screen } from '@testing-library/react-native';
import { appWithLogs, everythingIn } from '../support/backups';
import { button, openApp, openFromMenu, press } from '../support/screens';
import { createTestApp } from '../support/testApp';

/** As a free user does: on Android the file is in Download, and on iOS it has to be exported. */
async function makeBackup({ device }) {
  await openFromMenu('Settings');
  if (device.platform === 'ios') {
    await press(/^Export backup/);
    return device.files.shared[0].bytes;
  }
  await press(/^Back up now/);
  return [...device.backupFolder.zips.values()].at(-1);
}

test('after a backup, a reinstall and a restore, all items, logs and photos are back', async () => {
  const app = appWithLogs(3);
  await openApp(app);
  const backup = await makeBackup(app);
  screen.unmount();

  const reinstalled = createTestApp({ onboarded: false, now: '2027-03-01T18:00' });
  reinstalled.device.files.picked = backup;
  await openApp(reinstalled);
  await press('Restore a backup');
  await press('Restore backup');
  await press('Not now');

  expect(button('Item of 3, 10h 0m ago, 3 today')).toBeOnTheScreen();
  expect(everythingIn(reinstalled)).toEqual(everythingIn(app));
});
