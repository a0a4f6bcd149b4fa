import { Refusal } from './refusal';

// As SQLite, Android and iOS each word it.
const OUT_OF_SPACE = /disk is full|ENOSPC|no space left|enough space|out of space|Code=640/i;
const DAMAGED_DATABASE = /image is malformed|malformed database|not a database/i;

export const messageOf = (error: unknown) =>
  error instanceof Error ? error.message : String(error);

/** The database can be read, but what it holds is not sound. */
export class DamagedData extends Error {}

export const isDamage = (error: unknown) =>
  error instanceof DamagedData || DAMAGED_DATABASE.test(messageOf(error));

/** The phone's storage failed, whatever was being read or written. */
export const isStorageFailure = (error: unknown) =>
  OUT_OF_SPACE.test(messageOf(error)) || messageOf(error).includes('I/O error');

/** Why something failed, in the user's words. Null unless the error itself says. */
export function knownCause(error: unknown): string | null {
  const message = messageOf(error);
  if (error instanceof Refusal) return message;
  if (OUT_OF_SPACE.test(message)) return 'Your phone is out of space. Free some, then try again.';
  if (isDamage(error)) return 'Awhile’s data is damaged. Restore a backup.';
  return null;
}

export function explainFailure(error: unknown): string {
  return knownCause(error) ?? 'Try again. The cause is in Awhile’s error log.';
}
