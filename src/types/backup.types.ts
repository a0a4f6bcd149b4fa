import type { FilePath } from './files.types';

/** Where the daily backups go: Download/Awhile on Android, and inside the app on iOS. */
export interface BackupFolder {
  list(): Promise<string[]>;
  /** The file appears under `name` only once it is whole. */
  add(from: FilePath, name: string): Promise<void>;
  copyOut(name: string, to: FilePath): Promise<void>;
  remove(name: string): Promise<void>;
}

/** A backup, restore or export under way. */
export interface Transfer {
  label: string;
  fraction: number;
}

/** Reports how far a long job is. Awaiting it gives taps and drawing their turn. */
export type Progress = (fraction: number) => Promise<void>;
