import { type ComponentType, useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import type { IconSource } from '@/components/Icon';
import { Sheet } from '@/components/overlays/Sheet';
import { useCloseSheet } from '@/components/overlays/sheetContext';
import { SheetModal, useSheet } from '@/components/overlays/SheetModal';
import { Row } from '@/components/Row';
import { useRoutineQuestions } from '@/screens/app/routines/hooks/useRoutineQuestions';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { getItemDraft, saveItemDraft } from '@/services/items/itemDraft.service';
import { useApp } from '@/stores/useApp';
import type { ItemForm } from './ItemFields';

export interface ItemSetting {
  icon: IconSource;
  title: string;
  value: string;
  Fields: ComponentType<ItemForm>;
}

export function SettingRow({ icon, value, ...sheet }: ItemSetting & { itemId: string }) {
  const editor = useSheet();
  return (
    <>
      <Row icon={icon} title={sheet.title} detail={value} onPress={editor.open} />
      <SheetModal {...editor}>
        <SettingSheet {...sheet} />
      </SheetModal>
    </>
  );
}

function SettingSheet({
  itemId,
  title,
  Fields,
}: Pick<ItemSetting, 'title' | 'Fields'> & { itemId: string }) {
  const app = useApp();
  const close = useCloseSheet();
  const { askMembers } = useRoutineQuestions();
  const [defaultValues] = useState(() => getItemDraft(app, itemId));
  const form = useForm({ defaultValues });
  const { isDirty } = form.formState;

  const save = useSubmit(form, (draft) => {
    saveItemDraft(app, draft);
    close();
    return askMembers(itemId);
  });

  return (
    <Sheet title={title} detail={defaultValues.name} hasChanges={isDirty}>
      <Fields control={form.control} />
      <Button label="Save" onPress={save} />
    </Sheet>
  );
}
