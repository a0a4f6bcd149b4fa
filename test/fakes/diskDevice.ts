import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { join } from 'node:path';
import type { FilePath, Files, Folder } from '@/types/files.types';
import { createFakeDevice } from './device';
import { createNativeDatabases } from './nativeSqlite';

const FOLDERS: Folder[] = [
  'SQLite',
  'photos',
  'backups',
  'safety',
  'damaged',
  'scratch',
  'exports',
  'cache',
];

/** The fake Android phone, with native SQLite and real files under `root`. */
export function createDiskDevice(root: string, now: number) {
  FOLDERS.forEach((folder) => fs.mkdirSync(join(root, folder), { recursive: true }));
  const device = createFakeDevice(createNativeDatabases(root), now, 'android');
  const onDisk = (path: FilePath) => join(root, path);

  Object.assign(device.files, {
    list: (folder) => fs.readdirSync(onDisk(`${folder}/`)),
    size: (path) => fs.statSync(onDisk(path), { throwIfNoEntry: false })?.size ?? null,
    md5: (path) =>
      createHash('md5')
        .update(fs.readFileSync(onDisk(path)))
        .digest('hex'),
    append: (path, bytes) => fs.appendFileSync(onDisk(path), bytes),
    copy: (from, to) => fs.promises.copyFile(onDisk(from), onDisk(to)),
    move: (from, to) => fs.promises.rename(onDisk(from), onDisk(to)),
    remove: (path) => fs.rmSync(onDisk(path), { force: true }),
    read(path, offset = 0, length = fs.statSync(onDisk(path)).size) {
      const bytes = new Uint8Array(length);
      const file = fs.openSync(onDisk(path), 'r');
      const count = fs.readSync(file, bytes, 0, length, offset);
      fs.closeSync(file);
      return bytes.subarray(0, count);
    },
  } satisfies Partial<Files>);
  return Object.assign(device, { onDisk });
}
