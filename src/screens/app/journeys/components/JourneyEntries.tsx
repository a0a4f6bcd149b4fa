import { useNavigation } from '@react-navigation/native';
import { LineCard } from '@/components/charts/LineCard';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Hint } from '@/components/Text';
import { average } from '@/lib/collections';
import { PhotoStrip } from '@/screens/app/photos/components/PhotoStrip';
import { listJourneyEntries } from '@/services/journeys/journey.service';
import { useMomentFormat } from '@/stores/useClock';
import { useRead } from '@/stores/useRead';

export function JourneyEntries({ journeyId }: { journeyId: string }) {
  const navigation = useNavigation();
  const formatWhen = useMomentFormat();
  const entries = useRead(listJourneyEntries, journeyId);
  const [first, last] = [entries[0], entries.at(-1)];
  if (!first || !last) return <Hint>Add the first entry, and the chart begins.</Hint>;

  const photos = entries.flatMap(({ at, photos: own }) =>
    own.map(({ uri }) => ({ uri, name: `photo of ${formatWhen(at)}`, caption: formatWhen(at) })),
  );

  const mean = average(entries.map(({ severity }) => severity));

  return (
    <>
      <LineCard
        title="Severity"
        detail="From 1 to 10"
        figure={{ label: 'Latest', value: `${last.severity}/10` }}
        describe={({ at, value }) => ({ label: formatWhen(at), value: `${value}/10` })}
        axisLabels={[...new Set([first.at, last.at])].map(formatWhen)}
        points={entries.map(({ at, severity }) => ({ at, value: severity }))}
        max={10}
        reference={{ label: `the average, ${mean.toFixed(1)}`, value: mean }}
      />
      <PhotoStrip photos={photos} />
      <RowGroup caption="Entries">
        {[...entries].reverse().map(({ entryId, at, severity, note }) => (
          <Row
            key={entryId}
            title={`${severity}/10 · ${formatWhen(at)}`}
            detail={note}
            onPress={() => navigation.navigate('JourneyEntry', { journeyId, entryId })}
          />
        ))}
      </RowGroup>
    </>
  );
}
