import Trash from 'lucide-react-native/icons/trash';
import { useState } from 'react';
import { useForm } from 'react-hook-form';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { pageLabel } from '@/lib/books/bookText';
import { amountLabel } from '@/lib/logs/amountText';
import { PhotoField } from '@/screens/app/photos/components/PhotoField';
import { PlaceField } from '@/screens/app/places/components/PlaceField';
import { Deleted } from '@/screens/shared/components/Deleted';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
import { useSubmit } from '@/screens/shared/hooks/useSubmit';
import { findReading } from '@/services/books/reading.service';
import {
  findItemOf,
  getLogDraft,
  newLogDraft,
  saveLogDraft,
} from '@/services/logs/logDraft.service';
import { useApp } from '@/stores/useApp';
import { useRead } from '@/stores/useRead';
import type { Item } from '@/types/item.types';
import type { LogTarget } from '@/types/log.types';
import type { ScreenProps } from '@/types/navigation.types';
import { ListChoice } from './components/ListChoice';
import { OptionalScale } from './components/OptionalScale';
import { TimesCard } from './components/TimesCard';

export function LogEditorScreen({ route }: ScreenProps<'LogEditor'>) {
  const item = useRead(findItemOf, route.params);
  return item ? <LogEditor item={item} target={route.params} /> : <Deleted />;
}

function LogEditor({ item, target }: { item: Item; target: LogTarget }) {
  const app = useApp();
  const openItem = useOpenItem();
  const { remove } = useLogActions();
  const [defaultValues] = useState(() =>
    target.kind === 'saved' ? getLogDraft(app, target.logId) : newLogDraft(app, item.id, target.at),
  );
  const form = useForm({ defaultValues });
  const { control } = form;
  const { isDirty } = form.formState;
  const leave = useLeaveGuard(isDirty);
  const { logId, unit } = defaultValues;
  const reading = useRead(findReading, item.id);

  const save = useSubmit(form, (draft) => {
    saveLogDraft(app, draft);
    leave();
  });

  return (
    <Page title={logId ? 'Edit log' : 'Add a log'} footer={<Button label="Save" onPress={save} />}>
      <RowGroup>
        <Row
          chip={item.icon}
          title={item.name}
          detail="Details and settings"
          onPress={() => openItem(item)}
        />
      </RowGroup>
      <TimesCard control={control} isDuration={item.kind === 'duration'} />
      {item.kind === 'list' && <ListChoice control={control} />}
      <Card>
        {reading === null ? (
          <TextField
            control={control}
            name="amount"
            label={amountLabel(unit)}
            inputMode="decimal"
          />
        ) : (
          <TextField control={control} name="page" label={pageLabel(reading)} inputMode="numeric" />
        )}
        <TextField control={control} name="note" multiline label="Note" />
        <OptionalScale control={control} />
        <PhotoField control={control} name="photos" />
      </Card>
      <PlaceField control={control} />
      {logId && (
        <Button variant="danger-soft" icon={Trash} label="Delete" onPress={() => remove(logId)} />
      )}
    </Page>
  );
}
