import type { BackupFolder } from '@/types/backup.types';
import type { Files } from '@/types/files.types';

export function createFakeBackupFolder(
  files: Files,
): BackupFolder & { zips: Map<string, Uint8Array> } {
  const zips = new Map<string, Uint8Array>();
  return {
    zips,
    list: async () => [...zips.keys()],
    add: async (from, name) => void zips.set(name, files.read(from)),
    copyOut: async (name, to) => files.append(to, zips.get(name) ?? new Uint8Array()),
    remove: async (name) => void zips.delete(name),
  };
}
