import Trash from 'lucide-react-native/icons/trash';
import { Button } from '@/components/Button';
import { Card } from '@/components/Card';
import { TextField } from '@/components/fields/TextField';
import { Row } from '@/components/Row';
import { RowGroup } from '@/components/Section';
import { Page } from '@/layouts/Page.layout';
import { PhotoField } from '@/screens/app/photos/components/PhotoField';
import { PlaceField } from '@/screens/app/places/components/PlaceField';
import { Deleted } from '@/screens/shared/components/Deleted';
import { useDraft } from '@/screens/shared/hooks/useDraft';
import { useLeaveGuard } from '@/screens/shared/hooks/useLeaveGuard';
import { useLogActions } from '@/screens/shared/hooks/useLogActions';
import { useOpenItem } from '@/screens/shared/hooks/useOpenItem';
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
  const form = useDraft(() =>
    target.kind === 'saved' ? getLogDraft(app, target.logId) : newLogDraft(app, item.id, target.at),
  );
  const leave = useLeaveGuard(form.isDirty);
  const { logId, page } = form.values;

  const save = () =>
    form.submit((draft) => {
      saveLogDraft(app, draft);
      leave();
    });

  return (
    <Page
      title={logId ? 'Edit log' : 'Add a log'}
      footer={<Button label="Save" isDisabled={form.isSubmitting} onPress={save} />}
    >
      <RowGroup>
        <Row
          chip={item.icon}
          title={item.name}
          detail="Details and settings"
          onPress={() => openItem(item)}
        />
      </RowGroup>
      <TimesCard form={form} isDuration={item.kind === 'duration'} />
      {item.kind === 'list' && <ListChoice form={form} />}
      <Card>
        {page === null ? (
          <TextField
            label={item.unit ? `Amount (${item.unit})` : 'Amount'}
            inputMode="decimal"
            {...form.bind('amount')}
          />
        ) : (
          <TextField label="Page" inputMode="numeric" {...form.bind('page')} value={page} />
        )}
        <TextField multiline label="Note" {...form.bind('note')} />
        <OptionalScale {...form.bind('scale')} />
        <PhotoField {...form.bind('photos')} />
      </Card>
      <PlaceField {...form.bind('placeId')} />
      {logId && (
        <Button variant="danger-soft" icon={Trash} label="Delete" onPress={() => remove(logId)} />
      )}
    </Page>
  );
}
