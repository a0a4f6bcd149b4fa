import { useNavigation } from '@react-navigation/native';
import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { Button, ButtonRow } from '@/components/Button';
import { Card } from '@/components/Card';
import { Headline } from '@/components/Figures';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowList } from '@/components/RowList';
import { Page } from '@/layouts/Page.layout';
import { dayOf } from '@/lib/time/day';
import { ProOnly } from '@/screens/app/pro/components/ProOnly';
import { DeleteButton } from '@/screens/shared/components/DeleteButton';
import { Deleted } from '@/screens/shared/components/Deleted';
import { useAttempt } from '@/screens/shared/hooks/useAttempt';
import {
  closeJourney,
  type EntryDraft,
  listJourneyEntries,
  listJourneys,
  removeJourney,
  reopenJourney,
} from '@/services/journeys/journey.service';
import { useApp } from '@/stores/useApp';
import { useMomentFormat, useNow } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { JourneySheet } from './components/Journey.sheet';
import { JourneyCourse } from './components/JourneyCourse';
import { useCheckInText } from './hooks/useCheckInText';

export function JourneyScreen({ route, navigation }: ScreenProps<'Journey'>) {
  const { journeyId } = route.params;
  const app = useApp();
  const editor = useSheet();
  const attempt = useAttempt();
  const now = useNow();
  const describeCheckIn = useCheckInText();
  const journey = useRead(listJourneys).find(({ id }) => id === journeyId);
  const entries = useRead(listJourneyEntries, journeyId);
  if (!journey) return <Deleted />;

  const isActive = journey.status === 'active';
  const switchStatus = isActive ? closeJourney : reopenJourney;

  const drawEntry = (entry: EntryDraft) => <EntryRow key={entry.entryId} {...entry} />;

  return (
    <Page title={journey.title} scrolls={false}>
      <ProOnly feature="journeys" icon={Route}>
        <RowList
          groups={[{ caption: 'Entries', rows: entries.map(drawEntry).reverse() }]}
          header={
            <>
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
              <JourneyCourse entries={entries} />
              <ButtonRow>
                <Button variant="secondary" label="Edit journey" onPress={editor.open} />
                <Button
                  variant="secondary"
                  label={isActive ? 'Close journey' : 'Reopen journey'}
                  onPress={() => attempt(() => switchStatus(app, journeyId))}
                />
              </ButtonRow>
            </>
          }
          footer={
            <DeleteButton
              label="Delete journey"
              name={journey.title}
              consequence="Its entries and photos go with it. To keep them, close it instead."
              onDelete={() => removeJourney(app, journeyId)}
            />
          }
        />
      </ProOnly>
      <SheetModal {...editor}>
        <JourneySheet journey={journey} />
      </SheetModal>
    </Page>
  );
}

function EntryRow({ journeyId, entryId, at, severity, note }: EntryDraft) {
  const navigation = useNavigation();
  const formatWhen = useMomentFormat();
  return (
    <Row
      title={`${severity}/10 · ${formatWhen(at)}`}
      detail={note}
      onPress={() => navigation.navigate('JourneyEntry', { journeyId, entryId })}
    />
  );
}
