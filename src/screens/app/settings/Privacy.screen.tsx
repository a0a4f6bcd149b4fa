import { Card } from '@/components/Card';
import { Text } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { useApp } from '@/stores/useApp';

const TOPICS = {
  'Your logs stay here':
    'Awhile has no account, server, ads or analytics. Photos are saved without their position.',
  Maps: 'A map fetches its pictures from OpenStreetMap, which sees your internet address and the area on screen. Your pins and their names are not sent.',
  'Address search':
    'The text you submit goes to your phone’s own address search, run by Apple or Google. Your position is read only when you tap “Log here”, and Awhile sends it nowhere.',
  Sleep:
    'If you switch it on, Awhile reads your sleep and no other health data. It keeps only the last session, never in a backup, and forgets it when you switch it off.',
  Pro: 'The app store handles the purchase, and is asked for your plan when you open Awhile. It learns nothing about your logs.',
  Exports: 'An export goes only where you send it.',
};

const PLATFORM_TOPICS = {
  android: {
    Backups:
      'Daily backups go to Download/Awhile. They are not encrypted, so anyone who can open that folder can read them. Android’s cloud backup is off for Awhile.',
    Widgets:
      'A widget shows item names, times and sleep, never notes or places. Other apps on your phone may be able to read its picture.',
  },
  ios: {
    Backups:
      'Daily backups stay inside Awhile, and are not encrypted. Your iPhone’s own backup, to iCloud or a computer, includes Awhile’s data unless you leave it out there.',
    Widgets: 'A widget shows item names, times and sleep, never notes or places.',
  },
};

export function PrivacyScreen() {
  const topics = { ...TOPICS, ...PLATFORM_TOPICS[useApp().device.platform] };
  return (
    <Page title="Privacy">
      {Object.entries(topics).map(([title, text]) => (
        <Card key={title} title={title} className="gap-1">
          <Text tone="muted">{text}</Text>
        </Card>
      ))}
    </Page>
  );
}
