import type { FilePath } from './files.types';

/** A folder of backup files. */
export interface BackupStore {
  list(): Promise<string[]>;
  /** The file appears under `name` only once it is whole. */
  add(from: FilePath, name: string): Promise<void>;
  copyOut(name: string, to: FilePath): Promise<void>;
  remove(name: string): Promise<void>;
}

/** The folder that outlives the app: Download/Awhile on Android, and the user's choice on iOS. */
export interface BackupFolder extends BackupStore {
  /** Null while none has been chosen. */
  name(): string | null;
  /** Only where there is a choice. False when the user chose none. */
  choose?(): Promise<boolean>;
}

export interface BackupCounts {
  items: number;
  logs: number;
  photos: number;
}

/** A backup, restore or export under way. */
export interface Transfer {
  kind: 'backup' | 'restore' | 'export' | 'import';
  label: string;
  fraction: number;
}

/** Reports how far a long job is. Awaiting it gives taps and drawing their turn. */
export type Progress = (fraction: number) => Promise<void>;
