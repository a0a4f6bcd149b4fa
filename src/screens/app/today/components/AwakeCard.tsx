import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { recentSleep } from '@/lib/sleep/sessions';
import { formatElapsed, formatGap } from '@/lib/time/elapsed';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { connectSleep } from '@/services/sleep/sleep.service';
import { useApp, useSetting, useStatus } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';

const NO_SLEEP_HINTS = {
  android: 'Health Connect has none from the last day',
  ios: 'In Health, check that Awhile may read Sleep',
};

export function AwakeCard() {
  if (!useSetting('healthEnabled')) return null;
  return (
    <RowGroup>
      <AwakeRow />
    </RowGroup>
  );
}

function AwakeRow() {
  const app = useApp();
  const attempt = useAttempt();
  const now = useNow();
  const obstacle = useStatus('sleepObstacle');
  const sleep = recentSleep(useStatus('lastSleep'), now);

  if (obstacle === 'noPermission') {
    return (
      <Row
        chip="moon-star"
        title="Connect sleep"
        detail="To see how long you’ve been awake"
        onPress={() => attempt(() => connectSleep(app), { failure: 'Sleep couldn’t be connected' })}
      />
    );
  }
  if (obstacle === 'unavailable') {
    return (
      <Row
        chip="moon-star"
        title="Sleep isn’t available"
        detail="Install or update your phone’s health app"
      />
    );
  }
  if (!sleep) {
    return (
      <Row chip="moon-star" title="No recent sleep" detail={NO_SLEEP_HINTS[app.device.platform]} />
    );
  }

  return (
    <Row
      chip="sun"
      title={`Awake for ${formatElapsed(sleep.end, now)}`}
      detail={`Slept ${formatGap(sleep.start, sleep.end)}`}
    />
  );
}
