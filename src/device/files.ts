import { Directory, File, type FileHandle, FileMode, Paths } from 'expo-file-system';
import { shareAsync } from 'expo-sharing';
import { Platform, Share } from 'react-native';
import type { FilePath, Files, Folder } from '@/types/files.types';

function directoryOf(folder: Folder): Directory {
  const isKept = !['scratch', 'exports', 'cache'].includes(folder);
  const directory = new Directory(isKept ? Paths.document : Paths.cache, folder);
  directory.create({ idempotent: true });
  return directory;
}

export function fileAt(path: FilePath): File {
  const [folder, name] = path.split('/') as [Folder, string];
  return new File(directoryOf(folder), name);
}

export const plainPath = ({ uri }: File | Directory) =>
  decodeURIComponent(uri.replace('file://', ''));

function withHandle<T>(handle: FileHandle, work: (handle: FileHandle) => T): T {
  try {
    return work(handle);
  } finally {
    handle.close();
  }
}

export const phoneFiles: Files = {
  list: (folder) =>
    directoryOf(folder)
      .list()
      .map((file) => file.name),
  size(path) {
    const file = fileAt(path);
    return file.exists ? file.size : null;
  },
  md5: (path) => fileAt(path).md5,
  read(path, offset = 0, length = Infinity) {
    const file = fileAt(path);
    return withHandle(file.open(FileMode.ReadOnly), (handle) => {
      handle.offset = offset;
      return handle.readBytes(Math.max(0, Math.min(length, file.size - offset)));
    });
  },
  append(path, bytes) {
    const file = fileAt(path);
    if (!file.exists) file.create();
    // On iOS, `File.write` appends with a call that crashes on a full disk. A handle throws.
    withHandle(file.open(FileMode.Append), (handle) => handle.writeBytes(bytes));
  },
  copy: (from, to) => fileAt(from).copy(fileAt(to), { overwrite: true }),
  move: (from, to) => fileAt(from).move(fileAt(to), { overwrite: true }),
  remove: (path) => deleteFile(fileAt(path).uri),
  uri: (path) => fileAt(path).uri,
  freeSpace: () => Paths.availableDiskSpace,
  async pick() {
    // No type filter, so that a file can be picked whatever it was renamed to.
    const { result } = await File.pickFileAsync({ mimeTypes: '*/*' });
    return (
      result && { size: result.size, copyTo: (to) => result.copy(fileAt(to), { overwrite: true }) }
    );
  },
  async share(path, mimeType) {
    const { uri } = fileAt(path);
    // React Native's own sheet says whether it was cancelled, but takes files only on iOS.
    if (Platform.OS === 'ios') {
      return (await Share.share({ url: uri })).action === Share.sharedAction;
    }
    await shareAsync(uri, { mimeType });
    return true;
  },
};

export function deleteFile(uri: string): void {
  const file = new File(uri);
  if (file.exists) file.delete();
}

/** Empties the cache folders of the three libraries that handle pictures. */
export function deleteCachedPictures(): void {
  for (const name of ['Camera', 'ImagePicker', 'ImageManipulator']) {
    const directory = new Directory(Paths.cache, name);
    if (directory.exists) directory.delete();
  }
}
