import { useNavigation } from '@react-navigation/native';
import ChartColumn from 'lucide-react-native/icons/chart-column';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button, IconButton } from '@/components/Button';
import { Page } from '@/layouts/Page.layout';
import { useProGate } from '@/screens/app/pro/hooks/useProGate';
import { RemindersSection } from '@/screens/app/reminders/components/RemindersSection';
import { useRoutineQuestions } from '@/screens/app/routines/hooks/useRoutineQuestions';
import { SummaryCard } from '@/screens/app/stats/components/SummaryCard';
import { Deleted } from '@/screens/shared/components/Deleted';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { findItem } from '@/services/items/item.service';
import { getItemDraft, saveItemDraft } from '@/services/items/itemDraft.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import type { ScreenProps } from '@/types/navigation.types';
import { DeleteItemButton } from './components/DeleteItemButton';
import { ItemFields } from './components/ItemFields';
import { ItemSwitches } from './components/ItemSwitches';
import { LogButtons } from './components/LogButtons';
import { RecentLogs } from './components/RecentLogs';

export function ItemDetailScreen({ route }: ScreenProps<'ItemDetail'>) {
  const item = useRead(findItem, route.params.itemId);
  return item ? <ItemPage item={item} /> : <Deleted />;
}

function ItemPage({ item }: { item: Item }) {
  const app = useApp();
  const navigation = useNavigation();
  const { askMembers } = useRoutineQuestions();
  const withPro = useProGate();
  const [defaultValues] = useState(() => getItemDraft(app, item.id));
  const form = useForm({ defaultValues });
  const { control } = form;
  const { isDirty } = form.formState;
  useLeaveGuard(isDirty);

  const openStats = () => withPro('stats', () => navigation.navigate('Stats', { itemId: item.id }));
  const save = useSubmit(form, (draft) => {
    saveItemDraft(app, draft);
    form.reset(getItemDraft(app, item.id));
    void askMembers(item.id);
  });

  return (
    <Page
      title={item.name}
      headerAction={<IconButton icon={ChartColumn} label="Stats" onPress={openStats} />}
      footer={isDirty && <Button label="Save" onPress={save} />}
    >
      <SummaryCard itemId={item.id}>
        <LogButtons item={item} />
      </SummaryCard>
      <RemindersSection itemId={item.id} groupId={null} />
      <ItemFields control={control} />
      <ItemSwitches item={item} />
      <RecentLogs item={item} />
      <DeleteItemButton item={item} />
    </Page>
  );
}
