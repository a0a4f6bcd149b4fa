import { checkInSchedule } from '@/lib/journeys/checkIn';
import { PAUSES } from '@/lib/reminders/reminderText';
import { firstAlertAt } from '@/lib/reminders/rounds';
import { useSetting } from '@/stores/useApp';
import { useMomentFormat, useNow } from '@/stores/useClock';
import type { JourneyActivity } from '@/types/journey.types';

/** Gives the words for when a journey's next check-in is. */
export function useCheckInText() {
  const now = useNow();
  const formatWhen = useMomentFormat();
  const isPro = useSetting('isPro');
  const pausedUntil = useSetting('remindersPausedUntil');

  return (journey: JourneyActivity): string => {
    if (journey.status === 'closed') return 'Closed';
    if (!isPro) return PAUSES.plan;
    const at = firstAlertAt(checkInSchedule(journey, pausedUntil));
    return at > now ? `Next check-in ${formatWhen(at)}` : 'Time for a check-in';
  };
}
