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
  /** Why the latest backup failed, until one succeeds. */
  backupFailure: string | null;
  /** When a backup last left the phone. */
  lastExportAt: number | null;
}
