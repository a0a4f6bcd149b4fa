import { buf } from 'crc-32';

/** Unsigned CRC-32, as zip files hold it. For bytes that come in pieces, pass the result so far. */
export function crc32(bytes: Uint8Array, soFar = 0): number {
  return buf(bytes, soFar) >>> 0;
}
