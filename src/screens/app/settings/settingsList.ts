import type { ComponentType } from 'react';
import { THEME_NAMES } from '@/lib/settings/themes';
import { search } from '@/lib/text/search';
import { ErrorLogRow, PrivacyRow } from './components/AboutRows';
import { BackupFolderRow, BackUpRow, EarlierBackupsRow, RestoreRow } from './components/BackupRows';
import { ExportBackupRow, ExportCsvRow, ExportForAiRow, ImportRow } from './components/ExportRows';
import { DayStartRow, NotificationsRow, PlanRow } from './components/GeneralRows';
import { FollowPhoneRow, ThemeRow } from './components/LookRows';
import { SleepRow, SuperFastLogRow } from './components/PhoneRows';
import { HideNamesRow, LockRow } from './components/PrivacyRows';
import type { SettingProps } from './components/settingProps';

interface Setting extends SettingProps {
  /** Other words that the search finds it by. */
  keywords: string;
  Row: ComponentType<SettingProps>;
}

/** Every setting, under its caption. */
export const SETTINGS: Record<string, Setting[]> = {
  General: [
    {
      title: 'Plan',
      keywords: 'pro free slots upgrade manage cancel subscription restore purchases',
      Row: PlanRow,
    },
    { title: 'My day starts at', keywords: 'midnight late bedtime hour', Row: DayStartRow },
    {
      title: 'Notifications',
      keywords: 'notification settings reminders alerts permission',
      Row: NotificationsRow,
    },
    { title: 'Sleep', keywords: 'health awake', Row: SleepRow },
    { title: 'Super Fast Log', keywords: 'widget button quick', Row: SuperFastLogRow },
  ],
  'Other eyes': [
    { title: 'Lock Awhile', keywords: 'privacy face id fingerprint passcode pin', Row: LockRow },
    { title: 'Hide names', keywords: 'privacy discreet lock screen', Row: HideNamesRow },
  ],
  Look: [
    {
      title: 'Theme',
      keywords: `look appearance colors colours dark mode ${THEME_NAMES.join(' ')}`,
      Row: ThemeRow,
    },
    { title: 'Follow my phone', keywords: 'theme system automatic dark mode', Row: FollowPhoneRow },
  ],
  Backups: [
    { title: 'Back up now', keywords: 'backups daily save download', Row: BackUpRow },
    {
      title: 'Backup folder',
      keywords: 'backups daily files download icloud',
      Row: BackupFolderRow,
    },
    { title: 'Restore', keywords: 'backups reinstall', Row: RestoreRow },
    { title: 'Earlier backups', keywords: 'restore undo safety copy', Row: EarlierBackupsRow },
  ],
  'Import and export': [
    { title: 'Import', keywords: 'csv spreadsheet loop daylio tracker counter', Row: ImportRow },
    { title: 'Export backup', keywords: 'share file zip copy', Row: ExportBackupRow },
    { title: 'Export CSV', keywords: 'share spreadsheet excel', Row: ExportCsvRow },
    { title: 'Export for AI', keywords: 'share markdown text', Row: ExportForAiRow },
  ],
  About: [
    { title: 'Privacy', keywords: 'data account cloud', Row: PrivacyRow },
    { title: 'Error log', keywords: 'problem bug report support', Row: ErrorLogRow },
  ],
};

export function searchSettings(text: string): Setting[] {
  return search(
    Object.values(SETTINGS).flat(),
    text,
    ({ title, keywords }) => `${title} ${keywords}`,
  );
}
