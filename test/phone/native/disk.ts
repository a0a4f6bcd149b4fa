import * as fs from 'node:fs';
import { tmpdir } from 'node:os';
import { join } from 'node:path';
import { pathToFileURL } from 'node:url';

const root = fs.mkdtempSync(join(tmpdir(), 'awhile-phone-'));
afterAll(() => fs.rmSync(root, { recursive: true }));

/** The phone's storage is real files: `app/documents`, `app/cache` and `Download`. */
export const onDisk = (path) => join(root, path);
export const uriOf = (path) => pathToFileURL(onDisk(path)).href;
export const filesIn = (path) => (fs.existsSync(onDisk(path)) ? fs.readdirSync(onDisk(path)) : []);

export function emptyFolder(path) {
  fs.rmSync(onDisk(path), { recursive: true, force: true });
  fs.mkdirSync(onDisk(path), { recursive: true });
}

/** Returns the file's URI. */
export function writeFile(path, content) {
  fs.mkdirSync(join(onDisk(path), '..'), { recursive: true });
  fs.writeFileSync(onDisk(path), content);
  return uriOf(path);
}
