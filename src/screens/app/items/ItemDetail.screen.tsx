import ChartColumn from 'lucide-react-native/icons/chart-column';
import { IconButton } from '@/components/Button';
import { Page } from '@/layouts/Page.layout';
import { RemindersSection } from '@/screens/app/reminders/components/RemindersSection';
import { RecentDaysChart } from '@/screens/app/stats/components/ItemCharts';
import { SummaryCard } from '@/screens/app/stats/components/SummaryCard';
import { Deleted } from '@/screens/shared/components/Deleted';
import { ItemTint } from '@/screens/shared/components/ItemTint';
import { useProGate } from '@/screens/shared/hooks/useProGate';
import { findItem } from '@/services/items/item.service';
import { isDailyHabit } from '@/services/stats/stats.service';
import { useSetting } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import type { ScreenProps } from '@/types/navigation.types';
import { DeleteItemButton } from './components/DeleteItemButton';
import { ItemHead } from './components/ItemHead';
import { ItemSettings } from './components/ItemSettings';
import { ItemSwitches } from './components/ItemSwitches';
import { RecentLogs } from './components/RecentLogs';

export function ItemDetailScreen({ route, navigation }: ScreenProps<'ItemDetail'>) {
  const { itemId } = route.params;
  const withPro = useProGate();
  const item = useRead(findItem, itemId);
  if (!item) return <Deleted />;

  const openStats = () => withPro('stats', () => navigation.navigate('Stats', { itemId }));

  return (
    <Page
      title={item.name}
      headerAction={<IconButton icon={ChartColumn} label="Stats" onPress={openStats} />}
    >
      {item.kind !== 'book' && <Overview item={item} />}
      <ItemSettings item={item} />
      <ItemSwitches item={item} />
      <DeleteItemButton item={item} />
    </Page>
  );
}

/** A book has these on a screen of its own. */
function Overview({ item }: { item: Item }) {
  const isPro = useSetting('isPro');
  const isHabit = useRead(isDailyHabit, item);
  return (
    <>
      <ItemTint item={item}>
        <ItemHead item={item} />
        <SummaryCard itemId={item.id} showsStreak={isHabit} />
        {isPro && <RecentDaysChart item={item} />}
      </ItemTint>
      <RecentLogs item={item} />
      <RemindersSection itemId={item.id} groupId={null} />
    </>
  );
}
