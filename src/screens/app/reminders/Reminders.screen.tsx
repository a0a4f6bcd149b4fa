import Bell from 'lucide-react-native/icons/bell';
import BellOff from 'lucide-react-native/icons/bell-off';
import Route from 'lucide-react-native/icons/route';
import { EmptyState } from '@/components/EmptyState';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { Page } from '@/layouts/Page.layout';
import { MAX_PENDING } from '@/lib/reminders/alerts';
import { sortByNextTime } from '@/lib/reminders/reminderState';
import { useCheckInText } from '@/screens/app/journeys/hooks/useCheckInText';
import { FollowUpBanner } from '@/screens/app/today/components/FollowUpBanner';
import { listJourneys } from '@/services/journeys/journey.service';
import { getAlerts } from '@/services/reminders/alertSync.service';
import { listReminders } from '@/services/reminders/reminderFacts.service';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { JourneyActivity } from '@/types/journey.types';
import type { ScreenProps } from '@/types/navigation.types';
import { AddReminder } from './components/AddReminder';
import { BlockedBanner } from './components/BlockedBanner';
import { DeliveryRows } from './components/DeliveryRows';
import { PauseAllSheet } from './components/PauseAll.sheet';
import { PausedBanner } from './components/PausedBanner';
import { ReminderRow } from './components/ReminderRow';

export function RemindersScreen({ navigation }: ScreenProps<'Reminders'>) {
  const reminders = sortByNextTime(useRead(listReminders), useNow());
  const journeys = useRead(listJourneys).filter(({ status }) => status === 'active');
  const describeCheckIn = useCheckInText();
  const { leftOut } = useRead(getAlerts);

  const drawCheckIn = (journey: JourneyActivity) => (
    <Row
      key={journey.id}
      chip={Route}
      title={journey.title}
      detail={describeCheckIn(journey)}
      onPress={() => navigation.navigate('Journey', { journeyId: journey.id })}
    />
  );

  return (
    <Page title="Reminders" scrolls={false} footer={<AddReminder />}>
      <RowList
        header={
          <>
            <BlockedBanner />
            <FollowUpBanner />
            <PausedBanner />
            {leftOut > 0 && (
              <Hint>{`Your phone holds ${MAX_PENDING} alerts. The last ${leftOut} here are set as their time comes nearer, when Awhile runs.`}</Hint>
            )}
          </>
        }
        groups={[
          {
            rows: reminders.map((reminder) => (
              <ReminderRow key={reminder.id} isNamed reminder={reminder} />
            )),
          },
          { caption: 'Check-ins', rows: journeys.map(drawCheckIn) },
        ]}
        footer={
          <>
            {reminders.length + journeys.length > 0 ? (
              <PauseAllRow />
            ) : (
              <EmptyState
                icon={Bell}
                title="No reminders yet"
                message="Get a nudge when it has been a while since you logged something."
              />
            )}
            <DeliveryRows />
          </>
        }
      />
    </Page>
  );
}

function PauseAllRow() {
  const pausing = useSheet();
  return (
    <>
      <RowGroup>
        <Row
          icon={BellOff}
          title="Pause all until…"
          detail="For a holiday"
          onPress={pausing.open}
        />
      </RowGroup>
      <SheetModal {...pausing}>
        <PauseAllSheet />
      </SheetModal>
    </>
  );
}
