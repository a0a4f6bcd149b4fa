import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Headline } from '@/components/Figures';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Page } from '@/layouts/Page.layout';
import { dayOf } from '@/lib/time/day';
import { ProOnly } from '@/screens/app/pro/components/ProOnly';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { Deleted } from '@/screens/shared/components/Deleted';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import {
  closeJourney,
  listJourneys,
  removeJourney,
  reopenJourney,
} from '@/services/journeys/journey.service';
import { useApp } from '@/stores/useApp';
import { useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { JourneySheet } from './components/Journey.sheet';
import { JourneyEntries } from './components/JourneyEntries';
import { useCheckInText } from './hooks/useCheckInText';

export function JourneyScreen({ route, navigation }: ScreenProps<'Journey'>) {
  const { journeyId } = route.params;
  const app = useApp();
  const editor = useSheet();
  const attempt = useAttempt();
  const now = useNow();
  const describeCheckIn = useCheckInText();
  const journey = useRead(listJourneys).find(({ id }) => id === journeyId);
  if (!journey) return <Deleted />;

  const isActive = journey.status === 'active';
  const switchStatus = isActive ? closeJourney : reopenJourney;

  return (
    <Page title={journey.title}>
      <ProOnly feature="journeys" icon={Route}>
        <Card>
          <Headline
            label={describeCheckIn(journey)}
            value={
              isActive
                ? `Day ${dayOf(now, 0) - dayOf(journey.startedAt, 0) + 1}`
                : 'No more check-ins'
            }
          />
          {isActive && (
            <Button
              icon={Plus}
              label="Add an entry"
              onPress={() => navigation.navigate('JourneyEntry', { journeyId })}
            />
          )}
        </Card>
        <JourneyEntries journeyId={journeyId} />
        <ButtonRow>
          <Button variant="secondary" label="Edit journey" onPress={editor.open} />
          <Button
            variant="secondary"
            label={isActive ? 'Close journey' : 'Reopen journey'}
            onPress={() => attempt(() => switchStatus(app, journeyId))}
          />
        </ButtonRow>
        <DeleteButton
          label="Delete journey"
          name={journey.title}
          consequence="Its entries and photos go with it. To keep them, close it instead."
          onDelete={() => removeJourney(app, journeyId)}
        />
      </ProOnly>
      <SheetModal {...editor}>
        <JourneySheet journey={journey} />
      </SheetModal>
    </Page>
  );
}
