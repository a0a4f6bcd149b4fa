import { LineCard } from '@/components/charts/LineCard';
import { Hint } from '@/components/Text';
import { average } from '@/lib/collections';
import { PhotoStrip } from '@/screens/app/photos/components/PhotoStrip';
import type { EntryDraft } from '@/services/journeys/journey.service';
import { useMomentFormat } from '@/stores/useClock';

export function JourneyCourse({ entries }: { entries: EntryDraft[] }) {
  const formatWhen = useMomentFormat();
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
        axisLabels={[...new Set([first.at, last.at])].map((at) => formatWhen(at))}
        points={entries.map(({ at, severity }) => ({ at, value: severity }))}
        max={10}
        reference={{ label: `the average, ${mean.toFixed(1)}`, value: mean }}
      />
      <PhotoStrip photos={photos} />
    </>
  );
}
