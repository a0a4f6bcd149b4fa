import { Zip, type ZipInputFile, ZipPassThrough } from 'fflate';

/** Writes a zip as a stream. Nothing is compressed: without a JIT that would take 500 ms a megabyte. */
export function createZipWriter(write: (bytes: Uint8Array) => void) {
  const zip = new Zip((error, bytes) => {
    if (error) throw error;
    write(bytes);
  });

  return {
    /** Returns the function that takes the file's bytes, piece by piece. */
    openFile(name: string) {
      const file = new ZipPassThrough(name);
      zip.add(file);
      return (bytes: Uint8Array, isLast = false) => file.push(bytes, isLast);
    },

    /** Takes the checksum on trust, which saves a pass over the bytes. */
    addFile(name: string, bytes: Uint8Array, crc: number) {
      const file: ZipInputFile = { filename: name, size: bytes.length, crc, compression: 0 };
      zip.add(file);
      file.ondata?.(null, bytes as Uint8Array<ArrayBuffer>, true);
    },

    end: () => zip.end(),
  };
}

export type ZipWriter = ReturnType<typeof createZipWriter>;
