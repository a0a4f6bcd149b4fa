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

  /** Returns the function that takes the file's bytes, piece by piece. */
  function openFile(filename: string) {
    const file: ZipInputFile = { filename, size: 0, crc: 0, compression: 0 };
    zip.add(file);
    return (bytes: Uint8Array, isLast = false, crc = crc32(bytes, file.crc)) => {
      Object.assign(file, { crc, size: file.size + bytes.length });
      file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, isLast);
    };
  }

  return {
    openFile,
    /** Takes the checksum on trust, which saves a pass over the bytes. */
    addFile: (name: string, bytes: Uint8Array, crc: number) => openFile(name)(bytes, true, crc),
    end: () => zip.end(),
  };
}

export type ZipWriter = ReturnType<typeof createZipWriter>;
