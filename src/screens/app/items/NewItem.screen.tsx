import { Button } from '@/components/Button';
import { Page } from '@/layouts/Page.layout';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { newItemDraft, saveItemDraft } from '@/services/items/itemDraft.service';
import { useApp } from '@/stores/useApp';
import type { ScreenProps } from '@/types/navigation.types';
import { ItemFields } from './components/ItemFields';

export function NewItemScreen({ route }: ScreenProps<'NewItem'>) {
  const { kind, name } = route.params;
  const app = useApp();
  const goToToday = useGoToToday();
  const form = useDraft(() => newItemDraft(kind, name));
  const leave = useLeaveGuard(form.isDirty);

  const save = () =>
    form.submit((draft) => {
      saveItemDraft(app, draft);
      leave(() => goToToday(draft.name));
    });

  return (
    <Page
      title={`New ${ITEM_KINDS[kind].label.toLowerCase()}`}
      footer={<Button label="Save" onPress={save} />}
    >
      <ItemFields form={form} />
    </Page>
  );
}
