import { Banner } from '@/components/Banner';
import { formatWeekdayDate } from '@/lib/time/dateText';
import { dayOf } from '@/lib/time/day';
import { resumeAllReminders } from '@/services/reminders/putOff.service';
import { useApp, useSetting } from '@/stores/useApp';
import { useClock, useCurrentDay } from '@/stores/useClock';

export function PausedBanner() {
  const app = useApp();
  const today = useCurrentDay();
  const until = useSetting('remindersPausedUntil');
  const isOver = useClock((now) => now >= (until ?? now));
  if (until === null || isOver) return null;

  return (
    <Banner
      title="Reminders are paused"
      message={`Until ${formatWeekdayDate(dayOf(until, 0), today)}`}
      action={{ label: 'Resume', onPress: () => resumeAllReminders(app) }}
    />
  );
}
