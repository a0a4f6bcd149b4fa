import BatteryLow from 'lucide-react-native/icons/battery-low';
import Send from 'lucide-react-native/icons/send';
import { useToasts } from '@/components/overlays/useToasts';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { NOTICE_DELAY_SECONDS, sendTestAlert } from '@/services/reminders/notice.service';
import { useApp } from '@/stores/useApp';

const ADVICE = {
  android:
    'Battery savers can hold reminders back. Set Awhile’s battery use to Unrestricted, and don’t force stop it.',
  ios: 'A Focus or the Scheduled Summary can hold reminders back. Allow Awhile in both. Low Power Mode does no harm.',
};

export function DeliveryRows() {
  const app = useApp();
  const toasts = useToasts();
  const attempt = useAttempt();

  async function sendTest() {
    const isBlocked = (await sendTestAlert(app)) === 'blocked';
    toasts.show({
      isError: isBlocked,
      title: isBlocked
        ? 'Your phone may hold the test back'
        : `It arrives in ${NOTICE_DELAY_SECONDS} seconds`,
    });
  }

  return (
    <RowGroup caption="Make sure they arrive">
      <Row
        icon={Send}
        title="Send a test"
        onPress={() => attempt(sendTest, { failure: 'The test wasn’t sent' })}
      />
      <Row
        icon={BatteryLow}
        title="If they come late"
        detail={ADVICE[app.device.platform]}
        onPress={app.device.openAppSettings}
      />
    </RowGroup>
  );
}
