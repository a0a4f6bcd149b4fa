import type { Device } from '@/types/device.types';

// docs/privacy.md says the same, so change both together.

const TOPICS = {
  'Your logs stay here':
    'Awhile has no account, server, ads or analytics. Photos are saved without their position.',
  Maps: 'A map fetches its pictures from OpenStreetMap, which sees your internet address and the area on screen. Your pins and their names are not sent.',
  'Address search':
    'The text you submit goes to your phone’s own address search, run by Apple or Google. Your position is read only when you tap “Log here”, and Awhile sends it nowhere.',
  Widgets:
    'A widget shows item names, times and sleep, never notes or places. Hide names, in Settings, gives widgets and alerts neutral text.',
  'The lock':
    'Lock Awhile uses your phone’s own biometrics or passcode, and learns nothing about them. It keeps the app shut, but encrypts neither your data nor its backups.',
  Pro: 'The app store handles the purchase, and is asked for your plan when you open Awhile. It learns nothing about your logs.',
  Exports: 'An export, or the error log, goes only where you send it.',
};

const SLEEP =
  'If you switch it on, Awhile reads your sleep and no other health data. It keeps only the last session, and forgets it when you switch it off.';

const PLATFORM_TOPICS = {
  android: {
    Sleep: `${SLEEP} It is never in a backup.`,
    Backups:
      'Daily backups go to Download/Awhile. They are not encrypted, so anyone who can open that folder can read them. Android’s cloud backup is off for Awhile.',
  },
  ios: {
    Sleep: `${SLEEP} It is not in Awhile’s own backups. When you woke and how long you slept are also saved for the widget, and your iPhone’s backup can include that.`,
    Backups:
      'Daily backups stay inside Awhile, or go to the folder that you chose, which may be in a cloud. They are not encrypted. Your iPhone’s own backup, to iCloud or a computer, includes Awhile’s data unless you leave it out there.',
  },
};

export function privacyTopics(platform: Device['platform']): { title: string; text: string }[] {
  const topics = { ...TOPICS, ...PLATFORM_TOPICS[platform] };
  return Object.entries(topics).map(([title, text]) => ({ title, text }));
}
