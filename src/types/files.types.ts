/**
 * The app's private folders. The system may empty the last three while the app is shut, and
 * leaves them out of the phone's own backups.
 */
export type Folder =
  'SQLite' | 'photos' | 'backups' | 'safety' | 'damaged' | 'scratch' | 'exports' | 'cache';

export type FilePath = `${Folder}/${string}`;

export interface Files {
  list(folder: Folder): string[];
  /** Null when there is no such file. */
  size(path: FilePath): number | null;
  /** Worked out natively, and so far faster than any checksum in JavaScript. */
  md5(path: FilePath): string | null;
  /** Fewer bytes come back when the file ends first. */
  read(path: FilePath, offset?: number, length?: number): Uint8Array;
  /** Creates the file if need be. */
  append(path: FilePath, bytes: Uint8Array): void;
  copy(from: FilePath, to: FilePath): Promise<void>;
  move(from: FilePath, to: FilePath): Promise<void>;
  /** Does nothing when there is no such file. */
  remove(path: FilePath): void;
  uri(path: FilePath): string;
  /** In bytes. */
  freeSpace(): number;
  /** Lets the user choose any file. Null when they chose none. */
  pick(): Promise<{ size: number; copyTo(path: FilePath): Promise<void> } | null>;
  /** False when the user called it off, which only iOS tells. */
  share(path: FilePath, mimeType: string): Promise<boolean>;
}
