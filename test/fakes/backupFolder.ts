import type { BackupFolder } from '@/types/backup.types';
import type { Device } from '@/types/device.types';
import type { Files } from '@/types/files.types';

export function createFakeBackupFolder(
  files: Files,
  platform: Device['platform'],
  zips = new Map<string, Uint8Array>(),
): BackupFolder & { zips: Map<string, Uint8Array> } {
  let folderName = platform === 'android' ? 'Download/Awhile' : null;

  async function choose() {
    folderName = 'My backups';
    return true;
  }

  return {
    zips,
    name: () => folderName,
    choose: platform === 'ios' ? choose : undefined,
    list: async () => [...zips.keys()],
    add: async (from, name) => void zips.set(name, files.read(from)),
    copyOut: async (name, to) => files.append(to, zips.get(name) ?? new Uint8Array()),
    remove: async (name) => void zips.delete(name),
  };
}
