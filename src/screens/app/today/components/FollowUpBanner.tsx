import { Banner } from '@/components/Banner';
import { useApp, useStatus } from '@/stores/useApp';
import type { FollowUp } from '@/types/app.types';

const FAILURES: Record<FollowUp, string> = {
  reminders: 'Reminders couldn’t be updated',
  widgets: 'The widget couldn’t be updated',
  photos: 'A deleted photo couldn’t be removed',
};

export function FollowUpBanner() {
  const app = useApp();
  const [failed] = useStatus('failedFollowUps');
  if (!failed) return null;

  return (
    <Banner
      title={FAILURES[failed]}
      message={
        failed === 'reminders'
          ? 'Some may not ring until this works. Your logs are saved.'
          : 'Your logs are saved.'
      }
      action={{ label: 'Retry', onPress: app.requestFollowUps }}
    />
  );
}
