import { Zip, type ZipInputFile } from 'fflate';
import { crc32 } from './checksum';

/**
 * Writes a zip as a stream. Nothing is compressed: without a JIT that would take 500 ms a megabyte.
 */
export function createZipWriter(write: (bytes: Uint8Array) => void) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });

  /** A checksum that is given is taken on trust, which saves a pass over the bytes. */
  function addFile(filename: string, bytes: Uint8Array, crc = crc32(bytes)): void {
    const file: ZipInputFile = { filename, size: bytes.length, crc, compression: 0 };
    zip.add(file);
    file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
  }

  return { addFile, end: () => zip.end() };
}

export type ZipWriter = ReturnType<typeof createZipWriter>;
