import { useNavigation } from '@react-navigation/native';
import { Button } from '@/components/Button';
import { Section } from '@/components/Section';
import { LogRow } from '@/screens/shared/components/LogRow';
import { listEntries } from '@/services/timeline/timeline.service';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';

const SHOWN = 3;

export function RecentLogs({ item }: { item: Item }) {
  const navigation = useNavigation();
  const filter = { itemId: item.id };
  const entries = useRead(listEntries, filter, SHOWN + 1);
  if (entries.length === 0) return null;

  return (
    <Section caption="Recent logs">
      {entries.slice(0, SHOWN).map((entry) => (
        <LogRow showsDate key={entry.id} entry={entry} />
      ))}
      {entries.length > SHOWN && (
        <Button
          variant="ghost"
          label="See all logs"
          onPress={() => navigation.navigate('Logs', { title: item.name, filter })}
        />
      )}
    </Section>
  );
}
