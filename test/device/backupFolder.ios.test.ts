import '../phone/native/install';
import { rmSync } from 'node:fs';
import { createBackupFolder } from '@/device/backupFolder';
import { emptyFolder, filesIn, onDisk, uriOf, writeFile } from '../phone/native/disk';
import { FileSystem } from '../phone/native/files';

const stored = new Map();
const preferences = {
  getItem: (key) => stored.get(key) ?? null,
  setItem: (key, value) => stored.set(key, value),
};
const addBackup = () => createBackupFolder(preferences).add('scratch/backup.zip', 'a.zip');

async function choose(folder) {
  emptyFolder(folder);
  FileSystem.pickDirectoryAsync.mockResolvedValue({ uri: uriOf(folder) });
  await createBackupFolder(preferences).choose();
}

beforeEach(() => {
  stored.clear();
  writeFile('app/cache/scratch/backup.zip', 'zip');
});

test('the chosen folder takes backups after a restart', async () => {
  await choose('Files/My backups');

  await addBackup();

  expect(filesIn('Files/My backups')).toEqual(['a.zip']);
});

test('a picker that is cancelled chooses nothing', async () => {
  FileSystem.pickDirectoryAsync.mockRejectedValue(new Error('Cancelled'));

  expect(await createBackupFolder(preferences).choose()).toBe(false);
});

test('a folder that has gone fails the backup', async () => {
  await choose('Files/Gone');
  rmSync(onDisk('Files/Gone'), { recursive: true });

  await expect(addBackup()).rejects.toThrow('folder has gone');
});

test('a folder in Recently Deleted counts as gone', async () => {
  await choose('Files/.Trash/My backups');

  await expect(addBackup()).rejects.toThrow('folder has gone');
});
