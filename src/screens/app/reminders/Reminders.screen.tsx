import BatteryLow from 'lucide-react-native/icons/battery-low';
import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Route from 'lucide-react-native/icons/route';
import Send from 'lucide-react-native/icons/send';
import { EmptyState } from '@/components/EmptyState';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { useToasts } from '@/components/overlays/useToasts';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { MAX_PENDING } from '@/lib/reminders/alerts';
import { sortByNextTime } from '@/lib/reminders/reminderState';
import { useCheckInText } from '@/screens/app/journeys/hooks/useCheckInText';
import { FollowUpBanner } from '@/screens/app/today/components/FollowUpBanner';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import { listJourneys } from '@/services/journeys/journey.service';
import { getAlerts } from '@/services/reminders/alertSync.service';
import { NOTICE_DELAY_SECONDS, sendTestAlert } from '@/services/reminders/notice.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { useApp } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { AddReminder } from './components/AddReminder';
import { BlockedBanner } from './components/BlockedBanner';
import { PauseAllSheet } from './components/PauseAll.sheet';
import { PausedBanner } from './components/PausedBanner';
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
  const journeys = useRead(listJourneys).filter(({ status }) => status === 'active');
  const describeCheckIn = useCheckInText();
  const { leftOut } = useRead(getAlerts);
  const pausing = useSheet();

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
    <Page title="Reminders" footer={<AddReminder />}>
      <BlockedBanner />
      <FollowUpBanner />
      <PausedBanner />
      <RowGroup>
        {reminders.map((reminder) => (
          <ReminderRow key={reminder.id} isNamed reminder={reminder} />
        ))}
      </RowGroup>
      {leftOut > 0 && (
        <Hint>{`Your phone holds ${MAX_PENDING} alerts. The last ${leftOut} here are set as their time comes nearer, when Awhile runs.`}</Hint>
      )}
      <RowGroup caption="Check-ins">
        {journeys.map((journey) => (
          <Row
            key={journey.id}
            chip={Route}
            title={journey.title}
            detail={describeCheckIn(journey)}
            onPress={() => navigation.navigate('Journey', { journeyId: journey.id })}
          />
        ))}
      </RowGroup>
      {reminders.length + journeys.length === 0 ? (
        <EmptyState
          icon={Bell}
          title="No reminders yet"
          message="Get a nudge when it has been a while since you logged something."
        />
      ) : (
        <RowGroup>
          <Row
            icon={BellOff}
            title="Pause all until…"
            detail="For a holiday"
            onPress={pausing.open}
          />
        </RowGroup>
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
      <SheetModal {...pausing}>
        <PauseAllSheet />
      </SheetModal>
    </Page>
  );
}
