import Ruler from 'lucide-react-native/icons/ruler';
import { useDeferredValue, useState } from 'react';
import { IconButton } from '@/components/Button';
import { Chip } from '@/components/Chip';
import { useIsCramped } from '@/components/useIsCramped';
import { Page } from '@/layouts/Page.layout';
import { LogList } from '@/screens/shared/components/LogList';
import type { LogFilter } from '@/types/log.types';
import { FindBar } from './components/FindBar';
import { MeasureBar } from './components/MeasureBar';
import { NoLogs } from './components/NoLogs';
import { SwipeableLogRow } from './components/SwipeableLogRow';
import { useMeasure } from './hooks/useMeasure';

export function TimelineScreen() {
  const [filter, setFilter] = useState<LogFilter>({});
  // Typing stays ahead of a search through years of notes.
  const listFilter = useDeferredValue(filter);
  const [swipedId, setSwipedId] = useState<string | null>(null);
  const measure = useMeasure();
  const MeasureButton = useIsCramped() ? IconButton : Chip;

  return (
    <Page
      title="Timeline"
      scrolls={false}
      headerAction={<MeasureButton icon={Ruler} label="Measure" onPress={measure.toggle} />}
    >
      <FindBar filter={filter} onChange={setFilter} />
      <LogList
        key={JSON.stringify(listFilter)}
        filter={listFilter}
        empty={<NoLogs filter={listFilter} onClear={() => setFilter({})} />}
        renderRow={(entry) => (
          <SwipeableLogRow
            entry={entry}
            swipedId={swipedId}
            setSwipedId={setSwipedId}
            isSelected={measure.selected.some(({ id }) => id === entry.id)}
            onPress={() => measure.select(entry.id)}
          />
        )}
      />
      {measure.isOn && <MeasureBar selected={measure.selected} onClose={measure.toggle} />}
    </Page>
  );
}
