import ChartColumn from 'lucide-react-native/icons/chart-column';
import { EmptyState } from '@/components/EmptyState';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { ProOnly } from '@/screens/app/pro/components/ProOnly';
import { ItemPickerSheet } from '@/screens/shared/components/ItemPicker.sheet';
import { ItemTint } from '@/screens/shared/components/ItemTint';
import { findItem } from '@/services/items/item.service';
import { listEntries } from '@/services/timeline/timeline.service';
import { useRead } from '@/stores/useRead';
import type { ScreenProps } from '@/types/navigation.types';
import { ItemCharts } from './components/ItemCharts';
import { SummaryCard } from './components/SummaryCard';

export function StatsScreen({ route, navigation }: ScreenProps<'Stats'>) {
  const picker = useSheet();
  const [latestLog] = useRead(listEntries, {}, 1);
  const subject = route.params ?? latestLog;
  const item = useRead(findItem, subject ? subject.itemId : null);

  return (
    <Page title="Stats">
      <ProOnly feature="stats" icon={ChartColumn}>
        {item ? (
          <>
            <RowGroup>
              <Row
                chip={item.icon}
                title={item.name}
                detail="Choose another item"
                onPress={picker.open}
              />
            </RowGroup>
            <ItemTint item={item}>
              <SummaryCard showsStreak itemId={item.id} />
              <ItemCharts key={item.id} item={item} />
            </ItemTint>
          </>
        ) : (
          <EmptyState
            icon={ChartColumn}
            title="Nothing to count yet"
            message="Log a few things, and their patterns show here."
            action={{ label: 'Log something', onPress: () => navigation.navigate('QuickLog') }}
          />
        )}
      </ProOnly>
      <SheetModal {...picker}>
        <ItemPickerSheet
          title="Stats for"
          onPick={({ id }) => navigation.setParams({ itemId: id })}
        />
      </SheetModal>
    </Page>
  );
}
