import { Banner } from '@/components/Banner';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { fixReminderBlock } from '@/services/reminders/reminderAccess.service';
import { useApp, useStatus } from '@/stores/useApp';
import type { ReminderBlock } from '@/types/scheduler.types';

export const BLOCKS: Record<ReminderBlock, { title: string; message: string }> = {
  notifications: { title: 'Reminders are blocked', message: 'Notifications are off for Awhile.' },
  channel: { title: 'Reminders are blocked', message: 'A notification category is switched off.' },
  exactAlarms: {
    title: 'Reminders may be late',
    message: '“Alarms & reminders” is off for Awhile.',
  },
};

export function BlockedBanner() {
  const app = useApp();
  const attempt = useAttempt();
  const block = useStatus('reminderBlock');
  if (!block) return null;

  const fix = () =>
    attempt(() => fixReminderBlock(app, block), { failure: 'Your phone’s settings didn’t open' });
  return <Banner {...BLOCKS[block]} action={{ label: 'Fix', onPress: fix }} />;
}
