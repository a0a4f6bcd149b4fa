import { Inflate, strFromU8 } from 'fflate';
import type { Progress } from '@/types/backup.types';
import { UnreadableBackup } from './backupFormat';
import { crc32 } from './checksum';

// fflate's readers check no checksum, and its streaming one cuts a file short at any bytes that
// look like a zip marker. So entries are found through the zip's own directory, and each is
// checked.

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

// Each of the format's records: its signature, its fixed length, and the offsets of its fields.
const END_RECORD = { signature: 0x06054b50, length: 22, directoryLength: 12, directoryOffset: 16 };
const DIRECTORY_RECORD = {
  signature: 0x02014b50,
  length: 46,
  flags: 8,
  method: 10,
  crc: 16,
  storedSize: 20,
  size: 24,
  nameLength: 28,
  extraLength: 30,
  commentLength: 32,
  headerOffset: 42,
};
const LOCAL_HEADER = { signature: 0x04034b50, length: 30, nameLength: 26, extraLength: 28 };

const METHODS = { stored: 0, deflated: 8 };
const ENCRYPTED_FLAG = 1;
/** Stands where the true number is in a Zip64 record. */
const ZIP64_MARK = 0xffffffff;
const UNSUPPORTED = 'It is an unsupported kind of zip. Zip it again as a plain one.';

const MAX_COMMENT_LENGTH = 0xffff;
const MAX_DIRECTORY_LENGTH = 64_000_000;
/** A compressed piece can inflate a thousandfold before its size is checked. */
const PIECE_LENGTHS = { stored: 64 * 1024, compressed: 4 * 1024 };

function numbersIn(bytes: Uint8Array) {
  const view = new DataView(bytes.buffer, bytes.byteOffset, bytes.length);
  return {
    uint16: (offset: number) => view.getUint16(offset, true),
    uint32: (offset: number) => view.getUint32(offset, true),
  };
}

export function readDirectory(zip: ZipSource): ZipEntry[] {
  const { offset, length } = findDirectory(zip);
  const bytes = zip.read(offset, length);
  const entries: ZipEntry[] = [];
  for (let at = 0; at < length;) {
    const { entry, recordLength } = parseDirectoryRecord(bytes.subarray(at));
    entries.push(entry);
    at += recordLength;
  }
  return entries;
}

function parseDirectoryRecord(bytes: Uint8Array): { entry: ZipEntry; recordLength: number } {
  const { uint16, uint32 } = numbersIn(bytes);
  if (uint32(0) !== DIRECTORY_RECORD.signature) throw new Error('The zip’s directory is damaged.');

  const nameEnd = DIRECTORY_RECORD.length + uint16(DIRECTORY_RECORD.nameLength);
  const trailer = uint16(DIRECTORY_RECORD.extraLength) + uint16(DIRECTORY_RECORD.commentLength);
  const method = uint16(DIRECTORY_RECORD.method);
  const entry = {
    // Some Windows tools write backslashes.
    name: strFromU8(bytes.subarray(DIRECTORY_RECORD.length, nameEnd)).replaceAll('\\', '/'),
    isCompressed: method !== METHODS.stored,
    crc: uint32(DIRECTORY_RECORD.crc),
    storedSize: uint32(DIRECTORY_RECORD.storedSize),
    size: uint32(DIRECTORY_RECORD.size),
    headerOffset: uint32(DIRECTORY_RECORD.headerOffset),
  };

  if (uint16(DIRECTORY_RECORD.flags) & ENCRYPTED_FLAG) {
    throw new UnreadableBackup('It has a password. Zip it again without one.');
  }
  const isZip64 = [entry.storedSize, entry.size, entry.headerOffset].includes(ZIP64_MARK);
  if (isZip64 || !Object.values(METHODS).includes(method)) throw new UnreadableBackup(UNSUPPORTED);
  return { entry, recordLength: nameEnd + trailer };
}

function findDirectory(zip: ZipSource): { offset: number; length: number } {
  const tailLength = Math.min(zip.size, END_RECORD.length + MAX_COMMENT_LENGTH);
  const tail = numbersIn(zip.read(zip.size - tailLength, tailLength));

  for (let at = tailLength - END_RECORD.length; at >= 0; at--) {
    if (tail.uint32(at) !== END_RECORD.signature) continue;
    const length = tail.uint32(at + END_RECORD.directoryLength);
    const offset = tail.uint32(at + END_RECORD.directoryOffset);
    if (offset === ZIP64_MARK) throw new UnreadableBackup(UNSUPPORTED);
    if (length <= MAX_DIRECTORY_LENGTH) return { length, offset };
  }

  const beginsAsZip =
    zip.size >= 4 && numbersIn(zip.read(0, 4)).uint32(0) === LOCAL_HEADER.signature;
  throw new UnreadableBackup(
    beginsAsZip ? 'Its end is missing. Copy it again.' : 'It isn’t a zip file.',
  );
}

/** Throws unless the bytes have the size and the checksum that the directory gives. */
export async function readEntry(
  zip: ZipSource,
  entry: ZipEntry,
  progress?: Progress,
): Promise<Uint8Array> {
  const header = numbersIn(zip.read(entry.headerOffset, LOCAL_HEADER.length));
  const start =
    entry.headerOffset +
    LOCAL_HEADER.length +
    header.uint16(LOCAL_HEADER.nameLength) +
    header.uint16(LOCAL_HEADER.extraLength);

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
  const pieceLength = inflate ? PIECE_LENGTHS.compressed : PIECE_LENGTHS.stored;
  for (let done = 0; done < entry.storedSize; done += pieceLength) {
    const piece = zip.read(start + done, Math.min(pieceLength, entry.storedSize - done));
    if (piece.length === 0) break;
    if (inflate) inflate.push(piece, done + pieceLength >= entry.storedSize);
    else take(piece);
    await progress?.(done / entry.storedSize);
  }

  if (filled !== entry.size || crc !== entry.crc) throw new Error(`${entry.name} is damaged.`);
  return bytes;
}
