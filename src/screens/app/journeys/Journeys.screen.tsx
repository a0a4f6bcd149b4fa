import Plus from 'lucide-react-native/icons/plus';
import Route from 'lucide-react-native/icons/route';
import { Button } from '@/components/Button';
import { EmptyState } from '@/components/EmptyState';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { ProOnly } from '@/screens/app/pro/components/ProOnly';
import { listJourneys } from '@/services/journeys/journey.service';
import { useRead } from '@/stores/useRead';
import type { Journey } from '@/types/journey.types';
import type { ScreenProps } from '@/types/navigation.types';
import { JourneySheet } from './components/Journey.sheet';
import { useCheckInText } from './hooks/useCheckInText';

export function JourneysScreen({ navigation }: ScreenProps<'Journeys'>) {
  const editor = useSheet();
  const describeCheckIn = useCheckInText();
  const journeys = useRead(listJourneys);

  const open = (journeyId: string) => navigation.navigate('Journey', { journeyId });
  const start = {
    label: 'Start a journey',
    onPress: editor.open,
  };
  const rowsOf = (status: Journey['status']) =>
    journeys
      .filter((journey) => journey.status === status)
      .map((journey) => (
        <Row
          key={journey.id}
          chip={Route}
          title={journey.title}
          detail={describeCheckIn(journey)}
          onPress={() => open(journey.id)}
        />
      ));

  return (
    <Page title="Journeys">
      <ProOnly feature="journeys" icon={Route}>
        <RowGroup caption="Under way">{rowsOf('active')}</RowGroup>
        <RowGroup caption="Past">{rowsOf('closed')}</RowGroup>
        {journeys.length > 0 ? (
          <Button icon={Plus} {...start} />
        ) : (
          <EmptyState
            icon={Route}
            title="No journeys yet"
            message="Follow a rash, a cold or a sore knee over days, and see how it changes."
            action={start}
          />
        )}
      </ProOnly>
      <SheetModal {...editor}>
        <JourneySheet onSaved={open} />
      </SheetModal>
    </Page>
  );
}
