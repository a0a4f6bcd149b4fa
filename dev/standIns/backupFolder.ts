import { get, set } from 'idb-keyval';
import type { BackupFolder } from '@/types/backup.types';
import type { Device } from '@/types/device.types';
import type { Files } from '@/types/files.types';
import { createFakeBackupFolder } from '../../test/fakes/backupFolder';

const KEY = 'backupFolder';

/** The fake folder, kept in the browser's storage. */
export async function openBrowserBackupFolder(
  files: Files,
  platform: Device['platform'],
): Promise<BackupFolder> {
  const folder = createFakeBackupFolder(files, platform, await get(KEY));
  const save = () => set(KEY, folder.zips);
  return {
    ...folder,
    add: (from, name) => folder.add(from, name).then(save),
    remove: (name) => folder.remove(name).then(save),
  };
}
