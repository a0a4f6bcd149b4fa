import type { BackupCounts } from './backup.types';

export type ThemeName = 'light' | 'dark' | 'paper' | 'forest' | 'dusk';

/** What the user chose. These travel in backups. */
export interface Preferences {
  theme: ThemeName | 'system';
  dayStartHour: number;
  healthEnabled: boolean;
  superFastLog: boolean;
}

export interface Settings extends Preferences {
  onboarded: boolean;
  isPro: boolean;
  lastBackupAt: number | null;
  /** Set until a backup succeeds. */
  backupFailure: { at: number; why: string; isDamage: boolean } | null;
  /** The backups that this install has written, by file name. */
  ownBackups: Record<string, BackupCounts>;
  /** How many damaged photos the last backup left out, and how many of them the user knows of. */
  photosLeftOut: number;
  photosLeftOutSeen: number;
  hasAskedForFolder: boolean;
  hasOfferedLateDay: boolean;
  knowsHolding: boolean;
  /** These belong to this phone, so no backup changes them. `lapsed` is off, until the user knows. */
  lock: 'on' | 'off' | 'lapsed';
  hidesNames: boolean;
  /** Set from when a database is found empty until the user restores or starts afresh. */
  isDataMissing: boolean;
  /** The start of the day on which "Pause all" ends. It stays set, as later alerts follow from it. */
  remindersPausedUntil: number | null;
  /** The ids of the stopped reminders that the user has been told of. */
  knownStops: string[];
  /** When a backup last left the phone. */
  lastExportAt: number | null;
}
