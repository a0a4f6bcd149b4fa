import { createHash } from 'node:crypto';
import * as fs from 'node:fs';
import { fileURLToPath } from 'node:url';
import { onDisk, uriOf } from './disk';

class Entry {
  constructor(uri) {
    this.uri = uri;
    this.path = fileURLToPath(uri);
  }
  validatePath() {}
  get exists() {
    return fs.existsSync(this.path);
  }
  delete() {
    fs.rmSync(this.path, { recursive: true });
  }
}

class FileSystemDirectory extends Entry {
  create({ idempotent } = {}) {
    if (!(idempotent && this.exists)) fs.mkdirSync(this.path);
  }
  listAsRecords() {
    return fs.readdirSync(this.path, { withFileTypes: true }).map((entry) => ({
      uri: `${this.uri}/${entry.name}`,
      isDirectory: entry.isDirectory(),
    }));
  }
}

class FileSystemFile extends Entry {
  get size() {
    return fs.statSync(this.path).size;
  }
  get md5() {
    return createHash('md5').update(fs.readFileSync(this.path)).digest('hex');
  }
  create() {
    fs.writeFileSync(this.path, '', { flag: 'wx' });
  }
  async copy(to, { overwrite } = {}) {
    fs.copyFileSync(this.path, to.path, overwrite ? 0 : fs.constants.COPYFILE_EXCL);
  }
  async move(to, options) {
    await this.copy(to, options);
    this.delete();
  }
  open(mode) {
    const descriptor = fs.openSync(this.path, mode === 'r' ? 'r' : 'a');
    return {
      offset: 0,
      readBytes(length) {
        const bytes = new Uint8Array(length);
        return bytes.subarray(0, fs.readSync(descriptor, bytes, 0, length, this.offset));
      },
      writeBytes: (bytes) => fs.writeSync(descriptor, bytes),
      close: () => fs.closeSync(descriptor),
    };
  }
}

export const FileSystem = {
  FileSystemFile,
  FileSystemDirectory,
  documentDirectory: uriOf('app/documents'),
  cacheDirectory: uriOf('app/cache'),
  availableDiskSpace: 1e10,
  pickFileAsync: jest.fn(),
  pickDirectoryAsync: jest.fn(),
};

export const ReactNativeBlobUtil = {
  getConstants: () => ({ LegacyDownloadDir: onDisk('Download') }),
  ls: async (path) => fs.readdirSync(path),
  mkdir: async (path) => fs.mkdirSync(path),
  exists: (path, done) => done(fs.existsSync(path), fs.existsSync(`${path}/`)),
  cp: (from, to, done) => done(fs.copyFileSync(from, to)),
  mv: (from, to, done) => done(fs.renameSync(from, to)),
  unlink: (path, done) => done(fs.rmSync(path)),
  // The library looks for these when it loads.
  fetchBlob() {},
  fetchBlobForm() {},
  addListener() {},
  removeListeners() {},
};

export const FolderBookmarks = {
  create: (uri) => fileURLToPath(uri),
  open: (bookmark) => (fs.existsSync(bookmark) ? { path: bookmark, bookmark } : null),
};
