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
  backupFailure: { at: number; why: string } | null;
  /** When a backup last left the phone. */
  lastExportAt: number | null;
}
