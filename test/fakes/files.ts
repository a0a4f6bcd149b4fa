import { crc32 } from '@/lib/backups/checksum';
import type { FilePath, Files } from '@/types/files.types';

export interface FakeFiles extends Files {
  /** What the user chooses in the next file picker. */
  picked: Uint8Array | null;
  shared: { name: string; bytes: Uint8Array }[];
}

/** Files in memory, each as the pieces that were appended to it. */
export function createFakeFiles(stored = new Map<FilePath, Uint8Array[]>()): FakeFiles {
  const lengthOf = (pieces: Uint8Array[]) => pieces.reduce((size, piece) => size + piece.length, 0);

  function contents(path: FilePath): Uint8Array {
    const pieces = stored.get(path);
    if (!pieces) throw new Error(`No such file: ${path}`);
    if (pieces.length === 1 && pieces[0]) return pieces[0];

    const whole = new Uint8Array(lengthOf(pieces));
    let offset = 0;
    for (const piece of pieces) {
      whole.set(piece, offset);
      offset += piece.length;
    }
    stored.set(path, [whole]);
    return whole;
  }

  const nameOf = (path: FilePath) => path.slice(path.indexOf('/') + 1);
  const files: FakeFiles = {
    picked: null,
    shared: [],
    list: (folder) =>
      [...stored.keys()].filter((path) => path.startsWith(`${folder}/`)).map(nameOf),
    size: (path) => (stored.has(path) ? lengthOf(stored.get(path) ?? []) : null),
    md5: (path) => String(crc32(contents(path))),
    read: (path, offset = 0, length = Infinity) => contents(path).slice(offset, offset + length),
    append: (path, bytes) => void stored.set(path, [...(stored.get(path) ?? []), bytes]),
    copy: async (from, to) => void stored.set(to, [contents(from)]),
    async move(from, to) {
      await files.copy(from, to);
      stored.delete(from);
    },
    remove: (path) => void stored.delete(path),
    uri: (path) => `file:///app/${path}`,
    freeSpace: () => Infinity,
    async pick() {
      const { picked } = files;
      return picked && { size: picked.length, copyTo: async (to) => files.append(to, picked) };
    },
    async share(path) {
      files.shared.push({ name: nameOf(path), bytes: contents(path) });
      return true;
    },
  };
  return files;
}
