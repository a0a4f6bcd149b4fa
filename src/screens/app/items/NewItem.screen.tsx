import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Page } from '@/layouts/Page.layout';
import { ITEM_KINDS } from '@/lib/items/itemKinds';
import { useGoToToday } from '@/screens/shared/hooks/useGoToToday';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { newItemDraft, saveItemDraft } from '@/services/items/itemDraft.service';
import { useApp } from '@/stores/useApp';
import type { ScreenProps } from '@/types/navigation.types';
import { NewItemFields } from './components/ItemFields';

export function NewItemScreen({ route }: ScreenProps<'NewItem'>) {
  const { kind, name } = route.params;
  const app = useApp();
  const goToToday = useGoToToday();
  const [defaultValues] = useState(() => newItemDraft(kind, name));
  const form = useForm({ defaultValues });
  const { control } = form;
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);

  const save = useSubmit(form, (draft) => {
    saveItemDraft(app, draft);
    leave(() => goToToday(draft.name));
  });

  return (
    <Page
      title={`New ${ITEM_KINDS[kind].label.toLowerCase()}`}
      footer={<Button label="Save" onPress={save} />}
    >
      <NewItemFields control={control} />
    </Page>
  );
}
