import { Inflate, strFromU8 } from 'fflate';
import type { Progress } from '@/types/backup.types';
import { crc32 } from './checksum';

// fflate's readers check no checksum, and its streaming one cuts a file short at any bytes that
// look like a zip marker. So entries are found through the zip's own directory, and each is
// checked. The offsets are those of the zip format's end record, directory record and local header.

export interface ZipSource {
  size: number;
  read(offset: number, length: number): Uint8Array;
}

export interface ZipEntry {
  name: string;
  isCompressed: boolean;
  crc: number;
  storedSize: number;
  size: number;
  headerOffset: number;
}

const END_RECORD = { signature: 0x06054b50, length: 22 };
const DIRECTORY_RECORD = { signature: 0x02014b50, length: 46 };
const LOCAL_HEADER_LENGTH = 30;
const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_LENGTH = 64_000_000;
const PIECE_LENGTH = 64 * 1024;

const viewOf = (bytes: Uint8Array) => new DataView(bytes.buffer, bytes.byteOffset, bytes.length);

export function readDirectory(zip: ZipSource): ZipEntry[] {
  const { offset, length } = findDirectory(zip);
  const bytes = zip.read(offset, length);
  const view = viewOf(bytes);
  const entries: ZipEntry[] = [];

  for (let at = 0; at < length;) {
    const short = (field: number) => view.getUint16(at + field, true);
    const long = (field: number) => view.getUint32(at + field, true);
    if (long(0) !== DIRECTORY_RECORD.signature) throw new Error('The zip’s directory is damaged.');

    const nameStart = at + DIRECTORY_RECORD.length;
    entries.push({
      // Some Windows tools write backslashes.
      name: strFromU8(bytes.subarray(nameStart, nameStart + short(28))).replaceAll('\\', '/'),
      isCompressed: short(10) !== 0,
      crc: long(16),
      storedSize: long(20),
      size: long(24),
      headerOffset: long(42),
    });
    at = nameStart + short(28) + short(30) + short(32);
  }
  return entries;
}

function findDirectory(zip: ZipSource): { offset: number; length: number } {
  const tailLength = Math.min(zip.size, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = viewOf(zip.read(zip.size - tailLength, tailLength));

  for (let at = tailLength - END_RECORD.length; at >= 0; at--) {
    if (tail.getUint32(at, true) !== END_RECORD.signature) continue;
    const length = tail.getUint32(at + 12, true);
    if (length <= MAX_DIRECTORY_LENGTH) return { length, offset: tail.getUint32(at + 16, true) };
  }
  throw new Error('The zip has no directory.');
}

/** Throws unless the bytes have the size and the checksum that the directory gives. */
export async function readEntry(
  zip: ZipSource,
  entry: ZipEntry,
  progress: Progress,
): Promise<Uint8Array> {
  const header = viewOf(zip.read(entry.headerOffset, LOCAL_HEADER_LENGTH));
  const start =
    entry.headerOffset +
    LOCAL_HEADER_LENGTH +
    header.getUint16(26, true) +
    header.getUint16(28, true);

  const bytes = new Uint8Array(entry.size);
  let filled = 0;
  let crc = 0;
  function take(piece: Uint8Array) {
    // Throws for an entry that inflates to more than it declared.
    bytes.set(piece, filled);
    filled += piece.length;
    crc = crc32(piece, crc);
  }

  const inflate = entry.isCompressed ? new Inflate(take) : null;
  for (let done = 0; done < entry.storedSize; done += PIECE_LENGTH) {
    const piece = zip.read(start + done, Math.min(PIECE_LENGTH, entry.storedSize - done));
    if (piece.length === 0) break;
    if (inflate) inflate.push(piece, done + PIECE_LENGTH >= entry.storedSize);
    else take(piece);
    await progress(done / entry.storedSize);
  }

  if (filled !== entry.size || crc !== entry.crc) throw new Error(`${entry.name} is damaged.`);
  return bytes;
}
