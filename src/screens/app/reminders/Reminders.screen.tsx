import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bell from 'lucide-react-native/icons/bell';
import Send from 'lucide-react-native/icons/send';
import { EmptyState } from '@/components/EmptyState';
import { useToasts } from '@/components/overlays/useToasts';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { sortByNextTime } from '@/lib/reminders/reminderTimes';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { NOTICE_DELAY_SECONDS, sendTestAlert } from '@/services/reminders/notice.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { useApp } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { BlockedBanner } from './components/BlockedBanner';
import { ReminderRow } from './components/ReminderRow';

const ADVICE = {
  android:
    'Battery savers can hold reminders back. Set Awhile’s battery use to Unrestricted, and don’t force stop it.',
  ios: 'A Focus or the Scheduled Summary can hold reminders back. Allow Awhile in both. Low Power Mode does no harm.',
};

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const app = useApp();
  const toasts = useToasts();
  const attempt = useAttempt();
  const reminders = sortByNextTime(useRead(listReminders), useNow());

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
    <Page title="Reminders">
      <BlockedBanner />
      <RowGroup>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} isNamed reminder={reminder} />
        ))}
      </RowGroup>
      {reminders.length === 0 && (
        <EmptyState
          icon={Bell}
          title="No reminders yet"
          message="Open an item or a group to add one."
          action={{ label: 'Open My items', onPress: () => navigation.navigate('MyItems') }}
        />
      )}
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
    </Page>
  );
}
